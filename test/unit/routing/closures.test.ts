import { createClosure } from '../../fixtures/createClosure';
import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { getLineIds, queryRoute, queryTrip, summarizeOptions } from '../../support/tripQueries';

const UNCONFIRMED = {
  startDate: '2026-03-01',
  endDate: '2026-12-31',
  unconfirmedUntil: '2027-03-31',
};
const sectionClosure = createClosure({
  id: 'section',
  scope: 'segments',
  lineId: 'main',
  stationIds: ['b', 'c'],
});
const branchClosure = createClosure({ id: 'branch', scope: 'line', lineId: 'branch' });

function createStationClosure(stationId, overrides = {}) {
  return createClosure({ id: stationId, scope: 'station', stationIds: [stationId], ...overrides });
}

// From a, the main line leaves b after 4 min, reaches c after 6 min and d after 8 min.
function createNetworkWith(...closures) {
  return createTestNetwork({
    lineLayouts: [
      { id: 'main', stops: ['a', 'b', 'c', 'd'] },
      { id: 'bypass', stops: ['a', 'd'], rideSeconds: 900 },
      { id: 'branch', stops: ['d', 'e'] },
    ],
    closures,
  });
}

describe('a closed section', () => {
  const network = createNetworkWith(sectionClosure);

  test.each([
    ['a', 'd'],
    ['d', 'a'],
  ])('is avoided from %s to %s', (originId, destinationId) => {
    expect(summarizeOptions(queryTrip(network, originId, destinationId))).toEqual([
      ['fastest', 'bypass'],
    ]);
  });

  test('leaves the rest of its line running', () => {
    expect(getLineIds(queryRoute(network, 'b', 'c'))).toEqual(['main', 'bypass', 'main']);
  });
});

describe('a closed station', () => {
  test('is ridden through', () => {
    const route = queryRoute(createNetworkWith(createStationClosure('b')), 'a', 'c');

    expect(route.legs[0].stationIds).toEqual(['a', 'b', 'c']);
  });

  test.each([
    ['boarding', 'd', 'a'],
    ['alighting', 'a', 'd'],
    ['transferring', 'a', 'e'],
  ])('blocks %s', (_name, originId, destinationId) => {
    const closure = createStationClosure('d');

    expect(queryTrip(createNetworkWith(closure), originId, destinationId)).toEqual({
      status: 'no_route',
      blockingClosures: [closure],
    });
  });

  test.each([
    ['2027-01-12T17:51', 'found'],
    ['2027-01-12T17:52', 'no_route'],
  ])('is checked at the arrival: departing at %s gives %s', (departure, status) => {
    const network = createNetworkWith(createStationClosure('d', { fromTime: '18:00' }));

    expect(queryTrip(network, 'a', 'd', { departure }).status).toBe(status);
  });
});

describe('a closure on Tuesdays from 23:00 to 01:00', () => {
  const network = createNetworkWith({
    ...sectionClosure,
    weekdays: [2],
    fromTime: '23:00',
    toTime: '01:00',
  });

  test.each([
    ['allows a ride that clears the section at 23:00', '2027-01-12T22:54', 'main'],
    [
      'blocks an earlier departure that is in the section after 23:00',
      '2027-01-12T22:55',
      'bypass',
    ],
    ['still applies after midnight', '2027-01-13T00:55', 'bypass'],
    ['allows a ride that enters the section at 01:00', '2027-01-13T00:56', 'main'],
    ["does not apply in Monday's service day", '2027-01-12T00:30', 'main'],
    ['does not apply after its end date', '2027-02-02T23:30', 'main'],
  ])('%s', (_name, departure, expectedLineId) => {
    expect(getLineIds(queryRoute(network, 'a', 'd', { departure }))).toEqual([expectedLineId]);
  });
});

test.each([
  ['avoids a closure that starts', '2027-01-01T03:00', 'bypass'],
  ['ignores a closure that has ended', '2027-02-01T03:00', 'main'],
])('a departure outside hours %s at the next opening', (_name, departure, expectedLineId) => {
  const route = queryRoute(createNetworkWith(sectionClosure), 'a', 'd', { departure });

  expect(getLineIds(route)).toEqual([expectedLineId]);
});

describe('reported closures', () => {
  const network = createNetworkWith(sectionClosure, branchClosure);

  test('avoidedClosures holds only those that lengthen the trip', () => {
    expect(queryTrip(network, 'a', 'd').avoidedClosures).toEqual([sectionClosure]);
  });

  test('avoidedClosures includes one that closes the second-best route', () => {
    const closures = ['first', 'second'].map((lineId) => createClosure({ scope: 'line', lineId }));
    const lineLayouts = ['first', 'second', 'third'].map((id, index) => ({
      id,
      stops: ['a', 'b'],
      rideSeconds: 100 + index,
    }));

    const plan = queryTrip(createTestNetwork({ lineLayouts, closures }), 'a', 'b');

    expect(plan.avoidedClosures).toEqual(closures);
  });

  test('blockingClosures omits one that only causes a detour', () => {
    expect(queryTrip(network, 'a', 'e').blockingClosures).toEqual([branchClosure]);
  });

  test('blockingClosures holds both of two that block together', () => {
    const closures = [sectionClosure, createClosure({ scope: 'line', lineId: 'bypass' })];

    expect(queryTrip(createNetworkWith(...closures), 'a', 'd').blockingClosures).toEqual(closures);
  });

  test('blockingClosures is empty when an excluded line is the cause', () => {
    expect(queryTrip(network, 'a', 'b', { excludedLineIds: ['main'] }).blockingClosures).toEqual(
      [],
    );
  });
});

describe('an unconfirmed closure', () => {
  const unconfirmedSection = { ...sectionClosure, ...UNCONFIRMED };
  const unconfirmedBranch = { ...branchClosure, ...UNCONFIRMED };
  const network = createNetworkWith(unconfirmedSection, unconfirmedBranch);

  test('is avoided by default, with the faster route beside it', () => {
    expect(summarizeOptions(queryTrip(network, 'a', 'd'))).toEqual([
      ['fastest', 'bypass'],
      ['if_reopened', 'main'],
    ]);
  });

  test('is named only by the option that depends on it', () => {
    const { options } = queryTrip(network, 'a', 'd');

    expect(options.map((option) => option.unconfirmedClosures)).toEqual([[], [unconfirmedSection]]);
  });

  test('adds no option to a trip that it does not affect', () => {
    expect(summarizeOptions(queryTrip(network, 'a', 'b'))).toEqual([['fastest', 'main']]);
  });

  test('is assumed to have ended only if no route avoids it', () => {
    const plan = queryTrip(network, 'a', 'e');

    expect(summarizeOptions(plan)).toEqual([['if_reopened', 'bypass', 'branch']]);
    expect(plan.options[0].unconfirmedClosures).toEqual([unconfirmedBranch]);
  });

  test('is not reported as blocking', () => {
    const stationClosure = createStationClosure('a');

    const plan = queryTrip(createNetworkWith(stationClosure, unconfirmedBranch), 'a', 'e');

    expect(plan.blockingClosures).toEqual([stationClosure]);
  });
});
