import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColourToken, ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Transit pictograms that Ionicons lacks, as strokes on a 24 × 24 grid. */
const PICTOGRAM_PATHS = {
  wheelchair:
    'M10 2.6a1 1 0 1 0 0 2a1 1 0 0 0 0-2M10 7.5v6.5h6.2l2.6 6l2.2-.8M10 10.2h5.4M6.8 10.9a5.6 5.6 0 1 0 7.9 6.9',
  lift: 'M6 2.5h12a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2M9 9.8l3-3l3 3M9 14.2l3 3l3-3',
  escalator:
    'M4.5 15H7l9-10.5h3.5a2.5 2.5 0 0 1 0 5h-1.2l-9 10.5H4.5a2.5 2.5 0 0 1 0-5M8.5 4a.7.7 0 1 0 0 1.4a.7.7 0 0 0 0-1.4M8.5 8.5v4.5',
  toilets: 'M2 8l2.2 8.5L7 9.5l2.8 7L12 8M21.8 9.2a4.2 4.4 0 1 0 0 6.1',
  parking:
    'M6 3h12a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3M9.5 17V7.5H13a2.9 2.9 0 0 1 0 5.8H9.5',
};

type PictogramName = keyof typeof PICTOGRAM_PATHS;
export type IconName = PictogramName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  colour?: ColourToken;
}

function isPictogram(name: IconName): name is PictogramName {
  return name in PICTOGRAM_PATHS;
}

/** Decorative: screen readers skip it, so the surrounding control or text carries the meaning. */
export function Icon({ name, size = 'medium', colour = 'text' }: IconProps): ReactNode {
  const colourValue = useTheme().colours[colour];
  const sideLength = ICON_SIZES[size];

  if (!isPictogram(name)) {
    return <Ionicons aria-hidden name={name} size={sideLength} color={colourValue} />;
  }
  return (
    <View aria-hidden>
      <Svg width={sideLength} height={sideLength} viewBox="0 0 24 24">
        <Path
          d={PICTOGRAM_PATHS[name]}
          fill="none"
          stroke={colourValue}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
