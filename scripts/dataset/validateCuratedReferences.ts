import type { CuratedData } from './curatedData';
import type { ImportedData } from './importedData';

function validateKeys(
  fileName: string,
  keys: readonly string[],
  knownKeys: readonly string[],
): void {
  const unknownKey = keys.find((key) => !knownKeys.includes(key));
  if (unknownKey !== undefined) {
    throw new Error(`data/curated/${fileName}: "${unknownKey}" matches nothing in data/imported`);
  }
}

/** Throws for a curated correction with an unknown key, which would otherwise have no effect. */
export function validateCuratedReferences(curated: CuratedData, imported: ImportedData): void {
  const { stations, fares, transfers, landmarks, lines } = curated;
  const stationIds = imported.stations.map((station) => station.id);
  const lineIds = imported.lines.map((line) => line.id);
  const landmarkNames = imported.landmarks.map((landmark) => landmark.name);
  const correctedStationIds = [
    ...Object.keys(stations.names.byStationId),
    ...stations.addedFeatures.flatMap((entry) =>
      entry.stationIds === 'all' ? [] : entry.stationIds,
    ),
    ...stations.unconfirmedLifts.stationIds,
  ];
  const transferStationIds = [
    ...Object.keys(transfers.maxMetresByStationId),
    ...transfers.crossPlatformPairs.map((pair) => pair.stationId),
  ];
  const transferLineIds = transfers.crossPlatformPairs.flatMap((pair) => pair.lineIds);
  const fareLineIds = fares.areas.flatMap((area) => area.lineIds);

  validateKeys('stations.json', correctedStationIds, stationIds);
  validateKeys('transfers.json', transferStationIds, stationIds);
  validateKeys('transfers.json', transferLineIds, lineIds);
  validateKeys('fares.json', fares.airportStations.stationIds, stationIds);
  validateKeys('fares.json', fareLineIds, lineIds);
  validateKeys('lines.json', Object.keys(lines.names.byLineId), lineIds);
  validateKeys('landmarks.json', Object.keys(landmarks.stationIdsByName), landmarkNames);
  validateKeys('landmarks.json', Object.values(landmarks.stationIdsByName), stationIds);
}
