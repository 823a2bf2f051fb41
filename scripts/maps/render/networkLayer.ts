import type { Line } from '@/models/line';
import { getRequiredValue, indexById } from '@/utils/collections';

import {
  drawBadge,
  drawCorridor,
  drawLabel,
  drawLine,
  drawLineCasing,
  drawMarker,
  drawSymbols,
  getLabelWeight,
} from './networkShapes';
import type { Palette } from './palette';
import { joinVisibleFragments, type SceneLayer, type SvgFragment } from './svg';
import type { NetworkGeometry } from '../layout/networkGeometry';
import { toPoint } from '../layout/pointGeometry';
import type { SymbolRow } from '../layout/stationSymbols';

export interface NetworkDrawing {
  geometry: NetworkGeometry;
  symbolRows: readonly SymbolRow[];
  /** Draws every casing under every line, so that no wide casing hides a parallel line. */
  hasSharedCasing: boolean;
}

function drawLines(
  { geometry: { layout, lines }, hasSharedCasing }: NetworkDrawing,
  palette: Palette,
): string[] {
  const casings = lines.map((line) => drawLineCasing(line, layout.strokeWidth, palette));
  const strokes = lines.map((line) => drawLine(line, layout.strokeWidth, palette));
  return hasSharedCasing
    ? [...casings, ...strokes]
    : strokes.map((stroke, index) => casings[index] + stroke);
}

function drawBadges({ layout, lines }: NetworkGeometry, palette: Palette): string[] {
  return lines.flatMap(({ shortName, colour }) =>
    layout.lineBadges
      .filter((badge) => badge.lineId === shortName)
      .map((badge) => drawBadge(badge, colour, layout.fontSize, palette)),
  );
}

function createLabelFragments(
  { layout, markers }: NetworkGeometry,
  palette: Palette,
): SvgFragment[] {
  return markers
    .filter(({ station }) => station.id in layout.labels)
    .map((marker) => {
      const label = layout.labels[marker.station.id];
      return {
        box: label.box,
        content: drawLabel(label, layout.fontSize, getLabelWeight(marker), palette),
      };
    });
}

/** Draws the lines, corridors, markers, badges, labels and symbols of any style. */
export function createNetworkLayer(
  drawing: NetworkDrawing,
  lines: readonly Line[],
  palette: Palette,
): SceneLayer {
  const { geometry, symbolRows } = drawing;
  const { layout, markers } = geometry;
  const linesById = indexById(lines);
  const shapes = [
    ...drawLines(drawing, palette),
    ...layout.corridors.map(({ points }) =>
      drawCorridor(points.map(toPoint), layout.strokeWidth, palette),
    ),
    ...[...markers]
      .sort((first, second) => first.radius - second.radius)
      .map((marker) => {
        const { colour } = getRequiredValue(linesById, marker.station.lineIds[0], 'line');
        return drawMarker(marker, colour, palette);
      }),
    ...drawBadges(geometry, palette),
  ].join('');
  const texts = [
    ...createLabelFragments(geometry, palette),
    ...symbolRows.map(({ kinds, box }) => ({ box, content: drawSymbols(kinds, box, palette) })),
  ];
  return (viewBox) => shapes + joinVisibleFragments(texts, viewBox, layout.fontSize);
}
