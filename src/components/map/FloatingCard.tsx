import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

/** Surface for text over the map, opaque enough to keep the text's contrast. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colours }) => ({
  card: {
    borderRadius: RADII.panel,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.border,
    backgroundColor: colours.glassOpaque,
    boxShadow: SHADOWS.medium,
  },
}));
