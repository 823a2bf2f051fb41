import fc from 'fast-check';
import * as v from 'valibot';

import { FAVOURITES_FORMAT } from '@/services/storage/favouritesFormat';
import { RECENT_TRIPS_FORMAT } from '@/services/storage/recentTripsFormat';
import { SETTINGS_FORMAT } from '@/services/storage/settingsFormat';
import { readStoredValue, updateStoredValue } from '@/services/storage/storedValue';

import { createMemoryStorage } from '../../../dev/memoryStorage';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 200 };

// Installed apps hold these keys and texts. Never edit them: a new format needs a migration.
const VERSION_1_VALUES = [
  {
    format: FAVOURITES_FORMAT,
    key: 'favourites',
    text: '{"version":1,"data":[{"stationId":"sol","position":0,"createdAt":"2027-01-12T07:00:00.000Z"},{"stationId":"gran-via","position":1,"createdAt":"2027-01-13T18:30:00.000Z"}]}',
    expected: [
      { stationId: 'sol', position: 0, createdAt: '2027-01-12T07:00:00.000Z' },
      { stationId: 'gran-via', position: 1, createdAt: '2027-01-13T18:30:00.000Z' },
    ],
  },
  {
    format: SETTINGS_FORMAT,
    key: 'settings',
    text: '{"version":1,"data":{"mapStyle":"geo","lastOrigin":"sol","lastDestination":null,"stepFree":true}}',
    expected: { mapStyle: 'geo', lastOrigin: 'sol', lastDestination: null, stepFree: true },
  },
  {
    format: RECENT_TRIPS_FORMAT,
    key: 'recentTrips',
    text: '{"version":1,"data":[{"originId":"aeropuerto-t4","destinationId":"sol"}]}',
    expected: [{ originId: 'aeropuerto-t4', destinationId: 'sol' }],
  },
];

describe.each(VERSION_1_VALUES)('stored $key', ({ format, key, text, expected }) => {
  const damagedTextArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.jsonValue().map((value) => JSON.stringify({ version: 1, data: [value] })),
    fc.nat(text.length - 1).map((length) => text.slice(0, length)),
    fc
      .tuple(fc.nat(text.length), fc.string({ maxLength: 2 }))
      .map(([index, replacement]) => text.slice(0, index) + replacement + text.slice(index + 1)),
  );

  test('the version 1 text can be read', () => {
    expect(readStoredValue(createMemoryStorage(new Map([[key, text]])), format)).toMatchObject(
      expected,
    );
  });

  test('any stored text is read as a valid value', () => {
    fc.assert(
      fc.property(damagedTextArbitrary, (storedText) => {
        const storage = createMemoryStorage(new Map([[key, storedText]]));
        expect(v.is(format.schema, readStoredValue(storage, format))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an update preserves any stored text, as its value or as a backup', () => {
    fc.assert(
      fc.property(damagedTextArbitrary, (storedText) => {
        const storage = createMemoryStorage(new Map([[key, storedText]]));
        const valueBefore = readStoredValue(storage, format);

        updateStoredValue(storage, format, (value) => value);

        expect(readStoredValue(storage, format)).toEqual(valueBefore);
        expect(storage.getString(`${key}.backup.0`)).toBe(
          valueBefore === format.defaultValue ? storedText : undefined,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('stored favourites are read in position order, without duplicates or gaps', () => {
  const data = [
    { stationId: 'sol', position: 7, createdAt: '' },
    { stationId: 'goya', position: 2, createdAt: '' },
    { stationId: 'sol', position: 9, createdAt: '' },
  ];
  const storage = createMemoryStorage(
    new Map([['favourites', JSON.stringify({ version: 1, data })]]),
  );

  expect(readStoredValue(storage, FAVOURITES_FORMAT)).toMatchObject([
    { stationId: 'goya', position: 0 },
    { stationId: 'sol', position: 1 },
  ]);
});
