import { getRouteSteps, getTransferCount } from '@/services/routing/routeSteps';

import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { queryRoute } from '../../support/tripQueries';

const network = createTestNetwork({
  lineLayouts: [
    { id: '1', stops: ['a', 'b'], rideSeconds: 100, headwayMinutes: 2 },
    { id: '2', stops: ['c', 'd'], rideSeconds: 150, headwayMinutes: 10 },
  ],
  corridors: [['b', 'c', 200]],
});

describe.each([
  ['in the middle', 'a', 'd', ['ride 60-160', 'walk 160-360', 'ride 660-810'], 810, 1],
  ['at the start', 'b', 'd', ['walk 0-200', 'ride 500-650'], 650, 0],
  ['at the end', 'a', 'c', ['ride 60-160', 'walk 160-360'], 360, 0],
  ['as the whole route', 'b', 'c', ['walk 0-200'], 200, 0],
])('a corridor %s', (_name, originId, destinationId, steps, totalSeconds, transferCount) => {
  const route = queryRoute(network, originId, destinationId);

  test('has its steps in travel order', () => {
    expect(
      getRouteSteps(route).map((step) => `${step.kind} ${step.startSeconds}-${step.endSeconds}`),
    ).toEqual(steps);
  });

  test('adds a wait only before a boarding', () => {
    expect(route.totalSeconds).toBe(totalSeconds);
  });

  test('is a transfer only between two trains', () => {
    expect(getTransferCount(route)).toBe(transferCount);
  });
});

test('a corridor stays usable when the lines at its ends are excluded', () => {
  expect(queryRoute(network, 'b', 'c', { excludedLineIds: ['1', '2'] }).totalSeconds).toBe(200);
});
