import { expandBox } from '@/services/map/boxGeometry';

import { getCanvasBox, type MapLayout } from '../layout/mapLayout';
import { containsBox } from '../layout/polyline';
import type { Palette } from '../render/palette';
import { createElement, drawBox, type SceneLayer, type SvgAttributes } from '../render/svg';

const EDGE_FADE_WIDTH = 220;

/** Fades the layers below into the background colour, which surrounds the map on screen. */
export function createEdgeFadeLayer(layout: MapLayout, { background }: Palette): SceneLayer {
  const canvas = getCanvasBox(layout);
  const drawFade = (id: string, length: number, direction: SvgAttributes): string => {
    const stops = [0, EDGE_FADE_WIDTH / length, 1 - EDGE_FADE_WIDTH / length, 1].map((offset) =>
      createElement('stop', {
        offset,
        'stop-color': background,
        'stop-opacity': Number.isInteger(offset) ? 1 : 0,
      }),
    );
    return (
      createElement('linearGradient', { id, ...direction }, stops.join('')) +
      drawBox(canvas, { fill: `url(#${id})` })
    );
  };
  const markup =
    drawFade('horizontal', canvas.w, { x2: 1, y2: 0 }) +
    drawFade('vertical', canvas.h, { x2: 0, y2: 1 });
  const interior = expandBox(canvas, -EDGE_FADE_WIDTH);
  return (viewBox) => (containsBox(interior, viewBox) ? '' : markup);
}
