import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SHADOWS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { MapText } from './MapText';

/** Upper estimate of a name's mean character width, in ems. */
const CHARACTER_WIDTH = 0.65;

/** Returns a size in screen points that the tag of `name` does not exceed. */
export function estimateTagSize(
  name: string,
  fontScale: number,
): { width: number; height: number } {
  const { fontSize, lineHeight } = TYPOGRAPHY.caption;
  return {
    width: name.length * CHARACTER_WIDTH * fontSize * fontScale + 2 * SPACING.sm,
    height: lineHeight * fontScale + 2 * SPACING.xxs,
  };
}

interface StationNameTagProps {
  name: string;
  isProminent: boolean;
}

export function StationNameTag({ name, isProminent }: StationNameTagProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="map-name-tag" style={[styles.tag, isProminent && styles.prominentTag]}>
      <MapText variant="caption" colour={isProminent ? 'surface' : 'text'}>
        {name}
      </MapText>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  tag: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.low,
  },
  prominentTag: {
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    backgroundColor: colours.text,
  },
}));
