import type { Coordinates } from '@/models/coordinates';
import type { StationId } from '@/models/identifiers';
import { CONNECTION_MODES, type Connection } from '@/models/station';
import { getDistanceMetres } from '@/utils/haversine';

import { compareText } from './compareText';
import type { ConnectingStop } from './sources/busStops';
import type { OperatorDetails } from './sources/operatorDetails';
import type { MappedStation } from './sources/stationMapping';
import { findNearestPoint } from '../dataset/findNearestPoint';
import type { ImportedEntrance } from '../dataset/importedData';

interface ConnectionSources {
  detailsByStationId: ReadonlyMap<StationId, OperatorDetails>;
  entrances: readonly ImportedEntrance[];
  busStops: readonly ConnectingStop[];
  railStations: readonly ConnectingStop[];
}

type ModeRoutes = OperatorDetails['connections'];

const BUS_STOP_RADIUS_METRES = 200;

/** A connection that the operator lists may use a long corridor. */
const LISTED_RAIL_RADIUS_METRES = 400;

/** Applies to light rail stops, for which the operator lists no connections. */
const INFERRED_RAIL_RADIUS_METRES = 200;

/** `001` and `1` are different routes with the same numeric value. */
function compareRoutes(first: string, second: string): number {
  return compareText(first, second) || first.length - second.length;
}

function findBusRoutes(station: MappedStation, sources: ConnectionSources): ModeRoutes {
  const entrancePositions = sources.entrances.flatMap(({ stationId, lat, lon }): Coordinates[] =>
    stationId === station.id && lat !== null && lon !== null ? [{ lat, lon }] : [],
  );
  const origins = entrancePositions.length > 0 ? entrancePositions : [station];
  return sources.busStops
    .filter((stop) =>
      origins.some((origin) => getDistanceMetres(origin, stop) <= BUS_STOP_RADIUS_METRES),
    )
    .map((stop) => ({ mode: 'bus', routes: stop.routes }));
}

function findRailRoutes(station: MappedStation, sources: ConnectionSources): ModeRoutes {
  const details = sources.detailsByStationId.get(station.id);
  if (details && !details.connections.some((connection) => connection.mode === 'rail')) {
    return [];
  }
  const radiusMetres = details ? LISTED_RAIL_RADIUS_METRES : INFERRED_RAIL_RADIUS_METRES;
  const railStation = findNearestPoint(station, sources.railStations, radiusMetres);
  return railStation ? [{ mode: 'rail', routes: railStation.routes }] : [];
}

/** Returns at most one connection per mode, with its route codes in natural order. */
export function buildConnections(station: MappedStation, sources: ConnectionSources): Connection[] {
  const candidates = [
    ...(sources.detailsByStationId.get(station.id)?.connections ?? []),
    ...findRailRoutes(station, sources),
    ...findBusRoutes(station, sources),
  ];
  return CONNECTION_MODES.flatMap((mode) => {
    const matches = candidates.filter((candidate) => candidate.mode === mode);
    const routes = [...new Set(matches.flatMap((match) => match.routes))].sort(compareRoutes);
    return matches.length > 0 ? [{ stationId: station.id, mode, routes }] : [];
  });
}
