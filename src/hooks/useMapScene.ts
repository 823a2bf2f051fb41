import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAP_ATTRIBUTION_HEIGHT,
  MAP_CONTROL_MARGIN,
  MAP_CONTROL_SIZE,
  MAP_PANEL_HEIGHT,
  SIDE_CARD_WIDTH,
} from '@/constants/mapControls';
import { useNetwork } from '@/contexts/networkContext';
import type { MapStyleId } from '@/models/map';
import type { Viewport } from '@/services/map/camera';
import { createMapGeometry } from '@/services/map/mapGeometry';
import { hasSideLayout, type MapScene } from '@/services/map/mapScene';
import { MAP_IMAGE_SETS } from '@assets/maps/manifest';

import { useMapFontScale } from './useMapFontScale';

export function useMapScene(styleId: MapStyleId, { width, height }: Viewport): MapScene {
  const network = useNetwork();
  const { top, right, left } = useSafeAreaInsets();
  const fontScale = useMapFontScale();
  const geometry = useMemo(() => createMapGeometry(network, styleId), [network, styleId]);

  return useMemo(() => {
    const viewport = { width, height };
    const imageSet = MAP_IMAGE_SETS[styleId];
    const footerHeight = MAP_PANEL_HEIGHT + (imageSet.attribution ? MAP_ATTRIBUTION_HEIGHT : 0);
    const cardInsets = hasSideLayout(viewport)
      ? { top, bottom: 0, left: left + MAP_CONTROL_MARGIN + SIDE_CARD_WIDTH }
      : {
          top: top + MAP_CONTROL_MARGIN + MAP_CONTROL_SIZE,
          bottom: MAP_CONTROL_MARGIN + footerHeight * fontScale,
          left: 0,
        };
    const controlInsets = { ...cardInsets, right: right + MAP_CONTROL_MARGIN + MAP_CONTROL_SIZE };
    return { styleId, imageSet, geometry, viewport, controlInsets };
  }, [fontScale, geometry, height, left, right, styleId, top, width]);
}
