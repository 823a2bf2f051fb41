import { validateDataset } from '@/services/database/validateDataset';

import { createClosure } from '../../fixtures/createClosure';
import { createDataset } from '../../fixtures/createDataset';

const dataset = createDataset({
  lineLayouts: [
    { id: '1', stops: ['a', 'b', 'c'] },
    { id: '2', stops: ['b', 'd', 'e'], isCircular: true },
  ],
  corridors: [['c', 'd', 180]],
  closures: [createClosure({ scope: 'segments', lineId: '1', stationIds: ['a', 'b'] })],
  specialHours: [
    {
      date: '2027-12-24',
      name: { en: 'Eve', es: 'Víspera' },
      open: '06:00',
      close: '21:30',
      isConfirmed: true,
    },
  ],
});

const editRow = (key, changes, rowIndex = 0) => ({
  [key]: dataset[key].with(rowIndex, { ...dataset[key].at(rowIndex), ...changes }),
});
const appendRow = (key, changes) => ({
  [key]: [...dataset[key], { ...dataset[key][0], ...changes }],
});
const removeRows = (key, fields) => ({
  [key]: dataset[key].filter((row) =>
    Object.entries(fields).some(([name, value]) => row[name] !== value),
  ),
});
const editMeta = (changes) => ({ meta: { ...dataset.meta, ...changes } });

function testRejections(cases) {
  test.each(cases)('rejects %s', (_fault, tables, expectedMessage) => {
    expect(() => validateDataset({ ...dataset, ...tables })).toThrow(expectedMessage);
  });
}

test('accepts a network with a loop, a corridor and a closure', () => {
  expect(() => validateDataset(dataset)).not.toThrow();
});

describe('values and references', () => {
  testRejections([
    [
      'a ride time of zero',
      editRow('segments', { rideSeconds: 0 }),
      'segment (lineId "1", fromStationId "a", toStationId "b"), field rideSeconds: Invalid value: Expected >=1 but received 0',
    ],
    ['a latitude out of range', editRow('stations', { lat: 91 }, 2), /id "c".*lat.*from -90 to 90/],
    ['a NaN longitude', editRow('stations', { lon: NaN }, 3), /id "d".*lon.*Expected a number/],
    ['an unknown feature', editRow('stations', { features: ['spa'] }, 1), /id "b".*received "spa"/],
    ['a named colour', editRow('lines', { colour: 'red' }), /line \(id "1"\), field colour/],
    ['an hour past 23', editRow('headways', { toTime: '25:00' }), /lineId "1".*received "25:00"/],
    ['a nonexistent date', editMeta({ validUntil: '2027-02-30' }), /validUntil: Invalid date/],
    ['a duplicate key', appendRow('stations', {}), 'station (id "a") is a duplicate'],
    [
      'an unknown station',
      editRow('lineStops', { stationId: 'z' }),
      /lineId "1".*"z" is unknown; expected an id in table station/,
    ],
    [
      'an unknown id in a list',
      editRow('stations', { fareAreaIds: ['inner', 'z'] }),
      /id "a".*"z" is unknown; expected an id in table fare_area/,
    ],
  ]);
});

describe('lines', () => {
  testRejections([
    ['an empty network', createDataset({ lineLayouts: [] }), 'no lines; expected at least 1'],
    ['a line without stops', appendRow('lines', { id: '3' }), 'Line "3" has 0 stops'],
    [
      'a one-way line',
      removeRows('segments', { lineId: '1', direction: 'B' }),
      'Line "1" direction B has no segment from "c" to "b"',
    ],
    [
      'an open loop',
      removeRows('segments', { fromStationId: 'e', toStationId: 'b' }),
      'Line "2" direction A has no segment from "e" to "b"',
    ],
    [
      'a segment that skips a stop',
      appendRow('segments', { toStationId: 'c' }),
      'Line "1" direction A has a segment from "a" to "c"',
    ],
    [
      'a missing direction',
      removeRows('lineDirections', { direction: 'B' }),
      'Line "1" direction B has no line_direction row',
    ],
    [
      'a wrong terminus',
      editRow('lineDirections', { terminusStationId: 'b' }),
      'Line "1" direction A has terminusStationId "b"; expected "c"',
    ],
    [
      'a loop without a platform number',
      editRow('lineDirections', { platformNumber: null }, -1),
      'Line "2" direction B has no platformNumber',
    ],
  ]);
});

