import type { Point } from '@/models/map';

import { getDistance } from './boxGeometry';

/** Returns points at intervals of `spacing` along the polyline, including both of its ends. */
export function resamplePolyline(points: readonly Point[], spacing: number): Point[] {
  const samples: Point[] = [];
  let offset = 0;
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const length = getDistance(from, to);
    for (; offset < length; offset += spacing) {
      const fraction = offset / length;
      samples.push({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      });
    }
    offset -= length;
  }
  return [...samples, points[points.length - 1]];
}
