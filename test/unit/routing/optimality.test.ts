import fc from 'fast-check';

import { createNetwork } from '@/services/network/createNetwork';
import { getTransferCount } from '@/services/routing/routeSteps';

import { createClosure } from '../../fixtures/createClosure';
import { createDataset } from '../../fixtures/createDataset';
import { enumerateRoutes } from '../../support/enumerateRoutes';
import { queryTrip } from '../../support/tripQueries';

const STATION_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const MAX_STOP_COUNT = 5;
const RUN_OPTIONS = { seed: 20270112, numRuns: 600 };

// Multiples of one minute make ties frequent.
const createDurations = (maxMinutes, count) =>
  fc.array(
    fc.integer({ min: 1, max: maxMinutes }).map((minutes) => minutes * 60),
    { minLength: count, maxLength: count },
  );

const lineLayoutLists = fc
  .array(
    fc.record({
      stops: fc.shuffledSubarray(STATION_IDS, { minLength: 3, maxLength: MAX_STOP_COUNT }),
      rideSeconds: createDurations(6, MAX_STOP_COUNT),
      headwayMinutes: fc.constantFrom(2, 4, 6),
      isCircular: fc.boolean(),
    }),
    { minLength: 2, maxLength: 4 },
  )
  .map((layouts) => layouts.map((layout, index) => ({ ...layout, id: `L${index}` })));

const scenarios = lineLayoutLists.chain((lineLayouts) => {
  const stationIds = [...new Set(lineLayouts.flatMap((layout) => layout.stops))];
  const stationPairs = fc.shuffledSubarray(stationIds, { minLength: 2, maxLength: 2 });
  const closures = [
    ...stationIds.map((id) => createClosure({ scope: 'station', stationIds: [id] })),
    ...lineLayouts.map(({ id, stops }) =>
      createClosure({ scope: 'segments', lineId: id, stationIds: stops.slice(1, 3) }),
    ),
  ];
  return fc.record({
    lineLayouts: fc.constant(lineLayouts),
    endpointIds: stationPairs,
    corridorPairs: fc.array(stationPairs, { maxLength: 1 }),
    walkDurations: createDurations(4, 7),
    closures: fc.subarray(closures, { maxLength: 1 }),
    stairsOnlyIds: fc.subarray(stationIds, { maxLength: 2 }),
    stepFree: fc.boolean(),
    excludedLineIds: fc.subarray(['L3']),
  });
});

function solveScenario({
  lineLayouts,
  endpointIds,
  corridorPairs,
  walkDurations,
  closures,
  stairsOnlyIds,
  ...constraints
}) {
  const [originId, destinationId] = endpointIds;
  const dataset = createDataset({
    lineLayouts,
    closures,
    corridors: corridorPairs,
    stationOverrides: Object.fromEntries(
      stairsOnlyIds.filter((id) => !endpointIds.includes(id)).map((id) => [id, { features: [] }]),
    ),
  });
  dataset.transfers.forEach((transfer, index) => {
    transfer.walkSeconds = walkDurations[index % walkDurations.length];
  });
  const { options = [] } = queryTrip(createNetwork(dataset), originId, destinationId, constraints);
  return {
    offeredRoutes: options.map(({ route }) => ({
      totalSeconds: route.totalSeconds,
      transferCount: getTransferCount(route),
    })),
    allRoutes: enumerateRoutes(dataset, { originId, destinationId, ...constraints }),
  };
}

const compareByDuration = (first, second) =>
  first.totalSeconds - second.totalSeconds || first.transferCount - second.transferCount;

const compareByTransfers = (first, second) =>
  first.transferCount - second.transferCount || first.totalSeconds - second.totalSeconds;

test('the default route has the lowest total of all routes, then the fewest transfers', () => {
  fc.assert(
    fc.property(scenarios, (scenario) => {
      const { offeredRoutes, allRoutes } = solveScenario(scenario);

      expect(offeredRoutes[0]).toEqual(allRoutes.sort(compareByDuration)[0]);
    }),
    RUN_OPTIONS,
  );
});

test('one option has the fewest transfers of all routes, then the lowest total', () => {
  fc.assert(
    fc.property(scenarios, (scenario) => {
      const { offeredRoutes, allRoutes } = solveScenario(scenario);

      expect(offeredRoutes.sort(compareByTransfers)[0]).toEqual(
        allRoutes.sort(compareByTransfers)[0],
      );
    }),
    RUN_OPTIONS,
  );
});
