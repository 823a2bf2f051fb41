import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_CONTROL_MARGIN, MAP_CONTROL_SIZE, MAP_PANEL_HEIGHT } from '@/constants/mapControls';
import { MAX_CHROME_FONT_SCALE } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { MapStyleId } from '@/models/map';
import type { Viewport } from '@/services/map/camera';
import { createMapGeometry } from '@/services/map/mapGeometry';
import type { MapScene } from '@/services/map/mapScene';
import { MAP_IMAGE_SETS } from '@assets/maps/manifest';

export function useMapScene(styleId: MapStyleId, { width, height }: Viewport): MapScene {
  const network = useNetwork();
  const { top, right } = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
  const geometry = useMemo(() => createMapGeometry(network, styleId), [network, styleId]);

  return useMemo(
    () => ({
      styleId,
      imageSet: MAP_IMAGE_SETS[styleId],
      geometry,
      viewport: { width, height },
      controlInsets: {
        top: top + MAP_CONTROL_MARGIN + MAP_CONTROL_SIZE,
        right: right + MAP_CONTROL_MARGIN + MAP_CONTROL_SIZE,
        bottom: MAP_CONTROL_MARGIN + MAP_PANEL_HEIGHT * fontScale,
      },
    }),
    [fontScale, geometry, height, right, styleId, top, width],
  );
}
