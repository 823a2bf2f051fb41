/** WCAG 2 level AA ratio for normal text. */
export const MIN_TEXT_CONTRAST = 4.5;

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function parseHexColour(colour: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(colour.slice(offset, offset + 2), 16));
}

function getRelativeLuminance(colour: string): number {
  const [red, green, blue] = parseHexColour(colour).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio (1 to 21) of two `#RRGGBB` colours. */
export function getContrastRatio(firstColour: string, secondColour: string): number {
  const first = getRelativeLuminance(firstColour);
  const second = getRelativeLuminance(secondColour);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}
