import { type ReactNode, useCallback } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useCameraSnapshot } from '@/hooks/useCameraSnapshot';
import { useTheme } from '@/hooks/useTheme';
import { expandBox } from '@/services/map/boxGeometry';
import type { Camera } from '@/services/map/camera';
import { getRouteMarkers, getStopMarkers, getUndimmedLabelBoxes } from '@/services/map/mapMarkers';
import { getOverlayFrame, isOverlayStale, subtractBox } from '@/services/map/overlayFrame';
import type { RouteDrawing } from '@/services/map/routeDrawing';
import { formatRoundedBox, formatViewBox } from '@/services/map/svgPaths';
import { getBaseImage } from '@/services/map/visibleTiles';

import { MapBoxView } from './MapBoxView';
import type { MapLayerProps } from './mapLayerProps';
import { MapMarkers } from './MapMarkers';
import { MapPlane } from './MapPlane';
import { RouteStrokes } from './RouteStrokes';

/** Alpha channel (70%) of the background colour that dims the map. */
const SCRIM_ALPHA_HEX = 'B3';

/** In map units. */
const LABEL_PADDING = 1;
const LABEL_CORNER_RADIUS = 4;

interface RouteOverlayProps extends MapLayerProps {
  drawing: RouteDrawing;
}

/**
 * Dims the map and draws the route. The Svg covers only the part of the route around the viewport,
 * and moves with the map between redraws. Plain views, which need no bitmap, dim the rest.
 */
export function RouteOverlay({ scene, camera, drawing }: RouteOverlayProps): ReactNode {
  const { imageSet, viewport } = scene;
  const { bounds } = drawing;
  const scrimColour = imageSet.backgroundColours[useTheme().colourScheme] + SCRIM_ALPHA_HEX;

  const needsRedraw = useCallback(
    (drawnCamera: Camera, liveCamera: Camera) => {
      'worklet';
      return isOverlayStale(drawnCamera, liveCamera, viewport, bounds);
    },
    [bounds, viewport],
  );
  const snapshot = useCameraSnapshot(camera, needsRedraw);
  const { scale } = snapshot;
  const frame = getOverlayFrame(snapshot, viewport, bounds);
  const labelBoxes = getUndimmedLabelBoxes(scene, drawing, scale);
  const labelHoles = labelBoxes
    .map((box) => formatRoundedBox(expandBox(box, LABEL_PADDING), LABEL_CORNER_RADIUS))
    .join('');
  const dimmedArea = frame ? formatRoundedBox(frame, 0) + labelHoles : '';

  return (
    <>
      <MapPlane liveCamera={camera.liveCamera} viewport={viewport}>
        {subtractBox(getBaseImage(imageSet).box, frame).map((box, index) => (
          <MapBoxView key={index} box={box} style={{ backgroundColor: scrimColour }} />
        ))}
        {frame && (
          <MapBoxView
            testID="map-overlay"
            box={frame}
            layoutWidth={frame.w * scale}
            layoutHeight={frame.h * scale}
          >
            <Svg
              width="100%"
              height="100%"
              viewBox={formatViewBox(frame)}
              preserveAspectRatio="none"
            >
              <Defs>
                <ClipPath id="dimmed-area">
                  <Path d={dimmedArea} clipRule="evenodd" />
                </ClipPath>
              </Defs>
              <Path d={dimmedArea} fill={scrimColour} fillRule="evenodd" />
              {/* The clip keeps the route off its labels. Phones read `clipRule` from the group. */}
              <G clipPath="url(#dimmed-area)" clipRule="evenodd">
                <RouteStrokes drawing={drawing} imageSet={imageSet} scale={scale} />
              </G>
            </Svg>
          </MapBoxView>
        )}
      </MapPlane>
      <MapMarkers
        scene={scene}
        camera={camera}
        snapshot={snapshot}
        markers={[...getRouteMarkers(drawing), ...getStopMarkers(scene, drawing, scale)]}
        labelBoxes={labelBoxes}
        paths={drawing.paths.map((path) => path.points)}
      />
    </>
  );
}
