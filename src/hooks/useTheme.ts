import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/constants/theme';
import { memoizeByReference } from '@/utils/memoize';

/** Returns the theme that matches the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook for a style sheet that is created once per theme. Call it at module scope. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
