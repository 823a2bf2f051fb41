import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

interface DragPreviewProps extends PropsWithChildren {
  startTop: number;
  translationY: SharedValue<number>;
}

/** Copy of the dragged row. It lies over the list, so scrolling does not move it from the finger. */
export function DragPreview({ startTop, translationY, children }: DragPreviewProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationY.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.preview, { top: startTop }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  preview: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colours.accentTint,
    boxShadow: SHADOWS.high,
    pointerEvents: 'none',
  },
}));
