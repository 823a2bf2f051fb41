import type { MetroNetwork } from '@/models/network';
import type { Station } from '@/models/station';
import type { EndpointKind, StepFreeSuggestion } from '@/models/trip';
import { findNearestStations, type NearbyStation } from '@/services/nearby/nearbyStations';
import { getStation, isStepFree } from '@/services/network/networkQueries';

import { findRoute } from './findRoute';
import { createPathRules } from './pathRules';
import { getRouteGraph, getStationNodes } from './routeGraph';
import type { RouteSearch } from './routeSearch';

/** Bounds the route searches for a trip that no replacement makes possible. */
const MAX_CANDIDATE_COUNT = 8;

function hasService(network: MetroNetwork, search: RouteSearch, station: Station): boolean {
  const rules = createPathRules(network, search);
  return (
    rules.canUseStation(station, 0) &&
    getStationNodes(getRouteGraph(network), station.id).some(({ rides }) =>
      rides.some((ride) => rules.canBoard(ride, 0) && rules.canRide(ride, 0)),
    )
  );
}

/** Returns the endpoints of `search` that are not step-free, the origin first. */
export function getInaccessibleEndpoints(
  network: MetroNetwork,
  search: RouteSearch,
): [EndpointKind, Station][] {
  const endpoints: [EndpointKind, Station][] = [
    ['origin', getStation(network, search.originId)],
    ['destination', getStation(network, search.destinationId)],
  ];
  return endpoints.filter(([, station]) => !isStepFree(station));
}

/** Returns the nearest step-free station that gives a route, or else the nearest that has trains. */
function findReplacement(
  network: MetroNetwork,
  search: RouteSearch,
  endpoint: EndpointKind,
  station: Station,
): NearbyStation | undefined {
  const replaceEndpoint = ({ station: { id } }: NearbyStation): RouteSearch =>
    endpoint === 'origin' ? { ...search, originId: id } : { ...search, destinationId: id };
  const isTripPossible = (candidateSearch: RouteSearch): boolean =>
    candidateSearch.originId === candidateSearch.destinationId ||
    findRoute(network, candidateSearch) !== null;

  const candidates = findNearestStations(network, station, isStepFree, MAX_CANDIDATE_COUNT).filter(
    (candidate) => hasService(network, replaceEndpoint(candidate), candidate.station),
  );
  return (
    candidates.find((candidate) => isTripPossible(replaceEndpoint(candidate))) ?? candidates[0]
  );
}

/** Suggests a replacement for each endpoint that is not step-free, where one exists. */
export function getStepFreeSuggestions(
  network: MetroNetwork,
  search: RouteSearch,
): StepFreeSuggestion[] {
  return getInaccessibleEndpoints(network, search).flatMap(([endpoint, station]) => {
    const replacement = findReplacement(network, search, endpoint, station);
    return replacement
      ? {
          endpoint,
          stationId: station.id,
          suggestedStationId: replacement.station.id,
          distanceMetres: replacement.distanceMetres,
        }
      : [];
  });
}
