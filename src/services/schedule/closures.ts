import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { CalendarDate, Closure } from '@/models/schedule';
import { getStation } from '@/services/network/networkQueries';

import { getIsoWeekday } from './serviceDay';

/** `unconfirmed`: the announced end has passed, but no source confirms the reopening. */
type ClosureStatus = 'upcoming' | 'announced' | 'unconfirmed' | 'ended';

/** Returns the status on the service day `date`, regardless of the closure's weekdays and hours. */
export function getClosureStatus(closure: Closure, date: CalendarDate): ClosureStatus {
  if (date < closure.startDate) {
    return 'upcoming';
  }
  if (date <= closure.endDate) {
    return 'announced';
  }
  return closure.unconfirmedUntil && date <= closure.unconfirmedUntil ? 'unconfirmed' : 'ended';
}

/** True when `closure` applies, or may still apply, during some part of the service day `date`. */
export function appliesOnDate(closure: Closure, date: CalendarDate): boolean {
  const status = getClosureStatus(closure, date);
  const matchesWeekday = closure.weekdays?.includes(getIsoWeekday(date)) ?? true;
  return matchesWeekday && (status === 'announced' || status === 'unconfirmed');
}

/** True for a closed station, and for every stop of a closed line or section, ends included. */
export function affectsStation(
  network: MetroNetwork,
  closure: Closure,
  stationId: StationId,
): boolean {
  return closure.scope === 'line'
    ? getStation(network, stationId).lineIds.some((lineId) => lineId === closure.lineId)
    : closure.stationIds.includes(stationId);
}
