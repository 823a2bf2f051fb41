import fc from 'fast-check';

import { isStepFree } from '@/services/network/networkQueries';
import { findRoute } from '@/services/routing/findRoute';
import { createRouteSearch } from '@/services/routing/routeSearch';
import { getDurationMinutes, getRouteSteps } from '@/services/routing/routeSteps';
import { addSeconds } from '@/services/schedule/zonedTime';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';
import { createQuery, parseMadridTime, queryTrip } from '../../support/tripQueries';

const RUN_OPTIONS = { seed: 20270112, numRuns: 300 };
const WITHOUT_CLOSURES = { departure: '2027-04-13T08:00' };

const anyInstants = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});
const lateInstants = fc
  .tuple(fc.constantFrom('2027-01-12', '2027-01-15', '2027-03-27', '2027-10-30'), fc.nat(210))
  .map(([date, minutes]) => addSeconds(parseMadridTime(`${date}T22:00`), minutes * 60));

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

/** Returns the ordered pairs of `stations` whose fastest route, or null, fails `isValid`. */
function findInvalidPairs(stations, options, isValid) {
  const search = createRouteSearch(network, createQuery('', '', options));
  const stationIds = stations.map(({ id }) => id);
  return stationIds.flatMap((originId) =>
    stationIds
      .filter((destinationId) => destinationId !== originId)
      .filter(
        (destinationId) => !isValid(findRoute(network, { ...search, originId, destinationId })),
      )
      .map((destinationId) => `${originId} → ${destinationId}`),
  );
}

/** Calls `checkTrip(plan, planAt)` for random trips. A trip without a route must name a closure. */
function assertForRandomTrips(instants, checkTrip) {
  const stationIds = network.stations.map(({ id }) => id);
  const endpointPairs = fc.shuffledSubarray(stationIds, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(endpointPairs, instants, ([originId, destinationId], instant) => {
      const planAt = (departAt) => queryTrip(network, originId, destinationId, { departAt });
      const plan = planAt(instant);
      if (plan.status === 'found') {
        checkTrip(plan, planAt);
      } else {
        expect(plan.blockingClosures).not.toHaveLength(0);
      }
    }),
    RUN_OPTIONS,
  );
}

test('every pair of stations has a route when no closure applies', () => {
  expect(findInvalidPairs(network.stations, WITHOUT_CLOSURES, (route) => route !== null)).toEqual(
    [],
  );
});

test('a step-free route boards, transfers and alights only at step-free stations', () => {
  const stations = network.stations.filter(isStepFree);
  const stepFreeIds = new Set(stations.map(({ id }) => id));
  const hasStepFreeEnds = ({ stationIds }) =>
    stepFreeIds.has(stationIds[0]) && stepFreeIds.has(stationIds.at(-1));

  const invalidPairs = findInvalidPairs(
    stations,
    { ...WITHOUT_CLOSURES, stepFree: true },
    (route) => route?.legs.every(hasStepFreeEnds),
  );

  expect(invalidPairs).toEqual([]);
});

describe('at any departure instant', () => {
  test('the steps of every option lead from the origin to the destination', () => {
    assertForRandomTrips(anyInstants, ({ options }) => {
      for (const { route } of options) {
        const steps = getRouteSteps(route);
        const startIds = steps.map(({ leg, transfer }) => leg?.stationIds[0] ?? transfer.stationId);
        const endIds = steps.map(
          ({ leg, transfer }) => leg?.stationIds.at(-1) ?? transfer.toStationId,
        );

        expect([...startIds, route.destinationId]).toEqual([route.originId, ...endIds]);
      }
    });
  });

  test('the steps, the total, the duration and the arrival agree', () => {
    assertForRandomTrips(anyInstants, ({ options }) => {
      for (const { route } of options) {
        expect(getRouteSteps(route).at(-1).endSeconds).toBe(route.totalSeconds);
        expect(route.arriveAt - route.departAt).toBe(getDurationMinutes(route) * 60_000);
      }
    });
  });

  test('the next opening is after the departure and replaces the last-train advice', () => {
    assertForRandomTrips(anyInstants, ({ options, nextOpeningAt, latestDeparture }) => {
      if (nextOpeningAt) {
        expect(nextOpeningAt - options[0].route.departAt).toBeGreaterThan(0);
        expect([latestDeparture, options[0].lastTrainWarnings]).toEqual([null, []]);
      }
    });
  });
});

test('the latest departure completes the trip, and one minute later does not', () => {
  assertForRandomTrips(lateInstants, ({ options: [defaultOption], latestDeparture }, planAt) => {
    fc.pre(defaultOption.route.legs.length > 0);
    const completesTrip = ({ options, nextOpeningAt }) =>
      nextOpeningAt === null &&
      options.some(
        ({ lastTrainWarnings, unconfirmedClosures }) =>
          lastTrainWarnings.length === 0 &&
          unconfirmedClosures.every((closure) =>
            defaultOption.unconfirmedClosures.includes(closure),
          ),
      );

    expect(completesTrip(planAt(latestDeparture.route.departAt))).toBe(true);
    expect(completesTrip(planAt(addSeconds(latestDeparture.route.departAt, 60)))).toBe(false);
  });
});
