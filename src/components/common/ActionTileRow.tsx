import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** At font scale 1, four tiles fit a 320 pt screen. */
const MIN_TILE_WIDTH = 60;

/** Lays out tile buttons at equal widths, wrapping to more rows as the text size grows. */
export function ActionTileRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (tile) => (
        <View style={{ flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale }}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
