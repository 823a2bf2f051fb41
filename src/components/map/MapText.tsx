import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/constants/theme';

/** Text that floats over the map. Its size is limited so that the map stays visible. */
export function MapText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
