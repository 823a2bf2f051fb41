import type { LineId, StationId } from './identifiers';
import type { LocalizedText } from './language';

/** `YYYY-MM-DD`. */
export type CalendarDate = string;

/**
 * `HH:MM` (00:00 to 23:59) in the dataset's time zone. A service day runs from 04:00 to 04:00,
 * so `01:30` is later than `23:00`.
 */
export type ClockTime = string;

/** `weekday` is Monday to Thursday. */
export const DAY_TYPES = ['weekday', 'friday', 'saturday', 'sunday_holiday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** Both `open` and `close` are inclusive. Last trains leave the termini at `close`. */
export interface ServiceHours {
  dayType: DayType;
  open: ClockTime;
  close: ClockTime;
}

/** Replaces `ServiceHours` on one service day. */
export interface SpecialHours {
  date: CalendarDate;
  name: LocalizedText;
  open: ClockTime;
  close: ClockTime;
  /** False when the hours repeat an earlier year's and are not yet announced for `date`. */
  isConfirmed: boolean;
}

export interface Holiday {
  date: CalendarDate;
  name: LocalizedText;
}

/** Interval between trains in the half-open band [`fromTime`, `toTime`). */
export interface Headway {
  lineId: LineId;
  dayType: DayType;
  fromTime: ClockTime;
  toTime: ClockTime;
  minutes: number;
}

export const CLOSURE_SCOPES = ['line', 'segments', 'station'] as const;

/** Dates are inclusive and refer to service days. */
export interface Closure {
  id: string;
  scope: (typeof CLOSURE_SCOPES)[number];
  /** Null for scope `station`. */
  lineId: LineId | null;
  /** `line`: empty. `segments`: consecutive stops with no trains between them. `station`: one. */
  stationIds: StationId[];
  startDate: CalendarDate;
  /** Last announced date. */
  endDate: CalendarDate;
  /** Set when no source confirms the reopening: the closure may still apply until this date. */
  unconfirmedUntil: CalendarDate | null;
  /** ISO weekdays (Monday is 1) on which the closure applies. Null for every day. */
  weekdays: number[] | null;
  /** Null for the start of the service day. */
  fromTime: ClockTime | null;
  /** Exclusive. Null for the end of the service day. */
  toTime: ClockTime | null;
  /** One sentence for riders, without the dates or the replacement buses. */
  description: LocalizedText;
  replacementBusRoutes: string[];
  source: string;
}
