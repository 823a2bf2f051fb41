import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { Line } from '@/models/line';
import { getLineColours } from '@/utils/lineColours';

interface LineBadgeProps {
  line: Line;
  size?: 'regular' | 'large';
}

/** Screen readers skip it: the surrounding element names the line (see `useDescribeLines`). */
export function LineBadge({ line, size = 'regular' }: LineBadgeProps): ReactNode {
  const { fill, text, outline } = getLineColours(line.colour);
  return (
    <View
      aria-hidden
      style={[styles.badge, styles[size], { backgroundColor: fill, borderColor: outline ?? fill }]}
    >
      <Text
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[size === 'large' ? TYPOGRAPHY.badgeLarge : TYPOGRAPHY.badge, { color: text }]}
      >
        {line.shortName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderCurve: 'continuous',
  },
  regular: { minWidth: 26, minHeight: 22, borderRadius: RADII.badge },
  large: { minWidth: 34, minHeight: 30, borderRadius: RADII.tile },
});
