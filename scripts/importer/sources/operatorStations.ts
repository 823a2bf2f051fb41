import * as v from 'valibot';

import type { StationId } from '@/models/identifiers';
import { indexById } from '@/utils/collections';

import type { MappedStation } from './stationMapping';
import { readJsonFile } from '../../dataset/readInputFile';
import { textSchema } from '../../dataset/valueSchemas';

/** Reads the operator's step-free flag for each station that it operates. */
export function readStepFreeFlags(
  filePath: string,
  stations: readonly MappedStation[],
): Map<StationId, boolean> {
  const recordsById = indexById(
    readJsonFile(filePath, v.array(v.object({ id: textSchema, accessible: v.boolean() }))),
  );
  const flags = new Map<StationId, boolean>();
  for (const { id, operatorId } of stations) {
    if (operatorId === null) {
      continue;
    }
    const record = recordsById.get(operatorId);
    if (!record) {
      throw new Error(`${filePath}: no record with id "${operatorId}" (station ${id})`);
    }
    flags.set(id, record.accessible);
  }
  return flags;
}
