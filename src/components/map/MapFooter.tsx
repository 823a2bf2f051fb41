import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_CONTROL_MARGIN, SIDE_CARD_WIDTH } from '@/constants/mapControls';
import { SPACING } from '@/constants/theme';
import { VIEWPORT_CENTRE, ZOOM_STEP_FACTOR } from '@/services/map/camera';
import { getNetworkCamera, hasSideLayout } from '@/services/map/mapScene';
import { playSelectionHaptic } from '@/utils/haptics';

import { MapAttribution } from './MapAttribution';
import { MapButton } from './MapButton';
import type { MapLayerProps } from './mapLayerProps';

/** The attribution and the camera buttons, above an optional `MapPanel`. */
export function MapFooter({
  scene,
  camera: { commands },
  children,
}: PropsWithChildren<MapLayerProps>): ReactNode {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const { attribution } = scene.imageSet;
  const isSideLayout = hasSideLayout(scene.viewport);

  function zoomMap(factor: number): void {
    playSelectionHaptic();
    commands.animateZoom(factor, VIEWPORT_CENTRE);
  }

  function showNetwork(): void {
    playSelectionHaptic();
    commands.animateTo(getNetworkCamera(scene));
  }

  return (
    <View style={[styles.footer, { left, right }]}>
      <View style={styles.row}>
        {isSideLayout && children && <View style={styles.sidePanel}>{children}</View>}
        <View style={styles.attributionSlot}>
          {attribution !== null && <MapAttribution attribution={attribution} />}
        </View>
        <View style={styles.buttons}>
          <MapButton icon="add" label={t('map.zoomIn')} onPress={() => zoomMap(ZOOM_STEP_FACTOR)} />
          <MapButton
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => zoomMap(1 / ZOOM_STEP_FACTOR)}
          />
          <MapButton icon="scan" label={t('map.showNetwork')} onPress={showNetwork} />
        </View>
      </View>
      {!isSideLayout && children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    bottom: 0,
    gap: SPACING.sm,
    padding: MAP_CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  sidePanel: { width: SIDE_CARD_WIDTH },
  attributionSlot: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  buttons: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
