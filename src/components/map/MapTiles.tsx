import { Image } from 'expo-image';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCameraSnapshot } from '@/hooks/useCameraSnapshot';
import { useTheme } from '@/hooks/useTheme';
import { type Camera, getVisibleBox } from '@/services/map/camera';
import {
  areSameTiles,
  createTileStack,
  getMountedTiles,
  markTileLoaded,
  replaceVisibleTiles,
} from '@/services/map/tileStack';
import { getVisibleTiles } from '@/services/map/visibleTiles';
import { MAP_IMAGE_SOURCES } from '@assets/maps/manifest';

import { MapBoxView } from './MapBoxView';
import type { MapLayerProps } from './mapLayerProps';

/** Mounts the images that the camera shows. Belongs in a `MapPlane`. */
export function MapTiles({
  scene: { styleId, imageSet, viewport },
  camera,
}: MapLayerProps): ReactNode {
  const sources = MAP_IMAGE_SOURCES[styleId][useTheme().colourScheme];

  const getCameraTiles = useCallback(
    (tileCamera: Camera) => {
      'worklet';
      return getVisibleTiles(imageSet, getVisibleBox(tileCamera, viewport), tileCamera.scale);
    },
    [imageSet, viewport],
  );
  const haveTilesChanged = useCallback(
    (drawnCamera: Camera, liveCamera: Camera) => {
      'worklet';
      return !areSameTiles(getCameraTiles(drawnCamera), getCameraTiles(liveCamera));
    },
    [getCameraTiles],
  );
  const snapshot = useCameraSnapshot(camera, haveTilesChanged);

  const visibleTiles = getCameraTiles(snapshot);
  const [stack, setStack] = useState(() => createTileStack(visibleTiles));
  if (!areSameTiles(stack.visibleTiles, visibleTiles)) {
    setStack(replaceVisibleTiles(stack, visibleTiles, getVisibleBox(snapshot, viewport)));
  }

  return getMountedTiles(stack).map(({ key, box }) => (
    <MapBoxView key={key} testID={`map-tile-${key}`} box={box}>
      <Image
        source={sources[key]()}
        accessibilityLabel=""
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="none"
        onDisplay={() => setStack((currentStack) => markTileLoaded(currentStack, key))}
        style={StyleSheet.absoluteFill}
      />
    </MapBoxView>
  ));
}
