import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { RouteResult } from '@/models/route';
import { getLine } from '@/services/network/networkQueries';

/** The route's line badges in travel order, or a walking icon when it boards no train. */
export function RouteLineSequence({ route }: { route: RouteResult }): ReactNode {
  const network = useNetwork();
  return (
    <View style={styles.row}>
      {route.legs.length === 0 && <Icon name="walk" colour="textSecondary" />}
      {route.legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-forward" size="small" colour="textSecondary" />}
          <LineBadge line={getLine(network, leg.lineId)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    rowGap: SPACING.xs,
  },
});
