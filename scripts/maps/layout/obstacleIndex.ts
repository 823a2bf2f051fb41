import RBush, { type BBox } from 'rbush';

import type { Box, Point } from '@/models/map';
import { toBounds } from '@/services/map/boxGeometry';
import { resamplePolyline } from '@/services/map/resamplePolyline';

import { getBadgeBox, type Marker, type NetworkGeometry } from './networkGeometry';
import { createCentredBox, toPoint } from './pointGeometry';

/** `annotation` is a badge, a symbol, a toponym or the legend. */
type ObstacleKind = 'line' | 'marker' | 'label' | 'annotation';

interface Obstacle extends BBox {
  kind: ObstacleKind;
  /** Short name of the line, or id of the station, to which the obstacle belongs. */
  ownerId?: string;
}

export interface ObstacleIndex {
  addObstacle: (box: Box, kind: ObstacleKind, ownerId?: string) => void;
  findObstacles: (box: Box) => Obstacle[];
}

/** Widths and heights, as fractions of the diameter, of boxes whose union approximates a circle. */
const CIRCLE_BOX_RATIOS = [
  [1, 0.5],
  [0.8, 0.8],
  [0.5, 1],
];

/** Approximates a round-capped stroke of `width` along `points` with axis-aligned boxes. */
export function getStrokeBoxes(points: readonly Point[], width: number): Box[] {
  return resamplePolyline(points, width / 2).flatMap((centre) =>
    CIRCLE_BOX_RATIOS.map(([w, h]) => createCentredBox(centre, width * w, width * h)),
  );
}

export function getMarkerBoxes({ axis, radius }: Marker): Box[] {
  return getStrokeBoxes(axis, 2 * radius);
}

/** Indexes the lines, corridors, markers, labels and badges of `geometry` for collision tests. */
export function createObstacleIndex({ layout, lines, markers }: NetworkGeometry): ObstacleIndex {
  const toObstacles = (boxes: Box[], kind: ObstacleKind, ownerId?: string): Obstacle[] =>
    boxes.map((box) => ({ ...toBounds(box), kind, ownerId }));
  const tree = new RBush<Obstacle>().load([
    ...lines.flatMap(({ shortName, nodes }) =>
      toObstacles(getStrokeBoxes(nodes, layout.strokeWidth), 'line', shortName),
    ),
    ...layout.corridors.flatMap(({ points }) =>
      toObstacles(getStrokeBoxes(points.map(toPoint), layout.strokeWidth), 'marker'),
    ),
    ...markers.flatMap((marker) =>
      toObstacles(getMarkerBoxes(marker), 'marker', marker.station.id),
    ),
    ...Object.entries(layout.labels).flatMap(([stationId, { box }]) =>
      toObstacles([box], 'label', stationId),
    ),
    ...toObstacles(
      layout.lineBadges.map((badge) => getBadgeBox(badge, layout.fontSize)),
      'annotation',
    ),
  ]);
  return {
    addObstacle: (box, kind, ownerId) => tree.load(toObstacles([box], kind, ownerId)),
    findObstacles: (box) => tree.search(toBounds(box)),
  };
}
