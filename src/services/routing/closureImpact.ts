import type { MetroNetwork } from '@/models/network';
import type { Closure } from '@/models/schedule';

import { findRoute } from './findRoute';
import type { RouteSearch } from './routeSearch';

/** Returns `search` on the assumption that every unconfirmed closure has ended. */
export function omitUnconfirmedClosures(search: RouteSearch): RouteSearch {
  const closureWindows = search.closureWindows.filter(({ isConfirmed }) => isConfirmed);
  return { ...search, closureWindows };
}

/** Returns `search` without the unconfirmed closures that leave no route. It keeps the others. */
export function omitUnavoidableClosures(network: MetroNetwork, search: RouteSearch): RouteSearch {
  let relaxedSearch = omitUnconfirmedClosures(search);
  for (const window of search.closureWindows.filter(({ isConfirmed }) => !isConfirmed)) {
    const candidate = { ...search, closureWindows: [...relaxedSearch.closureWindows, window] };
    if (findRoute(network, candidate)) {
      relaxedSearch = candidate;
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
  let limitingWindows = search.closureWindows;
  for (const window of search.closureWindows) {
    const closureWindows = limitingWindows.filter((other) => other !== window);
    const route = findRoute(network, { ...search, closureWindows });
    if (!route || route.totalSeconds >= totalSeconds) {
      limitingWindows = closureWindows;
    }
  }
  return limitingWindows.map(({ closure }) => closure);
}
