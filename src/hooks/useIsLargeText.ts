import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '@/constants/theme';

/** Returns true when the system text size calls for stacking content that normally shares a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
