import type { TextStyle } from 'react-native';

const lightColours = {
  background: '#F2EFE9',
  surface: '#FFFFFF',
  /** Fields and neutral controls on a surface. */
  fill: '#F3F1EC',
  border: 'rgba(60, 60, 67, 0.15)',
  text: '#1C1C1E',
  textSecondary: '#646468',
  accent: '#0066D6',
  accentFill: '#0066D6',
  accentTint: '#E8F1FC',
  onFill: '#FFFFFF',
  error: '#C5221F',
  errorFill: '#C5221F',
  errorTint: '#FCEAE8',
  warning: '#9E5A00',
  warningTint: '#FFF3DC',
  success: '#1E7A36',
  successTint: '#E6F4E9',
  /** Behind icon-only controls over the map. */
  glass: 'rgba(250, 250, 252, 0.82)',
  /** Behind text over the map. */
  glassOpaque: 'rgba(252, 252, 253, 0.97)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  toast: '#2C2C34',
  toastAction: '#8CC2FF',
};

export type ColourToken = keyof typeof lightColours;

const darkColours: Record<ColourToken, string> = {
  background: '#1C1C2E',
  surface: '#252538',
  fill: '#303046',
  border: 'rgba(120, 120, 140, 0.24)',
  text: '#F2F2F7',
  textSecondary: '#A0A0B8',
  accent: '#4FA4FF',
  accentFill: '#0066CC',
  accentTint: '#233252',
  onFill: '#FFFFFF',
  error: '#FF6961',
  errorFill: '#C5221F',
  errorTint: '#3D2432',
  warning: '#FF9F0A',
  warningTint: '#3A2F2A',
  success: '#30D158',
  successTint: '#1F3834',
  glass: 'rgba(52, 52, 72, 0.82)',
  glassOpaque: 'rgba(44, 44, 64, 0.97)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  toast: '#41415A',
  toastAction: '#8CC2FF',
};

export interface Theme {
  colourScheme: 'light' | 'dark';
  colours: Record<ColourToken, string>;
}

export const THEMES: Record<Theme['colourScheme'], Theme> = {
  light: { colourScheme: 'light', colours: lightColours },
  dark: { colourScheme: 'dark', colours: darkColours },
};

export type Tone = 'accent' | 'success' | 'warning' | 'error';

/** One family per weight: Android does not select a weight of a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  sectionHeader: {
    fontFamily: medium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  badgeLarge: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
} satisfies Record<string, TextStyle>;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADII = {
  badge: 6,
  tile: 8,
  control: 12,
  card: 16,
  panel: 22,
  sheet: 28,
  pill: 999,
} as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  low: '0 1px 3px rgba(0, 0, 0, 0.08)',
  medium: '0 2px 8px rgba(0, 0, 0, 0.14)',
  high: '0 4px 16px rgba(0, 0, 0, 0.18)',
} as const;

export const ICON_SIZES = { small: 16, medium: 20, large: 24, hero: 34 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content is centred in a column of this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;

/** Font scale limit for large titles, badges and controls over the map. Content has no limit. */
export const MAX_CHROME_FONT_SCALE = 1.4;
