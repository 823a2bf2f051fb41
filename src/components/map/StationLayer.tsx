import { type ReactNode, useLayoutEffect } from 'react';

import { useMapStore } from '@/contexts/storesContext';
import { usePendingEndpoint } from '@/hooks/usePendingEndpoint';
import { getMapStation } from '@/services/map/mapGeometry';
import { getViewpointCamera } from '@/services/map/mapScene';

import { EndpointPanel } from './EndpointPanel';
import { MapFooter } from './MapFooter';
import type { MapLayerProps } from './mapLayerProps';
import { MapMarkers } from './MapMarkers';
import { PinPanel } from './PinPanel';

/** Multiple of the default scale at which a pinned station is shown. */
const PIN_ZOOM = 1.1;

/** Shows the pinned station and the endpoint of a half-chosen trip, where they exist. */
export function StationLayer({ scene, camera }: MapLayerProps): ReactNode {
  const pinTarget = useMapStore(({ target }) => (target?.kind === 'station' ? target : null));
  const endpoint = usePendingEndpoint();
  const { commands, settledCamera } = camera;

  useLayoutEffect(() => {
    if (pinTarget) {
      commands.jumpTo(
        getViewpointCamera(scene, { stationId: pinTarget.stationId, zoom: PIN_ZOOM }),
      );
    }
  }, [commands, pinTarget, scene]);

  const pin = pinTarget && ({ kind: 'pin', stationId: pinTarget.stationId } as const);
  const markers = [endpoint, pin]
    .filter((marker) => marker !== null)
    .map((marker) => ({ ...marker, point: getMapStation(scene.geometry, marker.stationId) }));

  return (
    <>
      <MapMarkers scene={scene} camera={camera} snapshot={settledCamera} markers={markers} />
      <MapFooter scene={scene} camera={camera}>
        {pin ? <PinPanel stationId={pin.stationId} /> : endpoint && <EndpointPanel {...endpoint} />}
      </MapFooter>
    </>
  );
}
