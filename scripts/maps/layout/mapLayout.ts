import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { StationId } from '@/models/identifiers';
import type { Box, MapStyleId, Point } from '@/models/map';

const LAYOUT_DIRECTORY = path.join(__dirname, '../../../data/maps');

export type CoordinatePair = [x: number, y: number];

/** A node with a `stationId` is a stop; any other node is a bend. */
export interface LayoutNode extends Point {
  stationId?: StationId;
}

export interface LayoutLabel {
  /** Station name with `\n` at its line breaks. */
  text: string;
  align: 'start' | 'middle' | 'end';
  box: Box;
}

/** Position of a label's text anchor, as a fraction of its box width. */
export const ALIGNMENT_RATIOS = { start: 0, middle: 0.5, end: 1 };

/** Centre of a badge. `lineId` is the line's short name. */
export interface LayoutBadge extends Point {
  lineId: string;
}

/** Sizes in map units. */
export interface LayoutMetrics {
  fontSize: number;
  strokeWidth: number;
  stopRadius: number;
  interchangeRadius: number;
}

/** Contents of `data/maps/<styleId>-layout.json`. */
export interface MapLayout extends LayoutMetrics {
  styleId: MapStyleId;
  width: number;
  height: number;
  cornerRadius: number;
  defaultCentre: Point;
  /** Stations that every overview labels. */
  landmarkStationIds: StationId[];
  /** Top left corner of the legend. */
  legend: Point;
  /** Nodes in path order, by line short name. A loop repeats its first stop. */
  lines: Record<string, LayoutNode[]>;
  labels: Record<StationId, LayoutLabel>;
  lineBadges: LayoutBadge[];
  corridors: { stationIds: [StationId, StationId]; points: CoordinatePair[] }[];
  river?: CoordinatePair[];
}

/** Splits a line into its paths between consecutive stops. Each path includes both stops. */
export function splitAtStops(nodes: readonly LayoutNode[]): LayoutNode[][] {
  const stopIndexes = nodes.flatMap((node, index) => (node.stationId ? [index] : []));
  return stopIndexes
    .slice(1)
    .map((endIndex, index) => nodes.slice(stopIndexes[index], endIndex + 1));
}

export function getCanvasBox({ width, height }: MapLayout): Box {
  return { x: 0, y: 0, w: width, h: height };
}

function getLayoutPath(styleId: MapStyleId): string {
  return path.join(LAYOUT_DIRECTORY, `${styleId}-layout.json`);
}

export function readLayout(styleId: MapStyleId): MapLayout {
  return JSON.parse(readFileSync(getLayoutPath(styleId), 'utf8'));
}

/** Writes `layout` with each innermost object on one line, which keeps its diffs reviewable. */
export function writeLayout(layout: MapLayout): void {
  const json = JSON.stringify(layout, null, 2).replace(/\{[^{}]*\}/g, (object) =>
    JSON.stringify(JSON.parse(object)),
  );
  writeFileSync(getLayoutPath(layout.styleId), `${json}\n`);
}
