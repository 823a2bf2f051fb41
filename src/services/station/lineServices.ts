import type { Line } from '@/models/line';
import type { MetroNetwork } from '@/models/network';
import type { RouteLeg } from '@/models/route';
import type { Station } from '@/models/station';
import { getLine } from '@/services/network/networkQueries';
import {
  getClosureWindows,
  isRideClosed,
  isStationClosed,
} from '@/services/routing/closureWindows';
import { getRouteGraph, getStationNodes } from '@/services/routing/routeGraph';
import { findHeadway } from '@/services/schedule/headways';
import { getOpeningStatus } from '@/services/schedule/openingHours';
import { getServiceTime } from '@/services/schedule/serviceDay';

export interface LineService {
  line: Line;
  /** The ride to the next stop in each direction that leaves the station. */
  departures: RouteLeg[];
  /** Null while the network is closed, or while closures may block every departure. */
  headwayMinutes: number | null;
}

/** Returns the directions and the headway at `instant` of each line section at `station`. */
export function getLineServices(
  network: MetroNetwork,
  station: Station,
  instant: Date,
): LineService[] {
  const serviceTime = getServiceTime(network, instant);
  const closureWindows = getClosureWindows(network, instant);
  const isOpen =
    getOpeningStatus(network, instant).isOpen && !isStationClosed(closureWindows, station.id, 0);
  return getStationNodes(getRouteGraph(network), station.id)
    .map(({ lineId, rides }) => {
      const hasTrains = isOpen && rides.some((ride) => !isRideClosed(closureWindows, ride, 0));
      return {
        line: getLine(network, lineId),
        departures: rides.map(({ to, direction, rideSeconds }) => ({
          lineId,
          direction,
          stationIds: [station.id, to.station.id],
          rideSeconds,
        })),
        headwayMinutes: hasTrains ? findHeadway(network, lineId, serviceTime).minutes : null,
      };
    })
    .sort((first, second) => first.line.sortOrder - second.line.sortOrder);
}
