import type { MetroNetwork } from '@/models/network';
import { SECONDS_PER_MINUTE } from '@/services/schedule/timeUnits';
import { addSeconds } from '@/services/schedule/zonedTime';

import { findRoute } from './findRoute';
import { createRouteSearch, type RouteSearch } from './routeSearch';

/** The latest departure is reported from this long before closing: from 22:00 for 01:30. */
const NOTICE_PERIOD_MINUTES = 210;
/** How far before the requested departure to look for a latest departure that has passed. */
const LOOKBACK_MINUTES = 240;

/**
 * Returns the last minute, up to closing time, at which some route catches all of its trains and
 * avoids the closures of `search`. Null outside opening hours and before the notice period.
 */
export function findLatestDeparture(network: MetroNetwork, search: RouteSearch): Date | null {
  const closingMinutes = search.closingSeconds / SECONDS_PER_MINUTE;
  if (closingMinutes > NOTICE_PERIOD_MINUTES) {
    return null;
  }
  const closures = search.closureWindows.map(({ closure }) => closure);

  function completesTrip(departAt: Date): boolean {
    const shiftedSearch = createRouteSearch(network, { ...search, departAt });
    const closureWindows = shiftedSearch.closureWindows.filter(({ closure }) =>
      closures.includes(closure),
    );
    return (
      findRoute(network, { ...shiftedSearch, closureWindows, enforcesLastTrains: true }) !== null
    );
  }

  // Binary search over minutes after the requested departure, which is the first one probed. Each
  // probe is a full search, because the headways, and with them the route, depend on the departure.
  let latestDepartureAt: Date | null = null;
  let lowMinutes = -LOOKBACK_MINUTES;
  let highMinutes = closingMinutes;
  let probeMinutes = 0;
  while (lowMinutes <= highMinutes) {
    const departAt = addSeconds(search.departAt, probeMinutes * SECONDS_PER_MINUTE);
    if (completesTrip(departAt)) {
      latestDepartureAt = departAt;
      lowMinutes = probeMinutes + 1;
    } else {
      highMinutes = probeMinutes - 1;
    }
    probeMinutes = Math.ceil((lowMinutes + highMinutes) / 2);
  }
  return latestDepartureAt;
}
