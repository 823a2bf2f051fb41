import type { Theme as NavigationTheme } from '@react-navigation/native';

import { FONT_FAMILIES, type Theme } from '@/constants/theme';
import { memoizeByReference } from '@/utils/memoize';

/** Converts the app's theme to React Navigation's. The font family carries the weight. */
export const getNavigationTheme = memoizeByReference(
  ({ colourScheme, colours }: Theme): NavigationTheme => ({
    dark: colourScheme === 'dark',
    colors: {
      primary: colours.accent,
      background: colours.background,
      card: colours.surface,
      text: colours.text,
      border: colours.border,
      notification: colours.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  }),
);
