import type { StationId } from '@/models/identifiers';

import type { PlatformDistance } from '../../dataset/importedData';
import { createPatternSchema } from '../../dataset/valueSchemas';
import { createReferenceCell, integerCell } from '../cellSchemas';
import { compareText } from '../compareText';
import { readCsvFile } from '../readCsvFile';

const shortNameCell = createPatternSchema(/^[A-Z\d]+$/, 'a line such as 10 or ML1');

/** Reads the distance between each pair of platforms: the larger of its two measurements. */
export function readPlatformDistances(
  filePath: string,
  stationIdsByCrtmId: ReadonlyMap<string, StationId>,
): PlatformDistance[] {
  const stationCell = createReferenceCell(stationIdsByCrtmId, 'data/curated/stationIds.json');
  return readCsvFile(filePath, {
    from_crtm_id: stationCell,
    from_line: shortNameCell,
    to_crtm_id: stationCell,
    to_line: shortNameCell,
    track_endpoint_distance_m: integerCell,
    station_point_distance_m: integerCell,
  })
    .map((row) => ({
      fromStationId: row.from_crtm_id,
      fromShortName: row.from_line,
      toStationId: row.to_crtm_id,
      toShortName: row.to_line,
      distanceMetres: Math.max(row.track_endpoint_distance_m, row.station_point_distance_m),
    }))
    .sort((first, second) =>
      compareText(Object.values(first).join(), Object.values(second).join()),
    );
}
