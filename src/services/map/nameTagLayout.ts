import type { Box, Point } from '@/models/map';

import { containsPoint, expandBox, getDistance, intersectBoxes } from './boxGeometry';
import { type Camera, toScreenPoint } from './camera';
import { type MapMarker, MARKER_BOXES } from './mapMarkers';

const TAG_GAP = 3;

/** A path is sampled at this interval in screen points, and each hidden sample has this cost. */
const PATH_SAMPLE_SPACING = 10;
const PATH_SAMPLE_COST = 40;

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

interface TagSurroundings {
  camera: Camera;
  /** Screen box that tags should stay in. */
  screenBox: Box;
  markers: readonly MapMarker[];
  /** Polylines, in map units, that tags should not hide. */
  paths: readonly Point[][];
}

function getOverlapArea(first: Box, second: Box): number {
  const overlap = intersectBoxes(first, second);
  return overlap ? overlap.w * overlap.h : 0;
}

function samplePath(screenPath: readonly Point[]): Point[] {
  return screenPath.slice(1).flatMap((end, startIndex) => {
    const start = screenPath[startIndex];
    const sampleCount = Math.ceil(getDistance(start, end) / PATH_SAMPLE_SPACING);
    return Array.from({ length: sampleCount }, (_, index) => ({
      x: start.x + ((end.x - start.x) * index) / sampleCount,
      y: start.y + ((end.y - start.y) * index) / sampleCount,
    }));
  });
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

/** Gives each tag, in order, the side of its marker where it hides least and stays on screen. */
export function positionNameTags(
  tags: readonly NameTag[],
  { camera, screenBox, markers, paths }: TagSurroundings,
): PositionedNameTag[] {
  const toScreenBox = (marker: MapMarker, box: Box): Box => {
    const anchor = toScreenPoint(camera, marker.point);
    return { ...box, x: box.x + anchor.x, y: box.y + anchor.y };
  };
  const obstacles = markers.map((marker) => toScreenBox(marker, MARKER_BOXES[marker.kind]));
  const pathSamples = paths.flatMap((path) =>
    samplePath(path.map((point) => toScreenPoint(camera, point))),
  );

  function getCost(candidate: PositionedNameTag): number {
    const box = toScreenBox(candidate.marker, candidate.box);
    const hiddenArea = obstacles.reduce((sum, obstacle) => sum + getOverlapArea(box, obstacle), 0);
    const offScreenArea = box.w * box.h - getOverlapArea(box, screenBox);
    const hiddenSampleCount = pathSamples.filter((point) => containsPoint(box, point)).length;
    return Math.round(hiddenArea + offScreenArea) + hiddenSampleCount * PATH_SAMPLE_COST;
  }

  return tags.map((tag) => {
    const candidates = getCandidates(tag);
    const costs = candidates.map(getCost);
    const bestCandidate = candidates[costs.indexOf(Math.min(...costs))];
    obstacles.push(toScreenBox(tag.marker, bestCandidate.box));
    return bestCandidate;
  });
}
