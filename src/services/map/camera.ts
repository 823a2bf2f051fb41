import type { Box, Point } from '@/models/map';

import { clampPoint, clampValue, getBoxCentre } from './boxGeometry';

/** Scale factor of a double tap and of the zoom buttons. */
export const ZOOM_STEP_FACTOR = 1.8;

/**
 * Maps a map point to the screen: `screen = map * scale + offset`. Screen coordinates are points
 * from the centre of the viewport, so a camera keeps its centre when the viewport is resized.
 */
export interface Camera {
  offsetX: number;
  offsetY: number;
  scale: number;
}

export const VIEWPORT_CENTRE: Point = { x: 0, y: 0 };

export interface Viewport {
  width: number;
  height: number;
}

export interface CameraLimits {
  minScale: number;
  maxScale: number;
  /** Map box that the centre of the viewport stays in. */
  centreBounds: Box;
}

export function toScreenPoint(camera: Camera, mapPoint: Point): Point {
  'worklet';
  return {
    x: mapPoint.x * camera.scale + camera.offsetX,
    y: mapPoint.y * camera.scale + camera.offsetY,
  };
}

export function toMapPoint(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.offsetX) / camera.scale,
    y: (screenPoint.y - camera.offsetY) / camera.scale,
  };
}

/** Returns the map point at the centre of the viewport. */
export function getCameraCentre(camera: Camera): Point {
  'worklet';
  return toMapPoint(camera, VIEWPORT_CENTRE);
}

/** Returns the camera that shows `mapPoint` at `screenPoint`. */
function alignCamera(mapPoint: Point, screenPoint: Point, scale: number): Camera {
  'worklet';
  return {
    offsetX: screenPoint.x - mapPoint.x * scale,
    offsetY: screenPoint.y - mapPoint.y * scale,
    scale,
  };
}

export function centreCamera(mapPoint: Point, scale: number): Camera {
  'worklet';
  return alignCamera(mapPoint, VIEWPORT_CENTRE, scale);
}

/** Returns the map box that the viewport shows. */
export function getVisibleBox(camera: Camera, { width, height }: Viewport): Box {
  'worklet';
  const { x, y } = toMapPoint(camera, { x: -width / 2, y: -height / 2 });
  return { x, y, w: width / camera.scale, h: height / camera.scale };
}

/** Returns the box of the offsets that `limits` allow at `scale`. */
export function getOffsetBounds(scale: number, limits: CameraLimits): Box {
  'worklet';
  const { x, y, w, h } = limits.centreBounds;
  return { x: -(x + w) * scale, y: -(y + h) * scale, w: w * scale, h: h * scale };
}

export function clampCamera(camera: Camera, limits: CameraLimits): Camera {
  'worklet';
  return centreCamera(
    clampPoint(getCameraCentre(camera), limits.centreBounds),
    clampValue(camera.scale, limits.minScale, limits.maxScale),
  );
}

/** Moves the map by `translation` screen points. */
export function panCamera(camera: Camera, translation: Point): Camera {
  'worklet';
  return {
    offsetX: camera.offsetX + translation.x,
    offsetY: camera.offsetY + translation.y,
    scale: camera.scale,
  };
}

/** Multiplies the scale by `factor`, within `limits`. The map stays fixed under `focalPoint`. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, limits.minScale, limits.maxScale);
  return alignCamera(toMapPoint(camera, focalPoint), focalPoint, scale);
}

/** Returns the camera that centres `mapBox` in `screenBox`, as large as fits up to `maxScale`. */
export function fitCamera(mapBox: Box, screenBox: Box, maxScale: number): Camera {
  const scale = Math.min(screenBox.w / mapBox.w, screenBox.h / mapBox.h, maxScale);
  return alignCamera(getBoxCentre(mapBox), getBoxCentre(screenBox), scale);
}

/** Pans by the shortest distance that brings `mapPoint` inside `screenBox`. */
export function revealPoint(camera: Camera, mapPoint: Point, screenBox: Box): Camera {
  const screenPoint = clampPoint(toScreenPoint(camera, mapPoint), screenBox);
  return alignCamera(mapPoint, screenPoint, camera.scale);
}
