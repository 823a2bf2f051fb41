import type { TransitTables } from '@/models/dataset';

import { createLegendLayer, getLegendBox } from './legendLayer';
import { createNetworkLayer } from './networkLayer';
import type { Palette } from './palette';
import { createElement, drawStroke, type SceneLayer } from './svg';
import { createBaseMapLayers } from '../geo/baseMapLayers';
import { createOverviewGeometry, type Overview } from '../geo/overviews';
import { placeToponyms } from '../geo/placeToponyms';
import type { Geography } from '../geo/readGeography';
import { createToponymLayer } from '../geo/toponymLayer';
import type { MapLayout } from '../layout/mapLayout';
import type { NetworkGeometry } from '../layout/networkGeometry';
import { toPoint } from '../layout/polyline';
import { roundCorners } from '../layout/roundCorners';
import { placeSymbolRows } from '../layout/stationSymbols';

const RIVER_WIDTH = 14;
const RIVER_FADE_LENGTH = 200;

/** Returns the layers of one drawing of a map, from bottom to top. */
export type Scene = (palette: Palette) => SceneLayer[];

/** Draws the river, which fades out towards the bottom edge of the map. */
function createRiverLayer(
  { river = [], cornerRadius, height }: MapLayout,
  palette: Palette,
): SceneLayer {
  const stops = [palette.river, palette.background].map((colour, offset) =>
    createElement('stop', { offset, 'stop-color': colour }),
  );
  const gradient = createElement(
    'linearGradient',
    {
      id: 'river',
      gradientUnits: 'userSpaceOnUse',
      x2: 0,
      y1: height - RIVER_FADE_LENGTH,
      y2: height,
    },
    stops.join(''),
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
