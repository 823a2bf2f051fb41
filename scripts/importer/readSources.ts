import path from 'node:path';

import { buildConnections } from './buildConnections';
import { buildEntrances } from './buildEntrances';
import { buildStation } from './buildStation';
import type { ImportSettings } from './importSettings';
import { readFeeds } from './readFeeds';
import { readCityBusStops, readInterurbanBusStops } from './sources/busStops';
import { readCarParks } from './sources/carParks';
import { readLandmarks } from './sources/landmarks';
import { readLightRailEntrances } from './sources/lightRailEntrances';
import { readMetroEntrances } from './sources/metroEntrances';
import { readOperatorDetails } from './sources/operatorDetails';
import { readStepFreeFlags } from './sources/operatorStations';
import { readPlatformDistances } from './sources/platformDistances';
import { readRailStations } from './sources/railStations';
import { readStationLayers } from './sources/stationLayers';
import { readStationMapping } from './sources/stationMapping';
import type { ImportedData } from '../dataset/importedData';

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
  const metroEntrances = readMetroEntrances(
    resolvePath('stations/M4_Accesos.csv'),
    stationIdsByCrtmId,
  );
  // The metro layer is newer, and covers the stations that both networks share.
  const lightRailEntrances = readLightRailEntrances(
    resolvePath(`crtm-light-rail-gtfs/${versions.lightRailEntrances}/stops.txt`),
    stationIdsByCrtmId,
  ).filter(({ stationId }) => !metroEntrances.some((other) => other.stationId === stationId));
  const sourceEntrances = [...metroEntrances, ...lightRailEntrances];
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
