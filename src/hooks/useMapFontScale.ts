import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/theme';

/** Returns the font scale of text that floats over the map. */
export function useMapFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
}
