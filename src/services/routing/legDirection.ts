import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { RouteLeg } from '@/models/route';

type LegDirection =
  | { kind: 'terminus'; stationId: StationId }
  | { kind: 'platform'; platformNumber: number; nextStationId: StationId };

/** Returns the terminus that `leg` heads for or, on a circular line, its platform and next stop. */
export function getLegDirection(network: MetroNetwork, leg: RouteLeg): LegDirection {
  const row = network.lineDirections.find(
    ({ lineId, direction }) => lineId === leg.lineId && direction === leg.direction,
  );
  if (row?.terminusStationId) {
    return { kind: 'terminus', stationId: row.terminusStationId };
  }
  if (row && row.platformNumber !== null) {
    return {
      kind: 'platform',
      platformNumber: row.platformNumber,
      nextStationId: leg.stationIds[1],
    };
  }
  throw new Error(`Line "${leg.lineId}" has no terminus or platform in direction ${leg.direction}`);
}
