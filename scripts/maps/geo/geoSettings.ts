import type { Coordinates } from '@/models/coordinates';
import type { Point } from '@/models/map';
import { getDistanceMetres } from '@/utils/haversine';

import settings from '../../../data/maps/geo-settings.json';

export const GEO_SETTINGS = settings;

const { northWest, metresPerUnit, layout } = settings;

const UNITS_PER_LATITUDE_DEGREE =
  getDistanceMetres({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }) / metresPerUnit;
const CENTRE_LATITUDE = northWest.lat - layout.height / 2 / UNITS_PER_LATITUDE_DEGREE;
const UNITS_PER_LONGITUDE_DEGREE =
  getDistanceMetres({ lat: CENTRE_LATITUDE, lon: 0 }, { lat: CENTRE_LATITUDE, lon: 1 }) /
  metresPerUnit;

/** Equirectangular projection to map units, true to scale at the map's central latitude. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  return {
    x: (lon - northWest.lon) * UNITS_PER_LONGITUDE_DEGREE,
    y: (northWest.lat - lat) * UNITS_PER_LATITUDE_DEGREE,
  };
}
