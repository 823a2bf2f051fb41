import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { LANDMARK_CATEGORIES } from '@/models/landmark';
import { DIRECTIONS } from '@/models/line';
import { DAY_TYPES } from '@/models/schedule';
import { ACCESS_KINDS, CONNECTION_MODES, STATION_FEATURES } from '@/models/station';

import { readJsonDirectory } from './readJsonDirectory';
import {
  countSchema,
  latitudeSchema,
  longitudeSchema,
  textListSchema,
  textSchema,
} from './valueSchemas';

export const IMPORTED_DATA_DIRECTORY = path.join(__dirname, '../../data/imported');

/** Each key is the name of one file. */
const FILE_SCHEMAS = {
  stations: v.array(
    v.object({
      id: textSchema,
      name: textSchema,
      lat: latitudeSchema,
      lon: longitudeSchema,
      zone: textSchema,
      features: v.array(v.picklist(STATION_FEATURES)),
    }),
  ),
  lines: v.array(
    v.object({
      id: textSchema,
      shortName: textSchema,
      colour: textSchema,
      isCircular: v.boolean(),
      stationIds: textListSchema,
    }),
  ),
  segments: v.array(
    v.object({
      lineId: textSchema,
      direction: v.picklist(DIRECTIONS),
      fromStationId: textSchema,
      toStationId: textSchema,
      rideSeconds: countSchema,
    }),
  ),
  headways: v.array(
    v.object({
      lineId: textSchema,
      dayType: v.picklist(DAY_TYPES),
      fromTime: textSchema,
      toTime: textSchema,
      minutes: v.number(),
    }),
  ),
  platformDistances: v.array(
    v.object({
      fromStationId: textSchema,
      fromShortName: textSchema,
      toStationId: textSchema,
      toShortName: textSchema,
      distanceMetres: countSchema,
    }),
  ),
  entrances: v.array(
    v.object({
      stationId: textSchema,
      name: textSchema,
      address: v.nullable(textSchema),
      kind: v.picklist(ACCESS_KINDS),
      stepFree: v.boolean(),
      lat: v.nullable(latitudeSchema),
      lon: v.nullable(longitudeSchema),
    }),
  ),
  connections: v.array(
    v.object({ stationId: textSchema, mode: v.picklist(CONNECTION_MODES), routes: textListSchema }),
  ),
  landmarks: v.array(
    v.object({
      id: textSchema,
      name: textSchema,
      englishName: v.nullable(textSchema),
      category: v.picklist(LANDMARK_CATEGORIES),
      lat: latitudeSchema,
      lon: longitudeSchema,
    }),
  ),
};

export type ImportedData = v.InferOutput<v.ObjectSchema<typeof FILE_SCHEMAS, undefined>>;
export type ImportedStation = ImportedData['stations'][number];
export type ImportedLine = ImportedData['lines'][number];
export type ImportedEntrance = ImportedData['entrances'][number];
export type ImportedLandmark = ImportedData['landmarks'][number];
export type PlatformDistance = ImportedData['platformDistances'][number];

export function readImportedData(): ImportedData {
  return readJsonDirectory(IMPORTED_DATA_DIRECTORY, FILE_SCHEMAS);
}

/** Writes one JSON file per table, with one record per line for reviewable diffs. */
export function writeImportedData(data: ImportedData, outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [tableName, records] of Object.entries(data)) {
    const lines = records.map((record) => `  ${JSON.stringify(record)}`);
    writeFileSync(path.join(outputDirectory, `${tableName}.json`), `[\n${lines.join(',\n')}\n]\n`);
  }
}
