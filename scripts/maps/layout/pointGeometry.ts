import type { Box, Point } from '@/models/map';
import { containsPoint, getBoxCorners, getDistance } from '@/services/map/boxGeometry';

import type { CoordinatePair } from './mapLayout';

const COORDINATE_PRECISION = 10;

export function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

export function toCoordinatePair({ x, y }: Point): CoordinatePair {
  return [roundCoordinate(x), roundCoordinate(y)];
}

export function toPoint([x, y]: CoordinatePair): Point {
  return { x, y };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getMeanPoint(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

export function createCentredBox(centre: Point, w: number, h: number = w): Box {
  return { x: centre.x - w / 2, y: centre.y - h / 2, w, h };
}

export function containsBox(outer: Box, inner: Box): boolean {
  return getBoxCorners(inner).every((corner) => containsPoint(outer, corner));
}

export function findNearestIndex(points: readonly Point[], target: Point): number {
  const distances = points.map((point) => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}
