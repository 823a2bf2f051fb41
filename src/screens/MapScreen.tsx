import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InteractiveMap } from '@/components/map/InteractiveMap';
import { useMapStore, useSettingsStore } from '@/contexts/storesContext';
import { useMapScene } from '@/hooks/useMapScene';
import { useMapViewport } from '@/hooks/useMapViewport';
import type { StationId } from '@/models/identifiers';
import type { MapStyleId } from '@/models/map';
import type { Camera } from '@/services/map/camera';
import { getViewpoint, getViewpointCamera, type Viewpoint } from '@/services/map/mapScene';
import { playImpactHaptic, playSelectionHaptic } from '@/utils/haptics';

export function MapScreen(): ReactNode {
  const navigation = useNavigation();
  const styleId = useSettingsStore((state) => state.mapStyle);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const pinnedStationId = useMapStore(({ target }) =>
    target?.kind === 'station' ? target.stationId : null,
  );
  const { viewport, handleLayout } = useMapViewport();
  const scene = useMapScene(styleId, viewport);
  const [initialViewpoint, setInitialViewpoint] = useState<Viewpoint | null>(null);
  const selectedStationIdRef = useRef<StationId>(null);

  const openStationSheet = useCallback(
    (stationId: StationId) => {
      playImpactHaptic();
      selectedStationIdRef.current = stationId;
      navigation.navigate('StationSheet', { stationId });
    },
    [navigation],
  );

  function changeStyle(mapStyle: MapStyleId, camera: Camera): void {
    playSelectionHaptic();
    setInitialViewpoint(
      getViewpoint(scene, camera, pinnedStationId ?? selectedStationIdRef.current),
    );
    updateSettings({ mapStyle });
  }

  return (
    <View testID="map-screen" style={styles.screen} onLayout={handleLayout}>
      <InteractiveMap
        key={styleId}
        scene={scene}
        initialCamera={getViewpointCamera(scene, initialViewpoint)}
        onStationPress={openStationSheet}
        onStyleChange={changeStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
