import type { Dataset } from '@/models/dataset';
import type { MetroNetwork } from '@/models/network';
import { createNetwork } from '@/services/network/createNetwork';

import { CHECKSUM_TABLE_NAME, computeChecksum } from './checksum';
import type { Row } from './fieldTypes';
import type { RowsByTableName } from './readTables';
import { DATASET_KEYS, TABLES } from './schema';
import { decodeRow, type Entity, type Table } from './table';
import { validateDataset } from './validateDataset';

function decodeTable(table: Table, rows: Row[]): Entity | Entity[] {
  if (table.keyFieldNames.length > 0) {
    return rows.map((row) => decodeRow(table, row));
  }
  if (rows.length !== 1) {
    throw new Error(`Table ${table.name} has ${rows.length} rows; expected 1`);
  }
  return decodeRow(table, rows[0]);
}

function verifyChecksums(rowsByTableName: RowsByTableName): void {
  const checksumRows = rowsByTableName[CHECKSUM_TABLE_NAME];
  for (const { name } of Object.values(TABLES)) {
    const expected = checksumRows.find((row) => row.table_name === name)?.checksum;
    const actual = computeChecksum(rowsByTableName[name].map(Object.values));
    if (actual !== expected) {
      throw new Error(
        `Table ${name} changed after the build: checksum is ${actual}; expected ${expected}`,
      );
    }
  }
}

/** Converts the rows of `metro.db` to a network. Throws when they are invalid or damaged. */
export function parseNetwork(rowsByTableName: RowsByTableName): MetroNetwork {
  const decodedTables: unknown = Object.fromEntries(
    DATASET_KEYS.map((key) => [key, decodeTable(TABLES[key], rowsByTableName[TABLES[key].name])]),
  );
  // `validateDataset` checks the type of every field before it relies on one.
  const dataset = decodedTables as Dataset;
  validateDataset(dataset);
  verifyChecksums(rowsByTableName);
  return createNetwork(dataset);
}
