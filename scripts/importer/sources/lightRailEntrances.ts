import * as v from 'valibot';

import type { StationId } from '@/models/identifiers';

import { textSchema } from '../../dataset/valueSchemas';
import type { SourceEntrance } from '../buildEntrances';
import { latitudeCell, longitudeCell } from '../cellSchemas';
import { readCsvFile } from '../readCsvFile';

const ENTRANCE_ID_PATTERN = /^acc_(\d+_\d+)_\d+$/;
const HOUSE_NUMBER_PATTERN = /\s+(?:SN|(\d+)(?: ([A-Z]))?)$/;
const LIFT_NAME_PATTERN = /ascensor/i;

/** Reads the entrance rows of a light rail GTFS `stops.txt`. */
export function readLightRailEntrances(
  filePath: string,
  stationIdsByCrtmId: ReadonlyMap<string, StationId>,
): SourceEntrance[] {
  const rows = readCsvFile(filePath, {
    stop_id: textSchema,
    stop_name: textSchema,
    stop_desc: v.string(),
    stop_lat: latitudeCell,
    stop_lon: longitudeCell,
  });
  return rows.flatMap((row) => {
    const crtmId = ENTRANCE_ID_PATTERN.exec(row.stop_id)?.[1];
    if (!crtmId) {
      return [];
    }
    const stationId = stationIdsByCrtmId.get(crtmId);
    if (!stationId) {
      throw new Error(`${filePath}: stop_id "${row.stop_id}" refers to an unknown station`);
    }
    const isLift = LIFT_NAME_PATTERN.test(row.stop_name);
    return {
      stationId,
      name: row.stop_name,
      street: row.stop_desc.replace(HOUSE_NUMBER_PATTERN, ''),
      houseNumber: HOUSE_NUMBER_PATTERN.exec(row.stop_desc)?.slice(1).join('') || null,
      isLift,
      isStepFree: isLift,
      position: { lat: row.stop_lat, lon: row.stop_lon },
    };
  });
}
