import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useNetwork } from '@/contexts/networkContext';
import { useTheme } from '@/hooks/useTheme';
import type { MapImageSet } from '@/models/mapImages';
import type { RouteDrawing, RoutePath, RouteWaypoint } from '@/services/map/routeDrawing';
import { getRouteStrokeSizes } from '@/services/map/routeStrokeSizes';
import { formatPolyline } from '@/services/map/svgPaths';
import { getLine } from '@/services/network/networkQueries';
import { getLineColours } from '@/utils/lineColours';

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

  function renderPath({ lineId, points, stops }: RoutePath, index: number): ReactNode {
    const colour =
      lineId === null
        ? colours.textSecondary
        : getLineColours(getLine(network, lineId).colour).stroke;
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
            fill={backgroundColour}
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
          <Capsule waypoint={waypoint} radius={transferRadius} colour={colours.text} />
          <Capsule
            waypoint={waypoint}
            radius={transferRadius - outlineWidth}
            colour={backgroundColour}
          />
        </G>
      ))}
    </G>
  );
}
