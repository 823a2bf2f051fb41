import fc from 'fast-check';

import { getResultKey } from '@/services/search/searchResult';
import { searchStations } from '@/services/search/searchStations';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';
import { listPrefixes } from '../../support/listPrefixes';
import { listSingleEdits } from '../../support/singleEdits';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

const searchNames = (query) =>
  searchStations(network, query).map(({ landmark, station }) => (landmark ?? station).name);

describe.each([
  [
    'ignores accents and case',
    [
      ['arguelles', 'Argüelles'],
      ['NUNEZ', 'Núñez de Balboa'],
      ['gran via', 'Gran Vía'],
      ['Ópera'.normalize('NFD'), 'Ópera'],
    ],
  ],
  [
    'ignores punctuation and spacing',
    [
      ['t4', 'Aeropuerto T4'],
      ['t-4', 'Aeropuerto T4'],
      ['T 2', 'Aeropuerto T1-T2-T3'],
      ['odonnell', "O'Donnell"],
      ['o’donnell', "O'Donnell"],
      ['granvia', 'Gran Vía'],
      ['  mira   sierra ', 'Mirasierra'],
    ],
  ],
  [
    'expands abbreviations',
    [
      ['avda america', 'Avenida de América'],
      ['av. de europa', 'Avenida de Europa'],
      ['pza españa', 'Plaza de España'],
      ['pl castilla', 'Plaza de Castilla'],
      ['pta toledo', 'Puerta de Toledo'],
      ['sta maria', 'Parque de Santa María'],
      ['ppe pio', 'Príncipe Pío'],
      ['univ rey juan carlos', 'Universidad Rey Juan Carlos'],
      ['hosp mostoles', 'Hospital de Móstoles'],
      ['mª tudor', 'María Tudor'],
    ],
  ],
  [
    'accepts any spelling of a number',
    [
      ['4 caminos', 'Cuatro Caminos'],
      ['alfonso 13', 'Alfonso XIII'],
      ['doce de octubre', 'Hospital 12 de Octubre'],
    ],
  ],
  [
    'ignores added articles and generic words',
    [
      ['el retiro', 'Retiro'],
      ['gta bilbao', 'Bilbao'],
      ['glorieta de quevedo', 'Quevedo'],
      ['c/ gran via', 'Gran Vía'],
      ['c/serrano', 'Serrano'],
      ['metro sol', 'Sol'],
      ['tribunal station', 'Tribunal'],
      ['plaza de callao', 'Callao'],
      ['estadio santiago bernabeu', 'Santiago Bernabéu'],
      ['bernabeu stadium', 'Santiago Bernabéu'],
    ],
  ],
  [
    'matches inner words, in any order',
    [
      ['bernabeu', 'Santiago Bernabéu'],
      ['balboa nunez', 'Núñez de Balboa'],
      ['t4 aeropuerto', 'Aeropuerto T4'],
    ],
  ],
  [
    'allows one typo',
    [
      ['chamartn', 'Chamartín'],
      ['tribnual', 'Tribunal'],
      ['vilbao', 'Bilbao'],
      ['slo', 'Sol'],
      ['embaaj', 'Embajadores'],
      ['avda amercia', 'Avenida de América'],
      ['molina tirzo', 'Tirso de Molina'],
    ],
  ],
  [
    'understands English words',
    [
      ['airport t4', 'Aeropuerto T4'],
      ['terminal 2', 'Aeropuerto T1-T2-T3'],
      ['prado museum', 'Museo del Prado'],
    ],
  ],
])('%s', (_behaviour, cases) => {
  test.each(cases)('"%s" finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });
});

test.each([
  ['henares', ['Henares', 'Hospital del Henares']],
  ['colon', ['Colón', 'Colonia Jardín']],
])('"%s" ranks the whole name before a longer one', (query, expectedNames) => {
  expect(searchNames(query).slice(0, 2)).toEqual(expectedNames);
});

test('"airport" lists both airport stations first', () => {
  expect(searchNames('airport').slice(0, 2).sort()).toEqual([
    'Aeropuerto T1-T2-T3',
    'Aeropuerto T4',
  ]);
});

test.each([
  ['atocha renfe', 'Atocha', 'Atocha Renfe'],
  ['campo de las naciones', 'Feria de Madrid', 'Campo de las Naciones'],
])('"%s" finds %s and reports the former name', (query, name, formerName) => {
  expect(searchStations(network, query)[0]).toMatchObject({ station: { name }, formerName });
});

test('a former name is not reported when the current name matches', () => {
  expect(searchStations(network, 'atoch')[0]).toMatchObject({
    kind: 'name',
    station: { id: 'atocha' },
  });
});

test('a landmark comes with its station and distance', () => {
  expect(searchStations(network, 'reina sofia')[0]).toMatchObject({
    station: { name: 'Estación del Arte' },
    landmark: { category: 'museum', distanceMetres: expect.any(Number) },
  });
});

test('a landmark typed in full ranks before a station with a similar name', () => {
  expect(searchNames('parque del oeste').slice(0, 2)).toEqual(['Parque del Oeste', 'Parque Oeste']);
});

test.each(['', 's', ' ó ', 'o\u0301', 'c/', '.*', '🚇🚇', 'trbnal', 'constructor'])(
  '"%s" finds nothing',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);

test('typo matches are left out when the query matches as typed', () => {
  expect(searchNames('colon')).not.toContain('Colombia');
});

test('every exact station name ranks first', () => {
  const failures = network.stations.filter(
    ({ id, name }) => getResultKey(searchStations(network, name)[0]) !== id,
  );

  expect(failures).toEqual([]);
});

test('every station stays in the results while its name is typed', () => {
  const failures = network.stations.flatMap(({ name }) =>
    listPrefixes(name, 3).filter((prefix) => !searchNames(prefix).includes(name)),
  );

  expect(failures).toEqual([]);
});

test.each([
  ['avda. de america', 'Avenida de América'],
  ['pza castilla', 'Plaza de Castilla'],
  ['tribunal station', 'Tribunal'],
  ['chsmartin', 'Chamartín'],
])('"%s" lists %s after every keystroke', (query, name) => {
  expect(listPrefixes(query, 2).filter((prefix) => !searchNames(prefix).includes(name))).toEqual(
    [],
  );
});

test('any single typo in a name of seven or more characters finds the station', () => {
  const stations = network.stations.filter(({ name }) => name.length >= 7);
  fc.assert(
    fc.property(fc.constantFrom(...stations), fc.nat(), (station, editIndex) => {
      const edits = listSingleEdits(station.normalizedName, [...'aensx ']);
      expect(searchNames(edits[editIndex % edits.length])).toContain(station.name);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives distinct results, whatever its Unicode form and trailing symbols', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(...'\\^$.*+?()[]{}|/ 🚇', '__proto__'),
    fc.constantFrom(...network.stations.flatMap(({ name }) => name.split(' '))),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 6 }), (fragments) => {
      const text = fragments.join(' ');
      const keys = searchStations(network, text).map(getResultKey);

      expect(new Set(keys).size).toBe(keys.length);
      expect(searchStations(network, ` ${text.normalize('NFD')}*🚇`).map(getResultKey)).toEqual(
        keys,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds a landmark whose curated station is over 1 km from its centre', () => {
  expect(searchNames('ramon y cajal')).toEqual(['Hospital Universitario Ramón y Cajal']);
});
