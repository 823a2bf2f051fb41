import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from './appServices';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  // Android and iOS always report a time zone; the library's type allows null for browsers.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}
