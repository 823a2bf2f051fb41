import * as v from 'valibot';

import type { TripEndpoints } from '@/models/trip';

import type { StoredValueFormat } from './storedValue';

/** Newest first. */
export const RECENT_TRIPS_FORMAT: StoredValueFormat<TripEndpoints[]> = {
  key: 'recentTrips',
  version: 1,
  schema: v.array(v.object({ originId: v.string(), destinationId: v.string() })),
  defaultValue: [],
};
