import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { openSqliteDatabase } from '@/platform/sqliteDatabase';
import { loadNetwork } from '@/services/database/loadNetwork';

import { openSqlJsDatabase } from '../../../dev/sqlJsDatabase';
import { serializeDataset } from '../../../scripts/database/serializeDataset';
import { createDataset } from '../../fixtures/createDataset';

const dataset = createDataset();

function stubAsset(localUri) {
  const downloadAsync = async () => ({ uri: 'assets_data_metro', localUri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });
}

beforeEach(async () => {
  const file = new File(Paths.cache, 'metro.db');
  file.write(await serializeDataset(dataset));
  stubAsset(file.uri);
  deserializeDatabaseAsync.mockImplementation(async (bytes) => {
    const { getAllRows, close } = await openSqlJsDatabase(bytes);
    return { execAsync: getAllRows, getAllAsync: getAllRows, closeAsync: close };
  });
});

test("the network loads from the asset's local file", async () => {
  expect((await loadNetwork(openSqliteDatabase)).stations).toEqual(dataset.stations);
});

test('the connection is read-only', async () => {
  const connection = await openSqliteDatabase();

  await expect(connection.getAllRows('DELETE FROM station')).rejects.toThrow('readonly');
});

test('closing releases the database', async () => {
  const connection = await openSqliteDatabase();

  await connection.close();

  await expect(connection.getAllRows('SELECT 1')).rejects.toBeDefined();
});

test('an asset without a local file is rejected', async () => {
  stubAsset(null);

  await expect(openSqliteDatabase()).rejects.toThrow('"assets_data_metro" has no localUri');
});
