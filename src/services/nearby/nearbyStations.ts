import type { Coordinates } from '@/models/coordinates';
import type { MetroNetwork } from '@/models/network';
import type { Station, StationFeature } from '@/models/station';
import { getDistanceMetres } from '@/utils/haversine';

const NEARBY_RADIUS_METRES = 2000;
const MAX_RESULT_COUNT = 10;

export interface NearbyStation {
  station: Station;
  distanceMetres: number;
}

interface NearbyList {
  /** In ascending order of distance. */
  stations: NearbyStation[];
  /** True when no station, with or without the features, is within `NEARBY_RADIUS_METRES`. */
  isOutOfRange: boolean;
}

function measureDistances(stations: readonly Station[], position: Coordinates): NearbyStation[] {
  return stations.map((station) => ({
    station,
    distanceMetres: getDistanceMetres(position, station),
  }));
}

/** Returns the `count` nearest entries in ascending order, without sorting all of `entries`. */
function selectNearest(entries: readonly NearbyStation[], count: number): NearbyStation[] {
  const nearest: NearbyStation[] = [];
  for (const entry of entries) {
    let index = nearest.length;
    while (index > 0 && nearest[index - 1].distanceMetres > entry.distanceMetres) {
      index -= 1;
    }
    if (index < count) {
      nearest.splice(index, 0, entry);
      nearest.splice(count);
    }
  }
  return nearest;
}

/**
 * Lists the ten nearest candidates that have all of `requiredFeatures`. The candidates are the
 * stations within `NEARBY_RADIUS_METRES`, or the ten nearest stations when there are none.
 */
export function findNearbyStations(
  network: MetroNetwork,
  position: Coordinates,
  requiredFeatures: readonly StationFeature[],
): NearbyList {
  const entries = measureDistances(network.stations, position);
  const inRange = entries.filter((entry) => entry.distanceMetres <= NEARBY_RADIUS_METRES);
  const isOutOfRange = inRange.length === 0;
  const candidates = isOutOfRange ? selectNearest(entries, MAX_RESULT_COUNT) : inRange;
  const matches = candidates.filter((entry) => hasFeatures(entry.station, requiredFeatures));
  return { stations: selectNearest(matches, MAX_RESULT_COUNT), isOutOfRange };
}

/** Returns the `count` nearest eligible stations at any distance, in ascending order of distance. */
export function findNearestStations(
  network: MetroNetwork,
  position: Coordinates,
  isEligible: (station: Station) => boolean,
  count: number,
): NearbyStation[] {
  return selectNearest(measureDistances(network.stations.filter(isEligible), position), count);
}

/** Returns the nearest eligible station at any distance, or null when none is eligible. */
export function findNearestStation(
  network: MetroNetwork,
  position: Coordinates,
  isEligible: (station: Station) => boolean,
): NearbyStation | null {
  return findNearestStations(network, position, isEligible, 1)[0] ?? null;
}

export function hasFeatures(station: Station, features: readonly StationFeature[]): boolean {
  return features.every((feature) => station.features.includes(feature));
}
