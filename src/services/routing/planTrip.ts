import type { MetroNetwork } from '@/models/network';
import type { TripOption, TripPlan, TripQuery } from '@/models/trip';
import { getTripFare } from '@/services/fares/tripFare';

import {
  findLimitingClosures,
  getConflictingWindows,
  omitUnconfirmedClosures,
} from './closureImpact';
import type { ClosureWindow } from './closureWindows';
import { getLastTrainWarnings } from './lastTrains';
import { findLatestDeparture } from './latestDeparture';
import { addAlternatives, findDefaultCandidate, type RouteCandidate } from './routeCandidates';
import { createRouteSearch } from './routeSearch';
import { getInaccessibleEndpoints, getStepFreeSuggestions } from './stepFreeSuggestions';

function createTripOption(
  network: MetroNetwork,
  { kind, search, route }: RouteCandidate,
  closureWindows: readonly ClosureWindow[],
): TripOption {
  return {
    kind,
    route,
    fare: getTripFare(network, route),
    lastTrainWarnings: getLastTrainWarnings(network, search, route),
    unconfirmedClosures: getConflictingWindows(network, closureWindows, route).map(
      ({ closure }) => closure,
    ),
  };
}

/**
 * Answers `query` with its routes, fares and notices, or with the reason why it has no route.
 * `query.departAt` is truncated to the minute. Throws for an unknown station id.
 */
export function planTrip(network: MetroNetwork, query: TripQuery): TripPlan {
  if (query.originId === query.destinationId) {
    return { status: 'same_station' };
  }
  const search = createRouteSearch(network, query);
  if (query.stepFree && getInaccessibleEndpoints(network, search).length > 0) {
    const suggestions = getStepFreeSuggestions(network, search);
    return suggestions.length > 0
      ? { status: 'not_step_free', suggestions }
      : { status: 'no_route', blockingClosures: [] };
  }

  const defaultCandidate = findDefaultCandidate(network, search);
  if (!defaultCandidate) {
    const announcedSearch = omitUnconfirmedClosures(search);
    const blockingClosures = findLimitingClosures(network, announcedSearch, Infinity);
    return { status: 'no_route', blockingClosures };
  }

  const { search: defaultSearch, route: defaultRoute } = defaultCandidate;
  const { openingStatus, closureWindows } = search;
  return {
    status: 'found',
    options: addAlternatives(network, defaultCandidate).map((candidate) =>
      createTripOption(network, candidate, closureWindows),
    ),
    avoidedClosures: findLimitingClosures(network, defaultSearch, defaultRoute.totalSeconds),
    nextOpeningAt: openingStatus.isOpen ? null : openingStatus.opensAt,
    specialHours: openingStatus.specialHours,
    latestDeparture:
      defaultRoute.legs.length > 0 ? findLatestDeparture(network, defaultSearch) : null,
  };
}
