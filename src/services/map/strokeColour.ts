import type { Theme } from '@/constants/theme';
import { getContrastRatio, parseHexColour } from '@/utils/contrast';
import { formatHexColour, getLineColours } from '@/utils/lineColours';

const MIN_DARK_STROKE_CONTRAST = 3.2;
const BRIGHTNESS_FACTOR = 1.06;
const BRIGHTNESS_OFFSET = 5;
const MAX_CHANNEL_VALUE = 255;

function brightenColour(colour: string): string {
  return formatHexColour(
    parseHexColour(colour).map((channel) =>
      Math.min(channel * BRIGHTNESS_FACTOR + BRIGHTNESS_OFFSET, MAX_CHANNEL_VALUE),
    ),
  );
}

/** Returns a line's colour on the map, brightened until it stands out on a dark background. */
export function getMapStrokeColour(
  lineColour: string,
  colourScheme: Theme['colourScheme'],
  backgroundColour: string,
): string {
  let { stroke } = getLineColours(lineColour);
  while (
    colourScheme === 'dark' &&
    getContrastRatio(stroke, backgroundColour) < MIN_DARK_STROKE_CONTRAST
  ) {
    stroke = brightenColour(stroke);
  }
  return stroke;
}
