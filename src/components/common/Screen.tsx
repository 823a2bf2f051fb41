import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

/** Background, top and side safe areas, and a centred column. Content handles the bottom inset. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colours.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
