import { MINUTES_PER_DAY, SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import { SERVICE_DAY_START_MINUTES } from '@/services/schedule/serviceDay';

import { roundToStep } from '../../dataset/roundToStep';

/** Headway in [`start`, `end`), both in minutes after the midnight that precedes the service day. */
export interface Band {
  start: number;
  end: number;
  minutes: number;
}

/** A timetable in whole minutes alternates 7 and 8 for a headway of 7.5. */
const INTERVAL_TOLERANCE_MINUTES = 1;
const BOUNDARY_STEP_MINUTES = 30;
const HEADWAY_STEP_MINUTES = 0.5;

/** Converts a GTFS time to the axis of `Band`, on which `01:00:00` equals `25:00:00`. */
export function convertToServiceMinutes(seconds: number): number {
  const minutes = Math.round(seconds / SECONDS_PER_MINUTE);
  return minutes < SERVICE_DAY_START_MINUTES ? minutes + MINUTES_PER_DAY : minutes;
}

/** Sorts `bands`, keeps the longest headway where they overlap, and joins equal neighbours. */
export function mergeBands(bands: readonly Band[]): Band[] {
  const boundaries = [...new Set(bands.flatMap((band) => [band.start, band.end]))].sort(
    (first, second) => first - second,
  );
  const mergedBands: Band[] = [];
  boundaries.slice(1).forEach((end, index) => {
    const start = boundaries[index];
    const coveringBands = bands.filter((band) => band.start <= start && end <= band.end);
    if (coveringBands.length === 0) {
      return;
    }
    const minutes = Math.max(...coveringBands.map((band) => band.minutes));
    const previous = mergedBands.at(-1);
    if (previous?.minutes === minutes && previous.end === start) {
      previous.end = end;
    } else {
      mergedBands.push({ start, end, minutes });
    }
  });
  return mergedBands;
}

/** Splits sorted departures into evenly spaced runs. Consecutive runs share one departure. */
function splitIntoRuns(departures: readonly number[]): number[][] {
  const runs: number[][] = [];
  departures.slice(1).forEach((departure, index) => {
    const interval = departure - departures[index];
    const run = runs.at(-1);
    if (run && Math.abs(interval - (run[1] - run[0])) <= INTERVAL_TOLERANCE_MINUTES) {
      run.push(departure);
    } else {
      runs.push([departures[index], departure]);
    }
  });
  return runs;
}

/**
 * Summarises the departures from one terminus as bands that start on the half hour.
 * An interval that occurs only once is a transition between two bands, and is ignored.
 */
export function deriveBands(departureMinutes: readonly number[]): Band[] {
  const departures = [...new Set(departureMinutes)].sort((first, second) => first - second);
  const runs = splitIntoRuns(departures).filter((run) => run.length > 2);
  return runs
    .map((run, index) => {
      const lastDeparture = run[run.length - 1];
      const meanInterval = (lastDeparture - run[0]) / (run.length - 1);
      const end = runs.at(index + 1)?.[0] ?? lastDeparture + meanInterval;
      return {
        start: roundToStep(run[0], BOUNDARY_STEP_MINUTES),
        end: roundToStep(end, BOUNDARY_STEP_MINUTES),
        minutes: roundToStep(meanInterval, HEADWAY_STEP_MINUTES),
      };
    })
    .filter((band) => band.start < band.end);
}
