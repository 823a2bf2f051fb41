import type { Geography } from './readGeography';
import type { FontWeight } from '../render/fonts';

export interface ToponymStyle {
  layer: keyof Geography;
  classes?: string[];
  nameProperty: 'name' | 'ref';
  isAlongPath: boolean;
  isUpperCase: boolean;
  /** The name may cover one metro line. */
  canCoverLine?: boolean;
  weight: FontWeight;
  /** Font size as a fraction of the station label font size. */
  sizeRatio: number;
  /** Letter spacing as a fraction of the toponym's font size. */
  trackingRatio: number;
  /** The names appear at the levels whose station label font size lies in this range. */
  minFontSize?: number;
  maxFontSize: number;
  light: string;
  dark: string;
}

const AREA = {
  nameProperty: 'name',
  isAlongPath: false,
  isUpperCase: true,
  weight: 500,
  trackingRatio: 0.1,
} as const;
const PATH = {
  nameProperty: 'name',
  isAlongPath: true,
  isUpperCase: false,
  weight: 500,
  trackingRatio: 0.01,
} as const;
const NEUTRAL = { light: '#6F6A62', dark: '#9494AB' };
const TOWN: ToponymStyle = {
  ...AREA,
  layer: 'place_labels',
  classes: ['city', 'town'],
  weight: 700,
  trackingRatio: 0.04,
  sizeRatio: 0.84,
  maxFontSize: Infinity,
  light: '#6E6961',
  dark: '#9C9CB2',
};

/** In order of placement priority. */
// prettier-ignore
export const TOPONYM_STYLES: readonly ToponymStyle[] = [
  { ...TOWN, trackingRatio: 0.1, sizeRatio: 1.05, maxFontSize: 30 },
  TOWN,
  { ...TOWN, classes: ['city'], canCoverLine: true, minFontSize: 100 },
  { ...AREA, ...NEUTRAL, layer: 'place_labels', classes: ['suburb', 'village'], sizeRatio: 0.8, maxFontSize: 50 },
  { ...PATH, layer: 'rivers', trackingRatio: 0.06, sizeRatio: 0.8, maxFontSize: 50, light: '#3F7AA3', dark: '#6FA3CF' },
  { ...PATH, layer: 'landmarks', classes: ['park'], isAlongPath: false, sizeRatio: 0.78, maxFontSize: 30, light: '#4F7A45', dark: '#6FA58C' },
  { ...PATH, ...NEUTRAL, layer: 'road_labels', classes: ['motorway'], nameProperty: 'ref', sizeRatio: 0.72, maxFontSize: 30 },
  { ...PATH, ...NEUTRAL, layer: 'road_labels', classes: ['trunk', 'primary', 'secondary'], sizeRatio: 0.7, maxFontSize: 14 },
];
