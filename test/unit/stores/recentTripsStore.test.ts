import { createPersistence } from '@/stores/persistence';
import { createRecentTripsStore } from '@/stores/recentTripsStore';

import { createMemoryStorage } from '../../../dev/memoryStorage';

function getDestinationsAfterAdding(destinationIds) {
  const { getState } = createRecentTripsStore(createPersistence(createMemoryStorage(), () => {}));
  for (const destinationId of destinationIds) {
    getState().addTrips([{ originId: 'home', destinationId }]);
  }
  return getState().trips.map((trip) => trip.destinationId);
}

test('a repeated trip moves to the start of the list', () => {
  expect(getDestinationsAfterAdding(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

test('only the six newest trips are kept', () => {
  expect(getDestinationsAfterAdding([...'abcdefg'])).toEqual([...'gfedcb']);
});
