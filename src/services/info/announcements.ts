import type { MetroNetwork } from '@/models/network';
import type { CalendarDate, Closure, SpecialHours } from '@/models/schedule';
import { getClosureStatus } from '@/services/schedule/closures';
import { addDays } from '@/services/schedule/zonedTime';

/** Closures and special hours are shown from this many days before they start. */
const LOOKAHEAD_DAY_COUNT = 30;

/** Returns the closures that may apply on `date` or that start soon after it, earliest first. */
export function getRelevantClosures(network: MetroNetwork, date: CalendarDate): Closure[] {
  const lastDate = addDays(date, LOOKAHEAD_DAY_COUNT);
  return network.closures
    .filter(
      (closure) => closure.startDate <= lastDate && getClosureStatus(closure, date) !== 'ended',
    )
    .sort((first, second) => Date.parse(first.startDate) - Date.parse(second.startDate));
}

/** Returns the special hours on `date` or soon after it, earliest first. */
export function getUpcomingSpecialHours(network: MetroNetwork, date: CalendarDate): SpecialHours[] {
  const lastDate = addDays(date, LOOKAHEAD_DAY_COUNT);
  return network.specialHours
    .filter((hours) => hours.date >= date && hours.date <= lastDate)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
