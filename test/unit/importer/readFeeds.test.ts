import { LIGHT_RAIL_FEED, METRO_FEED } from '../../fixtures/sourceFiles';
import { editSourceFile, readFixtureSources } from '../../support/sourceDirectory';

const { lines, segments, headways } = readFixtureSources();

const getWeekdayBands = (lineId) =>
  headways
    .filter((headway) => headway.lineId === lineId && headway.dayType === 'weekday')
    .map(({ fromTime, toTime, minutes }) => `${fromTime}-${toTime} ${minutes}`);

describe('GTFS feeds', () => {
  it('gives each section its own line, and omits excluded lines', () => {
    expect(lines.map((line) => [line.id, line.shortName, ...line.stationIds])).toEqual([
      ['1A', '1', 'alba', 'brisa'],
      ['1B', '1', 'brisa', 'cima'],
      ['ML1', 'ML1', 'cima', 'duna'],
    ]);
  });

  it('keeps the ride time of each direction', () => {
    expect(segments.filter((segment) => segment.lineId === '1A')).toMatchObject([
      { direction: 'A', fromStationId: 'alba', rideSeconds: 90 },
      { direction: 'B', fromStationId: 'brisa', rideSeconds: 100 },
    ]);
  });

  it('merges adjacent equal bands, in service-day order', () => {
    expect(getWeekdayBands('1A')).toEqual(['06:00-00:00 3.5', '00:00-02:00 15']);
  });

  it('uses the longer headway where the directions differ', () => {
    expect(getWeekdayBands('1B')).toEqual(['06:00-23:00 5', '23:00-02:00 10']);
  });

  it('derives light rail bands from departures shifted by the clock offset', () => {
    expect(getWeekdayBands('ML1')).toEqual(['06:00-07:00 20', '07:00-08:30 30']);
  });

  it.each([
    ['a lost line', 'trips.txt', /^b-.*\n/gm, '', 'trips.txt: no trips for line 1B'],
    ['a lost direction', 'trips.txt', '1,4__1_B', '0,4__1_B', 'line 1B in direction B'],
    ['an unknown service', 'trips.txt', 'daily', 'summer', /line 2, column "service_id": "summer"/],
    ['an unknown stop', 'stop_times.txt', 'par_4_3', 'par_4_9', 'stop_id "par_4_9"'],
    ['a lost stop', 'stop_times.txt', 'par_4_3', 'par_4_1', 'line 1 does not stop at "cima"'],
    ['asymmetric stops', 'stop_times.txt', 'b-in,par_4_3', 'b-in,par_4_1', 'different stops'],
    ['decreasing times', 'stop_times.txt', '06:01:30', '05:59:00', /"a-out".*does not increase/],
    ['a malformed time', 'frequencies.txt', '24:00:00', '24h', /line 4, column "end_time".*"24h"/],
    ['an inverted band', 'frequencies.txt', '24:00:00', '08:00:00', 'not after start_time'],
    ['a gap between bands', 'frequencies.txt', '24:00:00', '22:00:00', 'line 1A at 22:00'],
    ['a lost day type', 'calendar.txt', '1,1,1,1', '1,1,0,1', 'no saturday headways for line 1A'],
  ])('rejects %s', (_description, fileName, pattern, replacement, expectedMessage) => {
    const overrides = editSourceFile(`${METRO_FEED}/${fileName}`, pattern, replacement);

    expect(() => readFixtureSources(overrides)).toThrow(expectedMessage);
  });

  it('rejects a line that is neither listed nor excluded', () => {
    const overrides = editSourceFile(`${LIGHT_RAIL_FEED}/routes.txt`, 'ML4', 'ML5');

    expect(() => readFixtureSources(overrides)).toThrow('has trips for line ML5');
  });
});
