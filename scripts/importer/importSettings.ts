import * as v from 'valibot';

import { CURATED_DATA_DIRECTORY } from '../dataset/curatedData';
import { readJsonDirectory } from '../dataset/readJsonDirectory';
import { textListSchema, textSchema } from '../dataset/valueSchemas';

/** Each key is the name of one file. */
const FILE_SCHEMAS = {
  feeds: v.strictObject({
    /** Default version subdirectory of each source. */
    versions: v.strictObject({
      metroFeed: textSchema,
      lightRailFeed: textSchema,
      lightRailEntrances: textSchema,
      operatorDetails: textSchema,
      operatorStations: textSchema,
    }),
    /** Lines that each feed must contain, in display order. */
    metroLineIds: textListSchema,
    lightRailLineIds: textListSchema,
    excludedLineIds: textListSchema,
    /** Minutes to add to the clock times of the light rail feed, by feed version. */
    lightRailClockOffsets: v.record(textSchema, v.number()),
    source: textSchema,
  }),
  stationIds: v.strictObject({
    source: textSchema,
    crtmIdsByStationId: v.record(textSchema, textListSchema),
  }),
  entranceSpellings: v.strictObject({
    source: textSchema,
    replacements: v.record(textSchema, v.string()),
  }),
};

export type ImportSettings = v.InferOutput<v.ObjectSchema<typeof FILE_SCHEMAS, undefined>>;

/** Reads the curated files that control the import. */
export function readImportSettings(): ImportSettings {
  return readJsonDirectory(CURATED_DATA_DIRECTORY, FILE_SCHEMAS);
}
