import type { LineId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { DayType, Headway } from '@/models/schedule';
import { groupBy } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

import { getDayType, getServiceMinutes, type ServiceTime } from './serviceDay';
import { addDays } from './zonedTime';

function getBandsKey(lineId: LineId, dayType: DayType): string {
  return `${lineId}/${dayType}`;
}

const getBandIndex = memoizeByReference((network: MetroNetwork) =>
  groupBy(network.headways, (headway) => getBandsKey(headway.lineId, headway.dayType)),
);

const getBandEndMinutes = memoizeByReference((bands: readonly Headway[]) =>
  bands.map((band) => getServiceMinutes(band.toTime)),
);

/** Returns the bands in service-day order. */
export function getHeadwayBands(
  network: MetroNetwork,
  lineId: LineId,
  dayType: DayType,
): readonly Headway[] {
  return getBandIndex(network).get(getBandsKey(lineId, dayType)) ?? [];
}

/**
 * Returns the band that holds `serviceTime`, or else the next band to start, which after the last
 * band is the first one of the next service day.
 */
export function findHeadway(
  network: MetroNetwork,
  lineId: LineId,
  { date, dayType, minutes }: ServiceTime,
): Headway {
  const bands = getHeadwayBands(network, lineId, dayType);
  const bandIndex = getBandEndMinutes(bands).findIndex((endMinutes) => minutes < endMinutes);
  const headway: Headway | undefined =
    bands[bandIndex] ?? getHeadwayBands(network, lineId, getDayType(network, addDays(date, 1)))[0];
  if (!headway) {
    throw new Error(`No headway for line "${lineId}" on ${date}`);
  }
  return headway;
}
