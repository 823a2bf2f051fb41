import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';

import { buildFeedTables, type FeedTables } from '../gtfs/buildFeedTables';
import { convertToServiceMinutes, deriveBands } from '../gtfs/headwayBands';
import { readTrips, type FeedOptions } from '../gtfs/readTrips';

/**
 * Reads the CRTM light rail GTFS feed, which lists every departure instead of headways.
 * `clockOffsetMinutes` is added to each departure.
 */
export function readLightRailFeed(options: FeedOptions, clockOffsetMinutes: number): FeedTables {
  const offsetSeconds = clockOffsetMinutes * SECONDS_PER_MINUTE;
  return buildFeedTables(options, readTrips(options), (trips) =>
    deriveBands(
      trips.map((trip) => convertToServiceMinutes(trip.stops[0].departureSeconds + offsetSeconds)),
    ),
  );
}
