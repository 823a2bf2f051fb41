import type { TransitTables } from '@/models/dataset';
import type { Box, Point } from '@/models/map';
import type { Station } from '@/models/station';
import { getDistance } from '@/services/map/boxGeometry';
import { getRequiredValue, groupBy } from '@/utils/collections';

import type { LayoutBadge, LayoutNode, MapLayout } from './mapLayout';
import { createCentredBox } from './pointGeometry';
import { roundCorners } from './roundCorners';

/** The sizes of badges, symbols and the legend are defined for labels of this font size. */
export const BASE_FONT_SIZE = 14;
export const LINE_HEIGHT_RATIO = 16 / BASE_FONT_SIZE;

const BADGE_HEIGHT = 20;
const BADGE_WIDTH = 24;
const WIDE_BADGE_WIDTH = 36;

export interface DrawnLine {
  shortName: string;
  colour: string;
  nodes: LayoutNode[];
}

/** Capsule of `radius` around the segment `axis`. It is a circle when both ends coincide. */
export interface Marker {
  station: Station;
  axis: [Point, Point];
  radius: number;
  /** True at an interchange, at either end of a corridor and at a change of train. */
  isInterchange: boolean;
}

/** The single source of both the images and the database's map tables. */
export interface NetworkGeometry {
  layout: MapLayout;
  lines: DrawnLine[];
  markers: Marker[];
}

export function getBadgeBox(badge: LayoutBadge, fontSize: number): Box {
  const scale = fontSize / BASE_FONT_SIZE;
  const width = badge.lineId.length > 2 ? WIDE_BADGE_WIDTH : BADGE_WIDTH;
  return createCentredBox(badge, width * scale, BADGE_HEIGHT * scale);
}

function findFarthestPair(points: readonly Point[]): [Point, Point] {
  return points
    .flatMap((first) => points.map((second): [Point, Point] => [first, second]))
    .reduce((farthest, pair) =>
      getDistance(...pair) > getDistance(...farthest) ? pair : farthest,
    );
}

function createMarkers(layout: MapLayout, stations: readonly Station[]): Marker[] {
  const nodesByStationId = groupBy(Object.values(layout.lines).flat(), (node) => node.stationId);
  const corridorStationIds = layout.corridors.flatMap((corridor) => corridor.stationIds);
  return stations.map((station) => {
    const nodes = nodesByStationId.get(station.id);
    if (!nodes) {
      throw new Error(`Layout "${layout.styleId}" has no node for station "${station.id}"`);
    }
    const isInterchange = station.lineIds.length > 1 || corridorStationIds.includes(station.id);
    const radius = isInterchange ? layout.interchangeRadius : layout.stopRadius;
    return { station, axis: findFarthestPair(nodes), radius, isInterchange };
  });
}

/** Resolves `layout` against the dataset. Throws if a line or a station is missing from it. */
export function createNetworkGeometry(layout: MapLayout, transit: TransitTables): NetworkGeometry {
  const nodesByShortName = new Map(Object.entries(layout.lines));
  const coloursByShortName = new Map(transit.lines.map((line) => [line.shortName, line.colour]));
  const lines = [...coloursByShortName].map(([shortName, colour]) => {
    const nodes = getRequiredValue(nodesByShortName, shortName, `${layout.styleId} layout line`);
    return { shortName, colour, nodes: roundCorners(nodes, layout.cornerRadius) };
  });
  return { layout, lines, markers: createMarkers(layout, transit.stations) };
}
