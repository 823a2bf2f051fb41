import type { FieldType, Row, SqlValue } from './fieldTypes';

/** Model object of any table, keyed by field name. */
export type Entity = Record<string, unknown>;

interface Field {
  name: string;
  type: FieldType;
  columnNames: string[];
}

export interface Table {
  name: string;
  /** Fields whose values identify a row. Empty for a table with exactly one row. */
  keyFieldNames: string[];
  fields: Field[];
}

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Declares the table that stores `Model`. Column names derive from the field names. */
export function defineTable<Model>(
  name: string,
  keyFieldNames: (keyof Model & string)[],
  fieldTypes: { [Name in keyof Model]: FieldType<Model[Name]> },
): Table {
  const fields = Object.entries<FieldType>(fieldTypes).map(([fieldName, type]) => ({
    name: fieldName,
    type,
    columnNames: type.getColumnNames(convertToSnakeCase(fieldName)),
  }));
  return { name, keyFieldNames, fields };
}

/** Returns the values of `entity` in column order. */
export function encodeEntity(table: Table, entity: Entity): SqlValue[] {
  return table.fields.flatMap((field) => field.type.encode(entity[field.name]));
}

export function decodeRow(table: Table, row: Row): Entity {
  const entity: Entity = {};
  for (const field of table.fields) {
    entity[field.name] = field.type.decode(row, field.columnNames);
  }
  return entity;
}

/** Identifies `entity` in an error message, as in `line_stop (lineId "1", stationId "sol")`. */
export function describeEntity(table: Table, entity: Entity): string {
  const identifiers = table.fields
    .filter(({ name }) => table.keyFieldNames.includes(name) || name === 'stationId')
    .map(({ name }) => `${name} ${JSON.stringify(entity[name])}`);
  return identifiers.length > 0 ? `${table.name} (${identifiers.join(', ')})` : table.name;
}
