import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import type { MetroNetwork } from '@/models/network';
import type { RouteLeg, RouteResult, RouteTransfer } from '@/models/route';
import { addSeconds } from '@/services/schedule/zonedTime';

import { createPathRules } from './pathRules';
import { getRouteGraph, type RideEdge } from './routeGraph';
import type { RouteSearch } from './routeSearch';
import { getDurationMinutes } from './routeSteps';
import { findShortestPath, type PathLabel } from './shortestPath';

function getPathLabels(lastLabel: PathLabel): PathLabel[] {
  const labels: PathLabel[] = [];
  for (let label: PathLabel | null = lastLabel; label; label = label.previous) {
    labels.push(label);
  }
  return labels.reverse();
}

function getLabelRides({ firstRide, node }: PathLabel): RideEdge[] {
  const rides: RideEdge[] = [];
  for (let ride = firstRide; ride; ride = ride.to === node ? null : ride.onlyNextRide) {
    rides.push(ride);
  }
  return rides;
}

function getLegs(labels: readonly PathLabel[]): RouteLeg[] {
  const legs: RouteLeg[] = [];
  for (const label of labels) {
    for (const { from, to, direction, rideSeconds } of getLabelRides(label)) {
      if (label.boardingCount > legs.length) {
        legs.push({
          lineId: from.lineId,
          direction,
          stationIds: [from.station.id],
          rideSeconds: 0,
        });
      }
      const leg = legs[legs.length - 1];
      leg.stationIds.push(to.station.id);
      leg.rideSeconds += rideSeconds;
    }
  }
  return legs;
}

function getTransfers(labels: readonly PathLabel[]): RouteTransfer[] {
  return labels.flatMap(({ walk, waitSeconds }) =>
    walk
      ? {
          stationId: walk.from.station.id,
          toStationId: walk.to.station.id,
          walkSeconds: walk.walkSeconds,
          waitSeconds,
        }
      : [],
  );
}

/** Returns the best route for `search`, or null when its constraints allow none. */
export function findRoute(network: MetroNetwork, search: RouteSearch): RouteResult | null {
  const rules = createPathRules(network, search);
  const lastLabel = findShortestPath(getRouteGraph(network), search, rules);
  if (!lastLabel) {
    return null;
  }
  const labels = getPathLabels(lastLabel);
  const { originId, destinationId, departAt } = search;
  const totalSeconds = lastLabel.arrivalSeconds;
  return {
    originId,
    destinationId,
    initialWaitSeconds: labels[0].walk ? 0 : labels[0].waitSeconds,
    legs: getLegs(labels),
    transfers: getTransfers(labels),
    totalSeconds,
    departAt,
    arriveAt: addSeconds(departAt, getDurationMinutes({ totalSeconds }) * SECONDS_PER_MINUTE),
  };
}
