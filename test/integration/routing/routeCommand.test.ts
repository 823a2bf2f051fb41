import { spawnSync } from 'node:child_process';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';
import { getRouteOutput } from '../../../scripts/route/getRouteOutput';

const MORNING = ['--departure-time', '2027-01-12T08:00'];
const LATE_NIGHT = ['--departure-time', '2027-01-13T01:15'];

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

afterEach(() => jest.useRealTimers());

function getJsonOutput(...args) {
  return JSON.parse(getRouteOutput(network, [...args, '--json']));
}

describe('--json', () => {
  test('has the route, its fare and its warnings at the top level', () => {
    expect(getJsonOutput('sol', 'tribunal', ...MORNING)).toMatchObject({
      departAt: '2027-01-12T07:00:00.000Z',
      legs: [{ lineId: '1', stationIds: ['sol', 'gran-via', 'tribunal'] }],
      transfers: [],
      fare: { totalCents: 150 },
      alternatives: [],
      lastTrainWarnings: [],
    });
  });

  test('gives an alternative the same route fields', () => {
    expect(
      getJsonOutput('nuevos-ministerios', 'cuzco', ...MORNING).alternatives.at(-1),
    ).toMatchObject({
      kind: 'if_reopened',
      legs: [{ lineId: '10A' }],
      fare: { totalCents: 150 },
    });
  });
});

test('search text resolves to its first match', () => {
  expect(getJsonOutput('t4', 'GRAN VIA', ...MORNING)).toMatchObject({
    originId: 'aeropuerto-t4',
    destinationId: 'gran-via',
  });
});

test('the departure defaults to the current minute', () => {
  jest.useFakeTimers({ now: new Date('2027-02-03T10:20:30Z') });

  expect(getJsonOutput('sol', 'tribunal').departAt).toBe('2027-02-03T10:20:00.000Z');
});

test.each([
  ['the direction', ['sol', 'tribunal', ...MORNING], 'Towards Pinar de Chamartín'],
  ['the fare', ['t4', 'sol', ...MORNING], 'Fare: €4.50'],
  ['a missed last train', ['sol', 't4', ...LATE_NIGHT], 'the last train on line 8 leaves'],
  [
    'the latest departure',
    ['sol', 'tribunal', ...LATE_NIGHT],
    'Latest departure: 2027-01-13 01:30',
  ],
  ['a replacement bus', ['sol', 'bernabeu', ...MORNING], 'Replacement bus: S10'],
  [
    'the next opening',
    ['sol', 't4', '--departure-time=2027-01-12T03:00'],
    'Closed until 2027-01-12 06:00',
  ],
])('the text output gives %s', (_name, args, expected) => {
  expect(getRouteOutput(network, args)).toContain(expected);
});

test.each([
  ['sol', 'Usage:'],
  ['gran via sol', 'Quote a name with spaces'],
  ['sol tribunal --fast', "Unknown option '--fast'"],
  ['sol zzzz', 'No station matches "zzzz"'],
  ['sol SOL', 'Choose two different stations'],
  ['acacias sol --step-free', 'Acacias is not step-free'],
  ['tribunal sol --departure-time 2027-12-31T19:00', /^No route found\nCause: .*Sol/],
  ['sol tribunal --departure-time 08:00', 'expected YYYY-MM-DDTHH:MM'],
  ['sol tribunal --departure-time 2027-01-12T08:00Z', 'expected YYYY-MM-DDTHH:MM'],
  ['sol tribunal --departure-time 2027-13-01T08:00', 'expected YYYY-MM-DDTHH:MM'],
  ['sol tribunal --departure-time 2027-02-30T08:00', 'no such date and time'],
  ['sol tribunal --departure-time 2027-03-28T02:30', 'no such date and time'],
])('"%s" fails with the reason', (commandLine, expected) => {
  expect(() => getRouteOutput(network, commandLine.split(' '))).toThrow(expected);
});

describe('the process', () => {
  function spawnCommand(...args) {
    const nodeArgs = [require.resolve('tsx/cli'), 'scripts/calculateRoute.ts', ...args];
    return spawnSync(process.execPath, nodeArgs, { encoding: 'utf8' });
  }

  test('prints only JSON and exits 0 when there is a route', () => {
    const { status, stdout } = spawnCommand('sol', 'tribunal', ...MORNING, '--json');

    expect([status, JSON.parse(stdout).originId]).toEqual([0, 'sol']);
  });

  test('prints the reason to stderr and exits 1 when there is none', () => {
    expect(spawnCommand('sol', 'zzzz', '--json')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('No station matches "zzzz"'),
    });
  });
});
