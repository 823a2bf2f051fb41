import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

/** Inset hairline between list rows. */
export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook(({ colours }) => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACING.lg,
    backgroundColor: colours.border,
  },
}));
