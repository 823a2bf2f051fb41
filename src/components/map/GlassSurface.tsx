import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_CONTROL_SIZE } from '@/constants/mapControls';
import { SHADOWS } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

const BLUR_INTENSITY = 40;

/** Round translucent surface for an icon: Liquid Glass on iOS 26, otherwise a tinted blur. */
export function GlassSurface({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { colourScheme } = useTheme();

  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView isInteractive style={styles.shape}>
        {children}
      </GlassView>
    );
  }
  return (
    <View style={[styles.shape, styles.shadow]}>
      <BlurView intensity={BLUR_INTENSITY} tint={colourScheme} style={[styles.shape, styles.blur]}>
        <View style={[styles.shape, styles.tint]}>{children}</View>
      </BlurView>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  shape: { borderRadius: MAP_CONTROL_SIZE / 2 },
  shadow: { boxShadow: SHADOWS.medium },
  blur: { overflow: 'hidden' },
  tint: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.border,
    backgroundColor: colours.glass,
  },
}));
