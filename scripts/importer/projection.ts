import proj4 from 'proj4';
import * as v from 'valibot';

import type { Coordinates } from '@/models/coordinates';

import { decimalCell } from './cellSchemas';

const EPSG_25830 = proj4('+proj=utm +zone=30 +ellps=GRS80 +units=m');

/** Fitted on 517 entrances that CRTM publishes in both datums: the median residual is 0.4 m. */
const ED50_OFFSET_METRES = { x: -109.44, y: -207.52 };

/** UTM coordinates in metres, within the range that zone 30N has in Spain. */
export const eastingCell = v.pipe(decimalCell, v.minValue(200_000), v.maxValue(800_000));
export const northingCell = v.pipe(decimalCell, v.minValue(3_900_000), v.maxValue(4_900_000));

/** Converts an ETRS89 / UTM 30N position to WGS84. */
export function convertEtrs89Position(x: number, y: number): Coordinates {
  const [lon, lat] = EPSG_25830.inverse([x, y]);
  return { lat, lon };
}

/** Converts an ED50 / UTM 30N position in the Madrid region to WGS84. */
export function convertEd50Position(x: number, y: number): Coordinates {
  return convertEtrs89Position(x + ED50_OFFSET_METRES.x, y + ED50_OFFSET_METRES.y);
}
