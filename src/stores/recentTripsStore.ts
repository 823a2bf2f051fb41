import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TripEndpoints } from '@/models/trip';
import { RECENT_TRIPS_FORMAT } from '@/services/storage/recentTripsFormat';

import type { Persistence } from './persistence';

const MAX_RECENT_TRIP_COUNT = 6;

export interface RecentTripsState {
  /** Newest first. The station ids may be missing from the current dataset. */
  trips: TripEndpoints[];
  /** Moves `trips` to the start of the list, without duplicates. */
  addTrips(trips: TripEndpoints[]): void;
  /** Returns false when the change could not be saved. */
  clearTrips(): boolean;
}

function isSameTrip(first: TripEndpoints, second: TripEndpoints): boolean {
  return first.originId === second.originId && first.destinationId === second.destinationId;
}

function prependTrips(newTrips: TripEndpoints[], trips: TripEndpoints[]): TripEndpoints[] {
  const otherTrips = trips.filter((trip) => !newTrips.some((newTrip) => isSameTrip(trip, newTrip)));
  return [...newTrips, ...otherTrips].slice(0, MAX_RECENT_TRIP_COUNT);
}

export function createRecentTripsStore(persistence: Persistence): StoreApi<RecentTripsState> {
  return createStore((set) => {
    function updateTrips(update: (trips: TripEndpoints[]) => TripEndpoints[]): boolean {
      const trips = persistence.updateValue(RECENT_TRIPS_FORMAT, update);
      if (trips) {
        set({ trips });
      }
      return trips !== null;
    }

    return {
      trips: persistence.readValue(RECENT_TRIPS_FORMAT),
      addTrips: (newTrips) => updateTrips((trips) => prependTrips(newTrips, trips)),
      clearTrips: () => updateTrips(() => []),
    };
  });
}
