import { MINUTES_PER_HOUR } from '@/constants/timeUnits';
import type { Language } from '@/models/language';
import type { CalendarDate } from '@/models/schedule';

const METRES_PER_KILOMETRE = 1000;
export const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats `value` with the language's decimal separator. Avoids `Intl`, which is slow on Hermes. */
export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  const text = value.toFixed(fractionDigits);
  return language === 'es' ? text.replace('.', ',') : text;
}

/** Formats as metres below 1 km, and as kilometres with one decimal from 1 km. */
export function formatDistance(metres: number, language: Language): string {
  const roundedMetres = Math.round(metres);
  return roundedMetres < METRES_PER_KILOMETRE
    ? `${roundedMetres} m`
    : `${formatDecimal(metres / METRES_PER_KILOMETRE, 1, language)} km`;
}

export function formatPrice(cents: number, language: Language): string {
  const amount = formatDecimal(cents / 100, 2, language);
  return language === 'es' ? `${amount}\u00A0€` : `€${amount}`;
}

/** Formats whole minutes as `45 min`, `1 h` or `1 h 5 min`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats as `12 January 2027` (`long`) or `Tue 12 Jan` (`weekday`). */
export function formatDate(
  date: CalendarDate,
  language: Language,
  style: keyof typeof DATE_STYLES = 'long',
): string {
  return new Date(`${date}T12:00:00Z`).toLocaleDateString(LOCALES[language], {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
}
