import type { TransitTables } from '@/models/dataset';

import { createLegendLayer, getLegendBox } from './legendLayer';
import { createNetworkLayer } from './networkLayer';
import type { Palette } from './palette';
import { createFadeGradient, drawStroke, type SceneLayer } from './svg';
import { createBaseMapLayers } from '../geo/baseMapLayers';
import { placeToponyms } from '../geo/placeToponyms';
import type { Geography } from '../geo/readGeography';
import { createToponymLayer } from '../geo/toponymLayer';
import { createOverviewGeometry, type Overview, SCHEMATIC_OVERVIEW } from '../labelling/overviews';
import type { MapLayout } from '../layout/mapLayout';
import type { NetworkGeometry } from '../layout/networkGeometry';
import { toPoint } from '../layout/pointGeometry';
import { roundCorners } from '../layout/roundCorners';
import { placeSymbolRows } from '../layout/stationSymbols';

const RIVER_WIDTH = 14;
const RIVER_FADE_LENGTH = 200;

/** Returns the layers of one drawing of a map, from bottom to top. */
export type Scene = (palette: Palette) => SceneLayer[];

/** Draws the river, which flows south to the edge of the map and fades out at both ends. */
function createRiverLayer(
  { river, cornerRadius, height }: MapLayout,
  palette: Palette,
): SceneLayer {
  if (!river) {
    return () => '';
  }
  const [[, sourceY]] = river;
  const fadeFraction = RIVER_FADE_LENGTH / (height - sourceY);
  const gradient = createFadeGradient(
    { id: 'river', gradientUnits: 'userSpaceOnUse', x2: 0, y1: sourceY, y2: height },
    fadeFraction,
    { ends: { 'stop-color': palette.background }, middle: { 'stop-color': palette.river } },
  );
  return () =>
    gradient +
    drawStroke(roundCorners(river.map(toPoint), cornerRadius), 'url(#river)', RIVER_WIDTH);
}

export function createSchematicScene(geometry: NetworkGeometry, transit: TransitTables): Scene {
  const drawing = {
    geometry,
    symbolRows: placeSymbolRows(geometry, transit),
    hasSharedCasing: false,
  };
  return (palette) => [
    createRiverLayer(geometry.layout, palette),
    createNetworkLayer(drawing, transit.lines, palette),
    createLegendLayer(geometry, transit, palette),
  ];
}

export function createSchematicOverviewScene(
  detailGeometry: NetworkGeometry,
  transit: TransitTables,
): Scene {
  const geometry = createOverviewGeometry(detailGeometry, transit, SCHEMATIC_OVERVIEW);
  return (palette) => [
    createRiverLayer(geometry.layout, palette),
    createNetworkLayer({ geometry, symbolRows: [], hasSharedCasing: true }, transit.lines, palette),
  ];
}

export function createGeoDetailScene(
  geometry: NetworkGeometry,
  transit: TransitTables,
  geography: Geography,
): Scene {
  const symbolRows = placeSymbolRows(geometry, transit);
  const toponyms = placeToponyms(geography, geometry, [
    getLegendBox(geometry.layout),
    ...symbolRows.map(({ box }) => box),
  ]);
  return (palette) => [
    ...createBaseMapLayers(geography, geometry.layout, palette),
    createNetworkLayer({ geometry, symbolRows, hasSharedCasing: false }, transit.lines, palette),
    createToponymLayer(toponyms, palette),
    createLegendLayer(geometry, transit, palette),
  ];
}

export function createGeoOverviewScene(
  detailGeometry: NetworkGeometry,
  transit: TransitTables,
  geography: Geography,
  overview: Overview,
): Scene {
  const geometry = createOverviewGeometry(detailGeometry, transit, overview);
  const toponyms = placeToponyms(geography, geometry, []);
  return (palette) => [
    ...createBaseMapLayers(geography, geometry.layout, palette),
    createNetworkLayer({ geometry, symbolRows: [], hasSharedCasing: true }, transit.lines, palette),
    createToponymLayer(toponyms, palette),
  ];
}
