import { expandBox } from '@/services/map/boxGeometry';

import { getCanvasBox, type MapLayout } from '../layout/mapLayout';
import { containsBox } from '../layout/pointGeometry';
import type { Palette } from '../render/palette';
import { createFadeGradient, drawBox, type SceneLayer, type SvgAttributes } from '../render/svg';

const EDGE_FADE_WIDTH = 320;

/** Fades the layers below into the background colour, which surrounds the map on screen. */
export function createEdgeFadeLayer(layout: MapLayout, { background }: Palette): SceneLayer {
  const canvas = getCanvasBox(layout);
  const ends = { 'stop-color': background };
  const middle = { ...ends, 'stop-opacity': 0 };
  const drawFade = (id: string, length: number, direction: SvgAttributes): string =>
    createFadeGradient({ id, ...direction }, EDGE_FADE_WIDTH / length, { ends, middle }) +
    drawBox(canvas, { fill: `url(#${id})` });
  const markup =
    drawFade('horizontal', canvas.w, { x2: 1, y2: 0 }) +
    drawFade('vertical', canvas.h, { x2: 0, y2: 1 });
  const interior = expandBox(canvas, -EDGE_FADE_WIDTH);
  return (viewBox) => (containsBox(interior, viewBox) ? '' : markup);
}
