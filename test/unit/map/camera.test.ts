import fc from 'fast-check';

import {
  centreCamera,
  clampCamera,
  fitCamera,
  getCameraCentre,
  getOffsetBounds,
  getVisibleBox,
  panCamera,
  revealPoint,
  toMapPoint,
  toScreenPoint,
  zoomCamera,
} from '@/services/map/camera';

const LIMITS = { minScale: 0.25, maxScale: 2, centreBounds: { x: 100, y: 200, w: 800, h: 600 } };
const CAMERA = centreCamera({ x: 500, y: 500 }, 1);

test('the visible box shrinks about the centre as the scale grows', () => {
  const camera = centreCamera({ x: 500, y: 500 }, 2);

  expect(getVisibleBox(camera, { width: 400, height: 800 })).toEqual({
    x: 400,
    y: 300,
    w: 200,
    h: 400,
  });
});

test('a zoom keeps the map point under the focal point, also at the scale limits', () => {
  const coordinate = fc.integer({ min: -400, max: 400 });
  const factor = fc.double({ min: 0.01, max: 100, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, factor, (x, y, zoomFactor) => {
      const zoomedCamera = zoomCamera(CAMERA, zoomFactor, { x, y }, LIMITS);

      expect(toScreenPoint(zoomedCamera, toMapPoint(CAMERA, { x, y }))).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
    { seed: 3 },
  );
});

test.each([
  [100, LIMITS.maxScale],
  [0.01, LIMITS.minScale],
])('a zoom by %d stops at scale %d', (factor, expectedScale) => {
  expect(zoomCamera(CAMERA, factor, { x: 0, y: 0 }, LIMITS).scale).toBe(expectedScale);
});

test('a pan stops when the centre reaches the bounds', () => {
  const camera = clampCamera(panCamera(CAMERA, { x: 5000, y: -5000 }), LIMITS);

  expect(getCameraCentre(camera)).toEqual({ x: 100, y: 800 });
});

test('the offset bounds of a fling match the centre bounds', () => {
  const { x, y, w, h } = getOffsetBounds(2, LIMITS);

  expect(getCameraCentre({ offsetX: x, offsetY: y, scale: 2 })).toEqual({ x: 900, y: 800 });
  expect(getCameraCentre({ offsetX: x + w, offsetY: y + h, scale: 2 })).toEqual({ x: 100, y: 200 });
});

describe('within a screen box', () => {
  const screenBox = { x: -100, y: -300, w: 200, h: 400 };

  test('a wide map box fills the width and is centred vertically', () => {
    const camera = fitCamera({ x: 0, y: 0, w: 800, h: 400 }, screenBox, 2);

    expect(toScreenPoint(camera, { x: 0, y: 0 })).toEqual({ x: -100, y: -150 });
    expect(toScreenPoint(camera, { x: 800, y: 400 })).toEqual({ x: 100, y: -50 });
  });

  test('a map box without area is fitted at maxScale', () => {
    expect(fitCamera({ x: 5, y: 5, w: 0, h: 0 }, screenBox, 2).scale).toBe(2);
  });

  test('revealing a visible point keeps the camera', () => {
    expect(revealPoint(CAMERA, { x: 520, y: 480 }, screenBox)).toEqual(CAMERA);
  });

  test('revealing a hidden point moves it to the nearest edge', () => {
    const mapPoint = { x: 520, y: 900 };

    expect(toScreenPoint(revealPoint(CAMERA, mapPoint, screenBox), mapPoint)).toEqual({
      x: 20,
      y: 100,
    });
  });
});
