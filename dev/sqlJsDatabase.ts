import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseConnection } from '@/platform/appServices';

/** Opens a copy of the SQLite file `bytes` in memory. */
export async function openSqlJsDatabase(bytes: Uint8Array): Promise<DatabaseConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(new Uint8Array(bytes));
  return {
    getAllRows: async (sql) => {
      const statement = database.prepare(sql);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    },
    // Closing also frees the prepared statements.
    close: async () => database.close(),
  };
}
