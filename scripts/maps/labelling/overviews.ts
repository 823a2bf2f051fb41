import type { TransitTables } from '@/models/dataset';
import type { StationId } from '@/models/identifiers';

import { annotateNetwork } from './annotateNetwork';
import type { LayoutMetrics } from '../layout/mapLayout';
import type { DrawnLine, Marker, NetworkGeometry } from '../layout/networkGeometry';
import { getSymbolKinds } from '../layout/stationSymbols';

/** A station with a lower rank is labelled first. */
const RANKS = { landmark: 0, hub: 1, terminus: 2, interchange: 3, connection: 4, stop: 5 };
const MIN_HUB_LINE_COUNT = 3;

/** Number of lines that a label may cover, by rank. */
const MAX_COVERED_LINE_COUNTS = [Infinity, 3, 1, 1, 1, 0];

export interface Overview extends LayoutMetrics {
  maxLabelRank: number;
  /** A plain stop ranked above `maxLabelRank` has a marker only where no label or badge covers it. */
  maxMarkerRank: number;
}

/** One entry per geographic level below the most detailed one, starting with the smallest scale. */
// prettier-ignore
export const GEO_OVERVIEWS: readonly Overview[] = [
  { fontSize: 160, strokeWidth: 32, stopRadius: 44, interchangeRadius: 52, maxLabelRank: RANKS.landmark, maxMarkerRank: RANKS.landmark },
  { fontSize: 100, strokeWidth: 23, stopRadius: 26, interchangeRadius: 31, maxLabelRank: RANKS.terminus, maxMarkerRank: RANKS.terminus },
  { fontSize: 50, strokeWidth: 13.5, stopRadius: 11.5, interchangeRadius: 18, maxLabelRank: RANKS.connection, maxMarkerRank: RANKS.stop },
  { fontSize: 23, strokeWidth: 8.5, stopRadius: 8.5, interchangeRadius: 12, maxLabelRank: RANKS.stop, maxMarkerRank: RANKS.stop },
];

/** The view of a whole schematic on a phone. */
export const SCHEMATIC_OVERVIEW: Overview = {
  fontSize: 46,
  strokeWidth: 12.5,
  stopRadius: 10,
  interchangeRadius: 17,
  maxLabelRank: RANKS.terminus,
  maxMarkerRank: RANKS.interchange,
};

/** A loop starts and ends at one station, and has no terminus. */
function isTerminus({ nodes }: DrawnLine, stationId: StationId): boolean {
  const firstId = nodes[0].stationId;
  const lastId = nodes[nodes.length - 1].stationId;
  return firstId !== lastId && (stationId === firstId || stationId === lastId);
}

function getRank(
  { station, isInterchange }: Marker,
  { layout, lines }: NetworkGeometry,
  transit: TransitTables,
): number {
  if (layout.landmarkStationIds.includes(station.id)) {
    return RANKS.landmark;
  }
  if (station.lineIds.length >= MIN_HUB_LINE_COUNT) {
    return RANKS.hub;
  }
  if (lines.some((line) => isTerminus(line, station.id))) {
    return RANKS.terminus;
  }
  if (isInterchange) {
    return RANKS.interchange;
  }
  const hasConnection = getSymbolKinds(station, transit).some((kind) => kind !== 'step_free');
  return hasConnection ? RANKS.connection : RANKS.stop;
}

/** Restyles `geometry` for a small scale. The paths do not change, so a route overlay still fits. */
export function createOverviewGeometry(
  geometry: NetworkGeometry,
  transit: TransitTables,
  { maxMarkerRank, maxLabelRank, ...metrics }: Overview,
): NetworkGeometry {
  const rankedMarkers = geometry.markers
    .map((marker) => {
      const rank = getRank(marker, geometry, transit);
      const isEmphasised =
        marker.isInterchange || (rank <= maxLabelRank && maxLabelRank < maxMarkerRank);
      const radius = isEmphasised ? metrics.interchangeRadius : metrics.stopRadius;
      return { rank, marker: { ...marker, radius } };
    })
    .filter(({ rank }) => rank <= maxMarkerRank)
    .sort((first, second) => first.rank - second.rank);
  const requests = rankedMarkers
    .filter(({ rank }) => rank <= maxLabelRank)
    .map(({ marker, rank }) => ({
      marker,
      symbolCount: 0,
      maxCoveredLineCount: MAX_COVERED_LINE_COUNTS[rank],
      isOptional: rank > RANKS.landmark,
    }));
  const corridors = maxMarkerRank >= RANKS.interchange ? geometry.layout.corridors : [];
  const layout = { ...geometry.layout, ...metrics, corridors };
  return annotateNetwork(
    { ...geometry, layout, markers: rankedMarkers.map(({ marker }) => marker) },
    requests,
  );
}
