import path from 'node:path';
import type * as v from 'valibot';

import { readJsonFile } from './readInputFile';

type FileContents<Schemas extends Record<string, v.GenericSchema>> = {
  [Name in keyof Schemas]: v.InferOutput<Schemas[Name]>;
};

/** Reads and validates `<directory>/<key>.json` for each key of `schemas`. */
export function readJsonDirectory<Schemas extends Record<string, v.GenericSchema>>(
  directory: string,
  schemas: Schemas,
): FileContents<Schemas> {
  const entries = Object.entries(schemas).map(([name, schema]) => [
    name,
    readJsonFile(path.join(directory, `${name}.json`), schema),
  ]);
  return Object.fromEntries(entries) as FileContents<Schemas>;
}
