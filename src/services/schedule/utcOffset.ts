import { HOURS_PER_DAY, MS_PER_DAY } from '@/constants/timeUnits';

import { truncateToMinute } from './truncateToMinute';

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  /** Offset at 00:00 UTC, keyed by days since the epoch. */
  offsetsByDayIndex: Map<number, number>;
}

const cachesByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cachesByTimeZone.get(timeZone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    cache = { formatter, offsetsByDayIndex: new Map() };
    cachesByTimeZone.set(timeZone, cache);
  }
  return cache;
}

function readOffsetMs({ formatter }: ZoneCache, epochMs: number): number {
  // Hermes on iOS derives `formatToParts` by splitting the text and can mislabel parts, so this
  // relies on the en-US field order instead. With `hour12: false`, midnight may be hour 24.
  const [month, day, year, hour, minute] = formatter.format(epochMs).split(/\D+/).map(Number);
  const localMs = Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute);
  return localMs - truncateToMinute(epochMs);
}

function getDayStartOffsetMs(cache: ZoneCache, dayIndex: number): number {
  let offsetMs = cache.offsetsByDayIndex.get(dayIndex);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(cache, dayIndex * MS_PER_DAY);
    cache.offsetsByDayIndex.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

/**
 * Returns local time minus UTC in `timeZone` at `epochMs`. `Intl` is slow on Hermes, so the offset
 * of a day without a clock change is cached.
 */
export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const dayIndex = Math.floor(epochMs / MS_PER_DAY);
  const offsetMs = getDayStartOffsetMs(cache, dayIndex);
  const hasClockChange = offsetMs !== getDayStartOffsetMs(cache, dayIndex + 1);
  return hasClockChange ? readOffsetMs(cache, epochMs) : offsetMs;
}
