import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Camera, Viewport } from '@/services/map/camera';

interface MapPlaneProps extends PropsWithChildren {
  liveCamera: DerivedValue<Camera>;
  viewport: Viewport;
  testID?: string;
}

/**
 * Applies the camera to children that are positioned in map units (see `MapBoxView`). The view has
 * the viewport's size at every scale, and its children overflow it.
 */
export function MapPlane({
  liveCamera,
  viewport: { width, height },
  testID,
  children,
}: MapPlaneProps): ReactNode {
  const cameraStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, scale } = liveCamera.get();
    // A view scales about its centre, so the translation first moves its corner there.
    return {
      transform: [
        { translateX: offsetX + (width / 2) * scale },
        { translateY: offsetY + (height / 2) * scale },
        { scaleX: scale },
        { scaleY: scale },
      ],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.plane, { width, height }, cameraStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
