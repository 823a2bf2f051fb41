import type { TransitTables } from '@/models/dataset';
import type { LineId, StationId } from '@/models/identifiers';
import type { Line } from '@/models/line';
import type { Point } from '@/models/map';
import { getDistance } from '@/services/map/boxGeometry';
import { resamplePolyline } from '@/services/map/resamplePolyline';
import { getRequiredValue, indexById } from '@/utils/collections';

import { projectCoordinates } from './geoSettings';
import type { LayoutNode } from '../layout/mapLayout';
import { findNearestIndex, getMeanPoint } from '../layout/pointGeometry';

const SAMPLE_SPACING = 3;

/** Each iteration moves an interchange from its surveyed point towards the crossing of its tracks. */
const ANCHOR_ITERATION_COUNT = 4;

/** A track is displaced over `MIN_BLEND_LENGTH + BLEND_RATIO * displacement` on each side of a stop. */
const MIN_BLEND_LENGTH = 20;
const BLEND_RATIO = 3;

/** Densely sampled track of one line section. Its first and last nodes are stops. */
export interface SampledTrack {
  line: Line;
  nodes: LayoutNode[];
}

interface Anchor extends Point {
  stationId: StationId;
}

function findAnchorPoint(stationPoint: Point, tracks: readonly Point[][]): Point {
  let anchor = stationPoint;
  for (let iteration = 0; iteration < ANCHOR_ITERATION_COUNT; iteration++) {
    anchor = getMeanPoint(tracks.map((track) => track[findNearestIndex(track, anchor)]));
  }
  return anchor;
}

/** Returns the samples between two anchors. On a loop, it takes the shorter way round. */
function sliceTrack(track: readonly Point[], from: Point, to: Point, isCircular: boolean): Point[] {
  const startIndex = findNearestIndex(track, from);
  let stepCount = findNearestIndex(track, to) - startIndex;
  if (isCircular && Math.abs(stepCount) > track.length / 2) {
    stepCount -= Math.sign(stepCount) * track.length;
  }
  return Array.from(
    { length: Math.abs(stepCount) + 1 },
    (_, step) => track[(startIndex + Math.sign(stepCount) * step + track.length) % track.length],
  );
}

/** Moves the first sample onto `anchor`, with a cosine falloff that leaves the last sample fixed. */
function snapStart(samples: readonly Point[], anchor: Point): Point[] {
  const [start] = samples;
  const blendLength = MIN_BLEND_LENGTH + BLEND_RATIO * getDistance(start, anchor);
  const blendCount = Math.min(blendLength / SAMPLE_SPACING, samples.length - 1);
  return samples.map(({ x, y }, index) => {
    const weight = (1 + Math.cos(Math.PI * Math.min(1, index / blendCount))) / 2;
    return { x: x + (anchor.x - start.x) * weight, y: y + (anchor.y - start.y) * weight };
  });
}

function connectAnchors(
  track: readonly Point[],
  anchors: readonly Anchor[],
  isCircular: boolean,
): LayoutNode[] {
  const stops = isCircular ? [...anchors, anchors[0]] : anchors;
  return stops.flatMap((stop, index) => {
    if (index === 0) {
      return [stop];
    }
    const previous = stops[index - 1];
    const backwardSamples = snapStart(sliceTrack(track, stop, previous, isCircular), stop);
    return [...snapStart(backwardSamples.reverse(), previous).slice(1, -1), stop];
  });
}

/** Gives each station one point on its tracks, and bends every track to pass through its points. */
export function snapStations(
  tracksByLineId: ReadonlyMap<LineId, Point[]>,
  transit: TransitTables,
): SampledTrack[] {
  const samplesByLineId = new Map(
    [...tracksByLineId].map(([lineId, track]) => [lineId, resamplePolyline(track, SAMPLE_SPACING)]),
  );
  const getSamples = (lineId: LineId): Point[] =>
    getRequiredValue(samplesByLineId, lineId, 'track');
  const stationsById = indexById(transit.stations);
  return transit.lines.map((line) => {
    const anchors = transit.lineStops
      .filter((stop) => stop.lineId === line.id)
      .sort((first, second) => first.seq - second.seq)
      .map(({ stationId }) => {
        const station = getRequiredValue(stationsById, stationId, 'station');
        return {
          stationId,
          ...findAnchorPoint(projectCoordinates(station), station.lineIds.map(getSamples)),
        };
      });
    return { line, nodes: connectAnchors(getSamples(line.id), anchors, line.isCircular) };
  });
}
