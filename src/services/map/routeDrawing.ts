import type { LineId, StationId } from '@/models/identifiers';
import type { Box, Point } from '@/models/map';
import type { RouteResult, RouteStep } from '@/models/route';
import { getRouteSteps } from '@/services/routing/routeSteps';
import { groupBy } from '@/utils/collections';

import { getBoundingBox, getBoxCorners, getDistance } from './boxGeometry';
import { getMapStation, getSegmentPath, type MapGeometry, type MapStation } from './mapGeometry';

/** Drawn path of one ride, or of a corridor walk when `lineId` is null. */
export interface RoutePath {
  lineId: LineId | null;
  points: Point[];
  /** Position on the path of each station, from the first to the last. */
  stops: (Point & { stationId: StationId })[];
}

/** Origin, transfer station or destination. The two points differ where the lines do not meet. */
export interface RouteWaypoint {
  stationId: StationId;
  arrivalPoint: Point;
  departurePoint: Point;
}

/** A route in the map units of one style. */
export interface RouteDrawing {
  paths: RoutePath[];
  /** In travel order. */
  waypoints: RouteWaypoint[];
  stations: MapStation[];
  /** Contains every path and label. */
  bounds: Box;
}

function findSegmentPath(
  geometry: MapGeometry,
  lineId: LineId | null,
  fromId: StationId,
  toId: StationId,
): Point[] {
  const segment = geometry.segments.find(
    (candidate) =>
      candidate.lineId === lineId &&
      ((candidate.fromStationId === fromId && candidate.toStationId === toId) ||
        (candidate.fromStationId === toId && candidate.toStationId === fromId)),
  );
  if (!segment) {
    throw new Error(`No map segment from "${fromId}" to "${toId}" with lineId ${lineId}`);
  }
  return getSegmentPath(segment, fromId);
}

function createPath(
  geometry: MapGeometry,
  lineId: LineId | null,
  stationIds: StationId[],
): RoutePath {
  const segmentPaths = stationIds
    .slice(1)
    .map((toId, index) => findSegmentPath(geometry, lineId, stationIds[index], toId));
  const points = segmentPaths.flat();
  const stopPoints = [...segmentPaths.map((path) => path[0]), points[points.length - 1]];
  return {
    lineId,
    points,
    stops: stationIds.map((stationId, index) => ({ stationId, ...stopPoints[index] })),
  };
}

function createStepPaths(geometry: MapGeometry, step: RouteStep): RoutePath[] {
  if (step.kind === 'ride') {
    return [createPath(geometry, step.leg.lineId, step.leg.stationIds)];
  }
  const { stationId, toStationId } = step.transfer;
  return stationId === toStationId ? [] : [createPath(geometry, null, [stationId, toStationId])];
}

export function createRouteDrawing(geometry: MapGeometry, route: RouteResult): RouteDrawing {
  const paths = getRouteSteps(route).flatMap((step) => createStepPaths(geometry, step));
  const pathEnds = paths.flatMap(({ stops }) => [stops[0], stops[stops.length - 1]]);
  const waypoints = Array.from(
    groupBy(pathEnds, (end) => end.stationId),
    ([stationId, ends]) => ({
      stationId,
      arrivalPoint: ends[0],
      departurePoint: ends[ends.length - 1],
    }),
  );
  const stationIds = new Set(paths.flatMap(({ stops }) => stops.map((stop) => stop.stationId)));
  const stations = Array.from(stationIds, (stationId) => getMapStation(geometry, stationId));
  const bounds = getBoundingBox([
    ...paths.flatMap((path) => path.points),
    ...stations.flatMap((station) => getBoxCorners(station.labelBox)),
  ]);
  return { paths, waypoints, stations, bounds };
}

/** Returns both ends of the path, and each stop at least `minSpacing` from its neighbours. */
export function getSeparatedStops({ stops }: RoutePath, minSpacing: number): RoutePath['stops'] {
  return stops.filter(
    (stop, index) =>
      index === 0 ||
      index === stops.length - 1 ||
      Math.min(getDistance(stop, stops[index - 1]), getDistance(stop, stops[index + 1])) >=
        minSpacing,
  );
}
