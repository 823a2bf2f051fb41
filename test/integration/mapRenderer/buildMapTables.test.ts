import { MAP_STYLE_IDS } from '@/models/map';
import { getDistance } from '@/services/map/boxGeometry';

import { readTransitTables } from '../../../scripts/dataset/readTransitTables';
import { buildMapTables } from '../../../scripts/maps/buildMapTables';
import { toPoint } from '../../../scripts/maps/layout/pointGeometry';

/** Half the length of the longest interchange capsule. */
const MAX_ENDPOINT_DISTANCE = 15;

const transit = readTransitTables();
const { mapPoints, mapSegments } = buildMapTables(transit);

const formatPair = (...stationIds) => stationIds.sort().join(' ');
const formatSegment = ({ lineId, fromStationId, toStationId }) =>
  `${lineId} ${formatPair(fromStationId, toStationId)}`;

describe.each(MAP_STYLE_IDS)('%s map tables', (styleId) => {
  const points = mapPoints.filter((point) => point.styleId === styleId);
  const segments = mapSegments.filter((segment) => segment.styleId === styleId);

  it('has one point per station', () => {
    expect(points.map(({ stationId }) => stationId)).toEqual(transit.stations.map(({ id }) => id));
  });

  it('has one path per pair of adjacent stops', () => {
    expect(
      segments
        .filter(({ lineId }) => lineId !== null)
        .map(formatSegment)
        .sort(),
    ).toEqual([...new Set(transit.segments.map(formatSegment))].sort());
  });

  it('has one path per corridor', () => {
    const expectedPairs = transit.transfers
      .filter(({ stationId, toStationId }) => stationId !== toStationId)
      .map(({ stationId, toStationId }) => formatPair(stationId, toStationId));
    const pairs = segments
      .filter(({ lineId }) => lineId === null)
      .map(({ fromStationId, toStationId }) => formatPair(fromStationId, toStationId));

    expect(pairs.sort()).toEqual([...new Set(expectedPairs)].sort());
  });

  it('starts and ends every path at its stations', () => {
    const pointsByStationId = new Map(points.map((point) => [point.stationId, point]));
    const isAtStation = (pair, stationId) =>
      getDistance(toPoint(pair), pointsByStationId.get(stationId)) <= MAX_ENDPOINT_DISTANCE;

    expect(
      segments.filter(
        (segment) =>
          !isAtStation(segment.points[0], segment.fromStationId) ||
          !isAtStation(segment.points.at(-1), segment.toStationId),
      ),
    ).toEqual([]);
  });
});

describe('a dataset that the layouts do not cover', () => {
  it('names a station that has no node', () => {
    const stations = [...transit.stations, { ...transit.stations[0], id: 'atlantis' }];

    expect(() => buildMapTables({ ...transit, stations })).toThrow(
      'Layout "official" has no node for station "atlantis"',
    );
  });

  it('names a line that has no path', () => {
    const lines = [...transit.lines, { ...transit.lines[0], id: '14', shortName: '14' }];

    expect(() => buildMapTables({ ...transit, lines })).toThrow('official layout line "14"');
  });

  it('names a segment whose stations are not adjacent', () => {
    const segments = [
      { lineId: '1', fromStationId: 'sol', toStationId: 'bilbao', direction: 'A', rideSeconds: 60 },
    ];

    expect(() => buildMapTables({ ...transit, segments })).toThrow(
      'no segment from "sol" to "bilbao" on line "1"',
    );
  });
});
