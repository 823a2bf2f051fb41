import { THEMES } from '@/constants/theme';
import { getContrastRatio } from '@/utils/contrast';
import { getLineColours } from '@/utils/lineColours';

import { loadBundledNetwork } from '../../../scripts/database/bundledDatabase';

const TONES = ['accent', 'success', 'warning', 'error'];
const NEUTRAL_TEXTS = ['text', 'textSecondary'];

const TEXT_PAIRS = [
  ...['background', 'surface', 'fill'].flatMap((background) =>
    [...NEUTRAL_TEXTS, ...TONES].map((text) => [text, background]),
  ),
  ...TONES.flatMap((tone) => [...NEUTRAL_TEXTS, tone].map((text) => [text, `${tone}Tint`])),
  ['onFill', 'accentFill'],
  ['onFill', 'errorFill'],
  ['onFill', 'toast'],
  ['toastAction', 'toast'],
];

function compositeOverGrey(rgbaColour, greyLevel) {
  const [red, green, blue, alpha] = rgbaColour.match(/[\d.]+/g).map(Number);
  const channels = [red, green, blue].map((channel) =>
    Math.round(channel * alpha + greyLevel * (1 - alpha)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
])('the contrast ratio of %s and %s is %d', (first, second, expectedRatio) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio);
});

describe.each(Object.entries(THEMES))('%s theme', (_name, { colours }) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    expect(getContrastRatio(colours[text], colours[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...NEUTRAL_TEXTS, 'accent'])(
    '%s on glass reaches 4.5:1 over any map colour',
    (text) => {
      const ratios = [0, 255].map((greyLevel) =>
        getContrastRatio(colours[text], compositeOverGrey(colours.glassOpaque, greyLevel)),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('the text of every line badge reaches 4.5:1', async () => {
  const { lines } = await loadBundledNetwork();

  const illegibleLines = lines.filter((line) => {
    const { text, fill } = getLineColours(line.colour);
    return getContrastRatio(text, fill) < 4.5;
  });

  expect(illegibleLines).toEqual([]);
});

test('only line R has an outlined badge', async () => {
  const { lines } = await loadBundledNetwork();

  const outlinedLines = lines.filter((line) => getLineColours(line.colour).outline);

  expect(outlinedLines.map((line) => line.id)).toEqual(['R']);
});
