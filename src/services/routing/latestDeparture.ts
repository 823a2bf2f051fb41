import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import type { MetroNetwork } from '@/models/network';
import type { RouteResult } from '@/models/route';
import type { LatestDeparture } from '@/models/trip';
import { addSeconds } from '@/services/schedule/zonedTime';

import { findLimitingClosures } from './closureImpact';
import { findRoute } from './findRoute';
import { createRouteSearch, type RouteSearch } from './routeSearch';

/** The latest departure is reported from this long before closing: from 22:00 for 01:30. */
const NOTICE_PERIOD_MINUTES = 210;
/** How far before the requested departure to look for a latest departure that has passed. */
const LOOKBACK_MINUTES = 240;

/** Returns `search` with its departure `offsetMinutes` later, for a route that catches its trains. */
function createProbeSearch(
  network: MetroNetwork,
  search: RouteSearch,
  offsetMinutes: number,
): RouteSearch {
  const departAt = addSeconds(search.departAt, offsetMinutes * SECONDS_PER_MINUTE);
  const shiftedSearch = createRouteSearch(network, { ...search, departAt });
  const closureWindows = shiftedSearch.closureWindows.filter(({ closure }) =>
    search.closureWindows.some((window) => window.closure === closure),
  );
  return { ...shiftedSearch, closureWindows, enforcesLastTrains: true };
}

/**
 * Finds the last minute, up to closing time, at which some route catches all of its trains and
 * avoids the closures of `search`. Null outside opening hours and before the notice period.
 */
export function findLatestDeparture(
  network: MetroNetwork,
  search: RouteSearch,
): LatestDeparture | null {
  const closingMinutes = search.closingSeconds / SECONDS_PER_MINUTE;
  if (closingMinutes > NOTICE_PERIOD_MINUTES) {
    return null;
  }

  // Binary search over minutes after the requested departure, which is the first one probed. Each
  // probe is a full search, because the headways, and with them the route, depend on the departure.
  let route: RouteResult | null = null;
  let earliestFailedSearch: RouteSearch | null = null;
  let lowMinutes = -LOOKBACK_MINUTES;
  let highMinutes = closingMinutes;
  let probeMinutes = 0;
  while (lowMinutes <= highMinutes) {
    const probeSearch = createProbeSearch(network, search, probeMinutes);
    const probeRoute = findRoute(network, probeSearch);
    if (probeRoute) {
      route = probeRoute;
      lowMinutes = probeMinutes + 1;
    } else {
      earliestFailedSearch = probeSearch;
      highMinutes = probeMinutes - 1;
    }
    probeMinutes = Math.ceil((lowMinutes + highMinutes) / 2);
  }
  const limitingClosures = earliestFailedSearch
    ? findLimitingClosures(network, earliestFailedSearch, Infinity)
    : [];
  return route && { route, limitingClosures };
}
