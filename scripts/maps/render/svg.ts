import type { Box, Point } from '@/models/map';
import { expandBox, getBoundingBox, intersectBoxes } from '@/services/map/boxGeometry';

export type SvgAttributes = Record<string, string | number>;

/** Returns the SVG markup of the layer's content that intersects `viewBox`. */
export type SceneLayer = (viewBox: Box) => string;

/** Markup or path data, with the bounds by which it is culled. */
export interface SvgFragment {
  box: Box;
  content: string;
}

export function createElement(tag: string, attributes: SvgAttributes, content = ''): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tag} ${pairs.join(' ')}>${content}</${tag}>`;
}

export function drawText(text: string, attributes: SvgAttributes): string {
  return createElement('text', attributes, text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
}

export function getHaloAttributes(colour: string, fontSize: number): SvgAttributes {
  return { stroke: colour, 'stroke-width': fontSize / 4, 'paint-order': 'stroke' };
}

export function drawBox({ x, y, w, h }: Box, attributes: SvgAttributes): string {
  return createElement('rect', { x, y, width: w, height: h, ...attributes });
}

function formatPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function drawStroke(points: readonly Point[], colour: string, width: number): string {
  return createElement('path', {
    d: formatPathData(points),
    stroke: colour,
    'stroke-width': width,
  });
}

/** Returns a linear gradient that blends from `middle` to `ends` over `fadeFraction` at each end. */
export function createFadeGradient(
  attributes: SvgAttributes,
  fadeFraction: number,
  { ends, middle }: Record<'ends' | 'middle', SvgAttributes>,
): string {
  const stops = [
    { offset: 0, ...ends },
    { offset: fadeFraction, ...middle },
    { offset: 1 - fadeFraction, ...middle },
    { offset: 1, ...ends },
  ];
  return createElement(
    'linearGradient',
    attributes,
    stops.map((stop) => createElement('stop', stop)).join(''),
  );
}

export function createPathFragment(points: readonly Point[]): SvgFragment {
  return { box: getBoundingBox(points), content: formatPathData(points) };
}

/** Concatenates the fragments that lie within `margin` of `viewBox`. */
export function joinVisibleFragments(
  fragments: readonly SvgFragment[],
  viewBox: Box,
  margin: number,
): string {
  return fragments
    .filter(({ box }) => intersectBoxes(expandBox(box, margin), viewBox))
    .map(({ content }) => content)
    .join('');
}

/** Returns an SVG document of the area `viewBox` of `layers`, sized at `pixelsPerUnit`. */
export function createSvgDocument(
  layers: readonly SceneLayer[],
  viewBox: Box,
  pixelsPerUnit: number,
): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: Math.round(viewBox.w * pixelsPerUnit),
    height: Math.round(viewBox.h * pixelsPerUnit),
    viewBox: `${viewBox.x} ${viewBox.y} ${viewBox.w} ${viewBox.h}`,
    preserveAspectRatio: 'none',
    fill: 'none',
    'font-family': 'Inter',
    'font-weight': 500,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return createElement('svg', attributes, layers.map((drawLayer) => drawLayer(viewBox)).join(''));
}
