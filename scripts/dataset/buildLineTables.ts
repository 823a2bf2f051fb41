import type { TransitTables } from '@/models/dataset';
import type { StationId } from '@/models/identifiers';
import { DIRECTIONS, type LineDirection } from '@/models/line';
import { getRequiredValue, indexById } from '@/utils/collections';

import type { CuratedData } from './curatedData';
import type { ImportedData, ImportedLine } from './importedData';

type Topology = Pick<ImportedData, 'lines' | 'segments'>;
type LineExtension = CuratedData['lines']['extensions'][number];

/** Adds a terminus that the feed lacks. Has no effect once the feed contains the station. */
export function applyExtension(topology: Topology, extension: LineExtension): Topology {
  const { lineId, stationId, adjacentStationId, rideSeconds } = extension;
  const line = getRequiredValue(indexById(topology.lines), lineId, 'line');
  if (line.stationIds.includes(stationId)) {
    return topology;
  }
  const isPrepended = line.stationIds[0] === adjacentStationId;
  if (!isPrepended && line.stationIds.at(-1) !== adjacentStationId) {
    throw new Error(`adjacentStationId "${adjacentStationId}" is not a terminus of line ${lineId}`);
  }
  const stationIds = isPrepended
    ? [stationId, ...line.stationIds]
    : [...line.stationIds, stationId];
  const [firstId, secondId] = isPrepended ? stationIds : stationIds.slice(-2);
  return {
    lines: topology.lines.map((other) => (other === line ? { ...line, stationIds } : other)),
    segments: [
      ...topology.segments,
      { lineId, direction: 'A', fromStationId: firstId, toStationId: secondId, rideSeconds },
      { lineId, direction: 'B', fromStationId: secondId, toStationId: firstId, rideSeconds },
    ],
  };
}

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
