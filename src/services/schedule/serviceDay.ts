import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/timeUnits';
import type { MetroNetwork } from '@/models/network';
import type { CalendarDate, ClockTime, DayType } from '@/models/schedule';

import { addDays, getInstant, getZonedDateTime } from './zonedTime';

export const SERVICE_DAY_START_MINUTES = 4 * MINUTES_PER_HOUR;
const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;

/** Position within a service day, which runs from 04:00 to 04:00. */
export interface ServiceTime {
  date: CalendarDate;
  dayType: DayType;
  /** Clock minutes after 00:00 on `date`: 04:00 is 240, and 01:30 is 1530. */
  minutes: number;
}

/** Converts `time` to the axis of `ServiceTime.minutes`, on which 01:30 is later than 23:00. */
export function getServiceMinutes(time: ClockTime): number {
  const minutes = Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
  return minutes < SERVICE_DAY_START_MINUTES ? minutes + MINUTES_PER_DAY : minutes;
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || SUNDAY;
}

export function getDayType(network: MetroNetwork, date: CalendarDate): DayType {
  const weekday = getIsoWeekday(date);
  if (weekday === SUNDAY || network.holidays.some((holiday) => holiday.date === date)) {
    return 'sunday_holiday';
  }
  if (weekday === SATURDAY) {
    return 'saturday';
  }
  return weekday === FRIDAY ? 'friday' : 'weekday';
}

/** Locates `instant` in the network's service days: Sunday 00:30 belongs to Saturday. */
export function getServiceTime(network: MetroNetwork, instant: Date): ServiceTime {
  const local = getZonedDateTime(instant, network.meta.timeZone);
  const minutes = getServiceMinutes(local.time);
  const date = minutes < MINUTES_PER_DAY ? local.date : addDays(local.date, -1);
  return { date, dayType: getDayType(network, date), minutes };
}

/** Returns the instant of `time` on `serviceDate`: 01:30 falls on the next calendar date. */
export function getServiceInstant(
  network: MetroNetwork,
  serviceDate: CalendarDate,
  time: ClockTime,
): Date {
  const date = getServiceMinutes(time) < MINUTES_PER_DAY ? serviceDate : addDays(serviceDate, 1);
  return getInstant(date, time, network.meta.timeZone);
}
