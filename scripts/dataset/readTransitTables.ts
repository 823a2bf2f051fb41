import type { TransitTables } from '@/models/dataset';
import { DAY_TYPES } from '@/models/schedule';

import { applyExtension } from './applyExtension';
import { buildAccesses } from './buildAccesses';
import { buildLandmarks } from './buildLandmarks';
import { buildLineTables } from './buildLineTables';
import { buildStations } from './buildStations';
import { buildTransfers } from './buildTransfers';
import { readCuratedData } from './curatedData';
import { readImportedData } from './importedData';
import { validateCuratedReferences } from './validateCuratedReferences';

function omitSource<Entry extends { source: string }>(entry: Entry): Omit<Entry, 'source'> {
  const { source, ...fields } = entry;
  return fields;
}

/** Assembles `data/imported` and `data/curated` into every table except the map geometry. */
export function readTransitTables(): TransitTables {
  const imported = readImportedData();
  const curated = readCuratedData();
  validateCuratedReferences(curated, imported);

  const { lines, segments } = curated.lines.extensions.reduce(applyExtension, imported);
  const stations = buildStations(imported.stations, lines, curated);
  const { fares, hours } = curated;
  return {
    meta: curated.meta,
    stations,
    ...buildLineTables(lines, stations, curated.lines.names.byLineId),
    segments,
    transfers: buildTransfers(lines, imported.platformDistances, curated.transfers),
    accesses: buildAccesses(stations, imported.entrances, curated.stations.addedLiftEntrances),
    connections: imported.connections,
    stationAliases: curated.aliases.map(omitSource),
    landmarks: buildLandmarks(imported.landmarks, stations, curated.landmarks.stationIdsByName),
    fareProducts: fares.products.map(omitSource),
    fareAreas: fares.areas.map(({ id, singleTicketId }) => ({ id, singleTicketId })),
    fareRules: omitSource(fares.rules),
    serviceHours: DAY_TYPES.map((dayType) => ({ dayType, ...omitSource(hours.regular) })),
    specialHours: hours.special.map(omitSource),
    holidays: curated.holidays.map(omitSource),
    headways: imported.headways,
    closures: curated.closures,
  };
}
