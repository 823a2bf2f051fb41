import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

/** Short code on a card, such as a zone or a bus route. */
export function Tag({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.badge,
    backgroundColor: colours.fill,
  },
}));
