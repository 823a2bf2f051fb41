import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

/** Opaque rounded surface without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colours }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colours.surface,
  },
}));
