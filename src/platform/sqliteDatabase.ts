import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection } from './appServices';

async function readDatabaseAsset(): Promise<Uint8Array> {
  // A release build downloads nothing. iOS returns the file in the app bundle. Android copies the
  // raw resource to a cache file that is named after the asset's MD5 hash and checked against it.
  const asset = await Asset.fromModule(require('@assets/data/metro.db')).downloadAsync();
  if (asset.localUri === null) {
    throw new Error(`Database asset "${asset.uri}" has no localUri`);
  }
  return new File(asset.localUri).bytes();
}

/** Opens `metro.db` in memory. No imported copy exists, so none can outlive an app update. */
export async function openSqliteDatabase(): Promise<DatabaseConnection> {
  const database = await deserializeDatabaseAsync(await readDatabaseAsset());
  await database.execAsync('PRAGMA query_only = ON');
  return {
    getAllRows: (sql) => database.getAllAsync(sql),
    close: () => database.closeAsync(),
  };
}
