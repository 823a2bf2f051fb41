import type { Coordinates } from '@/models/coordinates';
import type { StationId } from '@/models/identifiers';

import { textSchema } from '../../dataset/valueSchemas';
import {
  createNullableCell,
  createReferenceCell,
  latitudeCell,
  longitudeCell,
} from '../cellSchemas';
import { readCsvFile } from '../readCsvFile';

export interface MappedStation extends Coordinates {
  id: StationId;
  name: string;
  crtmId: string;
  /** Null for a station that Metro de Madrid does not operate. */
  operatorId: string | null;
}

export interface StationMapping {
  stations: MappedStation[];
  stationIdsByCrtmId: Map<string, StationId>;
  stationIdsByStopId: Map<string, StationId>;
  /** Stops that have a `gtfs_stop_id`, and that the feeds must therefore serve. */
  feedStops: { shortName: string; stationId: StationId }[];
}

const LOWER_CASE_WORDS = new Set(['de', 'del', 'el', 'la', 'las', 'los', 'y']);

function convertToTitleCase(name: string): string {
  return name
    .toLowerCase()
    .replace(/\p{L}+/gu, (word, offset) =>
      offset > 0 && LOWER_CASE_WORDS.has(word) ? word : word[0].toUpperCase() + word.slice(1),
    );
}

/**
 * Reads the table that joins CRTM, GTFS and operator ids. Station ids depend on CRTM ids only,
 * so a renamed station keeps its id. A station's first CRTM id gives its name and position.
 */
export function readStationMapping(
  filePath: string,
  crtmIdsByStationId: Record<StationId, string[]>,
): StationMapping {
  const registeredStations = Object.entries(crtmIdsByStationId);
  const stationIdsByCrtmId = new Map(
    registeredStations.flatMap(([id, crtmIds]) => crtmIds.map((crtmId) => [crtmId, id] as const)),
  );
  const stopsByCrtmId = new Map(
    Array.from(stationIdsByCrtmId, ([crtmId, stationId]) => [crtmId, { crtmId, stationId }]),
  );
  const rows = readCsvFile(filePath, {
    crtm_id: createReferenceCell(stopsByCrtmId, 'data/curated/stationIds.json'),
    gtfs_stop_id: createNullableCell(textSchema),
    line: textSchema,
    crtm_name: textSchema,
    operator_station_id: createNullableCell(textSchema),
    operator_name: createNullableCell(textSchema),
    lat: latitudeCell,
    lon: longitudeCell,
  }).map(({ crtm_id: stop, ...row }) => ({ ...stop, ...row }));

  const stations = registeredStations.map(([id, [crtmId]]) => {
    const row = rows.find((candidate) => candidate.crtmId === crtmId);
    if (!row) {
      throw new Error(`${filePath}: no row for crtm_id "${crtmId}" (station ${id})`);
    }
    const name = row.operator_name ?? convertToTitleCase(row.crtm_name);
    return { id, name, lat: row.lat, lon: row.lon, crtmId, operatorId: row.operator_station_id };
  });
  // A stop without a `gtfs_stop_id` gets the id that a later feed will give it.
  const stationIdsByStopId = new Map(
    rows.map((row) => [row.gtfs_stop_id ?? `par_${row.crtmId}`, row.stationId]),
  );
  const feedStops = rows
    .filter((row) => row.gtfs_stop_id !== null)
    .map((row) => ({ shortName: row.line, stationId: row.stationId }));
  return { stations, stationIdsByCrtmId, stationIdsByStopId, feedStops };
}
