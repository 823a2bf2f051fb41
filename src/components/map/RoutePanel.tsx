import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteLineSequence } from '@/components/route/RouteLineSequence';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useMapStore } from '@/contexts/storesContext';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { RouteResult } from '@/models/route';
import { describeRoute } from '@/services/itinerary/describeRoute';

import { MapPanel } from './MapPanel';
import { MapText } from './MapText';

interface RoutePanelProps {
  route: RouteResult | null;
  warnings: string[];
}

/** Summarises the drawn route and opens the Route tab, which explains a `route` that is null. */
export function RoutePanel({ route, warnings }: RoutePanelProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const openTab = useOpenTab();
  const setTarget = useMapStore((state) => state.setTarget);
  const actionProps = {
    clearLabel: t('route.clear'),
    onPress: () => openTab('Route'),
    onClear: () => setTarget(null),
  };

  if (!route) {
    return (
      <MapPanel label={t('map.noRoute')} {...actionProps}>
        <MapText variant="bodyStrong">{t('map.noRoute')}</MapText>
      </MapPanel>
    );
  }
  const { duration, arrival, transfers } = describeRoute(network, route, t);
  const label = [t('map.routeDetails', { duration, arrival, transfers }), ...warnings].join('. ');
  return (
    <MapPanel label={label} {...actionProps}>
      <View style={styles.headline}>
        <MapText variant="heading">{duration}</MapText>
        <MapText variant="label" colour="textSecondary">
          {arrival}
        </MapText>
      </View>
      <RouteLineSequence route={route} />
      {warnings.map((warning) => (
        <MapText key={warning} variant="caption" colour="warning">
          {warning}
        </MapText>
      ))}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
