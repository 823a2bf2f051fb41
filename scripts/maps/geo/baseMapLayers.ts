import { createEdgeFadeLayer } from './edgeFadeLayer';
import { type Geography, selectFeatures } from './readGeography';
import type { MapLayout } from '../layout/mapLayout';
import { BASE_FONT_SIZE } from '../layout/networkGeometry';
import type { Palette } from '../render/palette';
import {
  createElement,
  createPathFragment,
  joinVisibleFragments,
  type SceneLayer,
  type SvgAttributes,
} from '../render/svg';

/** Strokes widen more slowly than labels grow, so that roads stay thin in an overview. */
const STROKE_GROWTH_EXPONENT = 0.45;

interface FeatureStyle {
  layer: keyof Geography;
  /** Every feature of the layer when omitted. */
  classes?: string[];
  light: string;
  dark: string;
  /** Stroke width at the most detailed level. The features are filled when omitted. */
  width?: number;
  /** The features are hidden in overviews whose label font size exceeds this value. */
  maxFontSize?: number;
}

/** In draw order. */
// prettier-ignore
const FEATURE_STYLES: readonly FeatureStyle[] = [
  { layer: 'built_up_areas', light: '#E9E5DE', dark: '#222235' },
  { layer: 'airports', classes: ['aerodrome'], light: '#E7E7EA', dark: '#22243A' },
  { layer: 'green_areas', classes: ['scrub', 'grass'], light: '#E6EBDA', dark: '#1D2630' },
  { layer: 'green_areas', classes: ['forest', 'golf_course', 'cemetery'], light: '#D9E6CC', dark: '#1D2E31' },
  { layer: 'green_areas', classes: ['park'], light: '#D2E5C3', dark: '#1E3433' },
  { layer: 'water_areas', light: '#B5D6EC', dark: '#21405F' },
  { layer: 'rivers', light: '#B5D6EC', dark: '#21405F', width: 4.5 },
  { layer: 'airports', classes: ['apron'], light: '#DADAE0', dark: '#2C2E46' },
  { layer: 'airports', classes: ['taxiway'], light: '#DADAE0', dark: '#2C2E46', width: 3, maxFontSize: 50 },
  { layer: 'airports', classes: ['runway'], light: '#C6C7D0', dark: '#3E415C', width: 9 },
  { layer: 'streets', light: '#FAF9F6', dark: '#2D2D43', width: 1.6, maxFontSize: 30 },
  { layer: 'railways', classes: ['rail'], light: '#CFCBC6', dark: '#37374C', width: 0.9, maxFontSize: 50 },
  { layer: 'main_roads', classes: ['tertiary'], light: '#FDFCFA', dark: '#313148', width: 2.4, maxFontSize: 50 },
  { layer: 'main_roads', classes: ['secondary', 'primary', 'trunk'], light: '#FFFFFF', dark: '#36364E', width: 3.2, maxFontSize: 100 },
  { layer: 'main_roads', classes: ['motorway'], light: '#DDD5C6', dark: '#3C3C55', width: 4 },
];

function createFeatureLayer(
  style: FeatureStyle,
  geography: Geography,
  fontSize: number,
  palette: Palette,
): SceneLayer {
  const features = selectFeatures(geography[style.layer], style.classes);
  const colour = style[palette.colourScheme];
  const width = (style.width ?? 0) * (fontSize / BASE_FONT_SIZE) ** STROKE_GROWTH_EXPONENT;
  const createLayer = (isRamp: boolean): SceneLayer => {
    const fragments = features
      .filter(({ properties }) => Boolean(properties.ramp) === isRamp)
      .flatMap(({ parts }) => parts.map(createPathFragment));
    const paint: SvgAttributes =
      width > 0
        ? { stroke: colour, 'stroke-width': isRamp ? width / 2 : width }
        : { fill: colour, 'fill-rule': 'evenodd' };
    return (viewBox) =>
      createElement('path', { d: joinVisibleFragments(fragments, viewBox, width), ...paint });
  };
  const layers = [createLayer(true), createLayer(false)];
  return (viewBox) => layers.map((drawLayer) => drawLayer(viewBox)).join('');
}

/** Returns the land cover, water and road layers, generalised for the font size of `layout`. */
export function createBaseMapLayers(
  geography: Geography,
  layout: MapLayout,
  palette: Palette,
): SceneLayer[] {
  const styles = FEATURE_STYLES.filter(
    ({ maxFontSize = Infinity }) => layout.fontSize <= maxFontSize,
  );
  return [
    ...styles.map((style) => createFeatureLayer(style, geography, layout.fontSize, palette)),
    createEdgeFadeLayer(layout, palette),
  ];
}
