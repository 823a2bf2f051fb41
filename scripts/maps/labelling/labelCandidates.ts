import type { Box, Point } from '@/models/map';
import { clampValue } from '@/services/map/boxGeometry';

import { ALIGNMENT_RATIOS, type LayoutLabel } from '../layout/mapLayout';
import { LINE_HEIGHT_RATIO, type Marker } from '../layout/networkGeometry';
import { findNearestIndex, getMeanPoint, roundCoordinate } from '../layout/pointGeometry';
import { getSymbolRowCandidates } from '../layout/stationSymbols';
import type { FontWeight } from '../render/fonts';
import { getLabelWeight } from '../render/networkShapes';

const DIRECTION_COUNT = 32;
const MIN_WRAPPED_LENGTH = 8;

/** Distances between a marker and its label, as fractions of the font size. */
const GAP_RATIOS = [0.18, 0.32, 0.55];

const COSTS = { lineBreak: 0.8, gapStep: 1.5, vertical: 0.5, oblique: 0.6, symbolFallback: 0.7 };

export type TextMeasurer = (text: string, fontSize: number, weight: FontWeight) => number;

export interface LabelCandidate {
  label: LayoutLabel;
  /** The label's box, followed by the box of its symbols if it has any. */
  boxes: Box[];
  cost: number;
}

/** Breaks `name` at the space or hyphen nearest to its middle. A short name stays on one line. */
export function wrapName(name: string): string[] {
  const getLongestLength = (textLines: string[]): number =>
    Math.max(...textLines.map((text) => text.length));
  const separators = name.length < MIN_WRAPPED_LENGTH ? [] : [...name.matchAll(/ |(?<=\p{L})-/gu)];
  return separators
    .map(({ index }) => [name.slice(0, index + 1).trimEnd(), name.slice(index + 1)])
    .reduce(
      (best, textLines) =>
        getLongestLength(textLines) <= getLongestLength(best) ? textLines : best,
      [name],
    );
}

function getAlignment(direction: Point): LayoutLabel['align'] {
  if (Math.abs(direction.x) < 1 / DIRECTION_COUNT) {
    return 'middle';
  }
  return direction.x > 0 ? 'start' : 'end';
}

/** Returns a `w` by `h` box whose nearest edge or corner is `gap` from `marker` in `direction`. */
function positionBox(
  { axis, radius }: Marker,
  direction: Point,
  gap: number,
  w: number,
  h: number,
): Box {
  const offsetPoint = ({ x, y }: Point): Point => ({
    x: x + direction.x * (radius + gap),
    y: y + direction.y * (radius + gap),
  });
  const contact = offsetPoint(axis[findNearestIndex(axis, offsetPoint(getMeanPoint(axis)))]);
  const x = contact.x - w * ALIGNMENT_RATIOS[getAlignment(direction)];
  const y = contact.y + (h * (clampValue(direction.y * Math.SQRT2, -1, 1) - 1)) / 2;
  return { x: roundCoordinate(x), y: roundCoordinate(y), w, h };
}

/** Returns the positions of a station's label around `marker`, each with its aesthetic cost. */
export function createLabelCandidates(
  marker: Marker,
  fontSize: number,
  symbolCount: number,
  measureTextWidth: TextMeasurer,
): LabelCandidate[] {
  const { name } = marker.station;
  const directions = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });
  const candidates = [...new Set([name, wrapName(name).join('\n')])].flatMap((text, breakCount) => {
    const widths = text
      .split('\n')
      .map((textLine) => measureTextWidth(textLine, fontSize, getLabelWeight(marker)));
    const w = Math.ceil(Math.max(...widths));
    const h = Math.round(widths.length * fontSize * LINE_HEIGHT_RATIO);
    return directions.flatMap((direction) =>
      GAP_RATIOS.map((gapRatio, gapIndex) => {
        const box = positionBox(marker, direction, gapRatio * fontSize, w, h);
        const cost =
          breakCount * COSTS.lineBreak +
          gapIndex * COSTS.gapStep +
          Math.abs(direction.y) * COSTS.vertical +
          Math.abs(direction.x * direction.y) * COSTS.oblique;
        return {
          label: { text, align: getAlignment(direction), box },
          boxes: [box],
          cost: roundCoordinate(cost),
        };
      }),
    );
  });
  if (symbolCount === 0) {
    return candidates;
  }
  return candidates.flatMap(({ label, cost }) =>
    getSymbolRowCandidates(label, marker.axis[0], symbolCount).map((symbolBox, rank) => ({
      label,
      boxes: [label.box, symbolBox],
      cost: cost + rank * COSTS.symbolFallback,
    })),
  );
}
