import { createClosure } from '../../fixtures/createClosure';
import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { getLineIds, queryRoute, queryTrip } from '../../support/tripQueries';

const STEP_FREE = { stepFree: true };
const STAIRS_ONLY = { features: [] };
const UNCONFIRMED_LIFTS = { hasUnconfirmedLifts: true };

function createHubNetwork(hubOverrides) {
  return createTestNetwork({
    lineLayouts: [
      { id: '1', stops: ['a', 'hub', 'b'] },
      { id: '2', stops: ['hub', 'c'] },
      { id: '3', stops: ['b', 'c'] },
    ],
    stationOverrides: { hub: hubOverrides },
  });
}

test('by default a route transfers at stairs', () => {
  expect(getLineIds(queryRoute(createHubNetwork(STAIRS_ONLY), 'a', 'c'))).toEqual(['1', '2']);
});

test.each([
  ['stairs only', STAIRS_ONLY],
  ['unconfirmed lifts', UNCONFIRMED_LIFTS],
])('a step-free route rides through a station with %s', (_name, hubOverrides) => {
  const route = queryRoute(createHubNetwork(hubOverrides), 'a', 'c', STEP_FREE);

  expect(route.legs.map((leg) => leg.stationIds)).toEqual([
    ['a', 'hub', 'b'],
    ['b', 'c'],
  ]);
});

test.each([
  ['start', 'hub', 'c'],
  ['end', 'c', 'hub'],
])('a step-free route may %s at unconfirmed lifts', (_name, originId, destinationId) => {
  const network = createHubNetwork(UNCONFIRMED_LIFTS);

  expect(getLineIds(queryRoute(network, originId, destinationId, STEP_FREE))).toEqual(['2']);
});

test.each([
  ['a', 'd'],
  ['d', 'a'],
  ['b', 'd'],
  ['d', 'b'],
])(
  'a step-free route %s → %s does not use a corridor with stairs at one end',
  (originId, destinationId) => {
    const network = createTestNetwork({
      lineLayouts: [
        { id: '1', stops: ['a', 'b'] },
        { id: '2', stops: ['c', 'd'] },
      ],
      corridors: [['b', 'c', 200]],
      stationOverrides: { c: STAIRS_ONLY },
    });

    expect(queryTrip(network, originId, destinationId, STEP_FREE).status).toBe('no_route');
  },
);

describe('an endpoint that is not step-free', () => {
  function createSuggestionNetwork(closures = []) {
    return createTestNetwork({
      lineLayouts: [
        { id: '1', stops: ['stairs1', 'stairs2', 'near', 'middle'] },
        { id: '2', stops: ['middle', 'far'] },
      ],
      stationOverrides: { stairs1: STAIRS_ONLY, stairs2: STAIRS_ONLY },
      closures,
    });
  }

  function getSuggestedIds(plan) {
    return plan.suggestions.map((suggestion) => suggestion.suggestedStationId);
  }

  test('gets the nearest step-free station', () => {
    expect(queryTrip(createSuggestionNetwork(), 'far', 'stairs1', STEP_FREE)).toEqual({
      status: 'not_step_free',
      suggestions: [
        {
          endpoint: 'destination',
          stationId: 'stairs1',
          suggestedStationId: 'near',
          distanceMetres: expect.closeTo(1112, 0),
        },
      ],
    });
  });

  test('gets the other endpoint when no step-free station is nearer', () => {
    const plan = queryTrip(createSuggestionNetwork(), 'stairs1', 'near', STEP_FREE);

    expect(getSuggestedIds(plan)).toEqual(['near']);
  });

  test('gets its own suggestion when the other endpoint needs one too', () => {
    const plan = queryTrip(createSuggestionNetwork(), 'stairs1', 'stairs2', STEP_FREE);

    expect(plan.suggestions.map(({ endpoint }) => endpoint)).toEqual(['origin', 'destination']);
  });

  test.each([
    ['a closed station', { scope: 'station', stationIds: ['near'] }],
    [
      'a station without trains',
      { scope: 'segments', lineId: '1', stationIds: ['stairs2', 'near', 'middle'] },
    ],
  ])('is not replaced by %s', (_name, closureFields) => {
    const network = createSuggestionNetwork([createClosure(closureFields)]);

    expect(getSuggestedIds(queryTrip(network, 'stairs1', 'far', STEP_FREE))).toEqual(['middle']);
  });

  test('is not replaced by a station whose only line is excluded', () => {
    const plan = queryTrip(createSuggestionNetwork(), 'stairs1', 'far', {
      ...STEP_FREE,
      excludedLineIds: ['1'],
    });

    expect(getSuggestedIds(plan)).toEqual(['middle']);
  });

  test('gives no route when no step-free station has trains', () => {
    const plan = queryTrip(createSuggestionNetwork(), 'stairs1', 'far', {
      ...STEP_FREE,
      excludedLineIds: ['1', '2'],
    });

    expect(plan.status).toBe('no_route');
  });
});
