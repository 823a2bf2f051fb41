import { getDistance } from '@/services/map/boxGeometry';
import { resamplePolyline } from '@/services/map/resamplePolyline';

import { separateLines } from '../../../scripts/maps/geo/separateLines';

const SPACING = 10;

const createLine = (from, to) => resamplePolyline([from, to], 3);
const HORIZONTAL = createLine({ x: -150, y: 0 }, { x: 150, y: 0 });
const VERTICAL = createLine({ x: 0, y: -150 }, { x: 0, y: 150 });

const getClearance = (line, points) =>
  Math.min(...points.flatMap((point) => line.map((node) => getDistance(node, point))));

describe('separateLines', () => {
  it('moves apart two lines on the same alignment', () => {
    const [first, second] = separateLines([HORIZONTAL, [...HORIZONTAL].reverse()], SPACING);

    expect(getClearance(first, second)).toBeCloseTo(SPACING, 0);
  });

  it('keeps crossing lines straight', () => {
    const [horizontal] = separateLines([HORIZONTAL, VERTICAL], SPACING);

    expect(horizontal.filter(({ y }) => y !== 0)).toEqual([]);
  });

  it('bends a line around a station that it does not serve', () => {
    const withStop = VERTICAL.map((node, index) =>
      index === 50 ? { ...node, stationId: 'centre' } : node,
    );

    const [horizontal, vertical] = separateLines([HORIZONTAL, withStop], SPACING);

    expect(getClearance(horizontal, [vertical[50]])).toBeGreaterThan(SPACING);
  });
});
