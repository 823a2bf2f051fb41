import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useNetwork } from '@/contexts/networkContext';
import { useSettingsStore } from '@/contexts/storesContext';
import type { FoundTrip, TripOption } from '@/models/trip';
import { getStation } from '@/services/network/networkQueries';

import { ClosureNotices } from './ClosureNotices';
import { HoursNotices } from './HoursNotices';
import { LastTrainNotice } from './LastTrainNotice';
import { RouteAlternatives } from './RouteAlternatives';
import { RouteSummary } from './RouteSummary';
import { RouteTimeline } from './RouteTimeline';
import { StepFreeEntrances } from './StepFreeEntrances';
import { TripFareSection } from './TripFareSection';

interface FoundTripViewProps {
  trip: FoundTrip;
  selectedOption: TripOption;
}

/** Notices that can stop the trip come before the timeline; background information follows it. */
export function FoundTripView({ trip, selectedOption }: FoundTripViewProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const stepFree = useSettingsStore((state) => state.stepFree);
  const { route, fare, lastTrainWarnings, unconfirmedClosures } = selectedOption;
  const startAt = trip.nextOpeningAt ?? route.departAt;
  const origin = getStation(network, route.originId);
  const destination = getStation(network, route.destinationId);
  const unconfirmedLiftStations = [origin, destination].filter(
    (station) => stepFree && station.hasUnconfirmedLifts,
  );
  const avoidedClosures = trip.avoidedClosures.filter(
    (closure) => !unconfirmedClosures.includes(closure),
  );
  const lastTrainNotice = <LastTrainNotice trip={trip} option={selectedOption} />;
  // Two banners would push the first leg off the screen, and a closure matters more.
  const isLastTrainNoticeFirst = lastTrainWarnings.length > 0 || unconfirmedClosures.length === 0;

  return (
    <>
      <HoursNotices trip={trip} departAt={route.departAt} />
      {trip.options.length > 1 && (
        <RouteAlternatives options={trip.options} selectedOption={selectedOption} />
      )}
      <RouteSummary option={selectedOption} />
      {isLastTrainNoticeFirst && lastTrainNotice}
      <ClosureNotices
        startAt={startAt}
        closures={unconfirmedClosures}
        title={t('route.closures.unconfirmed')}
      />
      {unconfirmedLiftStations.map((station) => (
        <Banner
          key={station.id}
          tone="warning"
          icon="lift"
          message={t('route.stepFree.unconfirmedLifts', { station: station.name })}
        />
      ))}
      <RouteTimeline option={selectedOption} />
      {!isLastTrainNoticeFirst && lastTrainNotice}
      <ClosureNotices
        startAt={startAt}
        closures={avoidedClosures}
        title={t('route.closures.avoided')}
      />
      {stepFree && <StepFreeEntrances endpoint="origin" station={origin} />}
      {stepFree && <StepFreeEntrances endpoint="destination" station={destination} />}
      {fare && <TripFareSection fare={fare} />}
    </>
  );
}
