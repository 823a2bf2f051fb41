import type { StationId } from '@/models/identifiers';
import type { Landmark } from '@/models/landmark';
import type { Station } from '@/models/station';
import { indexById } from '@/utils/collections';
import { getDistanceMetres } from '@/utils/haversine';

import { findNearestPoint } from './findNearestPoint';
import type { ImportedLandmark } from './importedData';

const STATION_RADIUS_METRES = 1000;

/** Gives each landmark its curated or nearest station, and omits those with none within 1 km. */
export function buildLandmarks(
  landmarks: readonly ImportedLandmark[],
  stations: readonly Station[],
  stationIdsByName: Record<string, StationId>,
): Landmark[] {
  const stationsById = indexById(stations);
  return landmarks.flatMap(({ lat, lon, ...landmark }) => {
    const position = { lat, lon };
    const nearestStation = findNearestPoint(position, stations, STATION_RADIUS_METRES);
    if (!nearestStation) {
      return [];
    }
    const station = stationsById.get(stationIdsByName[landmark.name]) ?? nearestStation;
    const distanceMetres = Math.round(getDistanceMetres(position, station));
    return { ...landmark, stationId: station.id, distanceMetres };
  });
}
