import fc from 'fast-check';

import { addDays, getInstant, getZonedDateTime } from '@/services/schedule/zonedTime';

afterEach(() => jest.restoreAllMocks());

describe('getZonedDateTime', () => {
  test.each([
    ['2027-01-12T07:00:59Z', 'Europe/Madrid', '2027-01-12', '08:00'],
    ['2027-07-12T22:00Z', 'Europe/Madrid', '2027-07-13', '00:00'],
    ['2027-03-28T00:59Z', 'Europe/Madrid', '2027-03-28', '01:59'],
    ['2027-03-28T01:00Z', 'Europe/Madrid', '2027-03-28', '03:00'],
    ['2027-10-31T01:00Z', 'Europe/Madrid', '2027-10-31', '02:00'],
    ['2027-01-01T03:00Z', 'America/New_York', '2026-12-31', '22:00'],
    ['2027-01-12T07:00Z', 'Asia/Kathmandu', '2027-01-12', '12:45'],
    ['2027-01-12T00:10Z', 'UTC', '2027-01-12', '00:10'],
  ])('%s in %s is %s %s', (instant, timeZone, date, time) => {
    expect(getZonedDateTime(new Date(instant), timeZone)).toEqual({ date, time });
  });

  test('agrees with Intl at any instant', () => {
    const instants = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2030-01-01'),
      noInvalidDate: true,
    });
    const timeZones = fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe');
    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const { date, time } = getZonedDateTime(instant, timeZone);
        expect(`${date} ${time}`).toBe(instant.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('does not call Intl again for the same day', () => {
    getZonedDateTime(new Date('2027-05-05T08:00Z'), 'Europe/Madrid');
    const formatGetter = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');

    getZonedDateTime(new Date('2027-05-05T19:00Z'), 'Europe/Madrid');

    expect(formatGetter).not.toHaveBeenCalled();
  });
});

describe('getInstant', () => {
  test.each([
    ['winter time', '2027-01-12', '08:00', '2027-01-12T08:00+01:00'],
    ['summer time', '2027-07-12', '00:00', '2027-07-12T00:00+02:00'],
    ['the morning after a clock change', '2027-10-31', '06:00', '2027-10-31T06:00+01:00'],
    ['a skipped time by moving it forward', '2027-03-28', '02:30', '2027-03-28T03:30+02:00'],
    ['a repeated time to its first occurrence', '2027-10-31', '02:30', '2027-10-31T02:30+02:00'],
  ])('resolves %s', (_name, date, time, expected) => {
    expect(getInstant(date, time, 'Europe/Madrid')).toEqual(new Date(expected));
  });
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});
