import { affectsStation, getClosureStatus } from '@/services/schedule/closures';

import { createClosure } from '../../fixtures/createClosure';
import { createTestNetwork } from '../../fixtures/createTestNetwork';

test.each([
  ['2026-12-31', '2027-03-31', 'upcoming'],
  ['2027-01-01', '2027-03-31', 'announced'],
  ['2027-01-31', '2027-03-31', 'announced'],
  ['2027-02-01', '2027-03-31', 'unconfirmed'],
  ['2027-03-31', '2027-03-31', 'unconfirmed'],
  ['2027-04-01', '2027-03-31', 'ended'],
  ['2027-02-01', null, 'ended'],
])('on %s a January closure with unconfirmedUntil %s is %s', (date, unconfirmedUntil, expected) => {
  const closure = createClosure({ scope: 'line', lineId: '1', unconfirmedUntil });

  expect(getClosureStatus(closure, date)).toBe(expected);
});

test.each([
  ['line', { lineId: '2' }, ['centre', 'north', 'south']],
  ['segments', { lineId: '1', stationIds: ['west', 'centre'] }, ['west', 'centre']],
  ['station', { stationIds: ['east'] }, ['east']],
])('a closure of scope %s affects only its own stations', (scope, fields, expectedIds) => {
  const network = createTestNetwork();
  const closure = createClosure({ scope, ...fields });

  const affectedStations = network.stations.filter(({ id }) =>
    affectsStation(network, closure, id),
  );

  expect(affectedStations.map(({ id }) => id)).toEqual(expectedIds);
});
