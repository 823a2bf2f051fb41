import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import {
  MAP_CONTROL_MARGIN,
  MAP_CONTROL_SIZE,
  MAX_MAP_CARD_WIDTH,
  SIDE_CARD_WIDTH,
} from '@/constants/mapControls';
import { RADII, SPACING } from '@/constants/theme';
import type { MapStyleId } from '@/models/map';
import { hasSideLayout, type MapScene } from '@/services/map/mapScene';

import { FloatingCard } from './FloatingCard';
import { MapButton } from './MapButton';
import { MapStyleMenu } from './MapStyleMenu';
import { MapText } from './MapText';

interface MapHeaderProps {
  scene: MapScene;
  onStyleChange(styleId: MapStyleId): void;
}

/** The search pill and the style menu. */
export function MapHeader({
  scene: { styleId, viewport },
  onStyleChange,
}: MapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const maxWidth = hasSideLayout(viewport) ? SIDE_CARD_WIDTH : MAX_MAP_CARD_WIDTH;

  function selectStyle(selectedStyleId: MapStyleId): void {
    setIsMenuOpen(false);
    onStyleChange(selectedStyleId);
  }

  return (
    <View style={[styles.header, { top, left, right }]}>
      <FloatingCard style={[styles.searchPill, { maxWidth }]}>
        <AppPressable
          aria-label={t('map.search')}
          onPress={() => navigation.navigate('StationPicker', { purpose: 'map' })}
          style={styles.searchButton}
        >
          <Icon name="search" colour="textSecondary" />
          <MapText colour="textSecondary">{t('map.search')}</MapText>
        </AppPressable>
      </FloatingCard>
      <MapButton
        icon="layers"
        label={t('map.styleMenu')}
        aria-expanded={isMenuOpen}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MapStyleMenu
          selectedStyleId={styleId}
          onSelect={selectStyle}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: MAP_CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
  searchPill: { flex: 1, borderRadius: RADII.pill },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MAP_CONTROL_SIZE,
    paddingHorizontal: SPACING.lg,
  },
});
