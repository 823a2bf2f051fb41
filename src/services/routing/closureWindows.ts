import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { ClockTime, Closure } from '@/models/schedule';
import { appliesOnDate, getClosureStatus } from '@/services/schedule/closures';
import type { OpeningStatus } from '@/services/schedule/openingHours';
import { getServiceInstant, getServiceTime } from '@/services/schedule/serviceDay';
import { getElapsedSeconds } from '@/services/schedule/zonedTime';

import type { RideEdge } from './routeGraph';

/** Half-open interval, in seconds after the start of a trip, during which `closure` applies. */
export interface ClosureWindow {
  closure: Closure;
  isConfirmed: boolean;
  fromSeconds: number;
  toSeconds: number;
}

/** Returns a window for each closure of the service day that holds `startAt`. */
export function getClosureWindows(network: MetroNetwork, startAt: Date): ClosureWindow[] {
  const { date } = getServiceTime(network, startAt);
  const getOffsetSeconds = (time: ClockTime): number =>
    getElapsedSeconds(startAt, getServiceInstant(network, date, time));
  return network.closures
    .filter((closure) => appliesOnDate(closure, date))
    .map((closure) => ({
      closure,
      isConfirmed: getClosureStatus(closure, date) === 'announced',
      fromSeconds: closure.fromTime ? getOffsetSeconds(closure.fromTime) : -Infinity,
      toSeconds: closure.toTime ? getOffsetSeconds(closure.toTime) : Infinity,
    }));
}

/** Returns the windows from `departAt`, or from the next opening when the network is closed. */
export function getDepartureClosureWindows(
  network: MetroNetwork,
  departAt: Date,
  openingStatus: OpeningStatus,
): ClosureWindow[] {
  return getClosureWindows(network, openingStatus.isOpen ? departAt : openingStatus.opensAt);
}

export function isStationClosed(
  windows: readonly ClosureWindow[],
  stationId: StationId,
  seconds: number,
): boolean {
  return windows.some(
    ({ closure, fromSeconds, toSeconds }) =>
      closure.scope === 'station' &&
      closure.stationIds.includes(stationId) &&
      seconds >= fromSeconds &&
      seconds < toSeconds,
  );
}

function includesRide({ scope, lineId, stationIds }: Closure, { from, to }: RideEdge): boolean {
  return (
    lineId === from.lineId &&
    (scope === 'line' ||
      (stationIds.includes(from.station.id) && stationIds.includes(to.station.id)))
  );
}

/** True when a closure applies during any part of a `ride` that starts at `startSeconds`. */
export function isRideClosed(
  windows: readonly ClosureWindow[],
  ride: RideEdge,
  startSeconds: number,
): boolean {
  return windows.some(
    ({ closure, fromSeconds, toSeconds }) =>
      startSeconds + ride.rideSeconds > fromSeconds &&
      startSeconds < toSeconds &&
      includesRide(closure, ride),
  );
}
