import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { MARKER_BOXES, type MarkerKind } from '@/services/map/mapMarkers';
import { formatViewBox } from '@/services/map/svgPaths';

/** The tip is at the origin. */
const PIN_PATH = 'M0-1C-3-11-13.5-16-13.5-26.5a13.5 13.5 0 0 1 27 0C13.5-16 3-11 0-1Z';
const PIN_HEAD_Y = -26.5;

/** Transfers and stops have no symbol here: their markers are part of the route's drawing. */
export function MarkerSymbol({
  kind,
}: {
  kind: Exclude<MarkerKind, 'transfer' | 'stop'>;
}): ReactNode {
  const { colours } = useTheme();
  const box = MARKER_BOXES[kind];
  const fill = kind === 'destination' ? colours.errorFill : colours.accentFill;
  return (
    <Svg width={box.w} height={box.h} viewBox={formatViewBox(box)}>
      {kind === 'origin' ? (
        <>
          <Circle r={10} fill={fill} stroke={colours.onFill} strokeWidth={1.5} />
          <Circle r={3.8} fill={colours.onFill} />
        </>
      ) : (
        <>
          <Path
            d={PIN_PATH}
            fill={fill}
            stroke={colours.onFill}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cy={PIN_HEAD_Y} r={5} fill={colours.onFill} />
        </>
      )}
    </Svg>
  );
}
