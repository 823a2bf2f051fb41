import type { Clock } from '@/platform/appServices';

/** Creates a clock that starts at the ISO instant `startText`, or at the real time, and advances. */
export function createPreviewClock(startText: string | null): Clock {
  // URLSearchParams decodes the "+" of a UTC offset as a space.
  const offsetMs = startText === null ? 0 : Date.parse(startText.replace(' ', '+')) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(`Invalid query parameter now="${startText}": expected an ISO 8601 instant`);
  }
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
