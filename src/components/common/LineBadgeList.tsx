import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { LineId } from '@/models/identifiers';
import { getDistinctLines } from '@/services/network/networkQueries';

import { LineBadge } from './LineBadge';

interface LineBadgeListProps {
  lineIds: readonly LineId[];
  size?: 'regular' | 'large';
}

/** Wrapping row with one badge per line. Sections of a line share a badge. */
export function LineBadgeList({ lineIds, size }: LineBadgeListProps): ReactNode {
  const network = useNetwork();
  return (
    <View style={styles.row}>
      {getDistinctLines(network, lineIds).map((line) => (
        <LineBadge key={line.id} line={line} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
