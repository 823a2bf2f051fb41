import type { TransitTables } from '@/models/dataset';
import type { StationId } from '@/models/identifiers';
import { DIRECTIONS, type LineDirection } from '@/models/line';
import { getRequiredValue, indexById } from '@/utils/collections';

import type { ImportedLine } from './importedData';

function getEndStationIds({ stationIds }: ImportedLine): StationId[] {
  return [stationIds[0], stationIds[stationIds.length - 1]];
}

/** Direction `A` of a circular line uses platform 1. */
function buildLineDirections(line: ImportedLine): LineDirection[] {
  const terminusIds = getEndStationIds(line).reverse();
  return DIRECTIONS.map((direction, index) => ({
    lineId: line.id,
    direction,
    terminusStationId: line.isCircular ? null : terminusIds[index],
    platformNumber: line.isCircular ? index + 1 : null,
  }));
}

/** A line without an entry in `namesByLineId` is named for its termini. */
export function buildLineTables(
  lines: readonly ImportedLine[],
  stations: TransitTables['stations'],
  namesByLineId: Record<string, string>,
): Pick<TransitTables, 'lines' | 'lineStops' | 'lineDirections'> {
  const stationsById = indexById(stations);
  const getStationName = (id: StationId): string =>
    getRequiredValue(stationsById, id, 'station').name;
  return {
    lines: lines.map((line, index) => ({
      id: line.id,
      shortName: line.shortName,
      name: namesByLineId[line.id] ?? getEndStationIds(line).map(getStationName).join(' – '),
      colour: line.colour,
      sortOrder: index + 1,
      isCircular: line.isCircular,
    })),
    lineStops: lines.flatMap(({ id: lineId, stationIds }) =>
      stationIds.map((stationId, index) => ({ lineId, stationId, seq: index + 1, branch: null })),
    ),
    lineDirections: lines.flatMap(buildLineDirections),
  };
}
