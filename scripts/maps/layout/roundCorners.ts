import type { Point } from '@/models/map';
import { getDistance } from '@/services/map/boxGeometry';

import type { LayoutNode } from './mapLayout';
import { interpolatePoint } from './pointGeometry';

const MAX_ARC_STEP_RADIANS = Math.PI / 20;

function getTurnAngle(previous: Point, corner: Point, next: Point): number {
  const incoming = Math.atan2(corner.y - previous.y, corner.x - previous.x);
  const outgoing = Math.atan2(next.y - corner.y, next.x - corner.x);
  return Math.acos(Math.cos(outgoing - incoming));
}

/** An arc may extend to an adjacent stop, but shares the distance to an adjacent bend. */
function getAvailableLength(corner: Point, neighbour: LayoutNode): number {
  return getDistance(corner, neighbour) / (neighbour.stationId ? 1 : 2);
}

function flattenArc(
  previous: LayoutNode,
  corner: Point,
  next: LayoutNode,
  radius: number,
): Point[] {
  const angle = getTurnAngle(previous, corner, next);
  const stepCount = Math.round(angle / MAX_ARC_STEP_RADIANS);
  if (stepCount === 0) {
    return [corner];
  }
  const tangentLength = Math.min(
    radius * Math.tan(angle / 2),
    getAvailableLength(corner, previous),
    getAvailableLength(corner, next),
  );
  const start = interpolatePoint(corner, previous, tangentLength / getDistance(corner, previous));
  const end = interpolatePoint(corner, next, tangentLength / getDistance(corner, next));
  // A rational quadratic Bézier curve with control weight cos(angle / 2) is a circular arc.
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const fraction = step / stepCount;
    const startWeight = (1 - fraction) ** 2;
    const endWeight = fraction ** 2;
    const cornerWeight = 2 * fraction * (1 - fraction) * Math.cos(angle / 2);
    const chordPoint = interpolatePoint(start, end, endWeight / (startWeight + endWeight));
    return interpolatePoint(
      chordPoint,
      corner,
      cornerWeight / (startWeight + endWeight + cornerWeight),
    );
  });
}

/** Replaces every bend with a flattened arc of at most `radius`. Stops keep their positions. */
export function roundCorners(nodes: readonly LayoutNode[], radius: number): LayoutNode[] {
  return nodes.flatMap((node, index) =>
    node.stationId || index === 0 || index === nodes.length - 1
      ? [node]
      : flattenArc(nodes[index - 1], node, nodes[index + 1], radius),
  );
}
