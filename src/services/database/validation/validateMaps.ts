import type { Dataset } from '@/models/dataset';
import { MAP_STYLE_IDS, type MapSegment, type MapStyle } from '@/models/map';
import { groupBy } from '@/utils/collections';

type Link = Pick<MapSegment, 'lineId' | 'fromStationId' | 'toStationId'>;

function validatePoints(dataset: Dataset, { id, width, height }: MapStyle): void {
  const points = dataset.mapPoints.filter((point) => point.styleId === id);
  const drawnStationIds = new Set(points.map((point) => point.stationId));
  const missingStation = dataset.stations.find((station) => !drawnStationIds.has(station.id));
  if (missingStation) {
    throw new Error(
      `Map style "${id}" has no point for "${missingStation.id}"; expected one per station`,
    );
  }
  const outlier = points.find(({ x, y }) => x > width || y > height);
  if (outlier) {
    throw new Error(
      `Map style "${id}" has "${outlier.stationId}" at (${outlier.x}, ${outlier.y}); ` +
        `expected a point within ${width} x ${height}`,
    );
  }
}

function validatePaths(dataset: Dataset, style: MapStyle, links: Link[]): void {
  const pathsByOriginId = groupBy(
    dataset.mapSegments.filter((path) => path.styleId === style.id),
    (path) => path.fromStationId,
  );
  const hasPath = (lineId: Link['lineId'], fromId: string, toId: string): boolean =>
    (pathsByOriginId.get(fromId) ?? []).some(
      (path) => path.lineId === lineId && path.toStationId === toId,
    );

  for (const { lineId, fromStationId, toStationId } of links) {
    if (
      !hasPath(lineId, fromStationId, toStationId) &&
      !hasPath(lineId, toStationId, fromStationId)
    ) {
      throw new Error(
        `Map style "${style.id}" has no path from "${fromStationId}" to "${toStationId}"; ` +
          `expected one for ${lineId === null ? 'the corridor' : `line "${lineId}"`}`,
      );
    }
  }
}

/** Checks that every map style exists and draws every station, segment and corridor. */
export function validateMaps(dataset: Dataset): void {
  const corridors = dataset.transfers
    .filter(({ stationId, toStationId }) => stationId !== toStationId)
    .map(({ stationId, toStationId }) => ({ lineId: null, fromStationId: stationId, toStationId }));
  const links = [...dataset.segments.filter(({ direction }) => direction === 'A'), ...corridors];

  for (const styleId of MAP_STYLE_IDS) {
    const style = dataset.mapStyles.find(({ id }) => id === styleId);
    if (!style) {
      throw new Error(`Map style "${styleId}" is missing; expected ${MAP_STYLE_IDS.join(', ')}`);
    }
    validatePoints(dataset, style);
    validatePaths(dataset, style, links);
  }
}
