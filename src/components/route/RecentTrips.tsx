import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useNetwork } from '@/contexts/networkContext';
import { useRecentTripsStore, useToastStore, useTripStore } from '@/contexts/storesContext';
import { getStation } from '@/services/network/networkQueries';

import { RouteSection } from './RouteSection';

/** Content of the Route tab until both endpoints are chosen. */
export function RecentTrips(): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const { trips, addTrips, clearTrips } = useRecentTripsStore((state) => state);
  const startTrip = useTripStore((state) => state.startTrip);
  const showToast = useToastStore((state) => state.showToast);
  const availableTrips = trips.filter(
    (trip) =>
      network.stationsById.has(trip.originId) && network.stationsById.has(trip.destinationId),
  );

  function clearTripsWithUndo(): void {
    if (clearTrips()) {
      showToast({
        message: t('route.recent.cleared'),
        action: { label: t('common.undo'), onPress: () => addTrips(trips) },
      });
    }
  }

  if (availableTrips.length === 0) {
    return (
      <EmptyState icon="subway" title={t('route.empty.title')} message={t('route.empty.message')} />
    );
  }
  return (
    <>
      <RouteSection title={t('route.recent.title')}>
        {availableTrips.map(({ originId, destinationId }) => {
          const origin = getStation(network, originId).name;
          const destination = getStation(network, destinationId).name;
          return (
            <ListRow
              key={`${originId}/${destinationId}`}
              title={`${origin} → ${destination}`}
              aria-label={t('route.recent.trip', { origin, destination })}
              leading={<IconTile name="time-outline" />}
              onPress={() => startTrip({ origin: originId, destination: destinationId })}
            />
          );
        })}
      </RouteSection>
      <Button variant="plain" label={t('route.recent.clear')} onPress={clearTripsWithUndo} />
    </>
  );
}
