import type { Coordinates } from '@/models/coordinates';

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance between two positions. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
