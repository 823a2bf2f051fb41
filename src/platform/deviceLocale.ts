import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from './appServices';

/** Android can report a custom id such as `GMT+01:00`, which `Intl` rejects on Hermes. */
const CUSTOM_TIME_ZONE_PATTERN = /^GMT[+-]/;

function getTimeZone(): string | null {
  const { timeZone } = getCalendars()[0];
  return timeZone === null || CUSTOM_TIME_ZONE_PATTERN.test(timeZone) ? null : timeZone;
}

export const deviceClock: Clock = { getNow: () => new Date(), getTimeZone };

export function getLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}
