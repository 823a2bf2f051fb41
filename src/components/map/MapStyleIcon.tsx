import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MapStyleId } from '@/models/map';

const ICON_SIZE = 40;

const STOPS = [
  { cx: 10, cy: 28 },
  { cx: 30, cy: 12 },
];

/** A line between `STOPS`, drawn in the manner of each style. */
const LINE_PATHS: Record<MapStyleId, string> = {
  official: 'M10 28v-5l11-11h9',
  old: 'M10 28h10V12h10',
  geo: 'M10 28c8 3 12 0 10-6s3-12 10-10',
};

interface MapStyleIconProps {
  styleId: MapStyleId;
  isSelected: boolean;
}

export function MapStyleIcon({ styleId, isSelected }: MapStyleIconProps): ReactNode {
  const { colours } = useTheme();
  const fill = isSelected ? colours.accentFill : colours.accentTint;
  const stroke = isSelected ? colours.onFill : colours.accent;
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <Rect width={ICON_SIZE} height={ICON_SIZE} rx={RADII.control} fill={fill} />
        <Path
          d={LINE_PATHS[styleId]}
          fill="none"
          stroke={stroke}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {STOPS.map((stop) => (
          <Circle key={stop.cx} {...stop} r={3} fill={fill} stroke={stroke} strokeWidth={2} />
        ))}
      </Svg>
    </View>
  );
}
