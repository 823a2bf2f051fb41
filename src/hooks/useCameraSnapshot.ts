import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '@/services/map/camera';

import type { MapCamera } from './useMapCamera';

/**
 * Returns a camera to render for. It changes when the camera settles, and during a movement only
 * when the memoised worklet `isStale` returns true.
 */
export function useCameraSnapshot(
  { liveCamera, settledCamera }: MapCamera,
  isStale: (snapshot: Camera, camera: Camera) => boolean,
): Camera {
  const [snapshot, setSnapshot] = useState(settledCamera);
  const [previousSettledCamera, setPreviousSettledCamera] = useState(settledCamera);
  if (settledCamera !== previousSettledCamera) {
    setPreviousSettledCamera(settledCamera);
    setSnapshot(settledCamera);
  }

  // Each snapshot is reported once, so renders do not queue up on a slow phone.
  useAnimatedReaction(
    () => (isStale(snapshot, liveCamera.get()) ? snapshot : null),
    (staleSnapshot, reportedSnapshot) => {
      if (staleSnapshot !== null && staleSnapshot !== reportedSnapshot) {
        scheduleOnRN(setSnapshot, liveCamera.get());
      }
    },
  );

  return snapshot;
}
