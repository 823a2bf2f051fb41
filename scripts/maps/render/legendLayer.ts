import type { TransitTables } from '@/models/dataset';
import type { Box, Point } from '@/models/map';
import { getRequiredValue, indexById } from '@/utils/collections';

import {
  CAP_HEIGHT_RATIO,
  drawBadge,
  drawCorridor,
  drawLine,
  drawMarker,
  drawSymbols,
} from './networkShapes';
import type { Palette } from './palette';
import {
  createElement,
  drawBox,
  drawStroke,
  drawText,
  joinVisibleFragments,
  type SceneLayer,
} from './svg';
import type { MapLayout } from '../layout/mapLayout';
import { BASE_FONT_SIZE, type DrawnLine, type NetworkGeometry } from '../layout/networkGeometry';
import { SYMBOL_SIZE, type SymbolKind } from '../layout/stationSymbols';

const WIDTH = 556;
const PADDING = 24;
const HEADER_HEIGHT = 68;
const CORNER_RADIUS = 18;
const TITLE_FONT_SIZE = 22;
const FONT_SIZE = 12.5;
const LINE_ROW_HEIGHT = 24;
const SAMPLE_WIDTH = 44;
const TEXT_OFFSET = 32;
const KEY_COLUMN_X = 344;
const SYMBOL_SCALE = 1.5;
const SAMPLE_COLOUR = '#8E8E99';

/** `sample` is markup centred on the origin. */
type KeyEntry = [sample: string, spanish: string, english: string];

export function getLegendBox({ legend, lines }: MapLayout): Box {
  return {
    ...legend,
    w: WIDTH,
    h: HEADER_HEIGHT + Object.keys(lines).length * LINE_ROW_HEIGHT + PADDING,
  };
}

function translateMarkup({ x, y }: Point, markup: string): string {
  return createElement('g', { transform: `translate(${x} ${y})` }, markup);
}

function drawRowText(text: string, centreY: number, fill: string): string {
  const y = centreY + (FONT_SIZE * CAP_HEIGHT_RATIO) / 2;
  return drawText(text, { x: TEXT_OFFSET, y, fill, 'font-size': FONT_SIZE });
}

function describeLine({ nodes }: DrawnLine, { stations }: TransitTables): string {
  const [first, last] = [nodes[0], nodes[nodes.length - 1]].map(
    ({ stationId }) => getRequiredValue(indexById(stations), stationId, 'station').name,
  );
  return first === last ? 'Circular' : `${first} – ${last}`;
}

function createKeyEntries(layout: MapLayout, palette: Palette): KeyEntry[] {
  const createAxis = (length: number): [Point, Point] => [
    { x: -length / 2, y: 0 },
    { x: length / 2, y: 0 },
  ];
  const drawTrack = (shortName: string): string =>
    drawLine(
      { shortName, colour: SAMPLE_COLOUR, nodes: createAxis(SAMPLE_WIDTH - layout.strokeWidth) },
      layout.strokeWidth,
      palette,
    );
  const drawStation = (axis: [Point, Point], isInterchange: boolean): string => {
    const radius = isInterchange ? layout.interchangeRadius : layout.stopRadius;
    return drawMarker({ axis, radius, isInterchange }, SAMPLE_COLOUR, palette);
  };
  const drawSymbol = (kind: SymbolKind): string =>
    createElement(
      'g',
      { transform: `scale(${SYMBOL_SCALE})` },
      drawSymbols([kind], { x: -SYMBOL_SIZE / 2, y: -SYMBOL_SIZE / 2 }, palette),
    );
  const corridorAxis = createAxis(SAMPLE_WIDTH - 1.5 * layout.interchangeRadius);
  const corridor =
    drawCorridor(corridorAxis, layout.strokeWidth, palette) +
    corridorAxis.map((end) => drawStation([end, end], true)).join('');
  return [
    [drawTrack('') + drawStation(createAxis(0), false), 'Estación', 'Station'],
    [drawTrack('') + drawStation(createAxis(0), true), 'Transbordo', 'Change of line or train'],
    [corridor, 'Pasillo de conexión', 'Connecting corridor'],
    [drawTrack('ML'), 'Metro Ligero', 'Light rail'],
    [drawSymbol('step_free'), 'Estación accesible', 'Step-free station'],
    [drawSymbol('rail'), 'Cercanías', 'Commuter rail'],
    [drawSymbol('airport'), 'Aeropuerto', 'Airport'],
  ];
}

/** Draws the list of lines and the key to the symbols, in Spanish and English. */
export function createLegendLayer(
  { layout, lines }: NetworkGeometry,
  transit: TransitTables,
  mapPalette: Palette,
): SceneLayer {
  const palette = { ...mapPalette, casing: mapPalette.surface };
  const box = getLegendBox(layout);
  const drawColumn = (x: number, rows: string[]): string => {
    const rowHeight = (lines.length * LINE_ROW_HEIGHT) / rows.length;
    return rows
      .map((row, index) =>
        translateMarkup(
          { x: x + SAMPLE_WIDTH / 2, y: HEADER_HEIGHT + (index + 0.5) * rowHeight },
          row,
        ),
      )
      .join('');
  };
  const lineRows = lines.map(
    (line) =>
      drawBadge({ lineId: line.shortName, x: 0, y: 0 }, line.colour, BASE_FONT_SIZE, palette) +
      drawRowText(describeLine(line, transit), 0, palette.text),
  );
  const keyRows = createKeyEntries(layout, palette).map(
    ([sample, spanish, english]) =>
      sample +
      drawRowText(spanish, -FONT_SIZE * 0.65, palette.text) +
      drawRowText(english, FONT_SIZE * 0.65, palette.secondaryText),
  );
  const title = createElement(
    'text',
    {
      x: PADDING,
      y: PADDING + TITLE_FONT_SIZE,
      'font-size': TITLE_FONT_SIZE,
      fill: palette.secondaryText,
    },
    `${createElement('tspan', { 'font-weight': 700, fill: palette.text }, 'Leyenda')} · Key`,
  );
  const dividerX = KEY_COLUMN_X - PADDING / 1.5;
  const divider = drawStroke(
    [
      { x: dividerX, y: HEADER_HEIGHT },
      { x: dividerX, y: box.h - PADDING },
    ],
    palette.border,
    1,
  );
  const content =
    drawBox(box, { rx: CORNER_RADIUS, fill: palette.surface, stroke: palette.border }) +
    translateMarkup(
      box,
      title + drawColumn(PADDING - 4, lineRows) + divider + drawColumn(KEY_COLUMN_X, keyRows),
    );
  return (viewBox) => joinVisibleFragments([{ box, content }], viewBox, 1);
}
