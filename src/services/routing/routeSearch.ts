import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import type { LineId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { TripQuery } from '@/models/trip';
import { findHeadway } from '@/services/schedule/headways';
import { getOpeningStatus, type OpeningStatus } from '@/services/schedule/openingHours';
import { getServiceTime } from '@/services/schedule/serviceDay';
import { truncateToMinute } from '@/services/schedule/truncateToMinute';
import { getElapsedSeconds } from '@/services/schedule/zonedTime';

import { type ClosureWindow, getDepartureClosureWindows } from './closureWindows';

/** A query with the schedule of its departure. An alternative route overrides some of the fields. */
export interface RouteSearch extends TripQuery {
  objective: 'fastest' | 'fewest_transfers';
  /** Rejects a boarding after the last train, instead of only warning about it. */
  enforcesLastTrains: boolean;
  closureWindows: readonly ClosureWindow[];
  waitSecondsByLineId: ReadonlyMap<LineId, number>;
  openingStatus: OpeningStatus;
  /** Time left until closing. Infinite outside opening hours, where last trains do not apply. */
  closingSeconds: number;
}

/**
 * Returns the search for the fastest route that avoids every closure. The departure is truncated to
 * the minute. Outside opening hours, the closures are those of a trip at the next opening.
 */
export function createRouteSearch(network: MetroNetwork, query: TripQuery): RouteSearch {
  const departAt = new Date(truncateToMinute(query.departAt.getTime()));
  const serviceTime = getServiceTime(network, departAt);
  const openingStatus = getOpeningStatus(network, departAt);
  const getWaitSeconds = (lineId: LineId): number =>
    Math.round((findHeadway(network, lineId, serviceTime).minutes * SECONDS_PER_MINUTE) / 2);
  return {
    ...query,
    departAt,
    objective: 'fastest',
    enforcesLastTrains: false,
    closureWindows: getDepartureClosureWindows(network, departAt, openingStatus),
    waitSecondsByLineId: new Map(network.lines.map(({ id }) => [id, getWaitSeconds(id)])),
    openingStatus,
    closingSeconds: openingStatus.isOpen
      ? getElapsedSeconds(departAt, openingStatus.closesAt)
      : Infinity,
  };
}
