import type { BBox } from 'rbush';

import type { Box, Point } from '@/models/map';

export function getBoxCentre(box: Box): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 };
}

/** Returns the top-left and the bottom-right corner. */
export function getBoxCorners(box: Box): Point[] {
  return [
    { x: box.x, y: box.y },
    { x: box.x + box.w, y: box.y + box.h },
  ];
}

/** Converts `box` to the form that an R-tree takes. */
export function toBounds({ x, y, w, h }: Box): BBox {
  return { minX: x, minY: y, maxX: x + w, maxY: y + h };
}

/** `points` must not be empty. */
export function getBoundingBox(points: readonly Point[]): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

/** Moves every edge outwards by `margin`, or inwards when `margin` is negative. */
export function expandBox(box: Box, margin: number): Box {
  'worklet';
  return { x: box.x - margin, y: box.y - margin, w: box.w + 2 * margin, h: box.h + 2 * margin };
}

/** Returns null when the boxes share no area. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const w = Math.min(first.x + first.w, second.x + second.w) - x;
  const h = Math.min(first.y + first.h, second.y + second.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the point of `box` that is nearest to `point`. */
export function clampPoint(point: Point, box: Box): Point {
  'worklet';
  return {
    x: clampValue(point.x, box.x, box.x + box.w),
    y: clampValue(point.y, box.y, box.y + box.h),
  };
}

export function containsPoint(box: Box, point: Point): boolean {
  return (
    point.x >= box.x && point.x <= box.x + box.w && point.y >= box.y && point.y <= box.y + box.h
  );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
