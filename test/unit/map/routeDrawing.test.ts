import { createMapGeometry, getMapStation } from '@/services/map/mapGeometry';
import {
  getRouteMarkers,
  getStopMarkers,
  getUndimmedLabelBoxes,
  isLabelReadable,
} from '@/services/map/mapMarkers';
import { createRouteDrawing, getSeparatedStops } from '@/services/map/routeDrawing';

import { createTestNetwork } from '../../fixtures/createTestNetwork';

const geometry = createMapGeometry(
  createTestNetwork({
    lineLayouts: [
      { id: '1', stops: ['a', 'b', 'c'] },
      { id: '2', stops: ['d', 'c'] },
      { id: '3', stops: ['e', 'f'] },
    ],
    corridors: [['d', 'e', 120]],
  }),
  'official',
);
const scene = { geometry, imageSet: { defaultScale: 1, minLabelScale: 0.3 } };

// Line 2 is ridden against the direction of its map segment.
const drawing = createRouteDrawing(geometry, {
  originId: 'a',
  legs: [
    { lineId: '1', stationIds: ['a', 'b', 'c'] },
    { lineId: '2', stationIds: ['c', 'd'] },
  ],
  transfers: [
    { stationId: 'c', toStationId: 'c' },
    { stationId: 'd', toStationId: 'e' },
  ],
});

function getPosition(stationId) {
  const { x, y } = getMapStation(geometry, stationId);
  return { x, y };
}

function getLabelBox(stationId) {
  return getMapStation(geometry, stationId).labelBox;
}

test('each ride and each corridor has one path', () => {
  expect(drawing.paths.map((path) => path.lineId)).toEqual(['1', '2', null]);
});

test('a path runs in travel order', () => {
  expect(drawing.paths[1].points).toEqual(['c', 'd'].map(getPosition));
});

test('the origin, the destination and each transfer have a marker', () => {
  expect(getRouteMarkers(drawing)).toMatchObject([
    { kind: 'origin', point: getPosition('a') },
    { kind: 'destination', point: getPosition('e') },
    { kind: 'transfer', point: getPosition('c') },
    { kind: 'transfer', point: getPosition('d') },
  ]);
});

test.each([
  ['every label at a readable scale', 1, ['a', 'b', 'c', 'd', 'e']],
  ['the labels that no name tag replaces at a small scale', 0.4, ['b']],
  ['no label at a scale that draws none', 0.2, []],
])('the route leaves undimmed %s', (_, scale, expectedStationIds) => {
  expect(getUndimmedLabelBoxes(scene, drawing, scale)).toEqual(expectedStationIds.map(getLabelBox));
});

test.each([
  ['that draws their labels', 0.3, []],
  ['without their labels', 0.25, ['b']],
  ['that crowds them', 0.1, []],
])('intermediate stops to name at a scale %s', (_, scale, expectedStationIds) => {
  const markers = getStopMarkers(scene, drawing, scale);

  expect(markers.map((marker) => marker.stationId)).toEqual(expectedStationIds);
});

test('a label under a pin is not readable', () => {
  const { x, y } = getLabelBox('a');
  const marker = { kind: 'pin', stationId: 'a', point: { x, y: y + 35 } };

  expect(isLabelReadable(scene, marker, 1)).toBe(false);
});

test('crowded intermediate stops are omitted', () => {
  const stops = [0, 5, 30, 60, 65].map((x) => ({ x, y: 0 }));

  expect(getSeparatedStops({ stops }, 10).map((stop) => stop.x)).toEqual([0, 30, 65]);
});
