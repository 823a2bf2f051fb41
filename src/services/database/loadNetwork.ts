import type { MetroNetwork } from '@/models/network';
import type { AppServices } from '@/platform/appServices';

import { parseNetwork } from './parseNetwork';
import { readTables } from './readTables';

/** Reads the whole database into memory and closes it. Rejects when it is damaged or invalid. */
export async function loadNetwork(
  openDatabase: AppServices['openDatabase'],
): Promise<MetroNetwork> {
  const connection = await openDatabase();
  try {
    return parseNetwork(await readTables(connection));
  } finally {
    await connection.close();
  }
}
