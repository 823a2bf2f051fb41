import type { TFunction } from 'i18next';

import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import type { MetroNetwork } from '@/models/network';
import type { RideStep, RouteLeg, RouteResult, WalkStep } from '@/models/route';
import type { ClockTime } from '@/models/schedule';
import { getDistinctLines, getLine, getStation } from '@/services/network/networkQueries';
import { getLegDirection } from '@/services/routing/legDirection';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { formatDuration } from '@/utils/format';

interface StepTexts {
  startStationName: string;
  endStationName: string;
  startTime: ClockTime;
  endTime: ClockTime;
  /** The whole step in one text, for screen readers and for sharing. */
  description: string;
}

interface RideTexts extends StepTexts {
  direction: string;
  wait: string;
  stops: string;
}

function roundUpToMinutes(seconds: number): number {
  return Math.ceil(seconds / SECONDS_PER_MINUTE);
}

/** Returns the network's clock time `offsetSeconds` after the departure, rounded up. */
export function getOffsetClockTime(
  network: MetroNetwork,
  route: RouteResult,
  offsetSeconds: number,
): ClockTime {
  const instant = new Date(
    route.departAt.getTime() + roundUpToMinutes(offsetSeconds) * MS_PER_MINUTE,
  );
  return getZonedDateTime(instant, network.meta.timeZone).time;
}

/** Rounds the offsets rather than their difference, so that durations match the clock times. */
function formatInterval(startSeconds: number, endSeconds: number): string {
  return formatDuration(Math.max(1, roundUpToMinutes(endSeconds) - roundUpToMinutes(startSeconds)));
}

export function describeDirection(network: MetroNetwork, leg: RouteLeg, t: TFunction): string {
  const direction = getLegDirection(network, leg);
  return direction.kind === 'terminus'
    ? t('route.leg.towards', { station: getStation(network, direction.stationId).name })
    : t('route.leg.platform', {
        number: direction.platformNumber,
        station: getStation(network, direction.nextStationId).name,
      });
}

export function describeRide(
  network: MetroNetwork,
  route: RouteResult,
  step: RideStep,
  t: TFunction,
): RideTexts {
  const { leg, startSeconds, endSeconds, waitSeconds } = step;
  const stopCount = leg.stationIds.length - 1;
  const startStationName = getStation(network, leg.stationIds[0]).name;
  const endStationName = getStation(network, leg.stationIds[stopCount]).name;
  const direction = describeDirection(network, leg, t);
  const stops = t('route.leg.stops', {
    count: stopCount,
    duration: formatInterval(startSeconds, endSeconds),
  });
  return {
    startStationName,
    endStationName,
    startTime: getOffsetClockTime(network, route, startSeconds),
    endTime: getOffsetClockTime(network, route, endSeconds),
    direction,
    stops,
    wait: t('route.leg.wait', {
      duration: formatInterval(startSeconds - waitSeconds, startSeconds),
    }),
    description: t('route.leg.description', {
      from: startStationName,
      to: endStationName,
      line: getLine(network, leg.lineId).shortName,
      direction,
      stops,
    }),
  };
}

function getWalkKind(
  network: MetroNetwork,
  { transfer }: WalkStep,
): 'corridor' | 'changeTrains' | 'changeLines' {
  if (transfer.stationId !== transfer.toStationId) {
    return 'corridor';
  }
  const lines = getDistinctLines(network, getStation(network, transfer.stationId).lineIds);
  return lines.length === 1 ? 'changeTrains' : 'changeLines';
}

export function describeWalk(
  network: MetroNetwork,
  route: RouteResult,
  step: WalkStep,
  t: TFunction,
): StepTexts {
  const { transfer, startSeconds, endSeconds } = step;
  const endStationName = getStation(network, transfer.toStationId).name;
  return {
    startStationName: getStation(network, transfer.stationId).name,
    endStationName,
    startTime: getOffsetClockTime(network, route, startSeconds),
    endTime: getOffsetClockTime(network, route, endSeconds),
    description: t(`route.walk.${getWalkKind(network, step)}`, {
      station: endStationName,
      duration: formatInterval(startSeconds, endSeconds),
    }),
  };
}
