import { MAP_STYLE_IDS } from '@/models/map';
import { clampPoint, getDistance, intersectBoxes } from '@/services/map/boxGeometry';
import { resamplePolyline } from '@/services/map/resamplePolyline';

import { readTransitTables } from '../../../scripts/dataset/readTransitTables';
import { GEO_SETTINGS, projectCoordinates } from '../../../scripts/maps/geo/geoSettings';
import { getCanvasBox, readLayout } from '../../../scripts/maps/layout/mapLayout';
import { createNetworkGeometry, getBadgeBox } from '../../../scripts/maps/layout/networkGeometry';
import { createObstacleIndex } from '../../../scripts/maps/layout/obstacleIndex';
import {
  containsBox,
  createCentredBox,
  getMeanPoint,
} from '../../../scripts/maps/layout/pointGeometry';
import { placeSymbolRows } from '../../../scripts/maps/layout/stationSymbols';
import { getLegendBox } from '../../../scripts/maps/render/legendLayer';

const transit = readTransitTables();

describe.each(MAP_STYLE_IDS)('%s layout', (styleId) => {
  const layout = readLayout(styleId);
  const geometry = createNetworkGeometry(layout, transit);
  const obstacles = createObstacleIndex(geometry);
  const findLineNames = (box) =>
    obstacles
      .findObstacles(box)
      .filter(({ kind }) => kind === 'line')
      .map(({ ownerId }) => ownerId);
  const symbolRows = placeSymbolRows(geometry, transit);
  const labels = Object.entries(layout.labels).map(([id, { box }]) => ({
    name: `label ${id}`,
    box,
  }));
  const symbols = symbolRows.map(({ stationId, box }) => ({ name: `symbols ${stationId}`, box }));
  const badges = layout.lineBadges.map((badge) => ({
    name: `badge ${badge.lineId}`,
    box: getBadgeBox(badge, layout.fontSize),
  }));
  const legend = { name: 'legend', box: getLegendBox(layout) };
  const annotations = [...labels, ...symbols, ...badges, legend];

  it('labels all 276 stations with their names', () => {
    const names = Object.entries(layout.labels).map(([id, { text }]) => [
      id,
      text.replace('-\n', '-').replace('\n', ' '),
    ]);

    expect(names).toHaveLength(276);
    expect(Object.fromEntries(names)).toEqual(
      Object.fromEntries(transit.stations.map(({ id, name }) => [id, name])),
    );
  });

  it('has no overlap among labels, symbols, badges and the legend', () => {
    const overlaps = annotations.flatMap((first, index) =>
      annotations
        .slice(index + 1)
        .filter((second) => intersectBoxes(first.box, second.box))
        .map((second) => [first.name, second.name]),
    );

    expect(overlaps).toEqual([]);
  });

  it('covers no marker with a label, a symbol, a badge or the legend', () => {
    const overlaps = geometry.markers.flatMap(({ station, axis, radius }) => {
      const centres = resamplePolyline(axis, 2);
      return annotations
        .filter(({ box }) =>
          centres.some((centre) => getDistance(centre, clampPoint(centre, box)) < radius),
        )
        .map(({ name }) => [name, station.id]);
    });

    expect(overlaps).toEqual([]);
  });

  it('covers no line with a symbol, the legend or a schematic label', () => {
    const checked = [...symbols, legend, ...(styleId === 'geo' ? [] : labels)];

    expect(checked.filter(({ box }) => findLineNames(box).length > 0)).toEqual([]);
  });

  it('keeps every annotation inside the map', () => {
    expect(annotations.filter(({ box }) => !containsBox(getCanvasBox(layout), box))).toEqual([]);
  });

  it('has a badge for every line', () => {
    expect(new Set(layout.lineBadges.map(({ lineId }) => lineId))).toEqual(
      new Set(transit.lines.map(({ shortName }) => shortName)),
    );
  });

  it('passes every line through the markers of its stations', () => {
    const stops = Object.values(layout.lines)
      .flat()
      .filter((node) => node.stationId);
    const missedStops = geometry.markers.flatMap(({ station, axis, radius }) =>
      stops.filter(
        (stop) =>
          stop.stationId === station.id &&
          resamplePolyline(axis, 1).every(
            (centre) => getDistance(centre, stop) > radius - layout.strokeWidth / 2,
          ),
      ),
    );

    expect(missedStops).toEqual([]);
  });

  it('passes no line through a station that it does not serve', () => {
    const crossings = geometry.markers.flatMap(({ station, axis, radius }) =>
      findLineNames(createCentredBox(getMeanPoint(axis), radius))
        .filter((name) => layout.lines[name].every((node) => node.stationId !== station.id))
        .map((name) => [name, station.id]),
    );

    expect(crossings).toEqual([]);
  });

  it('marks only the two airport stations with the airport symbol', () => {
    const stationIds = symbolRows
      .filter(({ kinds }) => kinds.includes('airport'))
      .map(({ stationId }) => stationId);

    expect(stationIds.sort()).toEqual(['aeropuerto-t1-t2-t3', 'aeropuerto-t4']);
  });
});

describe('layout geometry', () => {
  it.each([
    ['official', 45],
    ['old', 90],
  ] as const)('draws the %s lines at multiples of %d degrees', (styleId, stepDegrees) => {
    const offAngleNodes = Object.values(readLayout(styleId).lines).flatMap((nodes) =>
      nodes.slice(1).filter((node, index) => {
        const degrees =
          (Math.atan2(node.y - nodes[index].y, node.x - nodes[index].x) * 180) / Math.PI;
        return Number(degrees.toFixed(3)) % stepDegrees !== 0;
      }),
    );

    expect(offAngleNodes).toEqual([]);
  });

  it('draws every geographic marker within 300 m of its station', () => {
    const displacedMarkers = createNetworkGeometry(readLayout('geo'), transit).markers.filter(
      ({ station, axis }) =>
        getDistance(getMeanPoint(axis), projectCoordinates(station)) * GEO_SETTINGS.metresPerUnit >
        300,
    );

    expect(displacedMarkers.map(({ station }) => station.id)).toEqual([]);
  });
});
