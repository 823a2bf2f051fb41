import { planTrip } from '@/services/routing/planTrip';
import { getInstant, getZonedDateTime } from '@/services/schedule/zonedTime';

const TIME_ZONE = 'Europe/Madrid';

/** Parses `YYYY-MM-DDTHH:MM` as Madrid time. */
export function parseMadridTime(dateTime) {
  const [date, time] = dateTime.split('T');
  return getInstant(date, time, TIME_ZONE);
}

export function getMadridClockTime(instant) {
  return getZonedDateTime(instant, TIME_ZONE).time;
}

/** Builds a query that departs on a Tuesday at 08:00, unless `departure` gives a Madrid time. */
export function createQuery(originId, destinationId, options = {}) {
  const { departure = '2027-01-12T08:00', ...queryOverrides } = options;
  return {
    originId,
    destinationId,
    departAt: parseMadridTime(departure),
    stepFree: false,
    excludedLineIds: [],
    ...queryOverrides,
  };
}

export function queryTrip(network, originId, destinationId, options) {
  return planTrip(network, createQuery(originId, destinationId, options));
}

/** Returns the default route of `queryTrip`. */
export function queryRoute(network, originId, destinationId, options) {
  return queryTrip(network, originId, destinationId, options).options[0].route;
}

export function getLineIds(route) {
  return route.legs.map((leg) => leg.lineId);
}

/** Returns `[kind, ...lineIds]` for each option of `plan`. */
export function summarizeOptions(plan) {
  return plan.options.map(({ kind, route }) => [kind, ...getLineIds(route)]);
}
