import { deriveBands } from '../../../scripts/importer/gtfs/headwayBands';

describe('deriveBands', () => {
  it('averages intervals that alternate by one minute', () => {
    expect(deriveBands([420, 427, 435, 442, 450])).toEqual([
      { start: 420, end: 450, minutes: 7.5 },
    ]);
  });

  it('ignores the short interval between two bands', () => {
    expect(deriveBands([420, 433, 446, 450, 480, 510])).toEqual([
      { start: 420, end: 450, minutes: 13 },
      { start: 450, end: 540, minutes: 30 },
    ]);
  });
});
