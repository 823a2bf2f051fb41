import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { StationId } from '@/models/identifiers';
import { getMapStation } from '@/services/map/mapGeometry';
import { getSheetCamera } from '@/services/map/mapScene';
import { formatViewBox } from '@/services/map/svgPaths';

import { MapAnchor } from './MapAnchor';
import type { MapLayerProps } from './mapLayerProps';

const HIGHLIGHT_BOX = { x: -30, y: -30, w: 60, h: 60 };

interface StationHighlightProps extends MapLayerProps {
  stationId: StationId;
  sheetHeight: number;
}

/** Rings the station whose sheet is open, and pans it clear of the sheet. */
export function StationHighlight({
  scene,
  camera: { commands, liveCamera },
  stationId,
  sheetHeight,
}: StationHighlightProps): ReactNode {
  const { colours } = useTheme();
  const coveredHeight = sheetHeight - useBottomTabBarHeight();

  useEffect(() => {
    if (coveredHeight > 0) {
      commands.animateTo(getSheetCamera(scene, commands.getCamera(), stationId, coveredHeight));
    }
  }, [commands, coveredHeight, scene, stationId]);

  return (
    <MapAnchor
      testID="map-highlight"
      liveCamera={liveCamera}
      point={getMapStation(scene.geometry, stationId)}
      box={HIGHLIGHT_BOX}
    >
      <Svg width={HIGHLIGHT_BOX.w} height={HIGHLIGHT_BOX.h} viewBox={formatViewBox(HIGHLIGHT_BOX)}>
        <Circle r={HIGHLIGHT_BOX.w / 2} fill={colours.accent} fillOpacity={0.16} />
        <Circle r={18} fill={colours.accent} fillOpacity={0.24} />
        <Circle r={9} fill={colours.onFill} stroke={colours.accentFill} strokeWidth={3} />
      </Svg>
    </MapAnchor>
  );
}
