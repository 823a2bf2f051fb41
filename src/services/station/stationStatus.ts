import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import {
  type ClosureWindow,
  isRideClosed,
  isStationClosed,
} from '@/services/routing/closureWindows';
import { getRouteGraph, getStationNodes } from '@/services/routing/routeGraph';

/** `unconfirmed`: closed unless works whose end is unconfirmed have ended. */
export type StationStatus = 'open' | 'closed' | 'unconfirmed';

function hasDepartures(
  network: MetroNetwork,
  stationId: StationId,
  windows: readonly ClosureWindow[],
): boolean {
  return (
    !isStationClosed(windows, stationId, 0) &&
    getStationNodes(getRouteGraph(network), stationId).some(({ rides }) =>
      rides.some((ride) => !isRideClosed(windows, ride, 0)),
    )
  );
}

/** Returns the effect of `windows` on a station at their start instant. Ignores the opening hours. */
export function getStationStatus(
  network: MetroNetwork,
  stationId: StationId,
  windows: readonly ClosureWindow[],
): StationStatus {
  if (hasDepartures(network, stationId, windows)) {
    return 'open';
  }
  const confirmedWindows = windows.filter((window) => window.isConfirmed);
  return hasDepartures(network, stationId, confirmedWindows) ? 'unconfirmed' : 'closed';
}
