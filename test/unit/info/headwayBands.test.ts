import { containsServiceTime, formatHeadway } from '@/services/info/headwayBands';
import { getServiceMinutes } from '@/services/schedule/serviceDay';

function createBand(fromTime, toTime, minutes) {
  return { lineId: '1', dayType: 'weekday', fromTime, toTime, minutes };
}

test.each([
  ['weekday', '22:59', false],
  ['weekday', '23:00', true],
  ['weekday', '00:30', true],
  ['weekday', '01:00', false],
  ['friday', '23:30', false],
])(
  'containsServiceTime for a weekday band from 23:00 to 01:00 on %s at %s is %s',
  (dayType, time, expected) => {
    const serviceTime = { date: '2027-01-12', dayType, minutes: getServiceMinutes(time) };

    expect(containsServiceTime(createBand('23:00', '01:00', 5), serviceTime)).toBe(expected);
  },
);

test.each([
  [5, 'en', '5'],
  [3.5, 'en', '3.5'],
  [3.5, 'es', '3,5'],
  [6.98, 'en', '7'],
])('formatHeadway formats %d in %s as %s minutes', (minutes, language, expectedNumber) => {
  expect(formatHeadway(minutes, language)).toBe(`${expectedNumber}\u00A0min`);
});
