import * as v from 'valibot';

import { getRequiredValue } from '@/utils/collections';

import { createPatternSchema, latitudeSchema, longitudeSchema } from '../dataset/valueSchemas';

export const integerCell = v.pipe(
  createPatternSchema(/^\d+$/, 'a non-negative integer'),
  v.transform(Number),
);

export const decimalCell = v.pipe(
  createPatternSchema(/^[+-]?\d+(\.\d+)?$/, 'a number such as -3.7'),
  v.transform(Number),
);

export const latitudeCell = v.pipe(decimalCell, latitudeSchema);
export const longitudeCell = v.pipe(decimalCell, longitudeSchema);

/** Creates a schema that reads an empty cell as null, and any other cell with `schema`. */
export function createNullableCell<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string, Output | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(schema),
  );
}

/** Creates a schema that resolves a foreign key in `targets`, which come from `targetFileName`. */
export function createReferenceCell<Target>(
  targets: ReadonlyMap<string, Target>,
  targetFileName: string,
): v.GenericSchema<string, Target> {
  return v.pipe(
    v.string(),
    v.check(
      (key) => targets.has(key),
      (issue) => `${issue.received} is not listed in ${targetFileName}`,
    ),
    v.transform((key) => getRequiredValue(targets, key, 'key')),
  );
}
