import type { Box } from '@/models/map';
import type { MapImage } from '@/models/mapImages';

import { intersectBoxes } from './boxGeometry';

/** The mounted tiles. After a change of level, the old level stays until the new one has loaded. */
export interface TileStack {
  /** The base image, then the tiles of the current level. */
  visibleTiles: readonly MapImage[];
  /** Loaded tiles of one earlier level. */
  fallbackTiles: readonly MapImage[];
  loadedKeys: readonly string[];
}

export function createTileStack(visibleTiles: readonly MapImage[]): TileStack {
  return { visibleTiles, fallbackTiles: [], loadedKeys: [] };
}

/** Returns the tiles in draw order. */
export function getMountedTiles({ visibleTiles, fallbackTiles }: TileStack): MapImage[] {
  const [baseImage, ...levelTiles] = visibleTiles;
  return [baseImage, ...fallbackTiles, ...levelTiles];
}

function includesKey(tiles: readonly MapImage[], key: string): boolean {
  return tiles.some((tile) => tile.key === key);
}

function removeUnusedTiles(stack: TileStack): TileStack {
  const isLevelLoaded = stack.visibleTiles.every((tile) => stack.loadedKeys.includes(tile.key));
  const nextStack = isLevelLoaded ? { ...stack, fallbackTiles: [] } : stack;
  const mountedTiles = getMountedTiles(nextStack);
  return {
    ...nextStack,
    loadedKeys: stack.loadedKeys.filter((key) => includesKey(mountedTiles, key)),
  };
}

export function replaceVisibleTiles(
  stack: TileStack,
  visibleTiles: readonly MapImage[],
  visibleBox: Box,
): TileStack {
  const previousTiles = stack.fallbackTiles.length > 0 ? stack.fallbackTiles : stack.visibleTiles;
  const fallbackTiles = previousTiles.filter(
    (tile) =>
      stack.loadedKeys.includes(tile.key) &&
      !includesKey(visibleTiles, tile.key) &&
      intersectBoxes(tile.box, visibleBox) !== null,
  );
  return removeUnusedTiles({ ...stack, visibleTiles, fallbackTiles });
}

export function markTileLoaded(stack: TileStack, key: string): TileStack {
  return removeUnusedTiles({ ...stack, loadedKeys: [...stack.loadedKeys, key] });
}

export function areSameTiles(first: readonly MapImage[], second: readonly MapImage[]): boolean {
  'worklet';
  return (
    first.length === second.length && first.every((tile, index) => tile.key === second[index].key)
  );
}
