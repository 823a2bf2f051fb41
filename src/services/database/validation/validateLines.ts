import type { StationId } from '@/models/identifiers';
import { DIRECTIONS, type Line, type LineDirection, type Segment } from '@/models/line';
import type { MetroNetwork } from '@/models/network';
import { groupBy } from '@/utils/collections';

const MIN_STOP_COUNT = 2;

function describeDirection(row: Pick<LineDirection, 'lineId' | 'direction'>): string {
  return `Line "${row.lineId}" direction ${row.direction}`;
}

function describeRide(fromStationId: StationId, toStationId: StationId): string {
  return `from "${fromStationId}" to "${toStationId}"`;
}

/** `path` lists the stops in travel order, and repeats the first stop of a circular line. */
function validateSegments(subject: string, path: StationId[], segments: Segment[]): void {
  const rides = new Set(segments.map((row) => describeRide(row.fromStationId, row.toStationId)));
  for (let index = 1; index < path.length; index += 1) {
    const ride = describeRide(path[index - 1], path[index]);
    if (!rides.delete(ride)) {
      throw new Error(`${subject} has no segment ${ride}; expected one between adjacent stops`);
    }
  }
  const [extraRide] = rides;
  if (extraRide) {
    throw new Error(`${subject} has a segment ${extraRide}; expected only adjacent stops`);
  }
}

function validateHeadsign(
  subject: string,
  line: Line,
  lastStopId: StationId,
  row?: LineDirection,
): void {
  if (!row) {
    throw new Error(`${subject} has no line_direction row; expected one`);
  }
  const expectedTerminusId = line.isCircular ? null : lastStopId;
  if (row.terminusStationId !== expectedTerminusId) {
    throw new Error(
      `${subject} has terminusStationId ${JSON.stringify(row.terminusStationId)}; ` +
        `expected ${JSON.stringify(expectedTerminusId)}`,
    );
  }
  if (line.isCircular && row.platformNumber === null) {
    throw new Error(`${subject} has no platformNumber; expected one on a circular line`);
  }
}

/** Checks that every line runs through its stops in both directions, and that loops close. */
export function validateLines(network: MetroNetwork): void {
  if (network.lines.length === 0) {
    throw new Error('The dataset has no lines; expected at least 1');
  }
  const segmentsByDirection = groupBy(network.segments, describeDirection);
  const rowsByDirection = groupBy(network.lineDirections, describeDirection);

  for (const line of network.lines) {
    const stopIds = network.stationIdsByLineId.get(line.id) ?? [];
    if (stopIds.length < MIN_STOP_COUNT) {
      throw new Error(
        `Line "${line.id}" has ${stopIds.length} stops; expected at least ${MIN_STOP_COUNT}`,
      );
    }
    for (const direction of DIRECTIONS) {
      const subject = describeDirection({ lineId: line.id, direction });
      const path = line.isCircular ? [...stopIds, stopIds[0]] : [...stopIds];
      if (direction === 'B') {
        path.reverse();
      }
      validateSegments(subject, path, segmentsByDirection.get(subject) ?? []);
      validateHeadsign(subject, line, path[path.length - 1], rowsByDirection.get(subject)?.[0]);
    }
  }
}
