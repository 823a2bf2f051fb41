import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { RouteResult } from '@/models/route';
import type { Closure } from '@/models/schedule';

import { type ClosureWindow, isRideClosed, isStationClosed } from './closureWindows';
import { findRoute } from './findRoute';
import { getLegRides, getRouteGraph, type RideEdge } from './routeGraph';
import type { RouteSearch } from './routeSearch';
import { getRideSteps } from './routeSteps';

/** Returns the `windows` that close a station or a segment at the time when `route` uses it. */
export function getConflictingWindows(
  network: MetroNetwork,
  windows: readonly ClosureWindow[],
  route: RouteResult,
): ClosureWindow[] {
  const timedRides: [ride: RideEdge, startSeconds: number][] = [];
  const timedStations: [stationId: StationId, seconds: number][] = [
    [route.originId, 0],
    [route.destinationId, route.totalSeconds],
  ];
  for (const { leg, startSeconds, endSeconds } of getRideSteps(route)) {
    timedStations.push([leg.stationIds[0], startSeconds]);
    timedStations.push([leg.stationIds[leg.stationIds.length - 1], endSeconds]);
    let seconds = startSeconds;
    for (const ride of getLegRides(getRouteGraph(network), leg)) {
      timedRides.push([ride, seconds]);
      seconds += ride.rideSeconds;
    }
  }
  return windows.filter((window) =>
    window.closure.scope === 'station'
      ? timedStations.some(([stationId, seconds]) => isStationClosed([window], stationId, seconds))
      : timedRides.some(([ride, startSeconds]) => isRideClosed([window], ride, startSeconds)),
  );
}

/** Returns `search` on the assumption that every unconfirmed closure has ended. */
export function omitUnconfirmedClosures(search: RouteSearch): RouteSearch {
  const closureWindows = search.closureWindows.filter(({ isConfirmed }) => isConfirmed);
  return { ...search, closureWindows };
}

function omitWindows(search: RouteSearch, windows: readonly ClosureWindow[]): RouteSearch {
  const closureWindows = search.closureWindows.filter((window) => !windows.includes(window));
  return { ...search, closureWindows };
}

function addWindows(search: RouteSearch, windows: readonly ClosureWindow[]): RouteSearch {
  return { ...search, closureWindows: [...search.closureWindows, ...windows] };
}

/** Returns `search` without the unconfirmed closures that leave no route. It keeps the others. */
export function omitUnavoidableClosures(network: MetroNetwork, search: RouteSearch): RouteSearch {
  const reopenedRoute = findRoute(network, omitUnconfirmedClosures(search));
  if (!reopenedRoute) {
    return search;
  }
  const conflicts = getConflictingWindows(network, search.closureWindows, reopenedRoute);
  let relaxedSearch = omitWindows(search, conflicts);
  for (const window of conflicts) {
    const stricterSearch = addWindows(relaxedSearch, [window]);
    if (findRoute(network, stricterSearch)) {
      relaxedSearch = stricterSearch;
    }
  }
  return relaxedSearch;
}

/**
 * Returns a minimal set of the closures of `search` that rules out every route shorter than
 * `totalSeconds`. With `Infinity`, these are the closures that leave no route at all.
 */
export function findLimitingClosures(
  network: MetroNetwork,
  search: RouteSearch,
  totalSeconds: number,
): Closure[] {
  function findShorterRouteConflicts(relaxedSearch: RouteSearch): ClosureWindow[] {
    const omittedWindows = omitWindows(search, relaxedSearch.closureWindows).closureWindows;
    const route = omittedWindows.length > 0 ? findRoute(network, relaxedSearch) : null;
    const isShorter = route && route.totalSeconds < totalSeconds;
    return isShorter ? getConflictingWindows(network, omittedWindows, route) : [];
  }

  // Starting from no closures means that one elsewhere in the network costs no search.
  let limitedSearch: RouteSearch = { ...search, closureWindows: [] };
  let conflicts = findShorterRouteConflicts(limitedSearch);
  while (conflicts.length > 0) {
    limitedSearch = addWindows(limitedSearch, conflicts);
    conflicts = findShorterRouteConflicts(limitedSearch);
  }

  for (const window of limitedSearch.closureWindows) {
    const relaxedSearch = omitWindows(limitedSearch, [window]);
    const isRedundant = findShorterRouteConflicts(relaxedSearch).length === 0;
    if (isRedundant) {
      limitedSearch = relaxedSearch;
    }
  }
  return limitedSearch.closureWindows.map(({ closure }) => closure);
}
