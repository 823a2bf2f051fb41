import type { LineId, StationId } from '@/models/identifiers';
import type { Line } from '@/models/line';
import type { MetroNetwork } from '@/models/network';
import type { Station } from '@/models/station';
import { getRequiredValue } from '@/utils/collections';

/** Throws for an unknown id. Look up ids from rider storage in `stationsById` instead. */
export function getStation(network: MetroNetwork, stationId: StationId): Station {
  return getRequiredValue(network.stationsById, stationId, 'station');
}

/** Throws for an unknown id. */
export function getLine(network: MetroNetwork, lineId: LineId): Line {
  return getRequiredValue(network.linesById, lineId, 'line');
}

/** Returns one line per `shortName`, so that sections such as 10A and 10B share a badge. */
export function getDistinctLines(network: MetroNetwork, lineIds: readonly LineId[]): Line[] {
  const lines = lineIds.map((lineId) => getLine(network, lineId));
  return lines.filter(
    (line, index) => lines.findIndex((other) => other.shortName === line.shortName) === index,
  );
}

export function isStepFree(station: Station): boolean {
  return station.features.includes('step_free');
}
