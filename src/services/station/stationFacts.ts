import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import { type Access, type Connection, CONNECTION_MODES, type Station } from '@/models/station';
import { getStation } from '@/services/network/networkQueries';
import { groupBy } from '@/utils/collections';

export interface Corridor {
  /** Station at the other end. */
  station: Station;
  /** Shortest walk between a platform of each station. */
  walkSeconds: number;
}

/** Returns the entrances of a station, step-free ones first. */
export function getEntrances(network: MetroNetwork, stationId: StationId): Access[] {
  return network.accesses
    .filter((access) => access.stationId === stationId)
    .sort((first, second) => Number(second.stepFree) - Number(first.stepFree));
}

/** Returns the connections of a station in the order of `CONNECTION_MODES`. */
export function getConnections(network: MetroNetwork, stationId: StationId): Connection[] {
  return network.connections
    .filter((connection) => connection.stationId === stationId)
    .sort(
      (first, second) =>
        CONNECTION_MODES.indexOf(first.mode) - CONNECTION_MODES.indexOf(second.mode),
    );
}

/** Returns one corridor per other station that a transfer from `stationId` reaches. */
export function getCorridors(network: MetroNetwork, stationId: StationId): Corridor[] {
  const transfers = network.transfers.filter(
    (transfer) => transfer.stationId === stationId && transfer.toStationId !== stationId,
  );
  const transfersByStationId = groupBy(transfers, (transfer) => transfer.toStationId);
  return Array.from(transfersByStationId, ([toStationId, group]) => ({
    station: getStation(network, toStationId),
    walkSeconds: Math.min(...group.map((transfer) => transfer.walkSeconds)),
  }));
}
