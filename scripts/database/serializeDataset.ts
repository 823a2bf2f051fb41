import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Dataset } from '@/models/dataset';
import { CHECKSUM_TABLE_NAME, computeChecksum } from '@/services/database/checksum';
import type { SqlValue } from '@/services/database/fieldTypes';
import { DATASET_KEYS, getEntities, TABLES } from '@/services/database/schema';
import { encodeEntity, type Table } from '@/services/database/table';

function writeTable(database: Database, table: Table, valuesByRow: SqlValue[][]): void {
  const columns = table.fields.flatMap(({ columnNames, type }) =>
    columnNames.map((columnName) => `${columnName} ${type.sqlType}`),
  );
  database.run(`CREATE TABLE ${table.name} (${columns.join(', ')})`);

  const placeholders = columns.map(() => '?').join(', ');
  const statement = database.prepare(`INSERT INTO ${table.name} VALUES (${placeholders})`);
  valuesByRow.forEach((values) => statement.run(values));
  statement.free();

  database.run(`INSERT INTO ${CHECKSUM_TABLE_NAME} VALUES (?, ?)`, [
    table.name,
    computeChecksum(valuesByRow),
  ]);
}

/** Returns the SQLite file for `dataset`. Equal datasets give equal bytes. Does not validate. */
export async function serializeDataset(dataset: Dataset): Promise<Uint8Array> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  try {
    database.run('BEGIN');
    database.run(`CREATE TABLE ${CHECKSUM_TABLE_NAME} (table_name TEXT, checksum INTEGER)`);
    for (const key of DATASET_KEYS) {
      const table = TABLES[key];
      const valuesByRow = getEntities(dataset, key).map((entity) => encodeEntity(table, entity));
      writeTable(database, table, valuesByRow);
    }
    database.run('COMMIT');
    return database.export();
  } finally {
    database.close();
  }
}
