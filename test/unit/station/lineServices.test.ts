import { getLineServices } from '@/services/station/lineServices';

import { createClosure } from '../../fixtures/createClosure';
import { createTestNetwork } from '../../fixtures/createTestNetwork';

const LINE_LAYOUTS = [
  { id: '1', stops: ['west', 'centre', 'east'], headwayMinutes: 3.5 },
  { id: '2', stops: ['centre', 'south'], headwayMinutes: 6 },
];

function getCentreServices({ closures = [], time = '12:00' } = {}) {
  const network = createTestNetwork({
    lineLayouts: LINE_LAYOUTS,
    closures: closures.map(createClosure),
  });
  return getLineServices(
    network,
    network.stationsById.get('centre'),
    new Date(`2027-01-12T${time}+01:00`),
  );
}

function getHeadways(options) {
  return getCentreServices(options).map((service) => service.headwayMinutes);
}

test('lists both directions of a through line and one at a terminus', () => {
  const nextStopIds = getCentreServices().map(({ departures }) =>
    departures.map((leg) => leg.stationIds[1]),
  );

  expect(nextStopIds).toEqual([['west', 'east'], ['south']]);
});

test('gives no headway while the network is closed', () => {
  expect(getHeadways({ time: '03:00' })).toEqual([null, null]);
});

test('gives no headway at a closed station', () => {
  expect(getHeadways({ closures: [{ scope: 'station', stationIds: ['centre'] }] })).toEqual([
    null,
    null,
  ]);
});

test('keeps the headway of a line that is closed on one side of the station only', () => {
  const closures = [{ scope: 'segments', lineId: '1', stationIds: ['centre', 'east'] }];

  expect(getHeadways({ closures })).toEqual([3.5, 6]);
});

test.each([
  ['22:00', [3.5, 6]],
  ['23:30', [3.5, null]],
])('applies the hours of a line closure at %s', (time, expectedHeadways) => {
  const closures = [{ scope: 'line', lineId: '2', fromTime: '23:00' }];

  expect(getHeadways({ closures, time })).toEqual(expectedHeadways);
});
