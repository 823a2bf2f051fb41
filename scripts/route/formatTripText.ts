import { createI18n } from '@/i18n/createI18n';
import type { MetroNetwork } from '@/models/network';
import type { Closure } from '@/models/schedule';
import type { FoundTrip, TripOption, TripPlan } from '@/models/trip';
import { formatRouteMessage } from '@/services/itinerary/describeRoute';
import { getLine, getStation } from '@/services/network/networkQueries';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { formatDistance, formatPrice } from '@/utils/format';

const LANGUAGE = 'en';
const { t } = createI18n(LANGUAGE);

function formatInstant(network: MetroNetwork, instant: Date): string {
  const { date, time } = getZonedDateTime(instant, network.meta.timeZone);
  return `${date} ${time}`;
}

function formatClosures(label: string, closures: readonly Closure[]): string[] {
  return closures.map(({ description, replacementBusRoutes }) => {
    const text = `${label}: ${description[LANGUAGE]}`;
    const busRoutes = replacementBusRoutes.join(', ');
    return busRoutes ? `${text} Replacement bus: ${busRoutes}.` : text;
  });
}

function formatOption(network: MetroNetwork, option: TripOption): string[] {
  const { kind, route, fare, lastTrainWarnings, unconfirmedClosures } = option;
  return [
    `${t(`route.options.${kind}`)}: ${formatRouteMessage(network, route, t, LANGUAGE)}`,
    ...(fare ? [`Fare: ${formatPrice(fare.totalCents, LANGUAGE)}`] : []),
    ...lastTrainWarnings.map(
      ({ lineId, stationId, lastTrainAt }) =>
        `Warning: the last train on line ${getLine(network, lineId).shortName} leaves ` +
        `${getStation(network, stationId).name} at ${formatInstant(network, lastTrainAt)}`,
    ),
    ...formatClosures('Assumed to have ended', unconfirmedClosures),
  ];
}

function formatNotices(network: MetroNetwork, trip: FoundTrip): string[] {
  const { nextOpeningAt, latestDeparture, avoidedClosures } = trip;
  return [
    ...(nextOpeningAt ? [`Closed until ${formatInstant(network, nextOpeningAt)}`] : []),
    ...(latestDeparture
      ? [`Latest departure: ${formatInstant(network, latestDeparture.route.departAt)}`]
      : []),
    ...formatClosures('Avoided', avoidedClosures),
  ];
}

/** Formats the routes of `plan`, or the reason why it has none, as plain text. */
export function formatTripText(network: MetroNetwork, plan: TripPlan): string {
  switch (plan.status) {
    case 'found':
      return [
        formatNotices(network, plan),
        ...plan.options.map((option) => formatOption(network, option)),
      ]
        .filter((lines) => lines.length > 0)
        .map((lines) => lines.join('\n'))
        .join('\n\n');
    case 'same_station':
      return t('route.sameStation.title');
    case 'no_route':
      return [t('route.noRoute.title'), ...formatClosures('Cause', plan.blockingClosures)].join(
        '\n',
      );
    case 'not_step_free':
      return plan.suggestions
        .flatMap(({ stationId, suggestedStationId, distanceMetres }) => [
          t('route.stepFree.notStepFree', { station: getStation(network, stationId).name }),
          t('route.stepFree.nearest', {
            station: getStation(network, suggestedStationId).name,
            distance: formatDistance(distanceMetres, LANGUAGE),
          }),
        ])
        .join('\n');
  }
}
