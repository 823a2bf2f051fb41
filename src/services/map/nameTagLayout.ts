import type { Box, Point } from '@/models/map';

import { containsPoint, expandBox, intersectBoxes } from './boxGeometry';
import { type Camera, toScreenPoint } from './camera';
import { type MapMarker, MARKER_BOXES } from './mapMarkers';
import { resamplePolyline } from './resamplePolyline';

const TAG_GAP = 3;

/** A path is sampled at this interval in screen points, and each hidden sample has this cost. */
const PATH_SAMPLE_SPACING = 10;
const PATH_SAMPLE_COST = 40;

const MAX_STOP_TAG_COST = 60;

/** Side of a marker along one axis: before it, centred on it or after it. */
type Alignment = -1 | 0 | 1;

/** In order of preference. */
const TAG_SIDES: readonly [horizontal: Alignment, vertical: Alignment][] = [
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
];

/** Station name beside a marker. Sizes are in screen points. */
export interface NameTag {
  marker: MapMarker;
  width: number;
  height: number;
}

export interface PositionedNameTag {
  marker: MapMarker;
  /** Relative to the marker's point. */
  box: Box;
  horizontalSide: Alignment;
}

/** Content, in map units, that tags should not hide. */
export interface TagObstacles {
  paths?: readonly Point[][];
  labelBoxes?: readonly Box[];
}

interface TagSurroundings extends TagObstacles {
  camera: Camera;
  /** Screen box that tags should stay in. */
  screenBox: Box;
  markers: readonly MapMarker[];
}

function getOverlapArea(first: Box, second: Box): number {
  const overlap = intersectBoxes(first, second);
  return overlap ? overlap.w * overlap.h : 0;
}

function getCandidates({ marker, width, height }: NameTag): PositionedNameTag[] {
  const symbol = expandBox(MARKER_BOXES[marker.kind], TAG_GAP);
  return TAG_SIDES.map(([horizontalSide, verticalSide]) => {
    // A tag above or below the symbol starts at the symbol's opposite edge.
    const edgeOffset = verticalSide === 0 ? symbol.w / 2 : -symbol.w / 2;
    const x = horizontalSide * (edgeOffset + width / 2) - width / 2;
    const y = [symbol.y - height, -height / 2, symbol.y + symbol.h][verticalSide + 1];
    return { marker, horizontalSide, box: { x, y, w: width, h: height } };
  });
}

/**
 * Gives each tag, in order, the side of its marker where it hides least and stays on screen. The
 * tag of an intermediate stop is omitted when that side costs more than `MAX_STOP_TAG_COST`.
 */
export function positionNameTags(
  tags: readonly NameTag[],
  { camera, screenBox, markers, paths = [], labelBoxes = [] }: TagSurroundings,
): PositionedNameTag[] {
  const toScreenBox = (marker: MapMarker, box: Box): Box => {
    const anchor = toScreenPoint(camera, marker.point);
    return { ...box, x: box.x + anchor.x, y: box.y + anchor.y };
  };
  const obstacles = [
    ...markers.map((marker) => toScreenBox(marker, MARKER_BOXES[marker.kind])),
    ...labelBoxes.map((box) => ({
      ...toScreenPoint(camera, box),
      w: box.w * camera.scale,
      h: box.h * camera.scale,
    })),
  ];
  const pathSamples = paths.flatMap((path) =>
    resamplePolyline(
      path.map((point) => toScreenPoint(camera, point)),
      PATH_SAMPLE_SPACING,
    ),
  );

  function getHidingCost(box: Box): number {
    const hiddenArea = obstacles.reduce((sum, obstacle) => sum + getOverlapArea(box, obstacle), 0);
    const hiddenSampleCount = pathSamples.filter((point) => containsPoint(box, point)).length;
    return hiddenArea + hiddenSampleCount * PATH_SAMPLE_COST;
  }

  function getCost(candidate: PositionedNameTag): number {
    const box = toScreenBox(candidate.marker, candidate.box);
    const offScreenArea = box.w * box.h - getOverlapArea(box, screenBox);
    return Math.round(getHidingCost(box) + offScreenArea);
  }

  return tags.flatMap((tag) => {
    const candidates = getCandidates(tag);
    const costs = candidates.map(getCost);
    const bestCandidate = candidates[costs.indexOf(Math.min(...costs))];
    const box = toScreenBox(tag.marker, bestCandidate.box);
    if (tag.marker.kind === 'stop' && getHidingCost(box) > MAX_STOP_TAG_COST) {
      return [];
    }
    obstacles.push(box);
    return [bestCandidate];
  });
}
