import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';

import type { Box } from '@/models/map';

const DEFAULT_LAYOUT_SIZE = 256;

interface MapBoxViewProps extends ViewProps {
  box: Box;
  /** Size before the transform. Matters only for content that is rasterised at its layout size. */
  layoutWidth?: number;
  layoutHeight?: number;
}

/**
 * Covers `box` inside a `MapPlane`. It is positioned by a transform, because layout is rounded to
 * pixels, an error that the camera would magnify, and so that a large box needs no large view.
 */
export function MapBoxView({
  box,
  layoutWidth = DEFAULT_LAYOUT_SIZE,
  layoutHeight = DEFAULT_LAYOUT_SIZE,
  style,
  ...viewProps
}: MapBoxViewProps): ReactNode {
  const width = PixelRatio.roundToNearestPixel(layoutWidth);
  const height = PixelRatio.roundToNearestPixel(layoutHeight);
  const transform = [
    { translateX: box.x + (box.w - width) / 2 },
    { translateY: box.y + (box.h - height) / 2 },
    { scaleX: box.w / width },
    { scaleY: box.h / height },
  ];
  return <View style={[styles.box, { width, height, transform }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, top: 0 },
});
