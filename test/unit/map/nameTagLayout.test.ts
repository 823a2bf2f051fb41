import { intersectBoxes } from '@/services/map/boxGeometry';
import { positionNameTags } from '@/services/map/nameTagLayout';

const SCREEN_BOX = { x: -200, y: -400, w: 400, h: 800 };

/** Returns the screen box of a 100 × 20 tag at each of `points`. */
function getTagBoxes(points, paths = [], kind = 'transfer') {
  const markers = points.map((point) => ({ kind, point }));
  return positionNameTags(
    markers.map((marker) => ({ marker, width: 100, height: 20 })),
    { camera: { offsetX: 0, offsetY: 0, scale: 1 }, screenBox: SCREEN_BOX, markers, paths },
  ).map(({ marker: { point }, box }) => ({ ...box, x: box.x + point.x, y: box.y + point.y }));
}

test('the tags of neighbouring markers do not overlap', () => {
  const [first, second] = getTagBoxes([
    { x: 0, y: 0 },
    { x: 20, y: 0 },
  ]);

  expect(intersectBoxes(first, second)).toBeNull();
});

test('a tag at the edge of the screen turns inwards', () => {
  const [box] = getTagBoxes([{ x: 190, y: 0 }]);

  expect(intersectBoxes(box, SCREEN_BOX)).toEqual(box);
});

test('a tag moves off the route', () => {
  const [box] = getTagBoxes(
    [{ x: 0, y: 0 }],
    [
      [
        { x: 0, y: -300 },
        { x: 0, y: 300 },
      ],
    ],
  );

  expect(box.x).toBeGreaterThan(0);
});

test('only the tags of intermediate stops are omitted for lack of space', () => {
  const points = Array(8).fill({ x: 0, y: 0 });

  expect(getTagBoxes(points, [], 'transfer')).toHaveLength(8);
  expect(getTagBoxes(points, [], 'stop').length).toBeLessThan(8);
});
