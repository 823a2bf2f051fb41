import RBush, { type BBox } from 'rbush';

import type { Point } from '@/models/map';
import type { MapImageSet } from '@/models/mapImages';
import { memoizeByReference } from '@/utils/memoize';

import {
  clampPoint,
  containsPoint,
  expandBox,
  getBoundingBox,
  getBoxCorners,
  getDistance,
  toBounds,
} from './boxGeometry';
import type { MapStation } from './mapGeometry';

/** In screen points, at every scale. */
const HIT_RADIUS = 24;

type HitTestMetrics = Pick<MapImageSet, 'stopRadius' | 'minLabelScale'>;

/** Indexes each station by the box around its marker and its label. */
const getStationIndex = memoizeByReference((stations: readonly MapStation[]) =>
  new RBush<BBox & { station: MapStation }>().load(
    stations.map((station) => {
      const corners = [station.stopsBox, station.labelBox].flatMap(getBoxCorners);
      return { ...toBounds(getBoundingBox(corners)), station };
    }),
  ),
);

/** Returns the station whose marker is nearest to `mapPoint`. `stations` must not be empty. */
export function findNearestMapStation(
  stations: readonly MapStation[],
  mapPoint: Point,
): { station: MapStation; distance: number } {
  let nearest = { station: stations[0], distance: Infinity };
  for (const station of stations) {
    const distance = getDistance(mapPoint, clampPoint(mapPoint, station.stopsBox));
    if (distance < nearest.distance) {
      nearest = { station, distance };
    }
  }
  return nearest;
}

/**
 * Returns the station that a press at `mapPoint` selects. In order of priority: the marker under
 * the point, the drawn label that contains it, the nearest station within `HIT_RADIUS`.
 */
export function findPressedStation(
  stations: readonly MapStation[],
  { stopRadius, minLabelScale }: HitTestMetrics,
  mapPoint: Point,
  scale: number,
): MapStation | null {
  const searchBox = expandBox(
    { ...mapPoint, w: 0, h: 0 },
    Math.max(stopRadius, HIT_RADIUS / scale),
  );
  const candidates = getStationIndex(stations)
    .search(toBounds(searchBox))
    .map(({ station }) => station);
  if (candidates.length === 0) {
    return null;
  }
  const nearest = findNearestMapStation(candidates, mapPoint);
  if (nearest.distance <= stopRadius) {
    return nearest.station;
  }
  const labelledStation =
    scale >= minLabelScale
      ? candidates.find((station) => containsPoint(station.labelBox, mapPoint))
      : undefined;
  return labelledStation ?? (nearest.distance * scale <= HIT_RADIUS ? nearest.station : null);
}
