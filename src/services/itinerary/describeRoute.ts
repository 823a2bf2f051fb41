import type { TFunction } from 'i18next';

import type { Language } from '@/models/language';
import type { MetroNetwork } from '@/models/network';
import type { RouteResult } from '@/models/route';
import { getStation } from '@/services/network/networkQueries';
import { getDurationMinutes, getRouteSteps, getTransferCount } from '@/services/routing/routeSteps';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { formatDate, formatDuration } from '@/utils/format';

import { describeRide, describeWalk, getOffsetClockTime } from './describeSteps';

interface RouteTexts {
  duration: string;
  arrival: string;
  transfers: string;
}

function describeTransfers(route: RouteResult, t: TFunction): string {
  if (route.legs.length === 0) {
    return t('route.summary.walkOnly');
  }
  const count = getTransferCount(route);
  return count === 0 ? t('route.summary.noTransfers') : t('route.summary.transfers', { count });
}

export function describeRoute(network: MetroNetwork, route: RouteResult, t: TFunction): RouteTexts {
  return {
    duration: formatDuration(getDurationMinutes(route)),
    arrival: t('route.summary.arrival', {
      time: getOffsetClockTime(network, route, route.totalSeconds),
    }),
    transfers: describeTransfers(route, t),
  };
}

/** Formats the whole route as plain text for the share sheet. */
export function formatRouteMessage(
  network: MetroNetwork,
  route: RouteResult,
  t: TFunction,
  language: Language,
): string {
  const { date } = getZonedDateTime(route.departAt, network.meta.timeZone);
  const { duration, arrival, transfers } = describeRoute(network, route, t);
  const stepLines = getRouteSteps(route).map((step) => {
    const { startTime, description } =
      step.kind === 'ride'
        ? describeRide(network, route, step, t)
        : describeWalk(network, route, step, t);
    return `${startTime} ${description}`;
  });
  return [
    `${getStation(network, route.originId).name} → ${getStation(network, route.destinationId).name}`,
    `${formatDate(date, language, 'weekday')} · ${duration} · ${transfers} · ${arrival}`,
    '',
    ...stepLines,
  ].join('\n');
}
