import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { loadNetwork } from '@/services/database/loadNetwork';
import { createNetwork } from '@/services/network/createNetwork';

import { openSqlJsDatabase } from '../../../dev/sqlJsDatabase';
import { serializeDataset } from '../../../scripts/database/serializeDataset';
import { createClosure } from '../../fixtures/createClosure';
import { createDataset } from '../../fixtures/createDataset';

const dataset = createDataset({
  stationOverrides: { centre: { name: "O'Donnell–Andén" } },
  accesses: [
    {
      id: 'a1',
      stationId: 'west',
      name: 'Mayor',
      address: null,
      kind: 'lift',
      stepFree: true,
      lat: 40.416_712_3,
      lon: null,
    },
  ],
  closures: [
    createClosure({ id: 'daily', scope: 'line', lineId: '1', weekdays: null }),
    createClosure({ id: 'weekend', scope: 'line', lineId: '2', weekdays: [6, 7] }),
  ],
});
const expectedNetwork = createNetwork(dataset);

let bytes;
beforeAll(async () => {
  bytes = await serializeDataset(dataset);
});

const loadBytes = (databaseBytes) => loadNetwork(() => openSqlJsDatabase(databaseBytes));

async function loadAfterStatement(sql) {
  const connection = await openSqlJsDatabase(bytes);
  await connection.getAllRows(sql);
  return loadNetwork(async () => connection);
}

const isRejectedOrIntact = (databaseBytes) =>
  loadBytes(databaseBytes).then(
    (network) => isDeepStrictEqual(network, expectedNetwork),
    () => true,
  );

test('a serialized dataset loads unchanged', async () => {
  expect(await loadBytes(bytes)).toStrictEqual(expectedNetwork);
});

test('serialization does not depend on the order of object keys', async () => {
  const stations = dataset.stations.map((station) =>
    Object.fromEntries(Object.entries(station).reverse()),
  );

  expect(await serializeDataset({ ...dataset, stations })).toEqual(bytes);
});

test.each([
  ['map_point', ['style_id', 'station_id', 'x', 'y', 'label_x', 'label_y', 'label_w', 'label_h']],
  ['holiday', ['date', 'name', 'name_es']],
])('table %s has flat snake-case columns', async (tableName, expectedNames) => {
  const connection = await openSqlJsDatabase(bytes);
  const columns = await connection.getAllRows(`PRAGMA table_info(${tableName})`);
  await connection.close();

  expect(columns.map((column) => column.name)).toEqual(expectedNames);
});

test.each([
  ['a missing table', 'DROP TABLE headway', /no such table: headway/],
  ['a missing column', 'ALTER TABLE line_stop DROP COLUMN branch', /field branch/],
  ['a missing data version', 'DELETE FROM data_meta', /data_meta has 0 rows; expected 1/],
  [
    'text in a numeric column',
    "UPDATE station SET lat = 'north'",
    /field lat: .*Expected a number/,
  ],
  ['a flag other than 0 or 1', 'UPDATE line SET is_circular = 2', /Expected boolean/],
  ['malformed JSON', "UPDATE station SET features = '['", /JSON/],
  [
    'a plausible but altered ride time',
    'UPDATE segment SET ride_seconds = ride_seconds + 1 WHERE rowid = 1',
    /Table segment changed after the build/,
  ],
  ['a lost optional row', 'DELETE FROM closure WHERE rowid = 1', /Table closure changed/],
])('rejects %s', async (_damage, sql, expectedMessage) => {
  await expect(loadAfterStatement(sql)).rejects.toThrow(expectedMessage);
});

test.each([
  ['a successful', () => bytes],
  ['a failed', () => bytes.slice(0, 100)],
])('closes the connection after %s load', async (_outcome, getBytes) => {
  const connection = await openSqlJsDatabase(getBytes());
  const close = jest.spyOn(connection, 'close');

  await Promise.allSettled([loadNetwork(async () => connection)]);

  expect(close).toHaveBeenCalledTimes(1);
});

test('a truncated database is rejected or loads intact', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), (length) =>
      isRejectedOrIntact(bytes.slice(0, length)),
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a database with a flipped bit is rejected or loads intact', async () => {
  // Most of a small database is zero padding, in which a flipped bit has no effect.
  const usedOffsets = [...bytes.keys()].filter((offset) => bytes[offset] !== 0);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(usedOffsets.length - 1)), fc.nat(7), (index, bit) => {
      const corruptedBytes = bytes.slice();
      corruptedBytes[usedOffsets[index]] ^= 1 << bit;
      return isRejectedOrIntact(corruptedBytes);
    }),
    { seed: 1, numRuns: 500 },
  );
});
