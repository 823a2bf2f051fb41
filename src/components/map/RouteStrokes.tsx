import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { THEMES } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useTheme } from '@/hooks/useTheme';
import type { MapImageSet } from '@/models/mapImages';
import {
  getSeparatedStops,
  type RouteDrawing,
  type RoutePath,
  type RouteWaypoint,
} from '@/services/map/routeDrawing';
import { getRouteStrokeSizes } from '@/services/map/routeStrokeSizes';
import { getMapStrokeColour } from '@/services/map/strokeColour';
import { formatPolyline } from '@/services/map/svgPaths';
import { getLine } from '@/services/network/networkQueries';

/** The images draw markers alike in both colour schemes. */
const { surface: MARKER_FILL, text: MARKER_OUTLINE } = THEMES.light.colours;

/** In stop radii. Closer stops are omitted, because they would break the line into dashes. */
const MIN_STOP_SPACING = 3.5;

interface CapsuleProps {
  waypoint: RouteWaypoint;
  radius: number;
  colour: string;
}

// The circle draws a waypoint whose two points coincide: a stroke of length 0 may be skipped.
function Capsule({
  waypoint: { arrivalPoint, departurePoint },
  radius,
  colour,
}: CapsuleProps): ReactNode {
  return (
    <>
      <Circle cx={arrivalPoint.x} cy={arrivalPoint.y} r={radius} fill={colour} />
      <Path
        d={formatPolyline([arrivalPoint, departurePoint])}
        stroke={colour}
        strokeWidth={2 * radius}
      />
    </>
  );
}

interface RouteStrokesProps {
  drawing: RouteDrawing;
  imageSet: MapImageSet;
  scale: number;
}

/** Svg elements, in map units, of the route's lines, stops and transfers. */
export function RouteStrokes({ drawing, imageSet, scale }: RouteStrokesProps): ReactNode {
  const network = useNetwork();
  const { colours, colourScheme } = useTheme();
  const backgroundColour = imageSet.backgroundColours[colourScheme];
  const { lineWidth, outlineWidth, stopRadius, transferRadius } = getRouteStrokeSizes(
    imageSet,
    scale,
  );

  function renderPath(path: RoutePath, index: number): ReactNode {
    const { lineId, points } = path;
    const stops = getSeparatedStops(path, stopRadius * MIN_STOP_SPACING);
    const colour =
      lineId === null
        ? colours.textSecondary
        : getMapStrokeColour(getLine(network, lineId).colour, colourScheme, backgroundColour);
    return (
      <G key={index}>
        <Path
          testID={`map-route-${lineId ?? 'corridor'}`}
          d={formatPolyline(points)}
          stroke={colour}
          strokeWidth={lineWidth}
        />
        {stops.map(({ stationId, x, y }) => (
          <Circle
            key={stationId}
            cx={x}
            cy={y}
            r={stopRadius - outlineWidth / 2}
            fill={MARKER_FILL}
            stroke={colour}
            strokeWidth={outlineWidth}
          />
        ))}
      </G>
    );
  }

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {drawing.paths.map(renderPath)}
      {drawing.waypoints.slice(1, -1).map((waypoint) => (
        <G key={waypoint.stationId} testID={`map-transfer-${waypoint.stationId}`}>
          <Capsule waypoint={waypoint} radius={transferRadius} colour={MARKER_OUTLINE} />
          <Capsule
            waypoint={waypoint}
            radius={transferRadius - outlineWidth}
            colour={MARKER_FILL}
          />
        </G>
      ))}
    </G>
  );
}
