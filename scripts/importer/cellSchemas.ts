import * as v from 'valibot';

import { getRequiredValue } from '@/utils/collections';

import {
  countSchema,
  createPatternSchema,
  latitudeSchema,
  longitudeSchema,
} from '../dataset/valueSchemas';

export const decimalCell = v.pipe(
  createPatternSchema(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i, 'a number such as 12.5'),
  v.transform(Number),
);

export const integerCell = v.pipe(decimalCell, countSchema);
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
    v.trim(),
    v.check(
      (key) => targets.has(key),
      (issue) => `${issue.received} is not listed in ${targetFileName}`,
    ),
    v.transform((key) => getRequiredValue(targets, key, 'key')),
  );
}
