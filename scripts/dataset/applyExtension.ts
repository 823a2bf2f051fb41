import { getRequiredValue, indexById } from '@/utils/collections';

import type { CuratedData } from './curatedData';
import type { ImportedData } from './importedData';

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
