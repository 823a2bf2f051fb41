import type { Language } from '@/models/language';
import type { Headway } from '@/models/schedule';
import { getServiceMinutes, type ServiceTime } from '@/services/schedule/serviceDay';
import { formatDecimal } from '@/utils/format';

/** Joins contiguous `bands` that have the same headway. `bands` are in service-day order. */
export function mergeEqualBands(bands: readonly Headway[]): Headway[] {
  const mergedBands: Headway[] = [];
  for (const band of bands) {
    const previous = mergedBands.at(-1);
    if (previous?.minutes === band.minutes && previous.toTime === band.fromTime) {
      previous.toTime = band.toTime;
    } else {
      mergedBands.push({ ...band });
    }
  }
  return mergedBands;
}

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
