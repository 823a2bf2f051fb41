import path from 'node:path';
import * as v from 'valibot';

import type { LineId, StationId } from '@/models/identifiers';
import type { Direction } from '@/models/line';
import { DAY_TYPES, type DayType } from '@/models/schedule';
import { groupBy } from '@/utils/collections';

import { createPatternSchema, textSchema } from '../../dataset/valueSchemas';
import { createReferenceCell, integerCell } from '../cellSchemas';
import { readCsvFile } from '../readCsvFile';

export interface FeedOptions {
  directory: string;
  /** Lines that the feed must contain. */
  lineIds: readonly LineId[];
  excludedLineIds: readonly LineId[];
  stationIdsByStopId: ReadonlyMap<string, StationId>;
}

export interface Trip {
  id: string;
  lineId: LineId;
  shortName: string;
  colour: string;
  direction: Direction;
  dayTypes: DayType[];
  stops: { stationId: StationId; departureSeconds: number }[];
}

type TripHeader = Omit<Trip, 'stops'>;

/** Reads a GTFS time, whose hour may exceed 23, as seconds after midnight. */
export const timeCell = v.pipe(
  createPatternSchema(/^[0-2]?\d:[0-5]\d:[0-5]\d$/, 'a time as HH:MM:SS'),
  v.transform((time) => time.split(':').reduce((total, part) => total * 60 + Number(part), 0)),
);

const flagCell = v.picklist(['0', '1']);

const CALENDAR_COLUMNS = {
  weekday: 'monday',
  friday: 'friday',
  saturday: 'saturday',
  sunday_holiday: 'sunday',
} as const;

/** The section letter appears only in `shape_id`, as in `4__10_B___1__IT_1`. */
const SECTION_PATTERN = /^\d+__[^_]+_([A-Z])_/;

function readDayTypesByServiceId(directory: string): Map<string, DayType[]> {
  const rows = readCsvFile(path.join(directory, 'calendar.txt'), {
    service_id: textSchema,
    monday: flagCell,
    friday: flagCell,
    saturday: flagCell,
    sunday: flagCell,
  });
  return new Map(
    rows.map((row) => [
      row.service_id,
      DAY_TYPES.filter((dayType) => row[CALENDAR_COLUMNS[dayType]] === '1'),
    ]),
  );
}

function readTripHeaders(directory: string): TripHeader[] {
  const routes = readCsvFile(path.join(directory, 'routes.txt'), {
    route_id: textSchema,
    route_short_name: textSchema,
    route_color: createPatternSchema(/^[0-9a-f]{6}$/i, 'a colour as RRGGBB'),
  });
  const routesById = new Map(routes.map((route) => [route.route_id, route]));
  const rows = readCsvFile(path.join(directory, 'trips.txt'), {
    trip_id: textSchema,
    route_id: createReferenceCell(routesById, 'routes.txt'),
    service_id: createReferenceCell(readDayTypesByServiceId(directory), 'calendar.txt'),
    direction_id: flagCell,
    shape_id: v.string(),
  });
  return rows.map(({ route_id: route, service_id: dayTypes, ...row }) => ({
    id: row.trip_id,
    lineId: route.route_short_name + (SECTION_PATTERN.exec(row.shape_id)?.[1] ?? ''),
    shortName: route.route_short_name,
    colour: `#${route.route_color.toUpperCase()}`,
    direction: row.direction_id === '0' ? 'A' : 'B',
    dayTypes,
  }));
}

function validateLineIds(headers: readonly TripHeader[], options: FeedOptions): void {
  const filePath = path.join(options.directory, 'trips.txt');
  const actualIds = [...new Set(headers.map((header) => header.lineId))];
  const missingIds = options.lineIds.filter((lineId) => !actualIds.includes(lineId));
  if (missingIds.length > 0) {
    throw new Error(`${filePath}: no trips for line ${missingIds.join(', line ')}`);
  }
  const unknownId = actualIds.find((lineId) => !options.lineIds.includes(lineId));
  if (unknownId) {
    throw new Error(`${filePath}: has trips for line ${unknownId}, which feeds.json does not list`);
  }
}

/** Reads the trips of `options.lineIds`, each with its stops in travel order. */
export function readTrips(options: FeedOptions): Trip[] {
  const allHeaders = readTripHeaders(options.directory);
  const headers = allHeaders.filter((header) => !options.excludedLineIds.includes(header.lineId));
  validateLineIds(headers, options);

  const filePath = path.join(options.directory, 'stop_times.txt');
  const stopTimes = readCsvFile(filePath, {
    trip_id: createReferenceCell(new Map(allHeaders.map(({ id }) => [id, id])), 'trips.txt'),
    stop_id: textSchema,
    stop_sequence: integerCell,
    departure_time: timeCell,
  }).sort((first, second) => first.stop_sequence - second.stop_sequence);
  const stopTimesByTripId = groupBy(stopTimes, (row) => row.trip_id);

  return headers.map((header) => {
    const rows = stopTimesByTripId.get(header.id) ?? [];
    const location = `${filePath}: trip "${header.id}"`;
    if (rows.length < 2) {
      throw new Error(`${location} of line ${header.lineId} has fewer than 2 stops`);
    }
    const stops = rows.map((row, index) => {
      const stationId = options.stationIdsByStopId.get(row.stop_id);
      if (!stationId) {
        throw new Error(`${location}: stop_id "${row.stop_id}" is not in station-id-mapping.csv`);
      }
      if (index > 0 && row.departure_time <= rows[index - 1].departure_time) {
        throw new Error(
          `${location}: departure_time does not increase at stop_sequence ${row.stop_sequence}`,
        );
      }
      return { stationId, departureSeconds: row.departure_time };
    });
    return { ...header, stops };
  });
}
