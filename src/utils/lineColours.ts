import { getContrastRatio, MIN_TEXT_CONTRAST, parseHexColour } from './contrast';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const WHITE_LINE_INK = '#005AA9';

/** Darkening by this factor keeps a line's colour recognisable. */
const SHADE_FACTOR = 0.94;

interface LineColours {
  /** Badge background. */
  fill: string;
  /** Badge text, at `MIN_TEXT_CONTRAST` or more against `fill`. */
  text: string;
  /** Badge border. Set only for a white line. */
  outline: string | null;
  /** Rails and strokes. */
  stroke: string;
}

/** Rounds the red, green and blue `channels` (0 to 255) to a `#rrggbb` colour. */
export function formatHexColour(channels: readonly number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

function shadeColour(colour: string): string {
  return formatHexColour(parseHexColour(colour).map((channel) => channel * SHADE_FACTOR));
}

/** Derives legible drawing colours from a line's `#RRGGBB` colour, preferring white text. */
export function getLineColours(colour: string): LineColours {
  if (colour.toUpperCase() === WHITE) {
    return { fill: WHITE, text: WHITE_LINE_INK, outline: WHITE_LINE_INK, stroke: WHITE_LINE_INK };
  }
  const darkFill = [colour, shadeColour(colour)].find(
    (fill) => getContrastRatio(fill, WHITE) >= MIN_TEXT_CONTRAST,
  );
  return {
    fill: darkFill ?? colour,
    text: darkFill ? WHITE : BLACK,
    outline: null,
    stroke: colour,
  };
}
