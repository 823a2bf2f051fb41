import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineBadgeList } from '@/components/common/LineBadgeList';
import { SPACING } from '@/constants/theme';
import type { LineId } from '@/models/identifiers';

interface BadgedLabelProps extends PropsWithChildren {
  lineIds: readonly LineId[];
}

/** `children` with line badges opposite, or below when the two do not fit side by side. */
export function BadgedLabel({ lineIds, children }: BadgedLabelProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.label}>{children}</View>
      {lineIds.length > 0 && <LineBadgeList lineIds={lineIds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  label: { maxWidth: '100%' },
});
