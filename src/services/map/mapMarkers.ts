import type { StationId } from '@/models/identifiers';
import type { Box, Point } from '@/models/map';
import type { EndpointKind } from '@/models/trip';

import { intersectBoxes } from './boxGeometry';
import { getMapStation } from './mapGeometry';
import type { MapScene } from './mapScene';
import { getSeparatedStops, type RouteDrawing } from './routeDrawing';

export type MarkerKind = EndpointKind | 'transfer' | 'stop' | 'pin';

/** Symbol that keeps its screen size at every scale. `point` is in map units. */
export interface MapMarker {
  kind: MarkerKind;
  stationId: StationId;
  point: Point;
}

const PIN_BOX: Box = { x: -16, y: -42, w: 32, h: 50 };

/** Screen box of each symbol, relative to the marker's point. */
export const MARKER_BOXES: Record<MarkerKind, Box> = {
  origin: { x: -12, y: -12, w: 24, h: 24 },
  transfer: { x: -9, y: -9, w: 18, h: 18 },
  stop: { x: -4, y: -4, w: 8, h: 8 },
  destination: PIN_BOX,
  pin: PIN_BOX,
};

/** The image's labels are too small to read below this multiple of the default scale. */
const MIN_READABLE_ZOOM = 0.72;

/** In screen points. A name tag between closer stops could belong to either. */
const MIN_TAGGED_STOP_SPACING = 18;

/** Returns the origin, the destination and then the transfers. */
export function getRouteMarkers({ waypoints }: RouteDrawing): MapMarker[] {
  const [origin, ...laterStops] = waypoints.map(({ stationId, departurePoint }) => ({
    stationId,
    point: departurePoint,
  }));
  return [
    { kind: 'origin', ...origin },
    { kind: 'destination', ...laterStops[laterStops.length - 1] },
    ...laterStops.slice(0, -1).map((stop): MapMarker => ({ kind: 'transfer', ...stop })),
  ];
}

/** Returns the intermediate stops to name at a `scale` whose image labels cannot be undimmed. */
export function getStopMarkers(
  { imageSet }: Pick<MapScene, 'imageSet'>,
  { paths }: RouteDrawing,
  scale: number,
): MapMarker[] {
  if (scale >= imageSet.minLabelScale) {
    return [];
  }
  return paths
    .flatMap((path) => getSeparatedStops(path, MIN_TAGGED_STOP_SPACING / scale).slice(1, -1))
    .map((stop) => ({ kind: 'stop', stationId: stop.stationId, point: stop }));
}

/** Returns false when the image's label is absent, too small or under the marker's pin. */
export function isLabelReadable(
  { imageSet, geometry }: Pick<MapScene, 'imageSet' | 'geometry'>,
  { kind, stationId, point }: MapMarker,
  scale: number,
): boolean {
  if (scale < Math.max(imageSet.minLabelScale, imageSet.defaultScale * MIN_READABLE_ZOOM)) {
    return false;
  }
  if (kind !== 'pin' && kind !== 'destination') {
    return true;
  }
  // The lower half of a pin is its narrow tip.
  const pinHeadBox = {
    x: point.x + PIN_BOX.x / scale,
    y: point.y + PIN_BOX.y / scale,
    w: PIN_BOX.w / scale,
    h: PIN_BOX.h / 2 / scale,
  };
  return intersectBoxes(pinHeadBox, getMapStation(geometry, stationId).labelBox) === null;
}

/** Returns the labels of the route's stations, except those that a name tag replaces. */
export function getUndimmedLabelBoxes(
  scene: Pick<MapScene, 'imageSet' | 'geometry'>,
  drawing: RouteDrawing,
  scale: number,
): Box[] {
  if (scale < scene.imageSet.minLabelScale) {
    return [];
  }
  const taggedStationIds = getRouteMarkers(drawing)
    .filter((marker) => !isLabelReadable(scene, marker, scale))
    .map((marker) => marker.stationId);
  return drawing.stations
    .filter((station) => !taggedStationIds.includes(station.stationId))
    .map((station) => station.labelBox);
}
