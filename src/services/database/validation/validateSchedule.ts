import type { DataMeta, Dataset } from '@/models/dataset';
import { type CalendarDate, type ClockTime, DAY_TYPES, type Headway } from '@/models/schedule';
import { getServiceMinutes } from '@/services/schedule/serviceDay';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { groupBy } from '@/utils/collections';

/** Both dates are inclusive, so they may be equal. */
export function validateDateRange(subject: string, start: CalendarDate, end: CalendarDate): void {
  if (end < start) {
    throw new Error(`${subject} ends on ${end}; expected ${start} or later`);
  }
}

export function validateTimeRange(subject: string, start: ClockTime, end: ClockTime): void {
  if (getServiceMinutes(end) <= getServiceMinutes(start)) {
    throw new Error(`${subject} ends at ${end}; expected a time after ${start} in the service day`);
  }
}

function validateMeta({ validFrom, validUntil, timeZone }: DataMeta): void {
  validateDateRange('The validity period', validFrom, validUntil);
  try {
    getZonedDateTime(new Date(validFrom), timeZone);
  } catch (cause) {
    throw new Error(`The timeZone "${timeZone}" is unknown; expected an IANA name`, { cause });
  }
}

function validateHours({ serviceHours, specialHours }: Dataset): void {
  for (const dayType of DAY_TYPES) {
    const hours = serviceHours.find((row) => row.dayType === dayType);
    if (!hours) {
      throw new Error(`Day type "${dayType}" has no service hours; expected one row per day type`);
    }
    validateTimeRange(`Service on "${dayType}"`, hours.open, hours.close);
  }
  for (const { date, open, close } of specialHours) {
    validateTimeRange(`Service on ${date}`, open, close);
  }
}

function validateBands(subject: string, bands: Headway[]): void {
  if (bands.length === 0) {
    throw new Error(`${subject} has no headways; expected at least 1 band`);
  }
  bands.forEach(({ fromTime, toTime }, index) => {
    validateTimeRange(`${subject}: a headway band`, fromTime, toTime);
    const previousEnd = index > 0 ? bands[index - 1].toTime : fromTime;
    if (fromTime !== previousEnd && getServiceMinutes(fromTime) < getServiceMinutes(previousEnd)) {
      throw new Error(
        `${subject}: a headway band starts at ${fromTime}; expected ${previousEnd} or later`,
      );
    }
  });
}

/** Checks the validity period, and the hours and ordered headway bands of every day type. */
export function validateSchedule(dataset: Dataset): void {
  validateMeta(dataset.meta);
  validateHours(dataset);

  const headwaysByLineId = groupBy(dataset.headways, (headway) => headway.lineId);
  for (const line of dataset.lines) {
    const bandsByDayType = groupBy(headwaysByLineId.get(line.id) ?? [], (band) => band.dayType);
    for (const dayType of DAY_TYPES) {
      validateBands(`Line "${line.id}" on "${dayType}"`, bandsByDayType.get(dayType) ?? []);
    }
  }
}
