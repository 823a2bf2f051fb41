import path from 'node:path';
import * as v from 'valibot';

import { FARE_CATEGORIES, FARE_KINDS } from '@/models/fare';
import { CLOSURE_SCOPES } from '@/models/schedule';
import { STATION_ALIAS_KINDS, STATION_FEATURES } from '@/models/station';

import { readJsonDirectory } from './readJsonDirectory';
import { countSchema, textListSchema, textSchema } from './valueSchemas';

export const CURATED_DATA_DIRECTORY = path.join(__dirname, '../../data/curated');

const dateSchema = v.pipe(v.string(), v.isoDate());
const timeSchema = v.pipe(v.string(), v.isoTime());
const localizedTextSchema = v.strictObject({ en: textSchema, es: textSchema });
const textRecordSchema = v.record(textSchema, textSchema);

/** Creates the schema of an entry that must cite a URL or a publication in `source`. */
function createSourcedSchema<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.StrictObjectSchema<Entries & { source: typeof textSchema }, undefined> {
  return v.strictObject({ ...entries, source: textSchema });
}

/** Each key is the name of one file. An `estimate` property says why a value has no source. */
const FILE_SCHEMAS = {
  meta: v.strictObject({
    version: textSchema,
    validFrom: dateSchema,
    validUntil: dateSchema,
    timeZone: textSchema,
  }),
  lines: v.strictObject({
    names: createSourcedSchema({ byLineId: textRecordSchema }),
    extensions: v.array(
      createSourcedSchema({
        lineId: textSchema,
        stationId: textSchema,
        adjacentStationId: textSchema,
        rideSeconds: countSchema,
        estimate: textSchema,
      }),
    ),
  }),
  transfers: v.strictObject({
    estimate: textSchema,
    baseSeconds: countSchema,
    metresPerSecond: v.pipe(v.number(), v.gtValue(0)),
    roundingSeconds: v.pipe(countSchema, v.gtValue(0)),
    deepLineShortNames: textListSchema,
    deepLineSeconds: countSchema,
    maxMetresByStationId: v.record(textSchema, countSchema),
    crossPlatformSeconds: countSchema,
    crossPlatformPairs: v.array(
      v.strictObject({ stationId: textSchema, lineIds: v.pipe(textListSchema, v.length(2)) }),
    ),
  }),
  stations: v.strictObject({
    names: createSourcedSchema({ byStationId: textRecordSchema }),
    addedFeatures: v.array(
      createSourcedSchema({
        feature: v.picklist(STATION_FEATURES),
        stationIds: v.union([v.literal('all'), textListSchema]),
      }),
    ),
    unconfirmedLifts: createSourcedSchema({ stationIds: textListSchema }),
    addedLiftEntrances: v.array(
      createSourcedSchema({ stationId: textSchema, name: textSchema, address: textSchema }),
    ),
  }),
  aliases: v.array(
    createSourcedSchema({
      stationId: textSchema,
      name: textSchema,
      kind: v.picklist(STATION_ALIAS_KINDS),
    }),
  ),
  landmarks: v.strictObject({ estimate: textSchema, stationIdsByName: textRecordSchema }),
  fares: v.strictObject({
    rules: createSourcedSchema({
      combinedTicketId: textSchema,
      airportSupplementId: textSchema,
      cardId: textSchema,
      pricesDate: dateSchema,
    }),
    airportStations: createSourcedSchema({ stationIds: textListSchema }),
    /** An area holds the stations that are on one of `lineIds` and in one of `zones`. */
    areas: v.array(
      createSourcedSchema({
        id: textSchema,
        singleTicketId: textSchema,
        lineIds: textListSchema,
        zones: textListSchema,
      }),
    ),
    products: v.array(
      createSourcedSchema({
        id: textSchema,
        kind: v.picklist(FARE_KINDS),
        category: v.picklist(FARE_CATEGORIES),
        name: localizedTextSchema,
        description: localizedTextSchema,
        zones: v.string(),
        priceCents: countSchema,
      }),
    ),
  }),
  hours: v.strictObject({
    regular: createSourcedSchema({ open: timeSchema, close: timeSchema }),
    special: v.array(
      createSourcedSchema({
        date: dateSchema,
        name: localizedTextSchema,
        open: timeSchema,
        close: timeSchema,
        isConfirmed: v.boolean(),
      }),
    ),
  }),
  holidays: v.array(createSourcedSchema({ date: dateSchema, name: localizedTextSchema })),
  closures: v.array(
    createSourcedSchema({
      id: textSchema,
      scope: v.picklist(CLOSURE_SCOPES),
      lineId: v.nullable(textSchema),
      stationIds: textListSchema,
      startDate: dateSchema,
      endDate: dateSchema,
      unconfirmedUntil: v.nullable(dateSchema),
      weekdays: v.nullable(v.array(countSchema)),
      fromTime: v.nullable(timeSchema),
      toTime: v.nullable(timeSchema),
      description: localizedTextSchema,
      replacementBusRoutes: textListSchema,
    }),
  ),
};

export type CuratedData = v.InferOutput<v.ObjectSchema<typeof FILE_SCHEMAS, undefined>>;

export function readCuratedData(): CuratedData {
  return readJsonDirectory(CURATED_DATA_DIRECTORY, FILE_SCHEMAS);
}
