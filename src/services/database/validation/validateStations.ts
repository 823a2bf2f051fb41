import type { LineId, StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import { getStation } from '@/services/network/networkQueries';
import { groupBy } from '@/utils/collections';

function describePlatform(stationId: StationId, lineId: LineId): string {
  return `line "${lineId}" at "${stationId}"`;
}

function validateTransfers(network: MetroNetwork): void {
  const transfersByOrigin = groupBy(network.transfers, (transfer) =>
    describePlatform(transfer.stationId, transfer.fromLineId),
  );
  for (const { stationId, fromLineId, toStationId, toLineId } of network.transfers) {
    const origin = describePlatform(stationId, fromLineId);
    const destination = describePlatform(toStationId, toLineId);
    const subject = `Transfer from ${origin} to ${destination}`;
    if (!getStation(network, stationId).lineIds.includes(fromLineId)) {
      throw new Error(`${subject} has an unknown platform; expected a stop of ${origin}`);
    }
    const hasReverse = transfersByOrigin
      .get(destination)
      ?.some((other) => other.toStationId === stationId && other.toLineId === fromLineId);
    if (!hasReverse) {
      throw new Error(`${subject} has no reverse transfer; expected one per direction`);
    }
  }
}

/** Checks that every station is served and has a fare area, and that transfers join its platforms. */
export function validateStations(network: MetroNetwork): void {
  const stopsByStationId = groupBy(network.lineStops, (stop) => stop.stationId);
  for (const { id, lineIds, fareAreaIds } of network.stations) {
    const expectedLineIds = stopsByStationId.get(id)?.map((stop) => stop.lineId);
    if (!expectedLineIds) {
      throw new Error(`Station "${id}" is unused; expected a stop on at least 1 line`);
    }
    if (
      lineIds.length !== expectedLineIds.length ||
      !expectedLineIds.every((lineId) => lineIds.includes(lineId))
    ) {
      throw new Error(`Station "${id}" has lineIds [${lineIds}]; expected [${expectedLineIds}]`);
    }
    if (fareAreaIds.length === 0) {
      throw new Error(`Station "${id}" has no fareAreaIds; expected at least 1`);
    }
  }
  validateTransfers(network);
}
