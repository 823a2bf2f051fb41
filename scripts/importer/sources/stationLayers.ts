import * as v from 'valibot';

import type { StationId } from '@/models/identifiers';

import type { MappedStation } from './stationMapping';
import { createPatternSchema, textSchema } from '../../dataset/valueSchemas';
import { createNullableCell } from '../cellSchemas';
import { readCsvFile } from '../readCsvFile';

export interface LayerFacts {
  zone: string;
  isStepFree: boolean;
}

/** Reads the fare zone and the accessibility of each station from the CRTM station layers. */
export function readStationLayers(
  filePaths: readonly string[],
  stations: readonly MappedStation[],
): Map<StationId, LayerFacts> {
  const rows = filePaths.flatMap((filePath) =>
    readCsvFile(filePath, {
      IDESTACION: textSchema,
      CORONATARIFARIA: createNullableCell(createPatternSchema(/^[A-E]\d?$/, 'a zone such as B1')),
      // Total, partial or none.
      GRADOACCESIBILIDAD: v.picklist(['T', 'P', 'N', '']),
    }),
  );
  return new Map(
    stations.map(({ id, crtmId }) => {
      const row = rows.find((candidate) => candidate.IDESTACION === crtmId);
      if (!row?.CORONATARIFARIA) {
        throw new Error(
          `${filePaths.join(', ')}: no CORONATARIFARIA for IDESTACION "${crtmId}" (station ${id})`,
        );
      }
      return [id, { zone: row.CORONATARIFARIA, isStepFree: row.GRADOACCESIBILIDAD === 'T' }];
    }),
  );
}
