import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MapStyleId } from '@/models/map';

const ICON_SIZE = 40;

/** Two lines that cross at the centre, drawn in the manner of each style. */
const LINE_PATHS: Record<MapStyleId, string> = {
  official: 'M7 28h5l16-16h5M12 8v4l16 16v4',
  old: 'M7 20h22v12M11 9h9v23',
  geo: 'M7 27c6 1 7-6 13-7s8-1 13-8M14 8c0 6 5 7 6 12s0 9 7 12',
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
        <Circle
          cx={ICON_SIZE / 2}
          cy={ICON_SIZE / 2}
          r={3.5}
          fill={fill}
          stroke={stroke}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
