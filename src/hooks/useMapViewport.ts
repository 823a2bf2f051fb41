import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { Viewport } from '@/services/map/camera';

interface MapViewport {
  viewport: Viewport;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Measures the Map tab. The window gives the first estimate, so the first frame has a map. */
export function useMapViewport(): MapViewport {
  const windowSize = useWindowDimensions();
  const tabBarHeight = useBottomTabBarHeight();
  const [viewport, setViewport] = useState({
    width: windowSize.width,
    height: windowSize.height - tabBarHeight,
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setViewport({ width: layout.width, height: layout.height });
    }
  }

  return { viewport, handleLayout };
}
