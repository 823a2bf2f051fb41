import type { Language } from '@/models/language';
import type { Headway } from '@/models/schedule';
import { getServiceMinutes, type ServiceTime } from '@/services/schedule/serviceDay';
import { formatDecimal } from '@/utils/format';

export function containsServiceTime(band: Headway, { dayType, minutes }: ServiceTime): boolean {
  return (
    band.dayType === dayType &&
    minutes >= getServiceMinutes(band.fromTime) &&
    minutes < getServiceMinutes(band.toTime)
  );
}

/** Formats as `5 min` or `3.5 min`, with at most one decimal and a no-break space. */
export function formatHeadway(minutes: number, language: Language): string {
  const roundedMinutes = Number(minutes.toFixed(1));
  return `${formatDecimal(roundedMinutes, Number.isInteger(roundedMinutes) ? 0 : 1, language)}\u00A0min`;
}
