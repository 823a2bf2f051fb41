import { createTripStore } from '@/stores/tripStore';

function createTestStore(restoredEndpoints = { origin: null, destination: null }) {
  return createTripStore(restoredEndpoints, () => {});
}

test('choosing the second endpoint completes the selection', () => {
  const { getState } = createTestStore();

  const results = [
    getState().chooseEndpoint('destination', 'b'),
    getState().chooseEndpoint('origin', 'a'),
  ];

  expect(results).toEqual([false, true]);
});

test('a restored endpoint does not count towards a new selection', () => {
  const { getState } = createTestStore({ origin: 'a', destination: null });

  getState().chooseEndpoint('destination', 'b');

  expect(getState().endpoints).toEqual({ origin: null, destination: 'b' });
});

test('choosing an endpoint after a complete selection starts a new one', () => {
  const { getState } = createTestStore();
  getState().startTrip({ origin: 'a', destination: 'b' });

  getState().chooseEndpoint('origin', 'c');

  expect(getState().endpoints).toEqual({ origin: 'c', destination: null });
});

test('editing an endpoint keeps the excluded lines', () => {
  const { getState } = createTestStore();
  getState().setExcludedLineIds(['1']);

  getState().updateEndpoints({ origin: 'a' });

  expect(getState().excludedLineIds).toEqual(['1']);
});

test('a new trip has no excluded lines', () => {
  const { getState } = createTestStore();
  getState().setExcludedLineIds(['1']);

  getState().startTrip({ origin: 'a', destination: 'b' });

  expect(getState().excludedLineIds).toEqual([]);
});
