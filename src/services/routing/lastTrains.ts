import type { MetroNetwork } from '@/models/network';
import type { RouteResult } from '@/models/route';
import type { LastTrainWarning } from '@/models/trip';
import { getLine } from '@/services/network/networkQueries';
import { addSeconds } from '@/services/schedule/zonedTime';

import { type ClosureWindow, isRideClosed } from './closureWindows';
import { getLegRides, getRouteGraph, type RideEdge } from './routeGraph';
import type { RouteSearch } from './routeSearch';
import { getRideSteps } from './routeSteps';

/**
 * Returns when the last train starts `ride`, in seconds after the departure. That train leaves its
 * terminus, or the end of a closed section, at closing time. A circular line has no terminus, so
 * closing time applies at each of its stations.
 */
export function getLastTrainSeconds(
  network: MetroNetwork,
  ride: RideEdge,
  closingSeconds: number,
  closureWindows: readonly ClosureWindow[],
): number {
  if (getLine(network, ride.from.lineId).isCircular) {
    return closingSeconds;
  }
  let seconds = closingSeconds;
  let previousRide = ride.previousRide;
  while (previousRide && !isRideClosed(closureWindows, previousRide, closingSeconds)) {
    seconds += previousRide.rideSeconds;
    previousRide = previousRide.previousRide;
  }
  return seconds;
}

/** Returns a warning for each leg whose platform the rider reaches after the last train. */
export function getLastTrainWarnings(
  network: MetroNetwork,
  { closingSeconds, closureWindows }: RouteSearch,
  route: RouteResult,
): LastTrainWarning[] {
  return getRideSteps(route).flatMap(({ leg, legIndex, startSeconds, waitSeconds }) => {
    const [firstRide] = getLegRides(getRouteGraph(network), leg);
    const lastTrainSeconds = getLastTrainSeconds(
      network,
      firstRide,
      closingSeconds,
      closureWindows,
    );
    const platformArrivalSeconds = startSeconds - waitSeconds;
    if (platformArrivalSeconds <= lastTrainSeconds) {
      return [];
    }
    const lastTrainAt = addSeconds(route.departAt, lastTrainSeconds);
    return { legIndex, lineId: leg.lineId, stationId: leg.stationIds[0], lastTrainAt };
  });
}
