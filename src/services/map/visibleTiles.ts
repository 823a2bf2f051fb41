import type { Box } from '@/models/map';
import type { MapImage, MapImageSet } from '@/models/mapImages';

type TilePyramid = Pick<MapImageSet, 'width' | 'height' | 'levels'>;

/** Returns the low-resolution image of the whole map, which stays mounted under the tiles. */
export function getBaseImage({ width, height }: TilePyramid): MapImage {
  'worklet';
  return { key: 'base', box: { x: 0, y: 0, w: width, h: height } };
}

/** Returns the tiles of `levels[levelIndex]` that intersect `box`, in row-major order. */
export function getLevelTiles(
  { width, height, levels }: TilePyramid,
  levelIndex: number,
  box: Box,
): MapImage[] {
  'worklet';
  const { tileSize, tileOverlap, blankTileKeys } = levels[levelIndex];
  const firstColumn = Math.max(0, Math.floor(box.x / tileSize));
  const firstRow = Math.max(0, Math.floor(box.y / tileSize));
  const right = Math.min(width, box.x + box.w);
  const bottom = Math.min(height, box.y + box.h);
  const tiles: MapImage[] = [];
  for (let row = firstRow; row * tileSize < bottom; row++) {
    for (let column = firstColumn; column * tileSize < right; column++) {
      const key = `${levelIndex}_${column}_${row}`;
      if (!blankTileKeys.includes(key)) {
        const x = column * tileSize;
        const y = row * tileSize;
        const w = Math.min(tileSize + tileOverlap, width - x);
        const h = Math.min(tileSize + tileOverlap, height - y);
        tiles.push({ key, box: { x, y, w, h } });
      }
    }
  }
  return tiles;
}

/**
 * Returns the images to mount in draw order: the base image, then the tiles that intersect
 * `visibleBox` (map units) at the level for the camera's `scale`. The decoded memory budget assumes
 * that `visibleBox` is the viewport with no margin.
 */
export function getVisibleTiles(imageSet: TilePyramid, visibleBox: Box, scale: number): MapImage[] {
  'worklet';
  const levelIndex = imageSet.levels.filter((level) => level.minScale <= scale).length - 1;
  const tiles = levelIndex < 0 ? [] : getLevelTiles(imageSet, levelIndex, visibleBox);
  return [getBaseImage(imageSet), ...tiles];
}
