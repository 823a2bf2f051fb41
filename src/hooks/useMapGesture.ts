import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/models/map';
import { toMapPoint, type Viewport, ZOOM_STEP_FACTOR } from '@/services/map/camera';

import type { CameraCommands } from './useMapCamera';

const LONG_PRESS_DURATION_MS = 400;

/** A single tap is reported only after this time has passed without a second one. */
const DOUBLE_TAP_DELAY_MS = 220;

/** Distance in screen points between the two taps of a double tap. */
const DOUBLE_TAP_MAX_DISTANCE = 40;

/** Returns the map's pan, pinch and double tap. A tap or a long press calls `onPress`. */
export function useMapGesture(
  commands: CameraCommands,
  { width, height }: Viewport,
  onPress: (mapPoint: Point, scale: number) => void,
): ComposedGesture {
  return useMemo(() => {
    const { getCamera, animateZoom, panBy, zoomBy, startFling, stopAnimation, settleCamera } =
      commands;

    const toCentredPoint = (x: number, y: number): Point => {
      'worklet';
      return { x: x - width / 2, y: y - height / 2 };
    };
    const reportPress = ({ x, y }: Point): void => {
      'worklet';
      const camera = getCamera();
      scheduleOnRN(onPress, toMapPoint(camera, toCentredPoint(x, y)), camera.scale);
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onBegin(() => stopAnimation())
      .onChange((event) => panBy({ x: event.changeX, y: event.changeY }))
      .onEnd((event) => startFling({ x: event.velocityX, y: event.velocityY }));
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange((event) => zoomBy(event.scaleChange, toCentredPoint(event.focalX, event.focalY)))
      .onEnd(() => settleCamera());
    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart((event) => animateZoom(ZOOM_STEP_FACTOR, toCentredPoint(event.x, event.y)));
    const tap = Gesture.Tap().withTestId('map-tap').onStart(reportPress);
    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(reportPress);

    return Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      longPress,
      Gesture.Exclusive(doubleTap, tap),
    );
  }, [commands, height, onPress, width]);
}
