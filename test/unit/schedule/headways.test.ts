import { findHeadway, getHeadwayBands } from '@/services/schedule/headways';
import { getServiceTime } from '@/services/schedule/serviceDay';

import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { parseMadridTime } from '../../support/tripQueries';

const network = createTestNetwork({
  headways: [
    ['1', 'friday', '06:05', '09:00', 3],
    ['1', 'friday', '09:00', '22:00', 5],
    ['1', 'friday', '23:00', '02:00', 15],
    ['1', 'saturday', '06:05', '02:00', 8],
    ['2', 'friday', '06:05', '02:00', 9],
  ].map(([lineId, dayType, fromTime, toTime, minutes]) => ({
    lineId,
    dayType,
    fromTime,
    toTime,
    minutes,
  })),
});

test('getHeadwayBands returns the bands of one line and day type in order', () => {
  expect(getHeadwayBands(network, '1', 'friday').map((band) => band.minutes)).toEqual([3, 5, 15]);
});

test.each([
  ['a band until its last minute', '2027-01-15T08:59', 3],
  ['the next band from its first minute', '2027-01-15T09:00', 5],
  ['a band that crosses midnight', '2027-01-16T00:30', 15],
  ['the first band before it starts', '2027-01-15T06:00', 3],
  ['the next band in a gap', '2027-01-15T22:30', 15],
  ["the next day's first band after the last one", '2027-01-16T03:00', 8],
])('findHeadway selects %s', (_name, dateTime, expectedMinutes) => {
  const serviceTime = getServiceTime(network, parseMadridTime(dateTime));

  expect(findHeadway(network, '1', serviceTime).minutes).toBe(expectedMinutes);
});
