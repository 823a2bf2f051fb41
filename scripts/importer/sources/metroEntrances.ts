import * as v from 'valibot';

import type { StationId } from '@/models/identifiers';

import { createPatternSchema, textSchema } from '../../dataset/valueSchemas';
import type { SourceEntrance } from '../buildEntrances';
import { createNullableCell, createReferenceCell, decimalCell } from '../cellSchemas';
import { convertEd50Position, eastingCell, northingCell } from '../projection';
import { readCsvFile } from '../readCsvFile';

const ACCESS_CODES = { lift: 'A', level: 'S', ramp: 'R', stairs: 'N' } as const;

/** `TIPONUMERO` of a house number, as opposed to a kilometre marker. */
const HOUSE_NUMBER_TYPE = 'N';

/** Reads the CRTM metro entrance layer, without underground links to trains, shops or car parks. */
export function readMetroEntrances(
  filePath: string,
  stationIdsByCrtmId: ReadonlyMap<string, StationId>,
): SourceEntrance[] {
  const rows = readCsvFile(filePath, {
    IDFESTACION: createReferenceCell(stationIdsByCrtmId, 'data/curated/stationIds.json'),
    DENOMINACION: textSchema,
    NIVEL: decimalCell,
    TIPOVIA: v.string(),
    PARTICULA: v.string(),
    NOMBREVIA: v.string(),
    TIPONUMERO: v.picklist([HOUSE_NUMBER_TYPE, 'SN', 'KM', '']),
    NUMEROPORTAL: createPatternSchema(/^(\d*|S\/?N)$/, 'a house number or SN'),
    CALIFICADORPORTAL: createPatternSchema(/^[A-Z]*$/, 'a house number suffix such as B'),
    ACCESOMINUSVALIDOS: v.enum(ACCESS_CODES),
    X: createNullableCell(eastingCell),
    Y: createNullableCell(northingCell),
  });
  const streetRows = rows.filter((row) => row.NIVEL >= 0);
  return streetRows.map((row) => {
    const hasHouseNumber = row.TIPONUMERO === HOUSE_NUMBER_TYPE && Number(row.NUMEROPORTAL) > 0;
    return {
      stationId: row.IDFESTACION,
      name: row.DENOMINACION,
      street: `${row.TIPOVIA} ${row.PARTICULA} ${row.NOMBREVIA}`,
      houseNumber: hasHouseNumber ? row.NUMEROPORTAL + row.CALIFICADORPORTAL : null,
      isLift: row.ACCESOMINUSVALIDOS === ACCESS_CODES.lift,
      isStepFree: row.ACCESOMINUSVALIDOS !== ACCESS_CODES.stairs,
      position: row.X !== null && row.Y !== null ? convertEd50Position(row.X, row.Y) : null,
    };
  });
}
