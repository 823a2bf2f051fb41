import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp } from './renderApp';
import { pressButton, pressControl } from './userActions';
import { loadBundledNetwork } from '../../scripts/database/bundledDatabase';

export const VIEWPORT = { width: 390, height: 786 };

/** Query option for the map's drawing, which is hidden from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

const FRAME_DURATION_MS = 16;
const ANIMATION_FRAME_COUNT = 25;

let network;

beforeAll(async () => {
  network = await loadBundledNetwork();
});

export async function advanceFrames(frameCount = ANIMATION_FRAME_COUNT) {
  for (let frame = 0; frame < frameCount; frame += 1) {
    await act(async () => jest.advanceTimersByTime(FRAME_DURATION_MS));
  }
}

export async function resizeMap(layout) {
  await fireEventAsync(screen.getByTestId('map-screen'), 'layout', { nativeEvent: { layout } });
  await advanceFrames();
}

export async function renderMap(options) {
  const app = await renderApp(options);
  await resizeMap(VIEWPORT);
  return app;
}

export function getMapPoint(stationId, styleId = 'official') {
  return network.mapPoints.find(
    (point) => point.styleId === styleId && point.stationId === stationId,
  );
}

function getPlaneTransform() {
  const { transform } = getAnimatedStyle(screen.getByTestId('map-plane', INCLUDE_HIDDEN));
  return Object.assign({}, ...transform);
}

export function getMapScale() {
  return getPlaneTransform().scaleX;
}

/** Applies the rendered transform, whose origin is the centre of `viewport`, to `mapPoint`. */
export function getScreenPosition(mapPoint, { width, height } = VIEWPORT) {
  const { translateX, translateY, scaleX, scaleY } = getPlaneTransform();
  return {
    x: width / 2 + translateX + (mapPoint.x - width / 2) * scaleX,
    y: height / 2 + translateY + (mapPoint.y - height / 2) * scaleY,
  };
}

export function expectCentred(mapPoint, viewport = VIEWPORT) {
  expect(getScreenPosition(mapPoint, viewport)).toEqual({
    x: expect.closeTo(viewport.width / 2),
    y: expect.closeTo(viewport.height / 2),
  });
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceFrames();
}

/** `gestureName` is `tap`, `double-tap` or `long-press`. */
export async function pressMap(mapPoint, gestureName = 'tap') {
  await performGesture(`map-${gestureName}`, [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...getScreenPosition(mapPoint) },
    { state: State.END },
  ]);
}

export async function pinchMap(scale, { x: focalX, y: focalY }) {
  await performGesture('map-pinch', [
    { state: State.BEGAN, scale: 1, focalX, focalY },
    { state: State.ACTIVE, scale: 1, focalX, focalY },
    { state: State.ACTIVE, scale, focalX, focalY },
    { state: State.END, scale, focalX, focalY },
  ]);
}

export async function performDrag(
  testId,
  { x: translationX, y: translationY },
  velocity = { x: 0, y: 0 },
) {
  await performGesture(testId, [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX, translationY },
    { state: State.END, velocityX: velocity.x, velocityY: velocity.y },
  ]);
}

export async function pressMapButton(name) {
  await pressButton(name);
  await advanceFrames();
}

export async function selectMapStyle(styleName) {
  await pressButton('Map style');
  await pressControl('radio', styleName);
  await advanceFrames();
}

/** Returns the line id and the map points of each path of the drawn route. */
export function getDrawnPaths() {
  return screen.queryAllByTestId(/^map-route-/, INCLUDE_HIDDEN).map(({ props }) => ({
    lineId: props.testID.replace('map-route-', ''),
    points: props.d
      .slice(1)
      .split('L')
      .map((pair) => {
        const [x, y] = pair.split(' ').map(Number);
        return { x, y };
      }),
  }));
}
