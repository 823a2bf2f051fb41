import { getLegDirection } from '@/services/routing/legDirection';
import { getDurationMinutes } from '@/services/routing/routeSteps';

import { createDataset } from '../../fixtures/createDataset';
import { createTestNetwork } from '../../fixtures/createTestNetwork';
import {
  getLineIds,
  getMadridClockTime,
  parseMadridTime,
  queryRoute,
  queryTrip,
} from '../../support/tripQueries';

function createSingleRideNetwork(totalSeconds) {
  return createTestNetwork({
    lineLayouts: [{ id: '1', stops: ['a', 'b'], rideSeconds: totalSeconds - 120 }],
  });
}

test('the total is the rides, the walk, and half the headway of each line boarded', () => {
  const network = createTestNetwork({
    lineLayouts: [
      { id: '1', stops: ['a', 'b', 'c'], rideSeconds: [100, 110], headwayMinutes: 3.5 },
      { id: '2', stops: ['d', 'c'], rideSeconds: 130, headwayMinutes: 7.5 },
    ],
    walkSeconds: 90,
  });

  expect(queryRoute(network, 'a', 'd')).toEqual({
    originId: 'a',
    destinationId: 'd',
    initialWaitSeconds: 105,
    legs: [
      { lineId: '1', direction: 'A', stationIds: ['a', 'b', 'c'], rideSeconds: 210 },
      { lineId: '2', direction: 'B', stationIds: ['c', 'd'], rideSeconds: 130 },
    ],
    transfers: [{ stationId: 'c', toStationId: 'c', walkSeconds: 90, waitSeconds: 225 }],
    totalSeconds: 760,
    departAt: parseMadridTime('2027-01-12T08:00'),
    arriveAt: parseMadridTime('2027-01-12T08:13'),
  });
});

test('the initial wait decides between the lines of the origin', () => {
  const network = createTestNetwork({
    lineLayouts: [
      { id: 'express', stops: ['a', 'b'], rideSeconds: 60, headwayMinutes: 10 },
      { id: 'frequent', stops: ['a', 'b'], rideSeconds: 200, headwayMinutes: 2 },
    ],
  });

  expect(getLineIds(queryRoute(network, 'a', 'b'))).toEqual(['frequent']);
});

test.each([
  ['a tie goes to fewer transfers', 420, ['direct']],
  ['one second less beats fewer transfers', 421, ['1', '2']],
])('%s', (_name, directRideSeconds, expectedLineIds) => {
  const network = createTestNetwork({
    lineLayouts: [
      { id: '1', stops: ['a', 'b'] },
      { id: '2', stops: ['b', 'c'] },
      { id: 'direct', stops: ['a', 'd', 'c'], rideSeconds: [directRideSeconds - 30, 30] },
    ],
  });

  expect(getLineIds(queryRoute(network, 'a', 'c'))).toEqual(expectedLineIds);
});

test('every boarding uses the headway band of the departure', () => {
  const network = createTestNetwork({
    headways: createDataset().headways.flatMap((band) => [
      { ...band, toTime: '08:01', minutes: 2 },
      { ...band, fromTime: '08:01', minutes: 20 },
    ]),
  });

  expect(queryRoute(network, 'west', 'north').transfers[0].waitSeconds).toBe(60);
});

test("a long walk is not shortened through a third line's platform", () => {
  const lineLayouts = [
    { id: '1', stops: ['a', 'hub'] },
    { id: '2', stops: ['b', 'hub'], headwayMinutes: 1, rideSeconds: 30 },
    { id: '3', stops: ['c', 'hub'] },
  ];
  const transfers = createDataset({ lineLayouts }).transfers.map((transfer) =>
    transfer.fromLineId === '1' && transfer.toLineId === '3'
      ? { ...transfer, walkSeconds: 600 }
      : transfer,
  );

  const route = queryRoute(createTestNetwork({ lineLayouts, transfers }), 'a', 'c');

  expect(route.transfers.map((transfer) => transfer.walkSeconds)).toEqual([600]);
});

describe('times', () => {
  test.each([
    [23 * 60 + 20, 24, '08:24'],
    [23 * 60, 23, '08:23'],
  ])('%i s from 08:00 is %i min, arriving at %s', (totalSeconds, minutes, arrival) => {
    const route = queryRoute(createSingleRideNetwork(totalSeconds), 'a', 'b');

    expect([getDurationMinutes(route), getMadridClockTime(route.arriveAt)]).toEqual([
      minutes,
      arrival,
    ]);
  });

  test('the departure is truncated to the minute', () => {
    const departAt = new Date('2027-01-12T08:00:59.900+01:00');

    const route = queryRoute(createSingleRideNetwork(600), 'a', 'b', { departAt });

    expect(route.arriveAt).toEqual(parseMadridTime('2027-01-12T08:10'));
  });

  test.each([
    ['spring', '2027-03-28T01:25', '03:05'],
    ['autumn', '2027-10-31T02:45', '02:25'],
  ])('40 min across the %s clock change stay 40 min', (_name, departure, arrival) => {
    const route = queryRoute(createSingleRideNetwork(2400), 'a', 'b', { departure });

    expect([getDurationMinutes(route), getMadridClockTime(route.arriveAt)]).toEqual([40, arrival]);
  });
});

describe('direction', () => {
  const network = createTestNetwork({
    lineLayouts: [
      { id: 'loop', stops: ['a', 'b', 'c', 'd', 'e'], isCircular: true },
      { id: '1', stops: ['w', 'x', 'y', 'z'] },
    ],
  });

  test.each([
    ['x', 'y', { kind: 'terminus', stationId: 'z' }],
    ['y', 'x', { kind: 'terminus', stationId: 'w' }],
    ['e', 'b', { kind: 'platform', platformNumber: 1, nextStationId: 'a' }],
    ['a', 'd', { kind: 'platform', platformNumber: 2, nextStationId: 'e' }],
  ])('%s → %s is %j', (originId, destinationId, expected) => {
    const [leg] = queryRoute(network, originId, destinationId).legs;

    expect(getLegDirection(network, leg)).toEqual(expected);
  });
});

test('a search from an isolated circular line terminates', () => {
  const network = createTestNetwork({
    lineLayouts: [
      { id: 'loop', stops: ['a', 'b', 'c'], isCircular: true },
      { id: '1', stops: ['x', 'y'] },
    ],
  });

  expect(queryTrip(network, 'a', 'x').status).toBe('no_route');
});

test('equal endpoints are not routed', () => {
  expect(queryTrip(createTestNetwork(), 'west', 'west')).toEqual({ status: 'same_station' });
});

test('disconnected lines give no route', () => {
  const plan = queryTrip(createTestNetwork({ transfers: [] }), 'west', 'north');

  expect(plan).toEqual({ status: 'no_route', blockingClosures: [] });
});

test.each([
  ['nowhere', 'west'],
  ['west', 'nowhere'],
])('%s → %s throws an error that names the unknown station', (originId, destinationId) => {
  expect(() => queryTrip(createTestNetwork(), originId, destinationId)).toThrow('"nowhere"');
});
