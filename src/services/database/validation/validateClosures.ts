import type { Dataset } from '@/models/dataset';
import type { Closure } from '@/models/schedule';

import { validateDateRange, validateTimeRange } from './validateSchedule';

interface ScopeRule {
  expected: string;
  isValid(closure: Closure): boolean;
}

const SCOPE_RULES: Record<Closure['scope'], ScopeRule> = {
  line: {
    expected: 'a lineId and no stationIds',
    isValid: ({ lineId, stationIds }) => lineId !== null && stationIds.length === 0,
  },
  segments: {
    expected: 'a lineId and at least 2 stationIds',
    isValid: ({ lineId, stationIds }) => lineId !== null && stationIds.length >= 2,
  },
  station: {
    expected: 'no lineId and 1 station id',
    isValid: ({ lineId, stationIds }) => lineId === null && stationIds.length === 1,
  },
};

function validateAdjacentStops(dataset: Dataset, { id, lineId, stationIds }: Closure): void {
  const segments = dataset.segments.filter((segment) => segment.lineId === lineId);
  stationIds.slice(1).forEach((toId, index) => {
    const fromId = stationIds[index];
    if (!segments.some((row) => row.fromStationId === fromId && row.toStationId === toId)) {
      throw new Error(
        `Closure "${id}" lists "${fromId}" and "${toId}"; expected adjacent stops of line "${lineId}"`,
      );
    }
  });
}

/** Checks that each closure's line, stations, dates and times fit its scope and each other. */
export function validateClosures(dataset: Dataset): void {
  for (const closure of dataset.closures) {
    const subject = `Closure "${closure.id}"`;
    const rule = SCOPE_RULES[closure.scope];
    if (!rule.isValid(closure)) {
      throw new Error(`${subject} has scope "${closure.scope}"; expected ${rule.expected}`);
    }
    validateAdjacentStops(dataset, closure);
    validateDateRange(subject, closure.startDate, closure.endDate);
    if (closure.unconfirmedUntil) {
      validateDateRange(
        `${subject}: the unconfirmed period`,
        closure.endDate,
        closure.unconfirmedUntil,
      );
    }
    if (closure.fromTime && closure.toTime) {
      validateTimeRange(subject, closure.fromTime, closure.toTime);
    }
  }
}
