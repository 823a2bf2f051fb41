import type { MapTables, TransitTables } from '@/models/dataset';
import { MAP_STYLE_IDS, type MapPoint, type MapSegment } from '@/models/map';

import { readLayout, splitAtStops } from './layout/mapLayout';
import { createNetworkGeometry, type NetworkGeometry } from './layout/networkGeometry';
import { getMeanPoint, toCoordinatePair } from './layout/pointGeometry';

function createMapPoints({ layout, markers }: NetworkGeometry): MapPoint[] {
  return markers.map(({ station, axis }) => {
    const label = layout.labels[station.id];
    if (!label) {
      throw new Error(`Layout "${layout.styleId}" has no label for station "${station.id}"`);
    }
    const [x, y] = toCoordinatePair(getMeanPoint(axis));
    return { styleId: layout.styleId, stationId: station.id, x, y, labelBox: label.box };
  });
}

function createLineSegments(
  { layout, lines }: NetworkGeometry,
  transit: TransitTables,
): MapSegment[] {
  const { styleId } = layout;
  return lines.flatMap(({ shortName, nodes }) => {
    const lineIds = transit.lines
      .filter((line) => line.shortName === shortName)
      .map(({ id }) => id);
    const paths = [nodes, [...nodes].reverse()].flatMap(splitAtStops);
    return transit.segments
      .filter((segment) => segment.direction === 'A' && lineIds.includes(segment.lineId))
      .map(({ lineId, fromStationId, toStationId }) => {
        const path = paths.find(
          (candidate) =>
            candidate[0].stationId === fromStationId && candidate.at(-1)?.stationId === toStationId,
        );
        if (!path) {
          throw new Error(
            `Layout "${styleId}" has no segment from "${fromStationId}" to "${toStationId}" on line "${shortName}"`,
          );
        }
        return { styleId, lineId, fromStationId, toStationId, points: path.map(toCoordinatePair) };
      });
  });
}

function createCorridorSegments({ layout }: NetworkGeometry): MapSegment[] {
  return layout.corridors.map(({ stationIds: [fromStationId, toStationId], points }) => ({
    styleId: layout.styleId,
    lineId: null,
    fromStationId,
    toStationId,
    points,
  }));
}

/** Derives the map tables from the layouts in `data/maps`. Throws if they lack part of `transit`. */
export function buildMapTables(transit: TransitTables): MapTables {
  const geometries = MAP_STYLE_IDS.map((id) => createNetworkGeometry(readLayout(id), transit));
  return {
    mapStyles: geometries.map(({ layout: { styleId, width, height } }) => ({
      id: styleId,
      width,
      height,
      assetPath: `assets/maps/${styleId}`,
    })),
    mapPoints: geometries.flatMap(createMapPoints),
    mapSegments: geometries.flatMap((geometry) => [
      ...createLineSegments(geometry, transit),
      ...createCorridorSegments(geometry),
    ]),
  };
}
