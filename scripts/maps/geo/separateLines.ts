import RBush from 'rbush';

import type { Point } from '@/models/map';
import { clampValue, getDistance, toBounds } from '@/services/map/boxGeometry';

import type { LayoutNode } from '../layout/mapLayout';
import { createCentredBox, findNearestIndex, getMeanPoint } from '../layout/pointGeometry';

const ITERATION_COUNT = 4;

/** Distance from a line to a station that it does not serve, as a multiple of the line spacing. */
const STOP_CLEARANCE_RATIO = 1.4;

/** Lines are parallel where the cosine of the angle between them is at least this value. */
const MIN_PARALLEL_COSINE = 0.88;

/** A shorter run of parallel samples is a crossing. */
const MIN_RUN_SAMPLE_COUNT = 6;

/** Half widths of the moving averages, in samples. */
const DISPLACEMENT_WINDOW = 4;
const BYPASS_WINDOW = 8;
const POSITION_WINDOW = 1;

const ZERO_VECTOR = { x: 0, y: 0 };

interface Sample extends Point {
  index: number;
  /** Unit normal of the line at this sample. */
  normal: Point;
}

/** A sample of one line, and the nearest sample of a parallel line at signed distance `offset`. */
interface SamplePair {
  first: Sample;
  second: Sample;
  offset: number;
}

function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

function addScaledVector(point: Point, vector: Point, factor: number): Point {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

function smoothPoints(points: readonly Point[], halfWidth: number): Point[] {
  return points.map((_, index) =>
    getMeanPoint(points.slice(Math.max(0, index - halfWidth), index + halfWidth + 1)),
  );
}

function createSamples(points: readonly Point[]): Sample[] {
  return points.map(({ x, y }, index) => {
    const [from, to] = [index - 1, index + 1].map(
      (neighbour) => points[clampValue(neighbour, 0, points.length - 1)],
    );
    const length = getDistance(from, to);
    return { x, y, index, normal: { x: (from.y - to.y) / length, y: (to.x - from.x) / length } };
  });
}

/** Returns the runs of consecutive samples in which two lines are parallel and within `spacing`. */
function findParallelRuns(
  firstLine: readonly Point[],
  secondLine: readonly Point[],
  spacing: number,
): SamplePair[][] {
  const tree = new RBush<Sample>().load(
    createSamples(secondLine).map((sample) => ({
      ...sample,
      ...toBounds(createCentredBox(sample, 0)),
    })),
  );
  const runs: SamplePair[][] = [[]];
  for (const first of createSamples(firstLine)) {
    const nearby = tree.search(toBounds(createCentredBox(first, 2 * spacing)));
    const second = nearby.at(findNearestIndex(nearby, first));
    if (
      second &&
      getDistance(first, second) < spacing &&
      Math.abs(getDotProduct(first.normal, second.normal)) >= MIN_PARALLEL_COSINE
    ) {
      const offset = getDotProduct(addScaledVector(second, first, -1), first.normal);
      runs[runs.length - 1].push({ first, second, offset });
    } else {
      runs.push([]);
    }
  }
  return runs.filter((run) => run.length >= MIN_RUN_SAMPLE_COUNT);
}

/** True when the lines enter and leave `run` well apart and on opposite sides of each other. */
function isCrossing(run: readonly SamplePair[], spacing: number): boolean {
  const offsetChange = Math.abs(run[0].offset - run[run.length - 1].offset);
  return offsetChange > spacing && run.length < 3 * MIN_RUN_SAMPLE_COUNT;
}

function applyDisplacements(
  points: readonly Point[],
  displacements: readonly Point[],
  halfWidth: number,
): Point[] {
  const smoothed = smoothPoints(smoothPoints(displacements, halfWidth), halfWidth);
  return points.map((point, index) => addScaledVector(point, smoothed[index], 1));
}

function separatePair(
  firstLine: readonly Point[],
  secondLine: readonly Point[],
  spacing: number,
): Point[][] {
  const firstDisplacements = firstLine.map(() => ZERO_VECTOR);
  const secondDisplacements = secondLine.map(() => ZERO_VECTOR);
  const runs = findParallelRuns(firstLine, secondLine, spacing).filter(
    (run) => !isCrossing(run, spacing),
  );
  for (const run of runs) {
    // One side for the whole run, so that lines on the same alignment do not weave.
    const side = Math.sign(run.reduce((sum, { offset }) => sum + offset, 0)) || 1;
    for (const { first, second, offset } of run) {
      const distance = (side * spacing - offset) / 2;
      firstDisplacements[first.index] = addScaledVector(ZERO_VECTOR, first.normal, -distance);
      secondDisplacements[second.index] = addScaledVector(ZERO_VECTOR, first.normal, distance);
    }
  }
  return [
    applyDisplacements(firstLine, firstDisplacements, DISPLACEMENT_WINDOW),
    applyDisplacements(secondLine, secondDisplacements, DISPLACEMENT_WINDOW),
  ];
}

/** Bends `path` around each of `stops` that is closer to it than `clearance`. */
function bypassStops(path: readonly Point[], stops: readonly Point[], clearance: number): Point[] {
  const samples = createSamples(path);
  const displacements = path.map(() => ZERO_VECTOR);
  for (const stop of stops) {
    const sample = samples[findNearestIndex(path, stop)];
    const shortfall = clearance - getDistance(sample, stop);
    if (shortfall > 0) {
      const side = Math.sign(getDotProduct(addScaledVector(sample, stop, -1), sample.normal)) || 1;
      // Smoothing divides the peak of an isolated displacement by the window size.
      displacements[sample.index] = addScaledVector(
        ZERO_VECTOR,
        sample.normal,
        side * shortfall * (2 * BYPASS_WINDOW + 1),
      );
    }
  }
  return applyDisplacements(path, smoothPoints(displacements, DISPLACEMENT_WINDOW), BYPASS_WINDOW);
}

/**
 * Smooths densely sampled `lines`, and moves them apart wherever two of them run in parallel with
 * their centres closer than `spacing`, or one touches a station that it does not serve.
 * Every node keeps its index and its `stationId`.
 */
export function separateLines(lines: readonly LayoutNode[][], spacing: number): LayoutNode[][] {
  const paths = lines.map((nodes) => [
    nodes[0],
    ...smoothPoints(smoothPoints(nodes, POSITION_WINDOW), POSITION_WINDOW).slice(1, -1),
    nodes[nodes.length - 1],
  ]);
  const getMovedLines = (): LayoutNode[][] =>
    lines.map((nodes, lineIndex) =>
      nodes.map((node, index) => ({ ...node, ...paths[lineIndex][index] })),
    );
  const getUnservedStops = (nodes: readonly LayoutNode[]): Point[] => {
    const servedIds = new Set(nodes.map(({ stationId }) => stationId));
    return getMovedLines()
      .flat()
      .filter(({ stationId }) => stationId && !servedIds.has(stationId));
  };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let first = 0; first < paths.length; first++) {
      for (let second = first + 1; second < paths.length; second++) {
        [paths[first], paths[second]] = separatePair(paths[first], paths[second], spacing);
      }
      paths[first] = bypassStops(
        paths[first],
        getUnservedStops(lines[first]),
        spacing * STOP_CLEARANCE_RATIO,
      );
    }
  }
  return getMovedLines();
}
