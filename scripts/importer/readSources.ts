import path from 'node:path';

import { buildConnections } from './buildConnections';
import { buildEntrances } from './buildEntrances';
import { buildStation } from './buildStation';
import type { FeedTables } from './gtfs/buildFeedTables';
import type { ImportSettings } from './importSettings';
import { readCityBusStops, readInterurbanBusStops } from './sources/busStops';
import { readCarParks } from './sources/carParks';
import { readLandmarks } from './sources/landmarks';
import { readLightRailEntrances } from './sources/lightRailEntrances';
import { readLightRailFeed } from './sources/lightRailFeed';
import { readMetroEntrances } from './sources/metroEntrances';
import { readMetroFeed } from './sources/metroFeed';
import { readOperatorDetails } from './sources/operatorDetails';
import { readStepFreeFlags } from './sources/operatorStations';
import { readPlatformDistances } from './sources/platformDistances';
import { readRailStations } from './sources/railStations';
import { readStationLayers } from './sources/stationLayers';
import { readStationMapping, type StationMapping } from './sources/stationMapping';
import type { ImportedData } from '../dataset/importedData';

function readFeeds(
  sourceDirectory: string,
  { feeds }: ImportSettings,
  { stationIdsByStopId }: StationMapping,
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
  return {
    lines: [...metro.lines, ...lightRail.lines],
    segments: [...metro.segments, ...lightRail.segments],
    headways: [...metro.headways, ...lightRail.headways],
  };
}

/** Reads and validates every upstream file in `sourceDirectory` (layout: docs/data.md). */
export function readSources(sourceDirectory: string, settings: ImportSettings): ImportedData {
  const resolvePath = (relativePath: string): string => path.join(sourceDirectory, relativePath);
  const { versions } = settings.feeds;
  const mapping = readStationMapping(
    resolvePath('stations/station-id-mapping.csv'),
    settings.stationIds.crtmIdsByStationId,
  );
  const { stations, stationIdsByCrtmId } = mapping;
  const feedTables = readFeeds(sourceDirectory, settings, mapping);
  const sourceEntrances = [
    ...readMetroEntrances(resolvePath('stations/M4_Accesos.csv'), stationIdsByCrtmId),
    ...readLightRailEntrances(
      resolvePath(`crtm-light-rail-gtfs/${versions.lightRailEntrances}/stops.txt`),
      stationIdsByCrtmId,
    ),
  ];
  const sources = {
    entrances: buildEntrances(sourceEntrances, settings.entranceSpellings.replacements),
    detailsByStationId: readOperatorDetails(
      resolvePath(`operator/${versions.operatorDetails}/station-details.json`),
      stations,
    ),
    stepFreeFlags: readStepFreeFlags(
      resolvePath(`operator/${versions.operatorStations}/stations.json`),
      stations,
    ),
    layerFactsByStationId: readStationLayers(
      ['stations/Metro_stations.csv', 'stations/Tram_stations.csv'].map(resolvePath),
      stations,
    ),
    carParks: readCarParks(resolvePath('stations/parkings.json')),
    railStations: readRailStations(resolvePath('connections/Train_stations.csv')),
    busStops: [
      ...readCityBusStops(resolvePath('connections/emt-bus-stops.csv')),
      ...readInterurbanBusStops(resolvePath('connections/interurban-bus-stops.csv')),
    ],
  };
  return {
    ...feedTables,
    stations: stations.map((station) => buildStation(station, sources)),
    entrances: sources.entrances,
    connections: stations.flatMap((station) => buildConnections(station, sources)),
    platformDistances: readPlatformDistances(
      resolvePath('interchanges/platform-distances.csv'),
      stationIdsByCrtmId,
    ),
    landmarks: readLandmarks(resolvePath('geography/landmarks.csv')),
  };
}
