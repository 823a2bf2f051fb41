import type { StationId } from '@/models/identifiers';
import type { Box, MapPoint, MapSegment, MapStyleId, Point } from '@/models/map';
import type { MetroNetwork } from '@/models/network';
import { getRequiredValue, groupBy } from '@/utils/collections';

import { getBoundingBox, getBoxCorners } from './boxGeometry';

export interface MapStation extends MapPoint {
  /** Spans the station's stops on all of its lines. Its size is 0 for a station on one line. */
  stopsBox: Box;
}

/** Stations and segments of one map style, in map units. */
export interface MapGeometry {
  stations: readonly MapStation[];
  stationsById: ReadonlyMap<StationId, MapStation>;
  segments: readonly MapSegment[];
  /** Contains every station and label. */
  bounds: Box;
}

/** Returns the path of `segment`, starting at the end that lies at `startStationId`. */
export function getSegmentPath(segment: MapSegment, startStationId: StationId): Point[] {
  const points = segment.points.map(([x, y]) => ({ x, y }));
  return segment.fromStationId === startStationId ? points : points.reverse();
}

function getSegmentEnds(segment: MapSegment): (Point & { stationId: StationId })[] {
  const [startX, startY] = segment.points[0];
  const [endX, endY] = segment.points[segment.points.length - 1];
  return [
    { stationId: segment.fromStationId, x: startX, y: startY },
    { stationId: segment.toStationId, x: endX, y: endY },
  ];
}

export function createMapGeometry(
  network: Pick<MetroNetwork, 'mapPoints' | 'mapSegments'>,
  styleId: MapStyleId,
): MapGeometry {
  const segments = network.mapSegments.filter((segment) => segment.styleId === styleId);
  const endsByStationId = groupBy(segments.flatMap(getSegmentEnds), (end) => end.stationId);
  const stations = network.mapPoints
    .filter((point) => point.styleId === styleId)
    .map((point) => ({
      ...point,
      stopsBox: getBoundingBox([point, ...(endsByStationId.get(point.stationId) ?? [])]),
    }));
  return {
    stations,
    stationsById: new Map(stations.map((station) => [station.stationId, station])),
    segments,
    bounds: getBoundingBox(
      stations.flatMap((station) => [station, ...getBoxCorners(station.labelBox)]),
    ),
  };
}

/** Throws for an unknown id. */
export function getMapStation(geometry: MapGeometry, stationId: StationId): MapStation {
  return getRequiredValue(geometry.stationsById, stationId, 'map station');
}
