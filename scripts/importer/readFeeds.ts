import path from 'node:path';

import type { FeedTables } from './gtfs/buildFeedTables';
import type { ImportSettings } from './importSettings';
import { readLightRailFeed } from './sources/lightRailFeed';
import { readMetroFeed } from './sources/metroFeed';
import type { StationMapping } from './sources/stationMapping';

function validateStops(
  lines: FeedTables['lines'],
  expectedStops: StationMapping['feedStops'],
): void {
  for (const { shortName, stationId } of expectedStops) {
    if (
      !lines.some((line) => line.shortName === shortName && line.stationIds.includes(stationId))
    ) {
      throw new Error(
        `stop_times.txt: line ${shortName} does not stop at "${stationId}", but station-id-mapping.csv lists that stop`,
      );
    }
  }
}

/** Reads the metro and light rail GTFS feeds. Throws when a line or a stop is missing. */
export function readFeeds(
  sourceDirectory: string,
  { feeds }: ImportSettings,
  { stationIdsByStopId, feedStops }: StationMapping,
): FeedTables {
  const { versions, excludedLineIds } = feeds;
  const clockOffsetMinutes = feeds.lightRailClockOffsets[versions.lightRailFeed];
  if (clockOffsetMinutes === undefined) {
    throw new Error(
      `data/curated/feeds.json: lightRailClockOffsets has no entry for "${versions.lightRailFeed}"; ` +
        'add the minutes by which its times are early, or 0',
    );
  }
  const metro = readMetroFeed({
    directory: path.join(sourceDirectory, 'crtm-metro-gtfs', versions.metroFeed),
    lineIds: feeds.metroLineIds,
    excludedLineIds,
    stationIdsByStopId,
  });
  const lightRail = readLightRailFeed(
    {
      directory: path.join(sourceDirectory, 'crtm-light-rail-gtfs', versions.lightRailFeed),
      lineIds: feeds.lightRailLineIds,
      excludedLineIds,
      stationIdsByStopId,
    },
    clockOffsetMinutes,
  );
  const lines = [...metro.lines, ...lightRail.lines];
  validateStops(lines, feedStops);
  return {
    lines,
    segments: [...metro.segments, ...lightRail.segments],
    headways: [...metro.headways, ...lightRail.headways],
  };
}
