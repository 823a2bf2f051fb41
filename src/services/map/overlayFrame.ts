import type { Box } from '@/models/map';

import { expandBox, intersectBoxes } from './boxGeometry';
import { type Camera, getVisibleBox, type Viewport } from './camera';

/** Upper limit of the overlay's size, relative to the viewport. Android allocates it as a bitmap. */
const OVERSCAN_FACTOR = 1.6;

/** Screen points around the content, for strokes and markers that keep a minimum size. */
const CONTENT_MARGIN = 40;

/** During a gesture, the overlay is stretched or shrunk by at most this factor before a redraw. */
const MAX_STRETCH_FACTOR = 1.8;

/** Absorbs rounding errors when two areas are compared. */
const MIN_COVERED_FRACTION = 0.999;

/** Returns the map box that an overlay of `contentBounds` draws, or null when it is out of range. */
export function getOverlayFrame(
  camera: Camera,
  viewport: Viewport,
  contentBounds: Box,
): Box | null {
  'worklet';
  const overscanBox = getVisibleBox(camera, {
    width: viewport.width * OVERSCAN_FACTOR,
    height: viewport.height * OVERSCAN_FACTOR,
  });
  return intersectBoxes(overscanBox, expandBox(contentBounds, CONTENT_MARGIN / camera.scale));
}

/** Returns true when the overlay that was drawn for `drawnCamera` does not serve `camera`. */
export function isOverlayStale(
  drawnCamera: Camera,
  camera: Camera,
  viewport: Viewport,
  contentBounds: Box,
): boolean {
  'worklet';
  const scaleRatio = camera.scale / drawnCamera.scale;
  if (scaleRatio > MAX_STRETCH_FACTOR || scaleRatio < 1 / MAX_STRETCH_FACTOR) {
    return true;
  }
  const visibleContent = intersectBoxes(getVisibleBox(camera, viewport), contentBounds);
  if (!visibleContent) {
    return false;
  }
  const frame = getOverlayFrame(drawnCamera, viewport, contentBounds);
  const covered = frame && intersectBoxes(frame, visibleContent);
  return (
    !covered || covered.w * covered.h < visibleContent.w * visibleContent.h * MIN_COVERED_FRACTION
  );
}

/** Returns the parts of `outer` above, below, left of and right of `inner`, which do not overlap. */
export function subtractBox(outer: Box, inner: Box | null): Box[] {
  const hole = inner && intersectBoxes(outer, inner);
  if (!hole) {
    return [outer];
  }
  const holeRight = hole.x + hole.w;
  const holeBottom = hole.y + hole.h;
  return [
    { ...outer, h: hole.y - outer.y },
    { ...outer, y: holeBottom, h: outer.y + outer.h - holeBottom },
    { ...hole, x: outer.x, w: hole.x - outer.x },
    { ...hole, x: holeRight, w: outer.x + outer.w - holeRight },
  ].filter((box) => box.w > 0 && box.h > 0);
}
