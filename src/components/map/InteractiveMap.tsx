import { type ReactNode, useMemo } from 'react';

import { useMapStore } from '@/contexts/storesContext';
import { useMapCamera } from '@/hooks/useMapCamera';
import type { StationId } from '@/models/identifiers';
import type { MapStyleId } from '@/models/map';
import type { Camera } from '@/services/map/camera';
import { getCameraLimits, type MapScene } from '@/services/map/mapScene';

import { MapCanvas } from './MapCanvas';
import { MapHeader } from './MapHeader';
import { RouteLayer } from './RouteLayer';
import { StationHighlight } from './StationHighlight';
import { StationLayer } from './StationLayer';
import { StatusBarScrim } from './StatusBarScrim';

interface InteractiveMapProps {
  scene: MapScene;
  initialCamera: Camera;
  onStationPress(stationId: StationId): void;
  onStyleChange(styleId: MapStyleId, currentCamera: Camera): void;
}

/** One map style with its own camera, its overlays and its controls. */
export function InteractiveMap({
  scene,
  initialCamera,
  onStationPress,
  onStyleChange,
}: InteractiveMapProps): ReactNode {
  const isRouteShown = useMapStore((state) => state.target?.kind === 'route');
  const stationSheet = useMapStore((state) => state.stationSheet);
  const limits = useMemo(() => getCameraLimits(scene), [scene]);
  const camera = useMapCamera(initialCamera, limits);
  const layerProps = { scene, camera };

  return (
    <>
      <MapCanvas {...layerProps} onStationPress={onStationPress} />
      {isRouteShown ? <RouteLayer {...layerProps} /> : <StationLayer {...layerProps} />}
      {stationSheet && (
        <StationHighlight
          {...layerProps}
          stationId={stationSheet.stationId}
          sheetHeight={stationSheet.height}
        />
      )}
      <StatusBarScrim scene={scene} />
      <MapHeader
        scene={scene}
        onStyleChange={(styleId) => onStyleChange(styleId, camera.commands.getCamera())}
      />
    </>
  );
}
