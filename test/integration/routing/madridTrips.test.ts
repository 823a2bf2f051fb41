import { getLegDirection } from '@/services/routing/legDirection';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';
import {
  getLineIds,
  parseMadridTime,
  queryRoute,
  queryTrip,
  summarizeOptions,
} from '../../support/tripQueries';

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

function getDirections(originId, destinationId) {
  return queryRoute(network, originId, destinationId).legs.map((leg) =>
    getLegDirection(network, leg),
  );
}

describe('schedule', () => {
  test.each(['2027-01-12T23:59', '2027-01-13T00:00', '2027-01-13T01:15'])(
    'line 1 runs at %s',
    (departure) => {
      expect(queryTrip(network, 'sol', 'tribunal', { departure })).toMatchObject({
        nextOpeningAt: null,
        options: [{ route: { legs: [{ lineId: '1' }] } }],
      });
    },
  );

  test.each([
    ['a weekday morning', '2027-01-12T08:00+01:00', 105],
    ['the same morning given in New York time', '2027-01-12T02:00-05:00', 105],
    ['a Saturday night after midnight', '2027-01-17T00:30+01:00', 225],
    ['a holiday morning', '2027-10-12T08:00+02:00', 240],
  ])('the initial wait on %s follows its own headway', (_name, instant, expectedSeconds) => {
    const route = queryRoute(network, 'sol', 'tribunal', { departAt: new Date(instant) });

    expect(route.initialWaitSeconds).toBe(expectedSeconds);
  });

  test('late on Christmas Eve, the next opening is at 08:00 on Christmas Day', () => {
    expect(queryTrip(network, 'sol', 'tribunal', { departure: '2027-12-24T23:00' })).toMatchObject({
      nextOpeningAt: parseMadridTime('2027-12-25T08:00'),
      specialHours: { date: '2027-12-25' },
    });
  });
});

describe('directions', () => {
  test.each([
    ['sol', 'tribunal', { kind: 'terminus', stationId: 'pinar-de-chamartin' }],
    ['tribunal', 'sol', { kind: 'terminus', stationId: 'valdecarros' }],
    ['lucero', 'carpetana', { kind: 'platform', platformNumber: 1, nextStationId: 'laguna' }],
    ['carpetana', 'lucero', { kind: 'platform', platformNumber: 2, nextStationId: 'laguna' }],
  ])('%s → %s is one leg: %j', (originId, destinationId, expected) => {
    expect(getDirections(originId, destinationId)).toEqual([expected]);
  });

  test('each section of line 10 shows its own terminus', () => {
    expect(getDirections('fuencarral', 'montecarmelo')).toMatchObject([
      { stationId: 'tres-olivos' },
      { stationId: 'hospital-infanta-sofia' },
    ]);
  });
});

describe('transfers', () => {
  test('the change of train at Tres Olivos is a transfer', () => {
    expect(queryRoute(network, 'fuencarral', 'montecarmelo').transfers).toMatchObject([
      { stationId: 'tres-olivos' },
    ]);
  });

  test('a corridor joins lines 3 and 5', () => {
    expect(queryRoute(network, 'palos-de-la-frontera', 'piramides')).toMatchObject({
      legs: [{ lineId: '3' }, { lineId: '5' }],
      transfers: [{ stationId: 'embajadores', toStationId: 'acacias' }],
    });
  });

  test('Embajadores → Acacias is a walk without a wait', () => {
    expect(queryRoute(network, 'embajadores', 'acacias')).toMatchObject({
      initialWaitSeconds: 0,
      legs: [],
      transfers: [{ waitSeconds: 0 }],
    });
  });

  test('Argüelles → Hortaleza offers the direct line 4', () => {
    const { options } = queryTrip(network, 'arguelles', 'hortaleza');

    expect(options.map(({ route }) => getLineIds(route))).toContainEqual(['4']);
  });

  test.each([
    [false, true],
    [true, false],
  ])(
    'with stepFree %s, whether Lavapiés → Pirámides boards at Acacias is %s',
    (stepFree, expected) => {
      const { legs } = queryRoute(network, 'lavapies', 'piramides', { stepFree });

      expect(legs.some((leg) => leg.stationIds[0] === 'acacias')).toBe(expected);
    },
  );
});

describe('leaving Sol at 01:15', () => {
  const departure = '2027-01-13T01:15';

  test('misses the last train on line 8 to the airport', () => {
    const [option] = queryTrip(network, 'sol', 'aeropuerto-t4', { departure }).options;

    expect(option.lastTrainWarnings.map((warning) => warning.lineId)).toContain('8');
  });

  test('is after the latest departure to the airport', () => {
    const { latestDeparture } = queryTrip(network, 'sol', 'aeropuerto-t4', { departure });

    expect(latestDeparture.route.departAt.getTime()).toBeLessThan(
      parseMadridTime(departure).getTime(),
    );
  });

  test('reaches Valdecarros without a warning', () => {
    const [option] = queryTrip(network, 'sol', 'valdecarros', { departure }).options;

    expect(option.lastTrainWarnings).toEqual([]);
  });
});

describe('the unconfirmed works on line 10', () => {
  test('are avoided by default, with the direct ride offered beside the detour', () => {
    const options = summarizeOptions(queryTrip(network, 'nuevos-ministerios', 'cuzco'));

    expect([options[0][0], options.at(-1)]).toEqual(['fastest', ['if_reopened', '10A']]);
  });

  test('leave only an "if reopened" route to Santiago Bernabéu, which names the bus', () => {
    expect(queryTrip(network, 'tribunal', 'santiago-bernabeu').options).toMatchObject([
      { kind: 'if_reopened', unconfirmedClosures: [{ replacementBusRoutes: ['S10'] }] },
    ]);
  });

  test('no longer apply in April 2027', () => {
    const plan = queryTrip(network, 'nuevos-ministerios', 'cuzco', {
      departure: '2027-04-01T08:00',
    });

    expect(summarizeOptions(plan)).toEqual([['fastest', '10A']]);
  });
});

test.each([
  ['sol', 'tribunal', 150],
  ['aeropuerto-t4', 'sol', 450],
  ['barajas', 'sol', 150],
  ['sol', 'getafe-central', 300],
  ['puerta-de-arganda', 'arganda-del-rey', 200],
])('%s → %s costs %i cents', (originId, destinationId, expectedCents) => {
  expect(queryTrip(network, originId, destinationId).options[0].fare.totalCents).toBe(
    expectedCents,
  );
});

test('a walk has no latest departure', () => {
  const plan = queryTrip(network, 'embajadores', 'acacias', { departure: '2027-01-12T23:00' });

  expect(plan.latestDeparture).toBeNull();
});

describe('a step-free suggestion', () => {
  test('may be a station with unconfirmed lifts', () => {
    const { suggestions } = queryTrip(network, 'cartagena', 'sol', { stepFree: true });

    expect(suggestions[0].suggestedStationId).toBe('avenida-de-america');
  });

  test('is not a station that closes before the rider arrives', () => {
    const options = { stepFree: true, departure: '2027-01-12T22:50' };

    const { suggestions } = queryTrip(network, 'sol', 'carabanchel', options);

    expect(suggestions[0].suggestedStationId).toBe('eugenia-de-montijo');
  });
});
