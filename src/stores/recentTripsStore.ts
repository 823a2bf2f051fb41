import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TripEndpoints } from '@/models/trip';
import { RECENT_TRIPS_FORMAT } from '@/services/storage/recentTripsFormat';

import type { Persistence } from './persistence';

const MAX_RECENT_TRIP_COUNT = 6;

/** Edits of the origin and of the destination within this time make one new trip. */
const MAX_EDIT_INTERVAL_MS = 60_000;

export interface RecentTripsState {
  /** Newest first. The station ids may be missing from the current dataset. */
  trips: TripEndpoints[];
  /** Adds a planned trip. It replaces a trip that only existed between the edits of two fields. */
  recordTrip(trip: TripEndpoints): void;
  /** Moves `trips` to the start of the list, without duplicates. */
  addTrips(trips: TripEndpoints[]): void;
  /** Returns false when the change could not be saved. */
  clearTrips(): boolean;
}

interface TripRecord {
  trip: TripEndpoints;
  timeMs: number;
  /** The list before `trip` was added. */
  earlierTrips: TripEndpoints[];
}

function isSameTrip(first: TripEndpoints, second: TripEndpoints): boolean {
  return first.originId === second.originId && first.destinationId === second.destinationId;
}

/** True when the recorded trip has one endpoint of the trip before it, and one of `nextTrip`. */
function isIntermediateRecord(
  { trip, timeMs, earlierTrips }: TripRecord,
  nextTrip: TripEndpoints,
  nextTimeMs: number,
): boolean {
  if (earlierTrips.length === 0 || nextTimeMs - timeMs > MAX_EDIT_INTERVAL_MS) {
    return false;
  }
  const [previousTrip] = earlierTrips;
  return (
    isSameTrip(trip, { ...previousTrip, originId: nextTrip.originId }) ||
    isSameTrip(trip, { ...previousTrip, destinationId: nextTrip.destinationId })
  );
}

function prependTrips(newTrips: TripEndpoints[], trips: TripEndpoints[]): TripEndpoints[] {
  const otherTrips = trips.filter((trip) => !newTrips.some((newTrip) => isSameTrip(trip, newTrip)));
  return [...newTrips, ...otherTrips].slice(0, MAX_RECENT_TRIP_COUNT);
}

export function createRecentTripsStore(
  persistence: Persistence,
  getNow: () => Date,
): StoreApi<RecentTripsState> {
  let lastRecord: TripRecord | null = null;

  return createStore((set, get) => {
    function updateTrips(update: (trips: TripEndpoints[]) => TripEndpoints[]): boolean {
      lastRecord = null;
      const trips = persistence.updateValue(RECENT_TRIPS_FORMAT, update);
      if (trips) {
        set({ trips });
      }
      return trips !== null;
    }

    function recordTrip(trip: TripEndpoints): void {
      const timeMs = getNow().getTime();
      const retainedTrips =
        lastRecord && isIntermediateRecord(lastRecord, trip, timeMs)
          ? lastRecord.earlierTrips
          : null;
      const earlierTrips = retainedTrips ?? get().trips;
      if (updateTrips((trips) => prependTrips([trip], retainedTrips ?? trips))) {
        lastRecord = { trip, timeMs, earlierTrips };
      }
    }

    return {
      trips: persistence.readValue(RECENT_TRIPS_FORMAT),
      recordTrip,
      addTrips: (newTrips) => updateTrips((trips) => prependTrips(newTrips, trips)),
      clearTrips: () => updateTrips(() => []),
    };
  });
}
