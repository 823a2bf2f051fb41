import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/contexts/networkContext';
import type { FoundTrip, TripOption } from '@/models/trip';
import { getDistinctLines } from '@/services/network/networkQueries';
import { haveSameLegs } from '@/services/routing/routeSteps';
import { getZonedDateTime } from '@/services/schedule/zonedTime';

import { useDescribeBothClocks } from './useDescribeBothClocks';
import { useLanguage } from './useLanguage';

/** Describes the latest departure of `trip`, if it has one, to a rider who is looking at `option`. */
export function useLatestDepartureText(trip: FoundTrip, option: TripOption): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const describeBothClocks = useDescribeBothClocks();
  if (!trip.latestDeparture) {
    return null;
  }

  const { route, limitingClosures } = trip.latestDeparture;
  const time =
    describeBothClocks(route.departAt) ??
    getZonedDateTime(route.departAt, network.meta.timeZone).time;
  const hasPassed = route.departAt < option.route.departAt;
  const sentences = [t(`route.latestDeparture.${hasPassed ? 'passed' : 'upcoming'}`, { time })];

  if (!hasPassed && !haveSameLegs(route, option.route)) {
    const lineIds = route.legs.map((leg) => leg.lineId);
    const lineNames = getDistinctLines(network, lineIds).map((line) => line.shortName);
    sentences.push(
      t('route.latestDeparture.otherRoute', {
        count: lineNames.length,
        lines: lineNames.join(', '),
      }),
    );
  }
  // The latest departure makes the same assumptions as the default option.
  if (trip.options[0].unconfirmedClosures.length > 0) {
    sentences.push(t('route.latestDeparture.ifReopened'));
  }
  // An avoided closure has its own banner.
  const unexplainedClosures = limitingClosures.filter(
    (closure) => !trip.avoidedClosures.includes(closure),
  );
  return [
    ...sentences,
    ...unexplainedClosures.map((closure) => closure.description[language]),
  ].join(' ');
}
