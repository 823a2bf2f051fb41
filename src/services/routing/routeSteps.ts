import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import type { RideStep, RouteResult, RouteStep, RouteTransfer } from '@/models/route';

/** Interleaves the rides and the walks of `route` in travel order, with their offsets. */
export function getRouteSteps(route: RouteResult): RouteStep[] {
  const steps: RouteStep[] = [];
  const pendingTransfers = [...route.transfers];
  let elapsedSeconds = 0;
  let waitSeconds = route.initialWaitSeconds;

  function addWalk(transfer: RouteTransfer | undefined): void {
    if (transfer) {
      const startSeconds = elapsedSeconds;
      elapsedSeconds += transfer.walkSeconds;
      waitSeconds = transfer.waitSeconds;
      steps.push({ kind: 'walk', transfer, startSeconds, endSeconds: elapsedSeconds });
    }
  }

  const startsWithWalk = route.legs[0]?.stationIds[0] !== route.originId;
  if (startsWithWalk) {
    addWalk(pendingTransfers.shift());
  }
  route.legs.forEach((leg, legIndex) => {
    const startSeconds = elapsedSeconds + waitSeconds;
    elapsedSeconds = startSeconds + leg.rideSeconds;
    steps.push({
      kind: 'ride',
      leg,
      legIndex,
      waitSeconds,
      startSeconds,
      endSeconds: elapsedSeconds,
    });
    addWalk(pendingTransfers.shift());
  });
  return steps;
}

export function getRideSteps(route: RouteResult): RideStep[] {
  return getRouteSteps(route).filter((step) => step.kind === 'ride');
}

export function haveSameLegs(first: RouteResult, second: RouteResult): boolean {
  return JSON.stringify(first.legs) === JSON.stringify(second.legs);
}

/** Counts changes of train. A corridor walk at the start or at the end of a route is not one. */
export function getTransferCount(route: RouteResult): number {
  return Math.max(0, route.legs.length - 1);
}

/** Rounds the total up once, so that departure + duration = arrival. */
export function getDurationMinutes(route: Pick<RouteResult, 'totalSeconds'>): number {
  return Math.ceil(route.totalSeconds / SECONDS_PER_MINUTE);
}
