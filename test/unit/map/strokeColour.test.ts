import { getMapStrokeColour } from '@/services/map/strokeColour';
import { getContrastRatio } from '@/utils/contrast';

const DARK_BACKGROUND = '#1C1C2E';

test('a dark line reaches a contrast of 3:1 on the dark map', () => {
  const stroke = getMapStrokeColour('#005AA9', 'dark', DARK_BACKGROUND);

  expect(getContrastRatio(stroke, DARK_BACKGROUND)).toBeGreaterThan(3);
});

test('a pale line keeps its colour on the light map', () => {
  expect(getMapStrokeColour('#FFD000', 'light', '#FFFFFF')).toBe('#FFD000');
});
