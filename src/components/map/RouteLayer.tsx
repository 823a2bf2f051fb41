import { type ReactNode, useEffectEvent, useLayoutEffect, useMemo } from 'react';

import { useMapStore } from '@/contexts/storesContext';
import { useTripPlan } from '@/hooks/useTripPlan';
import { getRouteCamera } from '@/services/map/mapScene';
import { createRouteDrawing } from '@/services/map/routeDrawing';

import { MapFooter } from './MapFooter';
import type { MapLayerProps } from './mapLayerProps';
import { RouteOverlay } from './RouteOverlay';
import { RoutePanel } from './RoutePanel';

/** Shows the selected route with its summary. The trip is planned only while this is mounted. */
export function RouteLayer({ scene, camera }: MapLayerProps): ReactNode {
  const target = useMapStore((state) => state.target);
  const { selectedOption, warnings } = useTripPlan();
  const route = selectedOption?.route ?? null;
  const drawing = useMemo(
    () => route && createRouteDrawing(scene.geometry, route),
    [route, scene.geometry],
  );

  // The plan is recalculated every minute, which must not move the camera.
  const fitRoute = useEffectEvent(() => {
    if (drawing) {
      camera.commands.jumpTo(getRouteCamera(scene, drawing.bounds));
    }
  });
  useLayoutEffect(() => fitRoute(), [scene, target]);

  return (
    <>
      {drawing && <RouteOverlay scene={scene} camera={camera} drawing={drawing} />}
      <MapFooter scene={scene} camera={camera}>
        <RoutePanel route={route} warnings={warnings} />
      </MapFooter>
    </>
  );
}
