import { getDistanceMetres } from '@/utils/haversine';

import { editSourceFile, readFixtureSources } from '../../support/sourceDirectory';

const MAPPING = 'stations/station-id-mapping.csv';
const DETAILS = 'operator/current/station-details.json';
const FLAGS = 'operator/current/stations.json';

const data = readFixtureSources();
const [alba, brisa, , duna] = data.stations;
const getEntrances = (stationId, kind) =>
  data.entrances.filter((entrance) => entrance.stationId === stationId && entrance.kind === kind);
const getRoutes = (mode) => data.connections.find((connection) => connection.mode === mode).routes;

describe('stations', () => {
  it('keeps the id of a renamed station', () => {
    const { stations } = readFixtureSources(editSourceFile(MAPPING, /brisa/gi, 'Viento'));

    expect(stations[1]).toMatchObject({ id: 'brisa', name: 'Viento' });
  });

  it('title-cases the CRTM name where the operator has none', () => {
    expect(duna.name).toBe('Duna de la Peña');
  });

  it("prefers the operator's step-free flag to the other sources", () => {
    expect([alba.features, brisa.features]).toEqual([['step_free', 'lift'], []]);
  });

  it('infers the features of a light rail stop', () => {
    expect(duna.features).toEqual(['step_free', 'lift', 'parking']);
  });

  it.each([
    ['an unregistered station', MAPPING, /^4_2,/gm, '4_9,', /line 3.*"4_9".*stationIds\.json/],
    ['a lost station', MAPPING, /^4_2,.*\n/gm, '', 'no row for crtm_id "4_2" (station brisa)'],
    ['a lost zone', 'stations/Metro_stations.csv', '4_2,A', '4_2,', /CORONATARIFARIA.*brisa/],
    ['an unknown service', DETAILS, 'Ascensores', 'Sauna', /0\.services\.0: "Sauna"/],
    ['lost details', DETAILS, '102', '109', /station-details\.json: .*station brisa/],
    ['a lost step-free flag', FLAGS, '102', '109', /stations\.json: .*station brisa/],
    ['a flag written as text', FLAGS, 'false', '"false"', /1\.accessible: .*"false"/],
    ['truncated JSON', FLAGS, ']', '', /stations\.json: .*JSON/],
  ])('rejects %s', (_description, relativePath, pattern, replacement, expectedMessage) => {
    const overrides = editSourceFile(relativePath, pattern, replacement);

    expect(() => readFixtureSources(overrides)).toThrow(expectedMessage);
  });
});

describe('entrances', () => {
  it('expands abbreviations in whole words only', () => {
    expect(getEntrances('alba', 'street')[0]).toMatchObject({
      name: 'Avenida Colina, pares',
      address: 'Avenida de la Colina, 2',
    });
  });

  it('omits underground links', () => {
    expect(data.entrances.map((entrance) => entrance.name)).not.toContain('Aparcamiento');
  });

  it('names a lift for its street', () => {
    expect(getEntrances('alba', 'lift')[0].name).toBe('Calle del Río');
  });

  it('lists two lifts at one address once', () => {
    expect(getEntrances('alba', 'lift')).toHaveLength(1);
  });

  it('converts ED50 coordinates', () => {
    expect(getDistanceMetres(getEntrances('alba', 'street')[0], alba)).toBeLessThan(5);
  });

  it('separates the house number of a light rail entrance', () => {
    expect(getEntrances('duna', 'lift')[0].address).toBe('Calle del Faro, 13B');
  });
});

describe('connections', () => {
  it('lists the regular bus routes within 200 m in natural order', () => {
    expect(getRoutes('bus')).toEqual(['5', '27', '621', 'N1']);
  });

  it('lists the routes of the nearest rail station in natural order', () => {
    expect(getRoutes('rail')).toEqual(['C-2', 'C-10']);
  });
});

describe('platform distances', () => {
  it('keeps the larger measurement', () => {
    expect(data.platformDistances).toMatchObject([{ fromStationId: 'cima', distanceMetres: 65 }]);
  });
});
