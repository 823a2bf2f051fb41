import type { MapTileLevel } from '@/models/mapImages';

const TILE_PITCH_PIXELS = 1020;
const TILE_OVERLAP_PIXELS = 4;
const SCREEN_PIXEL_DENSITY = 3;

/**
 * The next level is mounted when a level falls below this many image pixels per screen pixel.
 * A level is then minified by less than 1.7, so a 1080 x 2400 screen spans at most 3 x 5 tiles.
 */
const MIN_SAMPLING_RATIO = 0.84;

const roundScale = (value: number): number => Number(value.toFixed(4));

export function getPixelsPerUnit(tileSize: number): number {
  return TILE_PITCH_PIXELS / tileSize;
}

/** Returns the camera scale at which one pixel of a tile of `tileSize` is one screen pixel. */
export function getNativeScale(tileSize: number): number {
  return roundScale(getPixelsPerUnit(tileSize) / SCREEN_PIXEL_DENSITY);
}

/** Returns `levelCount` levels, each at twice the resolution of the previous one. */
export function createTileLevels(finestTileSize: number, levelCount: number): MapTileLevel[] {
  return Array.from({ length: levelCount }, (_, levelIndex) => {
    const tileSize = finestTileSize * 2 ** (levelCount - 1 - levelIndex);
    return {
      minScale:
        levelIndex === 0 ? 0 : roundScale(getNativeScale(2 * tileSize) / MIN_SAMPLING_RATIO),
      tileSize,
      tileOverlap: roundScale(TILE_OVERLAP_PIXELS / getPixelsPerUnit(tileSize)),
      blankTileKeys: [],
    };
  });
}
