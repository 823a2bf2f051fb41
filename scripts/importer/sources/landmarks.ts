import * as v from 'valibot';

import { LANDMARK_CATEGORIES } from '@/models/landmark';
import { indexById } from '@/utils/collections';

import type { ImportedLandmark } from '../../dataset/importedData';
import { textSchema } from '../../dataset/valueSchemas';
import { createNullableCell, integerCell, latitudeCell, longitudeCell } from '../cellSchemas';
import { compareText } from '../compareText';
import { readCsvFile } from '../readCsvFile';

/** Reads OpenStreetMap points of interest, one per feature id, sorted by name. */
export function readLandmarks(filePath: string): ImportedLandmark[] {
  const landmarks = readCsvFile(filePath, {
    source_feature_id: integerCell,
    name: textSchema,
    name_en: createNullableCell(textSchema),
    category: v.picklist(LANDMARK_CATEGORIES),
    lat: latitudeCell,
    lon: longitudeCell,
  }).map((row) => ({
    id: String(row.source_feature_id),
    name: row.name,
    englishName: row.name_en === row.name ? null : row.name_en,
    category: row.category,
    lat: row.lat,
    lon: row.lon,
  }));
  return [...indexById(landmarks).values()].sort(
    (first, second) => compareText(first.name, second.name) || compareText(first.id, second.id),
  );
}
