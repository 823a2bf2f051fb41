import type { MetroNetwork } from '@/models/network';
import type { Station } from '@/models/station';
import type { EndpointKind, StepFreeSuggestion } from '@/models/trip';
import { getStation, isStepFree } from '@/services/network/networkQueries';
import { getDistanceMetres } from '@/utils/haversine';

import { createPathRules } from './pathRules';
import { getRouteGraph, getStationNodes } from './routeGraph';
import type { RouteSearch } from './routeSearch';
import type { PathRules } from './shortestPath';

function hasService(network: MetroNetwork, rules: PathRules, station: Station): boolean {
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

/**
 * Suggests, for each endpoint that is not step-free, the nearest step-free station with trains at
 * the departure. A suggestion is never the other endpoint, nor the suggestion for it.
 */
export function getStepFreeSuggestions(
  network: MetroNetwork,
  search: RouteSearch,
): StepFreeSuggestion[] {
  const rules = createPathRules(network, search);
  const usedStationIds = new Set([search.originId, search.destinationId]);
  const suggestions: StepFreeSuggestion[] = [];
  for (const [endpoint, station] of getInaccessibleEndpoints(network, search)) {
    const nearest = network.stations
      .filter((candidate) => isStepFree(candidate) && !usedStationIds.has(candidate.id))
      .map((candidate) => ({ candidate, distanceMetres: getDistanceMetres(station, candidate) }))
      .sort((first, second) => first.distanceMetres - second.distanceMetres)
      .find(({ candidate }) => hasService(network, rules, candidate));
    if (nearest) {
      usedStationIds.add(nearest.candidate.id);
      suggestions.push({
        endpoint,
        stationId: station.id,
        suggestedStationId: nearest.candidate.id,
        distanceMetres: nearest.distanceMetres,
      });
    }
  }
  return suggestions;
}
