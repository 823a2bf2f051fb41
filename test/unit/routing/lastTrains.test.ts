import { createClosure } from '../../fixtures/createClosure';
import { createTestNetwork } from '../../fixtures/createTestNetwork';
import {
  getMadridClockTime,
  parseMadridTime,
  queryTrip,
  summarizeOptions,
} from '../../support/tripQueries';

// From a, the rider is on line 2's platform at the hub after 5 min. The last trains call there at
// 01:32 towards c and at 01:40 towards b.
const LINE_1 = { id: '1', stops: ['a', 'hub'] };
const LINE_2 = { id: '2', stops: ['b', 'hub', 'c'], rideSeconds: [120, 600] };
const SLOW_LINE = { id: 'slow', stops: ['a', 'c'], rideSeconds: 1500 };
const AT_CLOSING = { departure: '2027-01-13T01:30' };

const network = createTestNetwork({ lineLayouts: [LINE_1, LINE_2] });

function getWarnings(plan) {
  return plan.options[0].lastTrainWarnings;
}

describe('warnings', () => {
  test('a leg that is reached after its last train has one', () => {
    expect(getWarnings(queryTrip(network, 'a', 'c', { departure: '2027-01-13T01:28' }))).toEqual([
      {
        legIndex: 1,
        lineId: '2',
        stationId: 'hub',
        lastTrainAt: parseMadridTime('2027-01-13T01:32'),
      },
    ]);
  });

  test('reaching the platform together with the last train gives none', () => {
    expect(getWarnings(queryTrip(network, 'a', 'c', { departure: '2027-01-13T01:27' }))).toEqual(
      [],
    );
  });

  test('each direction has its own last train', () => {
    expect(getWarnings(queryTrip(network, 'a', 'b', AT_CLOSING))).toEqual([]);
  });

  test.each([
    [
      'a circular line',
      { lineLayouts: [LINE_1, { id: '2', stops: ['c', 'hub', 'b'], isCircular: true }] },
    ],
    [
      'a line that restarts after a closed section',
      { closures: [createClosure({ scope: 'segments', lineId: '2', stationIds: ['hub', 'c'] })] },
    ],
  ])('the last train of %s leaves at closing time', (_name, overrides) => {
    const alteredNetwork = createTestNetwork({ lineLayouts: [LINE_1, LINE_2], ...overrides });

    const [warning] = getWarnings(queryTrip(alteredNetwork, 'a', 'b', AT_CLOSING));

    expect(getMadridClockTime(warning.lastTrainAt)).toBe('01:30');
  });

  test('a departure after closing gets the next opening instead', () => {
    expect(queryTrip(network, 'a', 'c', { departure: '2027-01-13T01:31' })).toMatchObject({
      nextOpeningAt: parseMadridTime('2027-01-13T06:00'),
      latestDeparture: null,
      options: [{ lastTrainWarnings: [] }],
    });
  });
});

describe('a slower route that still connects', () => {
  const lineLayouts = [LINE_1, LINE_2, SLOW_LINE];

  test('is offered once, although it also has the fewest transfers', () => {
    const plan = queryTrip(createTestNetwork({ lineLayouts }), 'a', 'c', AT_CLOSING);

    expect(summarizeOptions(plan)).toEqual([
      ['fastest', '1', '2'],
      ['last_connection', 'slow'],
    ]);
  });

  test('is offered as "if reopened" when it depends on unconfirmed works', () => {
    const closures = [
      createClosure({
        scope: 'line',
        lineId: 'slow',
        endDate: '2027-01-02',
        unconfirmedUntil: '2027-03-31',
      }),
    ];

    const plan = queryTrip(createTestNetwork({ lineLayouts, closures }), 'a', 'c', AT_CLOSING);

    expect(summarizeOptions(plan)).toContainEqual(['if_reopened', 'slow']);
  });

  test('counts towards the latest departure', () => {
    const plan = queryTrip(createTestNetwork({ lineLayouts }), 'a', 'c', {
      departure: '2027-01-12T23:00',
    });

    expect(getMadridClockTime(plan.latestDeparture.route.departAt)).toBe('01:30');
  });
});

describe('the latest departure', () => {
  test('is not reported before 22:00', () => {
    expect(
      queryTrip(network, 'a', 'c', { departure: '2027-01-12T21:59' }).latestDeparture,
    ).toBeNull();
  });

  test.each([
    ['from 22:00', '2027-01-12T22:00'],
    ['at that minute', '2027-01-13T01:27'],
    ['after it has passed', '2027-01-13T01:29'],
  ])('is reported %s', (_name, departure) => {
    expect(queryTrip(network, 'a', 'c', { departure }).latestDeparture.route.departAt).toEqual(
      parseMadridTime('2027-01-13T01:27'),
    );
  });

  test('is never after closing, although the last train calls later', () => {
    const plan = queryTrip(network, 'hub', 'b', { departure: '2027-01-12T23:00' });

    expect(getMadridClockTime(plan.latestDeparture.route.departAt)).toBe('01:30');
  });

  test('follows an early closing', () => {
    const specialHours = [{ date: '2027-12-24', open: '06:00', close: '21:30' }];
    const holidayNetwork = createTestNetwork({ lineLayouts: [LINE_1, LINE_2], specialHours });

    const plan = queryTrip(holidayNetwork, 'a', 'c', { departure: '2027-12-24T18:00' });

    expect(getMadridClockTime(plan.latestDeparture.route.departAt)).toBe('21:27');
  });

  describe('on a line with an evening closure', () => {
    const closures = [createClosure({ scope: 'line', lineId: '2', fromTime: '23:00' })];
    const worksNetwork = createTestNetwork({ lineLayouts: [LINE_1, LINE_2], closures });
    const findLatestDeparture = () =>
      queryTrip(worksNetwork, 'a', 'c', { departure: '2027-01-12T22:00' }).latestDeparture;

    test('completes the ride before the closure starts', () => {
      expect(getMadridClockTime(findLatestDeparture().route.departAt)).toBe('22:43');
    });

    test('names the closure as its limit', () => {
      expect(findLatestDeparture().limitingClosures).toEqual(closures);
    });
  });
});
