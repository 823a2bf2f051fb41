import path from 'node:path';
import * as v from 'valibot';

import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import { indexById } from '@/utils/collections';

import { createReferenceCell, integerCell } from '../cellSchemas';
import { buildFeedTables, type FeedTables } from '../gtfs/buildFeedTables';
import { convertToServiceMinutes } from '../gtfs/headwayBands';
import { readTrips, timeCell, type FeedOptions } from '../gtfs/readTrips';
import { readCsvFile } from '../readCsvFile';

/** Reads the CRTM metro GTFS feed, whose trips are templates for `frequencies.txt`. */
export function readMetroFeed(options: FeedOptions): FeedTables {
  const trips = readTrips(options);
  const filePath = path.join(options.directory, 'frequencies.txt');
  const bands = readCsvFile(filePath, {
    trip_id: createReferenceCell(indexById(trips), 'trips.txt'),
    start_time: v.pipe(timeCell, v.transform(convertToServiceMinutes)),
    end_time: v.pipe(timeCell, v.transform(convertToServiceMinutes)),
    headway_secs: v.pipe(integerCell, v.minValue(SECONDS_PER_MINUTE)),
  }).map(({ trip_id: trip, start_time: start, end_time: end, headway_secs: seconds }) => {
    if (end <= start) {
      throw new Error(`${filePath}: trip "${trip.id}": end_time is not after start_time`);
    }
    return { trip, start, end, minutes: seconds / SECONDS_PER_MINUTE };
  });
  return buildFeedTables(options, trips, (directionTrips) =>
    bands.filter((band) => directionTrips.includes(band.trip)),
  );
}
