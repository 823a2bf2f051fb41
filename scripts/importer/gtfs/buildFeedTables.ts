import { MS_PER_MINUTE } from '@/constants/timeUnits';
import type { LineId } from '@/models/identifiers';
import { DIRECTIONS, type Segment } from '@/models/line';
import { DAY_TYPES, type ClockTime, type Headway } from '@/models/schedule';

import { mergeBands, type Band } from './headwayBands';
import type { FeedOptions, Trip } from './readTrips';
import type { ImportedData, ImportedLine } from '../../dataset/importedData';
import { prefixErrors } from '../../dataset/readInputFile';
import { compareText } from '../compareText';

export type FeedTables = Pick<ImportedData, 'lines' | 'segments' | 'headways'>;

/** Returns the bands of trips that share a line, a day type and a direction. */
type BandProvider = (trips: readonly Trip[]) => Band[];

function formatClockTime(serviceMinutes: number): ClockTime {
  return new Date(serviceMinutes * MS_PER_MINUTE).toISOString().slice(11, 16);
}

/** Returns the trip with the most stops in each direction. */
function selectFullTrips(lineId: LineId, trips: readonly Trip[]): Trip[] {
  const sortedTrips = [...trips].sort(
    (first, second) => second.stops.length - first.stops.length || compareText(first.id, second.id),
  );
  return DIRECTIONS.map((direction) => {
    const fullTrip = sortedTrips.find((trip) => trip.direction === direction);
    if (!fullTrip) {
      throw new Error(`no trips for line ${lineId} in direction ${direction}`);
    }
    return fullTrip;
  });
}

function buildLine([outbound, inbound]: readonly Trip[]): ImportedLine {
  const stationIds = outbound.stops.map((stop) => stop.stationId);
  const reversedInboundIds = inbound.stops.map((stop) => stop.stationId).reverse();
  if (stationIds.join() !== reversedInboundIds.join()) {
    throw new Error(`the two directions of line ${outbound.lineId} have different stops`);
  }
  const isCircular = stationIds[0] === stationIds.at(-1);
  return {
    id: outbound.lineId,
    shortName: outbound.shortName,
    colour: outbound.colour,
    isCircular,
    stationIds: isCircular ? stationIds.slice(0, -1) : stationIds,
  };
}

function buildSegments({ lineId, direction, stops }: Trip): Segment[] {
  return stops.slice(1).map((stop, index) => ({
    lineId,
    direction,
    fromStationId: stops[index].stationId,
    toStationId: stop.stationId,
    rideSeconds: stop.departureSeconds - stops[index].departureSeconds,
  }));
}

function buildHeadways(lineId: LineId, trips: readonly Trip[], getBands: BandProvider): Headway[] {
  return DAY_TYPES.flatMap((dayType) => {
    const dayTrips = trips.filter((trip) => trip.dayTypes.includes(dayType));
    const bands = mergeBands(
      DIRECTIONS.flatMap((direction) =>
        getBands(dayTrips.filter((trip) => trip.direction === direction)),
      ),
    );
    if (bands.length === 0) {
      throw new Error(`no ${dayType} headways for line ${lineId}`);
    }
    const bandBeforeGap = bands
      .slice(0, -1)
      .find((band, index) => band.end < bands[index + 1].start);
    if (bandBeforeGap) {
      throw new Error(
        `no ${dayType} headway for line ${lineId} at ${formatClockTime(bandBeforeGap.end)}`,
      );
    }
    return bands.map(({ start, end, minutes }) => ({
      lineId,
      dayType,
      fromTime: formatClockTime(start),
      toTime: formatClockTime(end),
      minutes,
    }));
  });
}

/** Reduces `trips` to the stop order, the ride times and the headways of each line. */
export function buildFeedTables(
  options: FeedOptions,
  trips: readonly Trip[],
  getBands: BandProvider,
): FeedTables {
  return prefixErrors(options.directory, () => {
    const tables: FeedTables = { lines: [], segments: [], headways: [] };
    for (const lineId of options.lineIds) {
      const lineTrips = trips.filter((trip) => trip.lineId === lineId);
      const fullTrips = selectFullTrips(lineId, lineTrips);
      tables.lines.push(buildLine(fullTrips));
      tables.segments.push(...fullTrips.flatMap(buildSegments));
      tables.headways.push(...buildHeadways(lineId, lineTrips, getBands));
    }
    return tables;
  });
}
