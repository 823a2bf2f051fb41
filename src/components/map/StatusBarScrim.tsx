import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { MapScene } from '@/services/map/mapScene';

/** Height relative to the status bar. */
const HEIGHT_FACTOR = 1.5;

/** Fades the map out under the status bar, so that the clock and the icons stay legible. */
export function StatusBarScrim({ scene: { imageSet, viewport } }: { scene: MapScene }): ReactNode {
  const colour = imageSet.backgroundColours[useTheme().colourScheme];
  const height = useSafeAreaInsets().top * HEIGHT_FACTOR;
  if (height === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width={viewport.width} height={height}>
        <Defs>
          <LinearGradient id="statusBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.5} stopColor={colour} stopOpacity={0.94} />
            <Stop offset={1} stopColor={colour} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={viewport.width} height={height} fill="url(#statusBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
