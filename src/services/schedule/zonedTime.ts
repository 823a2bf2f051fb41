import { MS_PER_DAY, MS_PER_SECOND } from '@/constants/timeUnits';
import type { CalendarDate, ClockTime } from '@/models/schedule';

import { getUtcOffsetMs } from './utcOffset';

/** Returns the date and the clock time in `timeZone`, truncated to the minute. */
export function getZonedDateTime(
  instant: Date,
  timeZone: string,
): { date: CalendarDate; time: ClockTime } {
  const epochMs = instant.getTime();
  const isoText = new Date(epochMs + getUtcOffsetMs(epochMs, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A repeated time
 * resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function getInstant(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getUtcOffsetMs(localMs - MS_PER_DAY, timeZone);
  const laterOffsetMs = getUtcOffsetMs(localMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(localMs - (validOffsetMs ?? earlierOffsetMs));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * MS_PER_SECOND);
}

/** Negative when `end` is before `start`. */
export function getElapsedSeconds(start: Date, end: Date): number {
  return (end.getTime() - start.getTime()) / MS_PER_SECOND;
}
