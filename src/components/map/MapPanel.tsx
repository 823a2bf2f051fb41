import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { MAP_PANEL_HEIGHT, MAX_MAP_CARD_WIDTH } from '@/constants/mapControls';
import { SPACING } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { FloatingCard } from './FloatingCard';

interface MapPanelProps extends PropsWithChildren {
  /** Accessible name of the content, which is one button. */
  label: string;
  clearLabel: string;
  leading?: ReactNode;
  onPress(): void;
  onClear(): void;
}

/** Floating summary of what the map highlights, with a button that clears it. */
export function MapPanel({
  label,
  clearLabel,
  leading,
  children,
  onPress,
  onClear,
}: MapPanelProps): ReactNode {
  function handleClear(): void {
    playSelectionHaptic();
    onClear();
  }

  return (
    <FloatingCard testID="map-panel" style={styles.panel}>
      <AppPressable aria-label={label} onPress={onPress} style={styles.content}>
        {leading}
        <View style={styles.textColumn}>{children}</View>
        <Icon name="chevron-forward" colour="accent" />
      </AppPressable>
      <IconButton
        icon="close"
        label={clearLabel}
        colour="textSecondary"
        background="fill"
        onPress={handleClear}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_MAP_CARD_WIDTH,
    paddingRight: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MAP_PANEL_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  textColumn: { flex: 1, gap: SPACING.xxs },
});
