import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Box, Point } from '@/models/map';
import { type Camera, toScreenPoint } from '@/services/map/camera';

interface MapAnchorProps extends ViewProps {
  liveCamera: DerivedValue<Camera>;
  point: Point;
  /** In screen points, relative to `point`. */
  box: Box;
}

/** Decorative view that follows the map's `point` and keeps its size at every scale. */
export function MapAnchor({
  liveCamera,
  point,
  box,
  style,
  ...viewProps
}: MapAnchorProps): ReactNode {
  const { x: mapX, y: mapY } = point;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(liveCamera.get(), { x: mapX, y: mapY });
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const boxStyle = { marginLeft: box.x, marginTop: box.y, width: box.w, height: box.h };
  return (
    <Animated.View
      aria-hidden
      style={[styles.anchor, boxStyle, style, positionStyle]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
