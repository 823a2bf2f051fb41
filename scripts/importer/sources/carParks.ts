import * as v from 'valibot';

import type { Coordinates } from '@/models/coordinates';

import { readJsonFile } from '../../dataset/readInputFile';
import { latitudeSchema, longitudeSchema } from '../../dataset/valueSchemas';

/** Reads the positions of the region's park-and-ride sites. */
export function readCarParks(filePath: string): Coordinates[] {
  const positionSchema = v.object({ lat: latitudeSchema, lon: longitudeSchema });
  const fileSchema = v.object({ items: v.pipe(v.array(positionSchema), v.nonEmpty()) });
  return readJsonFile(filePath, fileSchema).items;
}
