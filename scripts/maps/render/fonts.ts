import { create as createFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';

export type FontWeight = 500 | 700;

const TEXT_FONT_PATHS: Record<FontWeight, string> = {
  500: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  700: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

export const FONT_PATHS = [
  ...Object.values(TEXT_FONT_PATHS),
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf'),
];

const TEXT_FONTS: Record<FontWeight, Font> = {
  500: createFont(readFileSync(TEXT_FONT_PATHS[500])) as Font,
  700: createFont(readFileSync(TEXT_FONT_PATHS[700])) as Font,
};

/** Returns the advance width, with kerning, of one line of `text` in Inter. */
export function measureTextWidth(text: string, fontSize: number, weight: FontWeight): number {
  const font = TEXT_FONTS[weight];
  return (font.layout(text).advanceWidth * fontSize) / font.unitsPerEm;
}
