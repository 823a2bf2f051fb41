import type { ConnectingStop } from './busStops';
import { createPatternSchema } from '../../dataset/valueSchemas';
import { convertEtrs89Position, eastingCell, northingCell } from '../projection';
import { readCsvFile } from '../readCsvFile';

/** Reads the stations of the CRTM Cercanías layer that at least one route serves. */
export function readRailStations(filePath: string): ConnectingStop[] {
  return readCsvFile(filePath, {
    LINEAS: createPatternSchema(/^(C-\w+(, *C-\w+)*)?$/, 'routes such as "C-3, C-4"'),
    x2: eastingCell,
    y2: northingCell,
  })
    .filter((row) => row.LINEAS !== '')
    .map((row) => ({ ...convertEtrs89Position(row.x2, row.y2), routes: row.LINEAS.split(/, */) }));
}
