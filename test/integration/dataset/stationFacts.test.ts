import { getStation, isStepFree } from '@/services/network/networkQueries';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

const getStationIds = (predicate) => network.stations.filter(predicate).map(({ id }) => id);

describe('Madrid stations', () => {
  it('has 276 stations', () => {
    expect(network.stations).toHaveLength(276);
  });

  it.each([
    ['nunez-de-balboa', 'Núñez de Balboa'],
    ['arguelles', 'Argüelles'],
    ['colonia-de-los-angeles', 'Colonia de los Ángeles'],
    ['aeropuerto-t4', 'Aeropuerto T4'],
    ['odonnell', "O'Donnell"],
  ])('names %s "%s"', (stationId, expectedName) => {
    expect(getStation(network, stationId).name).toBe(expectedName);
  });

  it.each([
    ['begona', true],
    ['avenida-de-america', true],
    ['puerta-de-boadilla', true],
    ['conde-de-casal', false],
    ['mendez-alvaro', false],
  ])('sets the step-free flag of %s to %s', (stationId, expectedFlag) => {
    expect(isStepFree(getStation(network, stationId))).toBe(expectedFlag);
  });

  it('has lifts at Avenida de América, not all of them confirmed', () => {
    expect(getStation(network, 'avenida-de-america')).toMatchObject({
      features: expect.arrayContaining(['lift']),
      hasUnconfirmedLifts: true,
    });
  });

  it.each([
    ['sol', 'A', ['zone-a']],
    ['ronda-de-la-comunicacion', 'A', ['zone-a']],
    ['la-granja', 'B1', ['metronorte']],
    ['barrio-del-puerto', 'B1', ['metroeste']],
    ['el-casar', 'B1', ['metrosur']],
    ['la-fortuna', 'B1', ['metrosur']],
    ['puerta-de-arganda', 'A', ['zone-a', 'tfm']],
    ['arganda-del-rey', 'B3', ['tfm']],
    ['colonia-jardin', 'A', ['zone-a', 'metro-ligero-oeste']],
    ['estacion-de-aravaca', 'A', ['metro-ligero-oeste']],
  ])('puts %s in zone %s and fare areas %j', (stationId, zone, fareAreaIds) => {
    expect(getStation(network, stationId)).toMatchObject({ zone, fareAreaIds });
  });

  it('charges the supplement at the two airport stations only', () => {
    expect(getStationIds((station) => station.hasAirportSupplement)).toEqual([
      'aeropuerto-t1-t2-t3',
      'aeropuerto-t4',
    ]);
  });

  it.each([
    ['gran-via', ['C-3', 'C-4']],
    ['fuente-de-la-mora', ['C-1']],
    ['sevilla', undefined],
    ['virgen-del-cortijo', undefined],
  ])('gives %s the rail routes %j', (stationId, expectedRoutes) => {
    const connection = network.connections.find(
      (candidate) => candidate.stationId === stationId && candidate.mode === 'rail',
    );

    expect(connection?.routes).toEqual(expectedRoutes);
  });
});

describe('Madrid entrances', () => {
  it('agree with the step-free flag of their station', () => {
    const inconsistentIds = getStationIds((station) => {
      const accesses = network.accesses.filter((access) => access.stationId === station.id);
      return (
        accesses.length > 0 && accesses.some((access) => access.stepFree) !== isStepFree(station)
      );
    });

    expect(inconsistentIds).toEqual([]);
  });

  it('have no equipment name, placeholder or street abbreviation', () => {
    const texts = network.accesses.map(({ name, address }) => `${name} ${address}`);

    expect(texts.filter((text) => /ascensor|ficticio|avda|pza|º/i.test(text))).toEqual([]);
  });
});

describe('Madrid landmarks', () => {
  it.each([
    ['Museo Nacional Centro de Arte Reina Sofía', 'estacion-del-arte'],
    ['Parque del Retiro', 'retiro'],
  ])('serves %s from %s', (name, stationId) => {
    expect(network.landmarks).toContainEqual(expect.objectContaining({ name, stationId }));
  });

  it('has a station over 1 km away only where that station is curated', () => {
    const distantLandmarks = network.landmarks.filter(
      ({ distanceMetres }) => distanceMetres > 1000,
    );

    expect(distantLandmarks.map(({ stationId }) => stationId)).toEqual(['begona']);
  });
});
