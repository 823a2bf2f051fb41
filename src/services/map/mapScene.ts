import type { StationId } from '@/models/identifiers';
import type { Box, MapStyleId } from '@/models/map';
import type { MapImageSet } from '@/models/mapImages';

import {
  type Camera,
  type CameraLimits,
  centreCamera,
  fitCamera,
  getCameraCentre,
  revealPoint,
  type Viewport,
} from './camera';
import { findNearestMapStation } from './hitTest';
import { getMapStation, type MapGeometry } from './mapGeometry';

/** Screen points between framed content and the edges or the controls. Fits a pin's height. */
const VERTICAL_MARGIN = 44;
const HORIZONTAL_MARGIN = 16;

/** Keeps a frame usable where a sheet or large text covers most of the viewport. */
const MIN_FRAME_SIZE = 80;

const MIN_SIDE_LAYOUT_ASPECT_RATIO = 1.9;

/** A short route is shown at no more than this multiple of the default scale. */
const MAX_ROUTE_ZOOM = 1.3;

/** Screen points that floating controls cover along the viewport's edges. */
export interface ControlInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** One map style in one viewport. */
export interface MapScene {
  styleId: MapStyleId;
  imageSet: MapImageSet;
  geometry: MapGeometry;
  viewport: Viewport;
  controlInsets: ControlInsets;
}

/** Camera position that carries over between styles. `zoom` is a multiple of the default scale. */
export interface Viewpoint {
  stationId: StationId;
  zoom: number;
}

/** Returns true for a rotated phone, where the cards share the left side to leave the map its height. */
export function hasSideLayout({ width, height }: Viewport): boolean {
  return width / height > MIN_SIDE_LAYOUT_ASPECT_RATIO;
}

/** Returns the screen box that no control covers. */
export function getUncoveredBox(
  { width, height }: Viewport,
  { top, right, bottom, left }: ControlInsets,
): Box {
  return {
    x: -width / 2 + left,
    y: -height / 2 + top,
    w: width - left - right,
    h: height - top - bottom,
  };
}

function getScreenFrame(viewport: Viewport, controlInsets: ControlInsets): Box {
  const { x, y, w, h } = getUncoveredBox(viewport, controlInsets);
  return {
    x: x + HORIZONTAL_MARGIN,
    y: y + VERTICAL_MARGIN,
    w: Math.max(w - 2 * HORIZONTAL_MARGIN, MIN_FRAME_SIZE),
    h: Math.max(h - 2 * VERTICAL_MARGIN, MIN_FRAME_SIZE),
  };
}

/** Fits `routeBounds` between the controls. */
export function getRouteCamera(scene: MapScene, routeBounds: Box): Camera {
  const screenFrame = getScreenFrame(scene.viewport, scene.controlInsets);
  return fitCamera(routeBounds, screenFrame, scene.imageSet.defaultScale * MAX_ROUTE_ZOOM);
}

export function getNetworkCamera({
  geometry,
  imageSet,
  viewport,
  controlInsets,
}: MapScene): Camera {
  const screenFrame = getScreenFrame(viewport, { ...controlInsets, right: 0, bottom: 0 });
  return fitCamera(geometry.bounds, screenFrame, imageSet.defaultScale);
}

/** The smallest scale fits a route that spans the whole network. */
export function getCameraLimits(scene: MapScene): CameraLimits {
  return {
    minScale: getRouteCamera(scene, scene.geometry.bounds).scale,
    maxScale: scene.imageSet.maxScale,
    centreBounds: scene.geometry.bounds,
  };
}

/** Returns the style's default camera when `viewpoint` is null. */
export function getViewpointCamera(
  { geometry, imageSet }: MapScene,
  viewpoint: Viewpoint | null,
): Camera {
  return viewpoint
    ? centreCamera(
        getMapStation(geometry, viewpoint.stationId),
        imageSet.defaultScale * viewpoint.zoom,
      )
    : centreCamera(imageSet.defaultCentre, imageSet.defaultScale);
}

/** Uses the station nearest to the centre of `camera` when `preferredStationId` is null. */
export function getViewpoint(
  { geometry, imageSet }: MapScene,
  camera: Camera,
  preferredStationId: StationId | null,
): Viewpoint {
  const stationId =
    preferredStationId ??
    findNearestMapStation(geometry.stations, getCameraCentre(camera)).station.stationId;
  return { stationId, zoom: camera.scale / imageSet.defaultScale };
}

/** Pans `camera` so that the station shows above a sheet that covers `sheetHeight` points. */
export function getSheetCamera(
  { geometry, viewport, controlInsets }: MapScene,
  camera: Camera,
  stationId: StationId,
  sheetHeight: number,
): Camera {
  const screenFrame = getScreenFrame(viewport, { ...controlInsets, right: 0, bottom: sheetHeight });
  return revealPoint(camera, getMapStation(geometry, stationId), screenFrame);
}
