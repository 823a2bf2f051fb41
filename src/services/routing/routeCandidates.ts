import type { MetroNetwork } from '@/models/network';
import type { RouteResult } from '@/models/route';
import type { TripOptionKind } from '@/models/trip';

import {
  getConflictingWindows,
  omitUnavoidableClosures,
  omitUnconfirmedClosures,
} from './closureImpact';
import { findRoute } from './findRoute';
import { getLastTrainWarnings } from './lastTrains';
import type { RouteSearch } from './routeSearch';
import { getDurationMinutes, getTransferCount, haveSameLegs } from './routeSteps';

/** A route to offer, with the search that found it. */
export interface RouteCandidate {
  kind: TripOptionKind;
  search: RouteSearch;
  route: RouteResult;
}

function findCandidate(
  network: MetroNetwork,
  kind: TripOptionKind,
  search: RouteSearch,
): RouteCandidate | null {
  const route = findRoute(network, search);
  return route && { kind, search, route };
}

/** Returns the fastest route, relying on unconfirmed reopenings only where no route avoids them. */
export function findDefaultCandidate(
  network: MetroNetwork,
  search: RouteSearch,
): RouteCandidate | null {
  return (
    findCandidate(network, 'fastest', search) ??
    findCandidate(network, 'if_reopened', omitUnavoidableClosures(network, search))
  );
}

function findFewestTransfers(
  network: MetroNetwork,
  { search, route }: RouteCandidate,
): RouteCandidate | null {
  const transferCount = getTransferCount(route);
  if (transferCount === 0) {
    return null;
  }
  const candidate = findCandidate(network, 'fewest_transfers', {
    ...search,
    objective: 'fewest_transfers',
  });
  return candidate && getTransferCount(candidate.route) < transferCount ? candidate : null;
}

function findFasterIfReopened(
  network: MetroNetwork,
  { search, route }: RouteCandidate,
): RouteCandidate | null {
  if (search.closureWindows.every(({ isConfirmed }) => isConfirmed)) {
    return null;
  }
  const candidate = findCandidate(network, 'if_reopened', omitUnconfirmedClosures(search));
  const isFaster = candidate && getDurationMinutes(candidate.route) < getDurationMinutes(route);
  return isFaster ? candidate : null;
}

/** Replaces a route that misses a last train, through unconfirmed works if nothing else connects. */
function findLastConnection(
  network: MetroNetwork,
  { search, route }: RouteCandidate,
): RouteCandidate | null {
  if (getLastTrainWarnings(network, search, route).length === 0) {
    return null;
  }
  const connectingSearch = { ...search, enforcesLastTrains: true };
  const candidate = findCandidate(network, 'last_connection', connectingSearch);
  if (candidate) {
    return candidate;
  }
  const reopened = findCandidate(network, 'if_reopened', omitUnconfirmedClosures(connectingSearch));
  const usesClosure =
    reopened && getConflictingWindows(network, search.closureWindows, reopened.route).length > 0;
  return usesClosure ? reopened : null;
}

function isDuplicate(first: RouteCandidate, second: RouteCandidate): boolean {
  return first.kind === second.kind || haveSameLegs(first.route, second.route);
}

/** Returns `defaultCandidate`, then the distinct routes that improve on it, at most one per kind. */
export function addAlternatives(
  network: MetroNetwork,
  defaultCandidate: RouteCandidate,
): RouteCandidate[] {
  const candidates = [defaultCandidate];
  for (const findAlternative of [findLastConnection, findFewestTransfers, findFasterIfReopened]) {
    const alternative = findAlternative(network, defaultCandidate);
    if (alternative && !candidates.some((candidate) => isDuplicate(candidate, alternative))) {
      candidates.push(alternative);
    }
  }
  return candidates;
}
