import { centreCamera, panCamera } from '@/services/map/camera';
import { getOverlayFrame, isOverlayStale, subtractBox } from '@/services/map/overlayFrame';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 0, y: 0 };
const CAMERA = centreCamera(CENTRE, 1);
const LARGE_BOUNDS = { x: -50_000, y: -50_000, w: 100_000, h: 100_000 };
const SMALL_BOUNDS = { x: -50, y: -50, w: 100, h: 100 };

test.each([0.05, 1, 20])('the frame has the same screen size at scale %d', (scale) => {
  const frame = getOverlayFrame(centreCamera(CENTRE, scale), VIEWPORT, LARGE_BOUNDS);

  expect([frame.w * scale, frame.h * scale]).toEqual([expect.closeTo(640), expect.closeTo(1280)]);
});

test('content far outside the viewport has no frame', () => {
  expect(getOverlayFrame(panCamera(CAMERA, { x: 2000, y: 0 }), VIEWPORT, SMALL_BOUNDS)).toBeNull();
});

test.each([
  ['a pan within the overscan', false, panCamera(CAMERA, { x: 110, y: 0 }), LARGE_BOUNDS],
  ['a pan past the overscan', true, panCamera(CAMERA, { x: 130, y: 0 }), LARGE_BOUNDS],
  ['a pan of completely drawn content', false, panCamera(CAMERA, { x: 220, y: 0 }), SMALL_BOUNDS],
  ['a small zoom', false, centreCamera(CENTRE, 1.5), SMALL_BOUNDS],
  ['a large zoom in', true, centreCamera(CENTRE, 2), SMALL_BOUNDS],
  ['a large zoom out', true, centreCamera(CENTRE, 0.5), SMALL_BOUNDS],
])('%s needs a redraw: %s', (_, expected, camera, bounds) => {
  expect(isOverlayStale(CAMERA, camera, VIEWPORT, bounds)).toBe(expected);
});

test('the boxes around a frame cover the rest of the map once', () => {
  expect(subtractBox({ x: 0, y: 0, w: 100, h: 100 }, { x: -10, y: 20, w: 50, h: 30 })).toEqual([
    { x: 0, y: 0, w: 100, h: 20 },
    { x: 0, y: 50, w: 100, h: 50 },
    { x: 40, y: 20, w: 60, h: 30 },
  ]);
});
