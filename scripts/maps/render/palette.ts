import type { MapStyleId } from '@/models/map';
import { getMapStrokeColour } from '@/services/map/strokeColour';

export const COLOUR_SCHEMES = ['light', 'dark'] as const;
export type ColourScheme = (typeof COLOUR_SCHEMES)[number];

export interface Palette {
  colourScheme: ColourScheme;
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  /** Casing of lines and halo of labels. */
  casing: string;
  markerFill: string;
  interchangeOutline: string;
  river: string;
  stepFree: string;
  rail: string;
  airport: string;
}

const PALETTES: Record<ColourScheme, Palette> = {
  light: {
    colourScheme: 'light',
    background: '#FFFFFF',
    surface: '#FFFFFF',
    border: '#D9D6D0',
    text: '#1C1C1E',
    secondaryText: '#66666C',
    casing: '#FFFFFF',
    markerFill: '#FFFFFF',
    interchangeOutline: '#1C1C1E',
    river: '#D5EAF7',
    stepFree: '#1768C4',
    rail: '#C8102E',
    airport: '#33415C',
  },
  dark: {
    colourScheme: 'dark',
    background: '#1C1C2E',
    surface: '#252538',
    border: '#3C3C52',
    text: '#F2F2F7',
    secondaryText: '#A9A9BA',
    casing: '#1C1C2E',
    markerFill: '#F2F2F7',
    interchangeOutline: '#0E0E18',
    river: '#213552',
    stepFree: '#7DB8FF',
    rail: '#E0354E',
    airport: '#5E7099',
  },
};

const LIGHT_LAND_COLOUR = '#F2EFE9';

export function getPalette(styleId: MapStyleId, colourScheme: ColourScheme): Palette {
  const isLightLand = styleId === 'geo' && colourScheme === 'light';
  return isLightLand
    ? { ...PALETTES.light, background: LIGHT_LAND_COLOUR }
    : PALETTES[colourScheme];
}

export function getStrokeColour(lineColour: string, { colourScheme, background }: Palette): string {
  return getMapStrokeColour(lineColour, colourScheme, background);
}
