import fc from 'fast-check';

import { findNearbyStations, findNearestStation } from '@/services/nearby/nearbyStations';
import { getDistanceMetres } from '@/utils/haversine';

import { createTestNetwork } from '../../fixtures/createTestNetwork';

const ORIGIN = { lat: 40, lon: -3 };
const METRES_PER_DEGREE = 111_195;

/** Places station `s<metres>` that many metres north of `ORIGIN`. */
function createNetworkAt(distancesMetres, getFeatures = (_metres) => []) {
  const stationOverrides = Object.fromEntries(
    distancesMetres.map((metres) => [
      `s${metres}`,
      {
        lat: ORIGIN.lat + metres / METRES_PER_DEGREE,
        lon: ORIGIN.lon,
        features: getFeatures(metres),
      },
    ]),
  );
  return createTestNetwork({
    lineLayouts: [{ id: '1', stops: Object.keys(stationOverrides) }],
    stationOverrides,
  });
}

function createSequence(start, count) {
  return Array.from({ length: count }, (_, index) => start + index * 100);
}

function getDistances({ stations }) {
  return stations.map((entry) => Math.round(entry.distanceMetres));
}

describe('findNearbyStations', () => {
  test('lists only the stations within 2 km, nearest first', () => {
    const list = findNearbyStations(createNetworkAt([1999, 2001, 300]), ORIGIN, []);

    expect(getDistances(list)).toEqual([300, 1999]);
    expect(list.isOutOfRange).toBe(false);
  });

  test('lists the ten nearest stations when none is within 2 km', () => {
    const list = findNearbyStations(createNetworkAt(createSequence(3000, 12)), ORIGIN, []);

    expect(getDistances(list)).toEqual(createSequence(3000, 10));
    expect(list.isOutOfRange).toBe(true);
  });

  test('filters the stations in range before it takes ten', () => {
    const network = createNetworkAt(createSequence(100, 12), (metres) =>
      metres === 1200 ? ['lift'] : [],
    );

    expect(getDistances(findNearbyStations(network, ORIGIN, ['lift']))).toEqual([1200]);
  });

  test('requires every selected feature', () => {
    const features = { 100: ['lift'], 200: ['parking'], 300: ['parking', 'lift'] };
    const network = createNetworkAt([100, 200, 300], (metres) => features[metres]);

    expect(getDistances(findNearbyStations(network, ORIGIN, ['lift', 'parking']))).toEqual([300]);
  });

  test('does not extend the radius to satisfy a filter', () => {
    const network = createNetworkAt([100, 2500], (metres) => (metres === 2500 ? ['lift'] : []));

    expect(findNearbyStations(network, ORIGIN, ['lift'])).toEqual({
      stations: [],
      isOutOfRange: false,
    });
  });

  test('equals the first ten of a full sort for any station order', () => {
    const distances = fc.uniqueArray(fc.integer({ min: 0, max: 1999 }), {
      minLength: 2,
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(distances, (distancesMetres) => {
        const expected = [...distancesMetres].sort((first, second) => first - second).slice(0, 10);

        expect(
          getDistances(findNearbyStations(createNetworkAt(distancesMetres), ORIGIN, [])),
        ).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});

describe('findNearestStation', () => {
  const network = createNetworkAt([9000, 400, 5000]);

  test('returns the nearest station with its distance', () => {
    const station = network.stationsById.get('s400');

    expect(findNearestStation(network, ORIGIN, () => true)).toEqual({
      station,
      distanceMetres: getDistanceMetres(ORIGIN, station),
    });
  });

  test('returns the nearest eligible station at any distance', () => {
    expect(findNearestStation(network, ORIGIN, ({ id }) => id !== 's400').station.id).toBe('s5000');
  });

  test('returns null when no station is eligible', () => {
    expect(findNearestStation(network, ORIGIN, () => false)).toBeNull();
  });
});
