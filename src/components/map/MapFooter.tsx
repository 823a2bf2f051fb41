import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { MAP_CONTROL_MARGIN, SIDE_CARD_WIDTH } from '@/constants/mapControls';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { VIEWPORT_CENTRE, ZOOM_STEP_FACTOR } from '@/services/map/camera';
import { getNetworkCamera, hasSideLayout } from '@/services/map/mapScene';
import { playSelectionHaptic } from '@/utils/haptics';

import { MapButton } from './MapButton';
import type { MapLayerProps } from './mapLayerProps';

/** The attribution and the camera buttons, above an optional `MapPanel`. */
export function MapFooter({
  scene,
  camera: { commands },
  children,
}: PropsWithChildren<MapLayerProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
          {attribution !== null && (
            <AppText
              variant="caption"
              colour="textSecondary"
              maxFontSizeMultiplier={1}
              style={styles.attribution}
            >
              {attribution}
            </AppText>
          )}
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

const useStyles = createStylesHook(({ colours }) => ({
  footer: {
    position: 'absolute',
    bottom: 0,
    gap: SPACING.sm,
    padding: MAP_CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  sidePanel: { width: SIDE_CARD_WIDTH },
  attributionSlot: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  attribution: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.badge,
    backgroundColor: colours.glassOpaque,
  },
  buttons: { gap: SPACING.sm, pointerEvents: 'box-none' },
}));
