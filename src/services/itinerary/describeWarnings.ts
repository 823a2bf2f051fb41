import type { TFunction } from 'i18next';

import type { MetroNetwork } from '@/models/network';
import type { FoundTrip, LastTrainWarning, TripOption } from '@/models/trip';
import { getDistinctLines } from '@/services/network/networkQueries';

/** Names the lines of `warnings`, which must not be empty. */
export function describeLastTrainRisk(
  network: MetroNetwork,
  warnings: readonly LastTrainWarning[],
  t: TFunction,
): string {
  const lineIds = warnings.map((warning) => warning.lineId);
  const lineNames = getDistinctLines(network, lineIds).map((line) => line.shortName);
  return t('route.lastTrain.atRisk', { count: lineNames.length, lines: lineNames.join(', ') });
}

/** Returns one short text for each reason why `option` may not complete the trip. */
export function describeWarnings(
  network: MetroNetwork,
  { nextOpeningAt }: FoundTrip,
  { lastTrainWarnings, unconfirmedClosures }: TripOption,
  t: TFunction,
): string[] {
  return [
    ...(nextOpeningAt ? [t('route.hours.closed')] : []),
    ...(lastTrainWarnings.length > 0 ? [describeLastTrainRisk(network, lastTrainWarnings, t)] : []),
    ...(unconfirmedClosures.length > 0 ? [t('route.closures.unconfirmed')] : []),
  ];
}
