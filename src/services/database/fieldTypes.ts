import * as v from 'valibot';

import type { LocalizedText } from '@/models/language';
import type { Box, MapSegment } from '@/models/map';

export type SqlValue = string | number | null;
export type Row = Record<string, unknown>;
export type ReferencedTable = 'stations' | 'lines' | 'fareAreas' | 'fareProducts' | 'mapStyles';

/** Declares the valid values of a model field and how it is stored in one or more columns. */
export interface FieldType<Value = unknown> {
  schema: v.GenericSchema<unknown, Value>;
  sqlType: 'TEXT' | 'INTEGER' | 'REAL';
  /** Table that must contain the id, or each id of a list. */
  referencedTable?: ReferencedTable;
  /** `baseName` is the field name in snake case. */
  getColumnNames(baseName: string): string[];
  encode(value: Value): SqlValue[];
  /** The result is not yet checked against `schema`. */
  decode(row: Row, columnNames: string[]): unknown;
}

/** For the fields that hold most of the dataset's values: one predicate is faster than a pipe. */
function createPredicateSchema<Value>(
  expected: string,
  isValid: (value: unknown) => boolean,
): FieldType<Value>['schema'] {
  return v.custom<Value>(
    isValid,
    ({ received }) => `Invalid value: Expected ${expected} but received ${received}`,
  );
}

function defineScalar<Value extends SqlValue>(
  sqlType: FieldType['sqlType'],
  schema: FieldType<Value>['schema'],
): FieldType<Value> {
  return {
    schema,
    sqlType,
    getColumnNames: (baseName) => [baseName],
    encode: (value) => [value],
    decode: (row, columnNames) => row[columnNames[0]],
  };
}

function defineJson<Value>(schema: FieldType<Value>['schema']): FieldType<Value> {
  return {
    schema,
    sqlType: 'TEXT',
    getColumnNames: (baseName) => [baseName],
    encode: (value) => [JSON.stringify(value)],
    decode: (row, columnNames) => JSON.parse(String(row[columnNames[0]])),
  };
}

function definePattern(pattern: RegExp): FieldType<string> {
  return defineScalar('TEXT', v.pipe(v.string(), v.regex(pattern)));
}

export function defineInteger(min: number, max: number): FieldType<number> {
  return defineScalar('INTEGER', v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)));
}

export function defineReal(min: number, max: number): FieldType<number> {
  return defineScalar(
    'REAL',
    createPredicateSchema<number>(
      `a number from ${min} to ${max}`,
      (value) => typeof value === 'number' && value >= min && value <= max,
    ),
  );
}

export function defineEnum<Value extends string>(values: readonly Value[]): FieldType<Value> {
  return defineScalar('TEXT', v.picklist(values));
}

export function defineReference(referencedTable: ReferencedTable): FieldType<string> {
  return { ...ANY_TEXT, referencedTable };
}

export function defineList<Item>(itemType: FieldType<Item>): FieldType<Item[]> {
  return { ...defineJson(v.array(itemType.schema)), referencedTable: itemType.referencedTable };
}

export function defineNullable<Value>(type: FieldType<Value>): FieldType<Value | null> {
  return {
    ...type,
    schema: v.nullable(type.schema),
    encode: (value) => (value === null ? [null] : type.encode(value)),
  };
}

function isPath(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length >= 2 &&
    value.every((point) => Number.isFinite(point?.[0]) && Number.isFinite(point[1]))
  );
}

export const ANY_TEXT = defineScalar('TEXT', v.string());
export const TEXT = defineScalar(
  'TEXT',
  createPredicateSchema<string>(
    'a non-empty string',
    (value) => typeof value === 'string' && value !== '',
  ),
);
export const COLOUR = definePattern(/^#[\dA-F]{6}$/i);
export const CLOCK_TIME = definePattern(/^([01]\d|2[0-3]):[0-5]\d$/);
export const CALENDAR_DATE = defineScalar(
  'TEXT',
  v.pipe(
    v.string(),
    v.check(
      (date) => new Date(date).toJSON() === `${date}T00:00:00.000Z`,
      (issue) => `Invalid date: Expected an existing YYYY-MM-DD but received ${issue.received}`,
    ),
  ),
);
export const PATH = defineJson(
  createPredicateSchema<MapSegment['points']>('at least 2 finite [x, y] points', isPath),
);

export const BOOLEAN: FieldType<boolean> = {
  schema: v.boolean(),
  sqlType: 'INTEGER',
  getColumnNames: (baseName) => [baseName],
  encode: (value) => [Number(value)],
  decode: (row, columnNames) => {
    const value = row[columnNames[0]];
    return value === 0 || value === 1 ? Boolean(value) : value;
  },
};

export const LOCALIZED_TEXT: FieldType<LocalizedText> = {
  schema: v.object({ en: TEXT.schema, es: TEXT.schema }),
  sqlType: 'TEXT',
  getColumnNames: (baseName) => [baseName, `${baseName}_es`],
  encode: ({ en, es }) => [en, es],
  decode: (row, columnNames) => ({ en: row[columnNames[0]], es: row[columnNames[1]] }),
};

function isBox(value: unknown): boolean {
  const { x, y, w, h } = value as Box;
  return [x, y, w, h].every(Number.isFinite) && w > 0 && h > 0;
}

export const LABEL_BOX: FieldType<Box> = {
  schema: createPredicateSchema('a finite box with w > 0 and h > 0', isBox),
  sqlType: 'REAL',
  getColumnNames: () => ['label_x', 'label_y', 'label_w', 'label_h'],
  encode: ({ x, y, w, h }) => [x, y, w, h],
  decode: (row) => ({ x: row.label_x, y: row.label_y, w: row.label_w, h: row.label_h }),
};
