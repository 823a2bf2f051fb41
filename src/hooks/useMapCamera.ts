import { useMemo, useState } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/models/map';
import {
  type Camera,
  type CameraLimits,
  clampCamera,
  getOffsetBounds,
  panCamera,
  zoomCamera,
} from '@/services/map/camera';

/** Reanimated skips the animation when the system asks for reduced motion. */
const MOVE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

/** Every command keeps the camera within its limits. All except `jumpTo` are worklets. */
export interface CameraCommands {
  getCamera(): Camera;
  jumpTo(camera: Camera): void;
  animateTo(camera: Camera): void;
  animateZoom(factor: number, focalPoint: Point): void;
  panBy(translation: Point): void;
  zoomBy(factor: number, focalPoint: Point): void;
  startFling(velocity: Point): void;
  stopAnimation(): void;
  /** Ends a series of `zoomBy` calls. */
  settleCamera(): void;
}

export interface MapCamera {
  /** Changes on every frame without a React render. */
  liveCamera: DerivedValue<Camera>;
  /** The camera at the end of the last jump, animation or pinch. */
  settledCamera: Camera;
  commands: CameraCommands;
}

export function useMapCamera(initialCamera: Camera, limits: CameraLimits): MapCamera {
  const [settledCamera, setSettledCamera] = useState(() => clampCamera(initialCamera, limits));
  const offsetX = useSharedValue(settledCamera.offsetX);
  const offsetY = useSharedValue(settledCamera.offsetY);
  const scale = useSharedValue(settledCamera.scale);
  const liveCamera = useDerivedValue(() => ({
    offsetX: offsetX.get(),
    offsetY: offsetY.get(),
    scale: scale.get(),
  }));

  const commands = useMemo((): CameraCommands => {
    const getCamera = (): Camera => {
      'worklet';
      return { offsetX: offsetX.get(), offsetY: offsetY.get(), scale: scale.get() };
    };
    const setCamera = (requestedCamera: Camera): Camera => {
      'worklet';
      const camera = clampCamera(requestedCamera, limits);
      offsetX.set(camera.offsetX);
      offsetY.set(camera.offsetY);
      scale.set(camera.scale);
      return camera;
    };
    const settleCamera = (): void => {
      'worklet';
      scheduleOnRN(setSettledCamera, getCamera());
    };
    // Equal timings interpolate the three values linearly, which keeps a focal point fixed.
    const animateTo = (requestedCamera: Camera): void => {
      'worklet';
      const camera = clampCamera(requestedCamera, limits);
      offsetX.set(withTiming(camera.offsetX, MOVE_TIMING));
      offsetY.set(withTiming(camera.offsetY, MOVE_TIMING));
      scale.set(withTiming(camera.scale, MOVE_TIMING, settleCamera));
    };

    return {
      getCamera,
      settleCamera,
      animateTo,
      jumpTo: (camera) => setSettledCamera(setCamera(camera)),
      animateZoom: (factor, focalPoint) => {
        'worklet';
        animateTo(zoomCamera(getCamera(), factor, focalPoint, limits));
      },
      panBy: (translation) => {
        'worklet';
        setCamera(panCamera(getCamera(), translation));
      },
      zoomBy: (factor, focalPoint) => {
        'worklet';
        setCamera(zoomCamera(getCamera(), factor, focalPoint, limits));
      },
      startFling: (velocity) => {
        'worklet';
        const { x, y, w, h } = getOffsetBounds(scale.get(), limits);
        offsetX.set(withDecay({ velocity: velocity.x, clamp: [x, x + w] }));
        offsetY.set(withDecay({ velocity: velocity.y, clamp: [y, y + h] }));
      },
      stopAnimation: () => {
        'worklet';
        cancelAnimation(offsetX);
        cancelAnimation(offsetY);
        cancelAnimation(scale);
      },
    };
  }, [limits, offsetX, offsetY, scale]);

  return useMemo(
    () => ({ liveCamera, settledCamera, commands }),
    [commands, liveCamera, settledCamera],
  );
}
