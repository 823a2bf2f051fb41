import { getServiceMinutes, getServiceTime } from '@/services/schedule/serviceDay';

import { createTestNetwork } from '../../fixtures/createTestNetwork';
import { parseMadridTime } from '../../support/tripQueries';

const network = createTestNetwork({
  holidays: [{ date: '2027-05-01', name: { en: 'Labour Day', es: 'Fiesta del Trabajo' } }],
});

test.each([
  ['a Tuesday morning', '2027-01-12T08:00', '2027-01-12', 'weekday', 480],
  ['the last minute of a Thursday', '2027-01-15T03:59', '2027-01-14', 'weekday', 1679],
  ['the first minute of a Friday', '2027-01-15T04:00', '2027-01-15', 'friday', 240],
  ['a Saturday night', '2027-01-17T00:30', '2027-01-16', 'saturday', 1470],
  ['a Sunday', '2027-01-17T12:00', '2027-01-17', 'sunday_holiday', 720],
  ['the night of a holiday Saturday', '2027-05-02T01:00', '2027-05-01', 'sunday_holiday', 1500],
  ['the day of a clock change', '2027-03-28T04:00', '2027-03-28', 'sunday_holiday', 240],
])('getServiceTime locates %s', (_name, dateTime, date, dayType, minutes) => {
  expect(getServiceTime(network, parseMadridTime(dateTime))).toEqual({ date, dayType, minutes });
});

test('getServiceMinutes orders times after midnight last', () => {
  expect(['04:00', '23:59', '00:00', '03:59'].map(getServiceMinutes)).toEqual([
    240, 1439, 1440, 1679,
  ]);
});
