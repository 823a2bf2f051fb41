import fc from 'fast-check';

import { containsPoint } from '@/services/map/boxGeometry';
import { getVisibleTiles } from '@/services/map/visibleTiles';

const IMAGE_SET = {
  width: 450,
  height: 400,
  levels: [
    { minScale: 0.5, tileSize: 200, tileOverlap: 2, blankTileKeys: [] },
    { minScale: 1, tileSize: 100, tileOverlap: 1, blankTileKeys: ['1_3_3'] },
  ],
};

const getKeys = (box, scale) => getVisibleTiles(IMAGE_SET, box, scale).map(({ key }) => key);

describe('getVisibleTiles', () => {
  it('returns only the base image below the first level', () => {
    expect(getVisibleTiles(IMAGE_SET, { x: 0, y: 0, w: 50, h: 50 }, 0.49)).toEqual([
      { key: 'base', box: { x: 0, y: 0, w: 450, h: 400 } },
    ]);
  });

  it.each([
    [0.5, '0_0_0'],
    [0.99, '0_0_0'],
    [1, '1_1_0'],
    [8, '1_1_0'],
  ])('selects the level for scale %d', (scale, expectedKey) => {
    expect(getKeys({ x: 110, y: 10, w: 20, h: 20 }, scale)).toEqual(['base', expectedKey]);
  });

  it('returns every tile that the box intersects', () => {
    expect(getKeys({ x: 90, y: 190, w: 20, h: 20 }, 1)).toEqual([
      'base',
      '1_0_1',
      '1_1_1',
      '1_0_2',
      '1_1_2',
    ]);
  });

  it('omits a tile that only touches the box', () => {
    expect(getKeys({ x: 100, y: 100, w: 100, h: 100 }, 1)).toEqual(['base', '1_1_1']);
  });

  it('omits a blank tile', () => {
    expect(getKeys({ x: 290, y: 310, w: 20, h: 20 }, 1)).toEqual(['base', '1_2_3']);
  });

  it('ignores the part of the box outside the map', () => {
    expect(getKeys({ x: 410, y: -500, w: 900, h: 550 }, 1)).toEqual(['base', '1_4_0']);
  });

  it('extends a tile under its neighbours but not past the map', () => {
    const [, ...tiles] = getVisibleTiles(IMAGE_SET, { x: 390, y: 0, w: 20, h: 20 }, 0.5);

    expect(tiles.map(({ box }) => box)).toEqual([
      { x: 200, y: 0, w: 202, h: 202 },
      { x: 400, y: 0, w: 50, h: 202 },
    ]);
  });

  it('covers any visible point of the map with a tile', () => {
    const margin = fc.integer({ min: 1, max: 300 });
    fc.assert(
      fc.property(fc.nat(449), fc.nat(399), margin, margin, (x, y, before, after) => {
        const box = { x: x - before, y: y - before, w: before + after, h: before + after };
        const [, ...tiles] = getVisibleTiles(IMAGE_SET, box, 0.5);

        expect(tiles.some((tile) => containsPoint(tile.box, { x, y }))).toBe(true);
      }),
      { seed: 1020 },
    );
  });
});
