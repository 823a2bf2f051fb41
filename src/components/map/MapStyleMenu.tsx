import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { MAP_CONTROL_MARGIN, MAP_CONTROL_SIZE } from '@/constants/mapControls';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { MAP_STYLE_IDS, type MapStyleId } from '@/models/map';

import { FloatingCard } from './FloatingCard';
import { MapStyleIcon } from './MapStyleIcon';
import { MapText } from './MapText';

const MENU_WIDTH = 280;

interface MapStyleMenuProps {
  selectedStyleId: MapStyleId;
  onSelect(styleId: MapStyleId): void;
  onClose(): void;
}

/** Popover below the header's style button. */
export function MapStyleMenu({ selectedStyleId, onSelect, onClose }: MapStyleMenuProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('map.styleMenu')}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <FloatingCard
        role="radiogroup"
        aria-label={t('map.styleMenu')}
        style={[styles.menu, { top, right }]}
      >
        {MAP_STYLE_IDS.map((styleId) => {
          const isSelected = styleId === selectedStyleId;
          return (
            <AppPressable
              key={styleId}
              role="radio"
              aria-label={t(`map.styles.${styleId}`)}
              aria-checked={isSelected}
              onPress={() => onSelect(styleId)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <MapStyleIcon styleId={styleId} isSelected={isSelected} />
              <View style={styles.optionText}>
                <MapText variant="bodyStrong">{t(`map.styles.${styleId}`)}</MapText>
                <MapText variant="caption" colour="textSecondary">
                  {t(`map.styleDescriptions.${styleId}`)}
                </MapText>
              </View>
              {isSelected && <Icon name="checkmark" colour="accent" />}
            </AppPressable>
          );
        })}
      </FloatingCard>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    marginTop: MAP_CONTROL_MARGIN + MAP_CONTROL_SIZE + SPACING.sm,
    marginRight: MAP_CONTROL_MARGIN,
    padding: RADII.panel - RADII.card,
    boxShadow: SHADOWS.high,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  selectedOption: { backgroundColor: colours.accentTint },
  optionText: { flex: 1 },
}));
