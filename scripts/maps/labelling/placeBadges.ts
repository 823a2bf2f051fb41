import type { Point } from '@/models/map';
import { expandBox, getDistance } from '@/services/map/boxGeometry';
import { resamplePolyline } from '@/services/map/resamplePolyline';

import { getCanvasBox, type LayoutBadge, type LayoutNode, splitAtStops } from '../layout/mapLayout';
import { getBadgeBox, type NetworkGeometry } from '../layout/networkGeometry';
import { createObstacleIndex } from '../layout/obstacleIndex';
import { containsBox, roundCoordinate } from '../layout/pointGeometry';

/** Angles from a line's direction of arrival at its terminus, in order of preference. */
const TERMINUS_ANGLES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5].map((step) => (step * Math.PI) / 6);

/** Lengths as multiples of the font size. */
const TERMINUS_DISTANCE_RATIOS = [1.2, 1.5, 1.8, 2.1];
const TERMINUS_CLEARANCE_RATIO = 0.15;
const INLINE_CLEARANCE_RATIO = 0.35;
const INLINE_INTERVAL_RATIO = 22;

function createBadge(lineId: string, { x, y }: Point): LayoutBadge {
  return { lineId, x: roundCoordinate(x), y: roundCoordinate(y) };
}

function getTerminusCandidates([terminus, previous]: Point[], fontSize: number): Point[] {
  const heading = Math.atan2(terminus.y - previous.y, terminus.x - previous.x);
  return TERMINUS_ANGLES.flatMap((angle) =>
    TERMINUS_DISTANCE_RATIOS.map((ratio) => ({
      x: terminus.x + Math.cos(heading + angle) * ratio * fontSize,
      y: terminus.y + Math.sin(heading + angle) * ratio * fontSize,
    })),
  );
}

/** Returns a badge next to each terminus that no other line serves, where there is space. */
export function placeTerminusBadges(geometry: NetworkGeometry): LayoutBadge[] {
  const { fontSize } = geometry.layout;
  const obstacles = createObstacleIndex(geometry);
  const bounds = expandBox(getCanvasBox(geometry.layout), -fontSize * TERMINUS_CLEARANCE_RATIO);
  const allNodes = Object.values(geometry.layout.lines).flat();
  const isSingleLineStop = ({ stationId }: LayoutNode): boolean =>
    allNodes.filter((node) => node.stationId === stationId).length === 1;
  const badges: LayoutBadge[] = [];
  for (const { shortName, nodes } of geometry.lines) {
    for (const path of [nodes, [...nodes].reverse()].filter(([end]) => isSingleLineStop(end))) {
      const badge = getTerminusCandidates(resamplePolyline(path, fontSize), fontSize)
        .map((centre) => createBadge(shortName, centre))
        .filter((candidate) => containsBox(bounds, getBadgeBox(candidate, fontSize)))
        .find(
          (candidate) =>
            obstacles.findObstacles(
              expandBox(getBadgeBox(candidate, fontSize), fontSize * TERMINUS_CLEARANCE_RATIO),
            ).length === 0,
        );
      if (badge) {
        badges.push(badge);
        obstacles.addObstacle(getBadgeBox(badge, fontSize), 'annotation');
      }
    }
  }
  return badges;
}

function getPathMidpoint(path: readonly Point[]): Point {
  const samples = resamplePolyline(path, 1);
  return samples[Math.floor(samples.length / 2)];
}

/** Returns the layout's badges, plus badges between stops wherever the nearest one is far away. */
export function addInlineBadges(geometry: NetworkGeometry): LayoutBadge[] {
  const { fontSize, lineBadges } = geometry.layout;
  const obstacles = createObstacleIndex(geometry);
  const badges = [...lineBadges];
  for (const { shortName, nodes } of geometry.lines) {
    for (const centre of splitAtStops(nodes).map(getPathMidpoint)) {
      const badge = createBadge(shortName, centre);
      const box = getBadgeBox(badge, fontSize);
      const isFree =
        badges.every(
          (other) =>
            other.lineId !== shortName ||
            getDistance(other, badge) > fontSize * INLINE_INTERVAL_RATIO,
        ) &&
        obstacles
          .findObstacles(expandBox(box, fontSize * INLINE_CLEARANCE_RATIO))
          .every(({ ownerId }) => ownerId === shortName);
      if (isFree) {
        badges.push(badge);
        obstacles.addObstacle(box, 'annotation');
      }
    }
  }
  return badges;
}
