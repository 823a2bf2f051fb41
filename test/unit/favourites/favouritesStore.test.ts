import fc from 'fast-check';

import { createFavouritesStore } from '@/stores/favouritesStore';
import { createPersistence } from '@/stores/persistence';

import { createStorageWithFavourites } from '../../fixtures/storedFavourites';

const NOW = '2027-03-01T09:00:00.000Z';

const createStationIds = (count) => Array.from({ length: count }, (_, index) => `s${index}`);
const getStationIds = (store) => store.getState().favourites.map(({ stationId }) => stationId);

function openStore(storage, onSaveError = () => {}) {
  return createFavouritesStore(createPersistence(storage, onSaveError), () => new Date(NOW));
}

function throwStorageError() {
  throw new Error('Storage is unavailable');
}

test('a new favourite is appended with its position and creation time', () => {
  const store = openStore(createStorageWithFavourites(['a']));

  expect(store.getState().addFavourite('b')).toBe('saved');
  expect(store.getState().favourites[1]).toEqual({ stationId: 'b', position: 1, createdAt: NOW });
});

test('a station is a favourite only once', () => {
  const store = openStore(createStorageWithFavourites(['a', 'b']));

  store.getState().addFavourite('a');

  expect(getStationIds(store)).toEqual(['a', 'b']);
});

test('the 50th favourite is accepted and the 51st is refused', () => {
  const { addFavourite } = openStore(createStorageWithFavourites(createStationIds(49))).getState();

  expect([addFavourite('a'), addFavourite('b')]).toEqual(['saved', 'limit_reached']);
});

test('a restored favourite regains its position and creation time', () => {
  const store = openStore(createStorageWithFavourites(['a', 'b', 'c']));
  const { favourites, removeFavourite, restoreFavourite } = store.getState();

  removeFavourite('b');
  restoreFavourite(favourites[1]);

  expect(store.getState().favourites).toEqual(favourites);
});

test('a failed write is reported and leaves the list unchanged', () => {
  const onSaveError = jest.fn();
  const storage = { ...createStorageWithFavourites(['a']), setString: throwStorageError };
  const store = openStore(storage, onSaveError);

  expect(store.getState().addFavourite('b')).toBe('save_failed');
  expect(onSaveError).toHaveBeenCalledTimes(1);
  expect(getStationIds(store)).toEqual(['a']);
});

test('favourites that could not be read at launch survive the next change', () => {
  const storage = createStorageWithFavourites(['a', 'b']);
  jest.spyOn(storage, 'getString').mockImplementationOnce(throwStorageError);
  const store = openStore(storage);

  store.getState().addFavourite('c');

  expect(getStationIds(store)).toEqual(['a', 'b', 'c']);
});

describe('any sequence of operations, failed writes and restarts', () => {
  const operationArbitrary = fc.record({
    kind: fc.oneof(
      { weight: 40, arbitrary: fc.constantFrom('add', 'restore', 'remove', 'move') },
      { weight: 1, arbitrary: fc.constant('clear') },
    ),
    stationId: fc.constantFrom(...createStationIds(70)),
    position: fc.integer({ min: -2, max: 55 }),
    canWrite: fc.constantFrom(true, true, true, false),
    restartsAfterwards: fc.boolean(),
  });

  function applyToStore(state, { kind, stationId, position }) {
    const operations = {
      add: () => state.addFavourite(stationId),
      restore: () => state.restoreFavourite({ stationId, position, createdAt: NOW }),
      remove: () => state.removeFavourite(stationId),
      move: () => state.moveFavourite(stationId, position),
      clear: () => state.clearFavourites(),
    };
    operations[kind]();
  }

  function applyToModel(stationIds, { kind, stationId, position }) {
    const isPresent = stationIds.includes(stationId);
    const canInsert = !isPresent && stationIds.length < 50;
    const otherIds = stationIds.filter((id) => id !== stationId);
    const positionedIds = otherIds.toSpliced(Math.max(0, position), 0, stationId);
    return {
      add: canInsert ? [...stationIds, stationId] : stationIds,
      restore: canInsert ? positionedIds : stationIds,
      remove: otherIds,
      move: isPresent ? positionedIds : stationIds,
      clear: [],
    }[kind];
  }

  test('gives the same list as a plain array', () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 5, maxLength: 25 });
    fc.assert(
      fc.property(
        fc.constantFrom(0, 3, 48, 50),
        operationsArbitrary,
        (initialCount, operations) => {
          let expectedIds = createStationIds(initialCount);
          const storage = createStorageWithFavourites(expectedIds);
          const { setString } = storage;
          let store = openStore(storage);

          for (const operation of operations) {
            storage.setString = operation.canWrite ? setString : throwStorageError;
            applyToStore(store.getState(), operation);
            expectedIds = operation.canWrite ? applyToModel(expectedIds, operation) : expectedIds;
            store = operation.restartsAfterwards ? openStore(storage) : store;

            const entries = store
              .getState()
              .favourites.map(({ position, stationId }) => [position, stationId]);
            expect(entries).toEqual([...expectedIds.entries()]);
          }
        },
      ),
      { seed: 20270112, numRuns: 50 },
    );
  });
});
