import type { MetroNetwork } from '@/models/network';
import type { Station } from '@/models/station';
import { isStepFree } from '@/services/network/networkQueries';
import { getRequiredValue, groupBy } from '@/utils/collections';

import { isRideClosed, isStationClosed } from './closureWindows';
import { getLastTrainSeconds } from './lastTrains';
import type { RideEdge } from './routeGraph';
import type { RouteSearch } from './routeSearch';
import type { PathRules } from './shortestPath';

const BOARDING_PENALTY_SECONDS: Record<RouteSearch['objective'], number> = {
  // Durations are whole seconds, so this only breaks ties.
  fastest: 1 / 1024,
  // Longer than any trip, so the duration only breaks ties.
  fewest_transfers: 1_000_000,
};

/** Translates `search` into costs and constraints. Does not require step-free endpoints. */
export function createPathRules(network: MetroNetwork, search: RouteSearch): PathRules {
  const { originId, destinationId, stepFree, excludedLineIds, closingSeconds } = search;
  const windowsByLineId = groupBy(search.closureWindows, ({ closure }) => closure.lineId);
  const stationWindows = windowsByLineId.get(null);

  const allowsStepFreeUse = (station: Station): boolean =>
    station.id === originId ||
    station.id === destinationId ||
    (isStepFree(station) && !station.hasUnconfirmedLifts);

  function catchesLastTrain(ride: RideEdge, platformArrivalSeconds: number): boolean {
    if (platformArrivalSeconds <= closingSeconds) {
      return true;
    }
    const lineWindows = windowsByLineId.get(ride.from.lineId) ?? [];
    return (
      platformArrivalSeconds <= getLastTrainSeconds(network, ride, closingSeconds, lineWindows)
    );
  }

  return {
    boardingPenaltySeconds: BOARDING_PENALTY_SECONDS[search.objective],
    getWaitSeconds: (lineId) => getRequiredValue(search.waitSecondsByLineId, lineId, 'line'),
    canUseStation: (station, seconds) =>
      (!stepFree || allowsStepFreeUse(station)) &&
      !(stationWindows && isStationClosed(stationWindows, station.id, seconds)),
    canBoard: (ride, platformArrivalSeconds) =>
      !excludedLineIds.includes(ride.from.lineId) &&
      (!search.enforcesLastTrains || catchesLastTrain(ride, platformArrivalSeconds)),
    canRide: (ride, startSeconds) => {
      const lineWindows = windowsByLineId.get(ride.from.lineId);
      return !(lineWindows && isRideClosed(lineWindows, ride, startSeconds));
    },
  };
}
