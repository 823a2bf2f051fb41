import type { Point } from '@/models/map';
import { getLineColours } from '@/utils/lineColours';

import type { FontWeight } from './fonts';
import { getStrokeColour, type Palette } from './palette';
import { drawBox, drawStroke, drawText, getHaloAttributes } from './svg';
import { ALIGNMENT_RATIOS, type LayoutBadge, type LayoutLabel } from '../layout/mapLayout';
import {
  BASE_FONT_SIZE,
  type DrawnLine,
  getBadgeBox,
  LINE_HEIGHT_RATIO,
  type Marker,
} from '../layout/networkGeometry';
import { SYMBOL_PITCH, SYMBOL_SIZE, type SymbolKind } from '../layout/stationSymbols';

const LIGHT_RAIL_PREFIX = 'ML';

/** Widths as fractions of the line width. */
const WIDTH_RATIOS = {
  casing: 10 / 7,
  whiteLineCore: 0.55,
  lightRailStripe: 0.28,
  corridor: 8 / 7,
  corridorCore: 0.52,
};

/** Outline widths as fractions of the marker radius. */
const OUTLINE_RATIOS = { stop: 0.38, interchange: 0.25 };

/** Lengths as fractions of the label font size. */
const FONT_RATIOS = { firstBaseline: 13 / 14, badgeFont: 13 / 14, badgeCorner: 5 / 14 };
export const CAP_HEIGHT_RATIO = 0.727;

const BADGE_OUTLINE_WIDTH = 1.5;
const SYMBOL_CORNER_RADIUS = 3;

/** Material Icons code points. A glyph with a positive `inset` is drawn in white on a filled square. */
const SYMBOL_STYLES = {
  step_free: { glyph: '\uE914', colourKey: 'stepFree', inset: -1 },
  rail: { glyph: '\uE570', colourKey: 'rail', inset: 1 },
  airport: { glyph: '\uE539', colourKey: 'airport', inset: 1 },
} as const;

export function drawLineCasing({ nodes }: DrawnLine, width: number, palette: Palette): string {
  return drawStroke(nodes, palette.casing, width * WIDTH_RATIOS.casing);
}

export function drawLine(
  { shortName, colour, nodes }: DrawnLine,
  width: number,
  palette: Palette,
): string {
  const stroke = drawStroke(nodes, getStrokeColour(colour, palette), width);
  if (getLineColours(colour).outline) {
    return stroke + drawStroke(nodes, colour, width * WIDTH_RATIOS.whiteLineCore);
  }
  if (shortName.startsWith(LIGHT_RAIL_PREFIX)) {
    return stroke + drawStroke(nodes, palette.casing, width * WIDTH_RATIOS.lightRailStripe);
  }
  return stroke;
}

export function drawCorridor(
  points: readonly Point[],
  lineWidth: number,
  palette: Palette,
): string {
  return (
    drawStroke(points, palette.text, lineWidth * WIDTH_RATIOS.corridor) +
    drawStroke(points, palette.casing, lineWidth * WIDTH_RATIOS.corridorCore)
  );
}

export function drawMarker(
  { axis, radius, isInterchange }: Omit<Marker, 'station'>,
  lineColour: string,
  palette: Palette,
): string {
  const outline = isInterchange ? palette.interchangeOutline : getStrokeColour(lineColour, palette);
  const innerRadius = radius * (1 - OUTLINE_RATIOS[isInterchange ? 'interchange' : 'stop']);
  return (
    drawStroke(axis, outline, 2 * radius) + drawStroke(axis, palette.markerFill, 2 * innerRadius)
  );
}

export function getLabelWeight({ isInterchange }: Marker): FontWeight {
  return isInterchange ? 700 : 500;
}

export function drawLabel(
  { text, align, box }: LayoutLabel,
  fontSize: number,
  weight: FontWeight,
  palette: Palette,
): string {
  const attributes = {
    x: box.x + box.w * ALIGNMENT_RATIOS[align],
    fill: palette.text,
    'font-size': fontSize,
    'font-weight': weight,
    'text-anchor': align,
    ...getHaloAttributes(palette.casing, fontSize),
  };
  return text
    .split('\n')
    .map((textLine, index) => {
      const y = box.y + fontSize * (FONT_RATIOS.firstBaseline + index * LINE_HEIGHT_RATIO);
      return drawText(textLine, { ...attributes, y });
    })
    .join('');
}

export function drawBadge(
  badge: LayoutBadge,
  lineColour: string,
  fontSize: number,
  palette: Palette,
): string {
  const { fill, text, outline } = getLineColours(lineColour);
  const badgeFontSize = fontSize * FONT_RATIOS.badgeFont;
  return (
    drawBox(getBadgeBox(badge, fontSize), {
      rx: fontSize * FONT_RATIOS.badgeCorner,
      fill,
      stroke: outline ?? palette.casing,
      'stroke-width': (BADGE_OUTLINE_WIDTH * fontSize) / BASE_FONT_SIZE,
    }) +
    drawText(badge.lineId, {
      x: badge.x,
      y: badge.y + (badgeFontSize * CAP_HEIGHT_RATIO) / 2,
      fill: text,
      'font-size': badgeFontSize,
      'font-weight': 700,
      'text-anchor': 'middle',
    })
  );
}

/** Draws `kinds` from left to right, starting at the top left corner `origin`. */
export function drawSymbols(kinds: readonly SymbolKind[], origin: Point, palette: Palette): string {
  return kinds
    .map((kind, index) => {
      const { glyph, colourKey, inset } = SYMBOL_STYLES[kind];
      const box = {
        x: origin.x + index * SYMBOL_PITCH,
        y: origin.y,
        w: SYMBOL_SIZE,
        h: SYMBOL_SIZE,
      };
      const attributes = {
        x: box.x + inset,
        y: box.y + box.h - inset,
        'font-family': 'Material Icons',
        'font-size': SYMBOL_SIZE - 2 * inset,
      };
      return inset > 0
        ? drawBox(box, { rx: SYMBOL_CORNER_RADIUS, fill: palette[colourKey] }) +
            drawText(glyph, { ...attributes, fill: 'white' })
        : drawText(glyph, {
            ...attributes,
            fill: palette[colourKey],
            ...getHaloAttributes(palette.casing, SYMBOL_SIZE),
          });
    })
    .join('');
}
