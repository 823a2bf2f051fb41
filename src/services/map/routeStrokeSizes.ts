import type { MapImageSet } from '@/models/mapImages';

/** The route is drawn larger than the image's own lines and markers, which it must cover. */
const LINE_EMPHASIS = 1.25;
const MARKER_EMPHASIS = 1.1;

/** Relative to the image's line width. */
const OUTLINE_RATIO = 0.38;

/** In screen points. */
const MIN_SIZES = { lineWidth: 5, outlineWidth: 1.7, stopRadius: 3.3, transferRadius: 7.5 };

/** Returns sizes in map units that follow the image, and stop shrinking at `MIN_SIZES`. */
export function getRouteStrokeSizes(
  {
    lineWidth,
    stopRadius,
    interchangeRadius,
  }: Pick<MapImageSet, 'lineWidth' | 'stopRadius' | 'interchangeRadius'>,
  scale: number,
): typeof MIN_SIZES {
  return {
    lineWidth: Math.max(lineWidth * LINE_EMPHASIS, MIN_SIZES.lineWidth / scale),
    outlineWidth: Math.max(lineWidth * OUTLINE_RATIO, MIN_SIZES.outlineWidth / scale),
    stopRadius: Math.max(stopRadius * MARKER_EMPHASIS, MIN_SIZES.stopRadius / scale),
    transferRadius: Math.max(interchangeRadius * MARKER_EMPHASIS, MIN_SIZES.transferRadius / scale),
  };
}
