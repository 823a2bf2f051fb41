import {
  createTileStack,
  getMountedTiles,
  markTileLoaded,
  replaceVisibleTiles,
} from '@/services/map/tileStack';

const createTile = (key, x, w) => ({ key, box: { x, y: 0, w, h: 100 } });

const BASE = createTile('base', 0, 400);
const COARSE = createTile('coarse', 0, 200);
const LEFT = createTile('left', 0, 100);
const RIGHT = createTile('right', 100, 100);
const VISIBLE_BOX = { x: 50, y: 0, w: 100, h: 100 };

function createLoadedStack(tiles) {
  return tiles.map((tile) => tile.key).reduce(markTileLoaded, createTileStack(tiles));
}

function getMountedKeys(stack) {
  return getMountedTiles(stack).map((tile) => tile.key);
}

const zoomedStack = replaceVisibleTiles(
  createLoadedStack([BASE, COARSE]),
  [BASE, LEFT, RIGHT],
  VISIBLE_BOX,
);

test('the old level stays under a partly loaded new level', () => {
  expect(getMountedKeys(markTileLoaded(zoomedStack, 'left'))).toEqual([
    'base',
    'coarse',
    'left',
    'right',
  ]);
});

test('the old level is unmounted once the new level has loaded', () => {
  const stack = markTileLoaded(markTileLoaded(zoomedStack, 'left'), 'right');

  expect(getMountedKeys(stack)).toEqual(['base', 'left', 'right']);
});

test('a fast zoom through several levels keeps one old level', () => {
  const stack = replaceVisibleTiles(
    markTileLoaded(zoomedStack, 'left'),
    [BASE, createTile('finest', 50, 50)],
    VISIBLE_BOX,
  );

  expect(getMountedKeys(stack)).toEqual(['base', 'coarse', 'finest']);
});

test('a tile that leaves the viewport is unmounted at once', () => {
  const stack = replaceVisibleTiles(createLoadedStack([BASE, LEFT]), [BASE, RIGHT], RIGHT.box);

  expect(getMountedKeys(stack)).toEqual(['base', 'right']);
});

test('a tile that was unmounted has to load again', () => {
  const loadedStack = markTileLoaded(markTileLoaded(zoomedStack, 'left'), 'right');

  const stack = replaceVisibleTiles(loadedStack, [BASE, COARSE], VISIBLE_BOX);

  expect(getMountedKeys(stack)).toEqual(['base', 'left', 'right', 'coarse']);
});
