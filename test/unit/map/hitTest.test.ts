import { findPressedStation } from '@/services/map/hitTest';

const METRICS = { stopRadius: 6, minLabelScale: 0.5 };

// The label of `labelled` reaches over the marker of `neighbour`.
const STATIONS = [
  {
    stationId: 'labelled',
    stopsBox: { x: 0, y: 0, w: 0, h: 0 },
    labelBox: { x: 10, y: -8, w: 188, h: 16 },
  },
  {
    stationId: 'neighbour',
    stopsBox: { x: 200, y: 0, w: 0, h: 0 },
    labelBox: { x: 210, y: -8, w: 50, h: 16 },
  },
  {
    stationId: 'interchange',
    stopsBox: { x: 1000, y: 0, w: 60, h: 0 },
    labelBox: { x: 1000, y: 20, w: 50, h: 16 },
  },
];

function findStationId(x, y, scale = 1) {
  return findPressedStation(STATIONS, METRICS, { x, y }, scale)?.stationId ?? null;
}

test.each([0.25, 1, 2])('the hit radius is 24 screen points at scale %d', (scale) => {
  expect(findStationId(0, 24 / scale, scale)).toBe('labelled');
  expect(findStationId(0, 25 / scale, scale)).toBeNull();
});

test('a label takes priority over a nearer station', () => {
  expect(findStationId(190, 0)).toBe('labelled');
});

test('a marker takes priority over a label', () => {
  expect(findStationId(196, 0)).toBe('neighbour');
});

test('the nearer of two stations within the radius is selected', () => {
  expect(findStationId(101, 50, 0.1)).toBe('neighbour');
});

test('a label counts only at scales that draw it', () => {
  expect(findStationId(100, 0, 0.5)).toBe('labelled');
  expect(findStationId(100, 0, 0.49)).toBeNull();
});

test('the whole length of an interchange marker counts', () => {
  expect(findStationId(1060, 0, 2)).toBe('interchange');
});
