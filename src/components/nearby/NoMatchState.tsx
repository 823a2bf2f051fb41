import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useNetwork } from '@/contexts/networkContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { Coordinates } from '@/models/coordinates';
import type { StationFeature } from '@/models/station';
import { findNearestStation, hasFeatures } from '@/services/nearby/nearbyStations';
import { formatDistance } from '@/utils/format';

import { NearbyStationCard } from './NearbyStationCard';

interface NoMatchStateProps {
  position: Coordinates;
  features: readonly StationFeature[];
  onClearFilters(): void;
}

/** Empty filter result, with the nearest station at any distance that has all of `features`. */
export function NoMatchState({ position, features, onClearFilters }: NoMatchStateProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nearest = findNearestStation(useNetwork(), position, (station) =>
    hasFeatures(station, features),
  );
  const message = nearest
    ? t('nearby.noMatch.nearest', {
        name: nearest.station.name,
        distance: formatDistance(nearest.distanceMetres, language),
      })
    : t('nearby.noMatch.none');
  return (
    <View>
      <EmptyState icon="options-outline" title={t('nearby.noMatch.title')} message={message}>
        <Button variant="filled" label={t('nearby.clearFilters')} onPress={onClearFilters} />
      </EmptyState>
      {nearest && <NearbyStationCard {...nearest} />}
    </View>
  );
}
