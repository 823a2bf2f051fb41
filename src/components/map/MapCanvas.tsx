import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useMapGesture } from '@/hooks/useMapGesture';
import { useTheme } from '@/hooks/useTheme';
import type { StationId } from '@/models/identifiers';
import type { Point } from '@/models/map';
import { findPressedStation } from '@/services/map/hitTest';

import type { MapLayerProps } from './mapLayerProps';
import { MapPlane } from './MapPlane';
import { MapTiles } from './MapTiles';

interface MapCanvasProps extends MapLayerProps {
  onStationPress(stationId: StationId): void;
}

// The release of a long press must not become a press on the sheet that opened under the finger.
function consumeTouchEnd(event: GestureResponderEvent): void {
  if (event.cancelable) {
    event.preventDefault();
  }
}

/** The map's images and its gestures. */
export function MapCanvas({ scene, camera, onStationPress }: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { styleId, imageSet, geometry, viewport } = scene;
  const backgroundColor = imageSet.backgroundColours[useTheme().colourScheme];

  const handlePress = useCallback(
    (mapPoint: Point, scale: number) => {
      const station = findPressedStation(geometry.stations, imageSet, mapPoint, scale);
      if (station) {
        onStationPress(station.stationId);
      }
    },
    [geometry, imageSet, onStationPress],
  );
  const gesture = useMapGesture(camera.commands, viewport, handlePress);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        testID="map-canvas"
        role="img"
        aria-label={t('map.canvas', { style: t(`map.styles.${styleId}`) })}
        onTouchEnd={consumeTouchEnd}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      >
        <MapPlane testID="map-plane" liveCamera={camera.liveCamera} viewport={viewport}>
          <MapTiles scene={scene} camera={camera} />
        </MapPlane>
      </View>
    </GestureDetector>
  );
}
