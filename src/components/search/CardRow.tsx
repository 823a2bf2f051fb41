import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
}

/** One row's part of a grouped card, for lists that render each row separately. */
export function CardRow({
  isFirst,
  isLast,
  hasDivider = !isLast,
  children,
}: CardRowProps): ReactNode {
  return (
    <Card style={[!isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {children}
      {hasDivider && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  // Out of the layout flow, so that a row's height does not depend on its index.
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
