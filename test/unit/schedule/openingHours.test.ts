import { getOpeningStatus } from '@/services/schedule/openingHours';

import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { parseMadridTime } from '../../support/tripQueries';

const earlyClosing = { date: '2027-12-24', open: '06:00', close: '21:30' };
const lateOpening = { date: '2027-12-25', open: '08:00', close: '01:30' };
const network = createTestNetwork({ specialHours: [earlyClosing, lateOpening] });

test.each([
  ['2027-01-12T06:00', '2027-01-13T01:30+01:00', null],
  ['2027-01-13T00:00', '2027-01-13T01:30+01:00', null],
  ['2027-01-13T01:30', '2027-01-13T01:30+01:00', null],
  ['2027-12-24T01:00', '2027-12-24T01:30+01:00', null],
  ['2027-12-24T21:30', '2027-12-24T21:30+01:00', earlyClosing],
])('at %s the network is open until %s', (dateTime, closesAt, specialHours) => {
  expect(getOpeningStatus(network, parseMadridTime(dateTime))).toEqual({
    isOpen: true,
    closesAt: new Date(closesAt),
    specialHours,
  });
});

test.each([
  ['2027-01-13T01:31', '2027-01-13T06:00+01:00', null],
  ['2027-01-13T05:59', '2027-01-13T06:00+01:00', null],
  ['2027-03-28T01:45', '2027-03-28T06:00+02:00', null],
  ['2027-10-31T01:45', '2027-10-31T06:00+01:00', null],
  ['2027-12-24T21:31', '2027-12-25T08:00+01:00', lateOpening],
  ['2027-12-25T07:00', '2027-12-25T08:00+01:00', lateOpening],
])('at %s the network is closed until %s', (dateTime, opensAt, specialHours) => {
  expect(getOpeningStatus(network, parseMadridTime(dateTime))).toEqual({
    isOpen: false,
    opensAt: new Date(opensAt),
    specialHours,
  });
});
