import type { DatabaseConnection } from '@/platform/appServices';

import { CHECKSUM_TABLE_NAME } from './checksum';
import type { Row } from './fieldTypes';
import { TABLES } from './schema';

export type RowsByTableName = Record<string, Row[]>;

/** Reads every row of every table in insertion order. */
export async function readTables(connection: DatabaseConnection): Promise<RowsByTableName> {
  const tableNames = [...Object.values(TABLES).map((table) => table.name), CHECKSUM_TABLE_NAME];
  const rowsByTableName: RowsByTableName = {};
  for (const name of tableNames) {
    rowsByTableName[name] = await connection.getAllRows(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTableName;
}
