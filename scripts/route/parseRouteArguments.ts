import { parseArgs } from 'node:util';

import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { TripQuery } from '@/models/trip';
import { getInstant, getZonedDateTime } from '@/services/schedule/zonedTime';
import { searchStations } from '@/services/search/searchStations';

const USAGE =
  'Usage: npm run -s route:calculate -- <origin> <destination> ' +
  '[--departure-time YYYY-MM-DDTHH:MM] [--step-free] [--json]';
const DATE_TIME_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}$/;

function resolveStationId(network: MetroNetwork, text: string): StationId {
  const station = network.stationsById.get(text) ?? searchStations(network, text).at(0)?.station;
  if (!station) {
    throw new Error(`No station matches "${text}"`);
  }
  return station.id;
}

function parseDepartureTime(text: string, timeZone: string): Date {
  if (!DATE_TIME_PATTERN.test(text) || Number.isNaN(Date.parse(text))) {
    throw new Error(`Invalid --departure-time "${text}": expected YYYY-MM-DDTHH:MM`);
  }
  const [date, time] = text.split('T');
  const instant = getInstant(date, time, timeZone);
  // 30 February, and a time that a clock change skips, do not survive the round trip.
  const resolved = getZonedDateTime(instant, timeZone);
  if (resolved.date !== date || resolved.time !== time) {
    throw new Error(`Invalid --departure-time "${text}": no such date and time in ${timeZone}`);
  }
  return instant;
}

/** Converts command-line arguments to a query. The departure defaults to the current time. */
export function parseRouteArguments(
  network: MetroNetwork,
  args: string[],
): { query: TripQuery; outputFormat: 'json' | 'text' } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'departure-time': { type: 'string' },
      'step-free': { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(
      `Expected 2 stations, received ${positionals.length}. Quote a name with spaces.\n${USAGE}`,
    );
  }
  const [originId, destinationId] = positionals.map((text) => resolveStationId(network, text));
  const departureTime = values['departure-time'];
  const departAt =
    departureTime === undefined
      ? new Date()
      : parseDepartureTime(departureTime, network.meta.timeZone);
  return {
    query: {
      originId,
      destinationId,
      departAt,
      stepFree: values['step-free'],
      excludedLineIds: [],
    },
    outputFormat: values.json ? 'json' : 'text',
  };
}