describe('stations and transfers', () => {
  testRejections([
    ['an unused station', appendRow('stations', { id: 'z' }), 'Station "z" is unused'],
    [
      'wrong line ids',
      editRow('stations', { lineIds: ['2'] }),
      'Station "a" has lineIds [2]; expected [1]',
    ],
    ['no fare area', editRow('stations', { fareAreaIds: [] }), 'Station "a" has no fareAreaIds'],
    [
      'a transfer from a line that does not stop there',
      appendRow('transfers', { stationId: 'e' }),
      'expected a stop of line "1" at "e"',
    ],
    [
      'a one-way transfer',
      removeRows('transfers', { stationId: 'd' }),
      'Transfer from line "1" at "c" to line "2" at "d" has no reverse transfer',
    ],
  ]);
});

describe('schedule', () => {
  testRejections([
    ['an unknown time zone', editMeta({ timeZone: 'Europe/Madird' }), '"Europe/Madird" is unknown'],
    [
      'reversed validity dates',
      editMeta({ validUntil: '2026-01-01' }),
      'expected 2027-01-01 or later',
    ],
    [
      'a day type without hours',
      removeRows('serviceHours', { dayType: 'friday' }),
      'Day type "friday" has no service hours',
    ],
    [
      'closing before opening',
      editRow('serviceHours', { close: '05:00' }),
      /"weekday" ends at 05:00/,
    ],
    [
      'empty special hours',
      editRow('specialHours', { close: '06:00' }),
      /2027-12-24 ends at 06:00/,
    ],
    [
      'a day type without headways',
      removeRows('headways', { lineId: '2', dayType: 'saturday' }),
      'Line "2" on "saturday" has no headways',
    ],
    ['an empty headway band', editRow('headways', { toTime: '06:00' }), /Line "1".*after 06:00/],
    [
      'overlapping headway bands',
      appendRow('headways', { fromTime: '23:00' }),
      'Line "1" on "weekday": a headway band starts at 23:00; expected 02:00 or later',
    ],
  ]);
});

describe('closures', () => {
  testRejections([
    [
      'a mismatched scope',
      editRow('closures', { scope: 'station' }),
      /"works".*expected no lineId/,
    ],
    [
      'stops that are not adjacent',
      editRow('closures', { stationIds: ['a', 'c'] }),
      'Closure "works" lists "a" and "c"; expected adjacent stops of line "1"',
    ],
    [
      'reversed dates',
      editRow('closures', { endDate: '2026-12-31' }),
      /"works" ends on 2026-12-31/,
    ],
    [
      'an unconfirmed period that ends first',
      editRow('closures', { unconfirmedUntil: '2027-01-15' }),
      'expected 2027-01-31 or later',
    ],
    [
      'reversed times',
      editRow('closures', { fromTime: '01:00', toTime: '23:00' }),
      'Closure "works" ends at 23:00',
    ],
  ]);
});

describe('maps', () => {
  testRejections([
    ['a missing style', { mapStyles: [], mapPoints: [], mapSegments: [] }, '"official" is missing'],
    [
      'a missing station',
      removeRows('mapPoints', { styleId: 'geo', stationId: 'd' }),
      'Map style "geo" has no point for "d"',
    ],
    ['a point outside the map', editRow('mapPoints', { x: 401 }), /"a".*within 400 x 400/],
    [
      'a missing segment',
      removeRows('mapSegments', { styleId: 'old', fromStationId: 'a' }),
      'Map style "old" has no path from "a" to "b"; expected one for line "1"',
    ],
    ['a missing corridor', removeRows('mapSegments', { lineId: null }), /"c" to "d".*the corridor/],
    ['a path of one point', editRow('mapSegments', { points: [[0, 0]] }), 'Expected at least 2'],
  ]);
});
