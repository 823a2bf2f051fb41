import simplify from 'simplify-js';

import type { TransitTables } from '@/models/dataset';
import type { LineId, StationId } from '@/models/identifiers';
import type { Point } from '@/models/map';
import { groupBy } from '@/utils/collections';

import { GEO_SETTINGS } from './geoSettings';
import { separateLines } from './separateLines';
import { snapStations } from './snapStations';
import { annotateNetwork } from '../labelling/annotateNetwork';
import { type LayoutNode, type MapLayout, splitAtStops } from '../layout/mapLayout';
import { createNetworkGeometry } from '../layout/networkGeometry';
import { getMeanPoint, toCoordinatePair, toPoint } from '../layout/pointGeometry';
import { getSymbolKinds } from '../layout/stationSymbols';

const SIMPLIFICATION_TOLERANCE = 0.35;

/** Distance between the centres of parallel lines, as a multiple of the line width. */
const LINE_SPACING_RATIO = 1.7;

/** Joins two sections of a line at the terminus that they share. */
function joinSections(first: LayoutNode[], second: LayoutNode[]): LayoutNode[] {
  const startsAtJunction = (section: LayoutNode[], other: LayoutNode[]): boolean =>
    other.some(({ stationId }) => stationId === section[0].stationId);
  const head = startsAtJunction(first, second) ? [...first].reverse() : first;
  const tail = startsAtJunction(second, first) ? second : [...second].reverse();
  return [...head, ...tail.slice(1)];
}

/** Simplifies the path between each pair of consecutive stops, and rounds the coordinates. */
function simplifyNodes(nodes: readonly LayoutNode[]): LayoutNode[] {
  const segments = splitAtStops(nodes).flatMap((path) =>
    simplify(path, SIMPLIFICATION_TOLERANCE, true).slice(1),
  );
  return [nodes[0], ...segments].map((node) => ({ ...node, ...toPoint(toCoordinatePair(node)) }));
}

function createLines(
  tracksByLineId: ReadonlyMap<LineId, Point[]>,
  transit: TransitTables,
): MapLayout['lines'] {
  const sections = [
    ...groupBy(snapStations(tracksByLineId, transit), ({ line }) => line.shortName),
  ];
  const paths = separateLines(
    sections.map(([, tracks]) => tracks.map(({ nodes }) => nodes).reduce(joinSections)),
    GEO_SETTINGS.layout.strokeWidth * LINE_SPACING_RATIO,
  );
  return Object.fromEntries(
    sections.map(([shortName], index) => [shortName, simplifyNodes(paths[index])]),
  );
}

function getStationPoint(lines: MapLayout['lines'], stationId: StationId): Point {
  return getMeanPoint(
    Object.values(lines)
      .flat()
      .filter((node) => node.stationId === stationId),
  );
}

function createCorridors(
  lines: MapLayout['lines'],
  { transfers }: TransitTables,
): MapLayout['corridors'] {
  const transfersByPair = groupBy(
    transfers.filter(({ stationId, toStationId }) => stationId < toStationId),
    ({ stationId, toStationId }) => `${stationId} ${toStationId}`,
  );
  return [...transfersByPair.values()].map(([{ stationId, toStationId }]) => ({
    stationIds: [stationId, toStationId],
    points: [stationId, toStationId].map((id) => toCoordinatePair(getStationPoint(lines, id))),
  }));
}

/** Lays the network out on its tracks and places every label. Throws if a label fits nowhere. */
export function createGeoLayout(
  tracksByLineId: ReadonlyMap<LineId, Point[]>,
  transit: TransitTables,
): MapLayout {
  const lines = createLines(tracksByLineId, transit);
  const geometry = createNetworkGeometry(
    {
      styleId: 'geo',
      ...GEO_SETTINGS.layout,
      defaultCentre: toPoint(
        toCoordinatePair(getStationPoint(lines, GEO_SETTINGS.centreStationId)),
      ),
      lines,
      labels: {},
      lineBadges: [],
      corridors: createCorridors(lines, transit),
    },
    transit,
  );
  const requests = geometry.markers.map((marker) => ({
    marker,
    symbolCount: getSymbolKinds(marker.station, transit).length,
    maxCoveredLineCount: Infinity,
    isOptional: false,
  }));
  const { layout } = annotateNetwork(geometry, requests);
  const unlabelledIds = transit.stations.map(({ id }) => id).filter((id) => !(id in layout.labels));
  if (unlabelledIds.length > 0) {
    throw new Error(
      `Layout "geo" has no free position for the labels of: ${unlabelledIds.join(', ')}`,
    );
  }
  return layout;
}
