import { createPersistence } from '@/stores/persistence';
import { createRecentTripsStore } from '@/stores/recentTripsStore';

import { createMemoryStorage } from '../../../dev/memoryStorage';

/** Each trip is two letters: its origin and its destination. */
function getTripsAfterRecording(trips, intervalMs = 5000) {
  let timeMs = 0;
  const persistence = createPersistence(createMemoryStorage(), () => {});
  const { getState } = createRecentTripsStore(persistence, () => new Date(timeMs));
  for (const [originId, destinationId] of trips) {
    getState().recordTrip({ originId, destinationId });
    timeMs += intervalMs;
  }
  return getState().trips.map((trip) => trip.originId + trip.destinationId);
}

test('a repeated trip moves to the start of the list', () => {
  expect(getTripsAfterRecording(['ab', 'ac', 'ab'])).toEqual(['ab', 'ac']);
});

test('only the six newest trips are kept', () => {
  const trips = ['ab', 'ac', 'ad', 'ae', 'af', 'ag', 'ah'];

  expect(getTripsAfterRecording(trips)).toEqual(['ah', 'ag', 'af', 'ae', 'ad', 'ac']);
});

test.each([
  ['origin', 'cb'],
  ['destination', 'ad'],
])('editing both endpoints, the %s first, records one trip', (_kind, intermediateTrip) => {
  expect(getTripsAfterRecording(['ab', intermediateTrip, 'cd'])).toEqual(['cd', 'ab']);
});

test('edits more than a minute apart are separate trips', () => {
  expect(getTripsAfterRecording(['ab', 'cb', 'cd'], 61_000)).toEqual(['cd', 'cb', 'ab']);
});
