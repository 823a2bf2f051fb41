import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppText } from './AppText';

/** Large title of a tab. `children` are trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
