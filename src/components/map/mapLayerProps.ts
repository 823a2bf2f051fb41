import type { MapCamera } from '@/hooks/useMapCamera';
import type { MapScene } from '@/services/map/mapScene';

export interface MapLayerProps {
  scene: MapScene;
  camera: MapCamera;
}
