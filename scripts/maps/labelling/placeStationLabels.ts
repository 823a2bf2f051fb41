import type { StationId } from '@/models/identifiers';
import type { Box } from '@/models/map';
import { clampPoint, expandBox, getDistance, intersectBoxes } from '@/services/map/boxGeometry';

import { createLabelCandidates, type LabelCandidate, type TextMeasurer } from './labelCandidates';
import { getCanvasBox, type LayoutLabel } from '../layout/mapLayout';
import type { Marker, NetworkGeometry } from '../layout/networkGeometry';
import { createObstacleIndex, type ObstacleIndex } from '../layout/obstacleIndex';
import { containsBox } from '../layout/pointGeometry';

/** A covered line has a fixed cost, plus a cost per obstacle box that grows with the overlap. */
const COVERED_LINE_COST = 3;
const COVERED_BOX_COST = 0.3;
const AMBIGUITY_COST = 6;
const REFINEMENT_PASS_COUNT = 4;

/** Lengths as multiples of the font size. */
const CLEARANCE_RATIO = 0.09;
const LABEL_SPACING_RATIO = 0.28;
const AMBIGUITY_RATIO = 0.7;
const NEIGHBOUR_DISTANCE_RATIO = 20;
const MAX_OPTIONAL_GAP_RATIO = 0.35;

const MAX_OPTIONAL_AMBIGUITY = 0.75;

export interface LabelRequest {
  marker: Marker;
  /** Number of symbols for which space is reserved next to the label. */
  symbolCount: number;
  /** The label is omitted if every position covers more lines than this. */
  maxCoveredLineCount: number;
  /** An optional label is omitted where it could be read as another station's. */
  isOptional: boolean;
}

interface Placement {
  /** In ascending order of cost. */
  candidates: LabelCandidate[];
  selected?: LabelCandidate;
}

function getMarkerDistance({ axis, radius }: Marker, box: Box): number {
  return Math.min(...axis.map((end) => getDistance(end, clampPoint(end, box)))) - radius;
}

/** Returns 0 when `marker` is clearly the nearest to the label, and 1 when another is as near. */
function getAmbiguity(
  { label, boxes }: LabelCandidate,
  marker: Marker,
  neighbours: readonly Marker[],
  fontSize: number,
): number {
  // A reader matches a label with the marker next to the middle of its text, not to its corner.
  const trimBox = (box: Box): Box => ({
    ...box,
    y: box.y + fontSize / 2,
    h: Math.max(0, box.h - fontSize),
  });
  const distances = neighbours.flatMap((other) =>
    boxes.map((box) => getMarkerDistance(other, trimBox(box))),
  );
  const margin = Math.min(...distances) - getMarkerDistance(marker, trimBox(label.box));
  return Math.max(0, 1 - margin / (fontSize * AMBIGUITY_RATIO));
}

/** Returns the candidates that fit among the fixed obstacles, with their full cost, cheapest first. */
function rankCandidates(
  { marker, symbolCount, maxCoveredLineCount, isOptional }: LabelRequest,
  { layout, markers }: NetworkGeometry,
  obstacles: ObstacleIndex,
  measureTextWidth: TextMeasurer,
): LabelCandidate[] {
  const { fontSize } = layout;
  const canvas = getCanvasBox(layout);
  const neighbours = markers.filter(
    (other) =>
      other !== marker &&
      getDistance(other.axis[0], marker.axis[0]) < fontSize * NEIGHBOUR_DISTANCE_RATIO,
  );
  return createLabelCandidates(marker, fontSize, symbolCount, measureTextWidth)
    .flatMap((candidate) => {
      const [labelHits, symbolHits = []] = candidate.boxes.map((box) =>
        obstacles.findObstacles(expandBox(box, fontSize * CLEARANCE_RATIO)),
      );
      const coveredLineCount = new Set(labelHits.map(({ ownerId }) => ownerId)).size;
      const isFree =
        symbolHits.length === 0 &&
        labelHits.every(({ kind }) => kind === 'line') &&
        coveredLineCount <= maxCoveredLineCount &&
        candidate.boxes.every((box) => containsBox(canvas, box));
      if (!isFree) {
        return [];
      }
      const ambiguity = getAmbiguity(candidate, marker, neighbours, fontSize);
      const cost =
        candidate.cost +
        coveredLineCount * COVERED_LINE_COST +
        labelHits.length * COVERED_BOX_COST +
        ambiguity * AMBIGUITY_COST;
      const isUnclear =
        ambiguity > MAX_OPTIONAL_AMBIGUITY ||
        getMarkerDistance(marker, candidate.label.box) > fontSize * MAX_OPTIONAL_GAP_RATIO;
      return isOptional && isUnclear ? [] : [{ ...candidate, cost }];
    })
    .sort((first, second) => first.cost - second.cost);
}

function hasConflict(first: LabelCandidate, second: LabelCandidate, spacing: number): boolean {
  // Labels side by side need a wider gap than stacked ones, or they read as one name.
  const padBox = (box: Box): Box =>
    expandBox({ ...box, x: box.x - spacing, w: box.w + 2 * spacing }, spacing);
  return first.boxes.some((box) =>
    second.boxes.some((other) => intersectBoxes(padBox(box), other)),
  );
}

/** Selects the cheapest candidate of `placement` that is free, or that moving one other label frees. */
function improvePlacement(
  placement: Placement,
  placements: readonly Placement[],
  spacing: number,
): void {
  const findConflicts = (candidate: LabelCandidate): Placement[] =>
    placements.filter(
      (other) =>
        other !== placement && other.selected && hasConflict(candidate, other.selected, spacing),
    );
  const currentCost = placement.selected?.cost ?? Infinity;
  for (const candidate of placement.candidates.filter(({ cost }) => cost < currentCost)) {
    const conflicts = findConflicts(candidate);
    if (conflicts.length === 0) {
      placement.selected = candidate;
      return;
    }
    if (conflicts.length === 1) {
      const [blocker] = conflicts;
      const maxCost = (blocker.selected?.cost ?? 0) + currentCost - candidate.cost;
      const alternative = blocker.candidates.find(
        (option) =>
          option.cost < maxCost &&
          !hasConflict(option, candidate, spacing) &&
          findConflicts(option).every((other) => other === blocker),
      );
      if (alternative) {
        blocker.selected = alternative;
        placement.selected = candidate;
        return;
      }
    }
  }
}

/**
 * Places labels in the order of `requests`, clear of markers, badges and each other. A label may
 * move one placed label when that lowers their total cost. A label that fits nowhere is omitted.
 */
export function placeStationLabels(
  geometry: NetworkGeometry,
  requests: readonly LabelRequest[],
  measureTextWidth: TextMeasurer,
): Record<StationId, LayoutLabel> {
  const obstacles = createObstacleIndex(geometry);
  const spacing = geometry.layout.fontSize * LABEL_SPACING_RATIO;
  const placements = requests.map((request): Placement => ({
    candidates: rankCandidates(request, geometry, obstacles, measureTextWidth),
  }));
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    for (const placement of placements) {
      improvePlacement(placement, placements, spacing);
    }
  }
  return Object.fromEntries(
    placements.flatMap(({ selected }, index) =>
      selected ? [[requests[index].marker.station.id, selected.label]] : [],
    ),
  );
}
