import {
  findRowIndex,
  getAutoScrollVelocity,
  getRowShift,
} from '@/services/favourites/dragGeometry';

test.each([
  [-30, 0],
  [51, 0],
  [52, 1],
  [129, 1],
  [900, 2],
])('y = %d belongs to row %d among rows of unequal height', (y, expectedIndex) => {
  expect(findRowIndex([0, 52, 130], y)).toBe(expectedIndex);
});

test.each([
  [{ fromIndex: 1, toIndex: 3 }, [0, 0, -1, -1, 0]],
  [{ fromIndex: 3, toIndex: 1 }, [0, 1, 1, 0, 0]],
  [{ fromIndex: 2, toIndex: 2 }, [0, 0, 0, 0, 0]],
])('the move %j shifts only the rows that it passes', (move, expectedShifts) => {
  expect([0, 1, 2, 3, 4].map((index) => getRowShift(index, move))).toEqual(expectedShifts);
});

describe('automatic scrolling in a 600 pt viewport', () => {
  test.each([
    ['stops in the middle', 300, 100, 0],
    ['goes down at the bottom edge', 580, 100, 1],
    ['goes up at the top edge', 20, -100, -1],
    ['stops for a row that is dragged away from the edge', 40, 10, 0],
  ])('%s', (_name, centreY, translationY, expectedSign) => {
    expect(Math.sign(getAutoScrollVelocity(centreY, translationY, 600))).toBe(expectedSign);
  });

  test('accelerates up to the edge and no further', () => {
    const [nearEdge, atEdge, pastEdge] = [560, 600, 800].map((centreY) =>
      getAutoScrollVelocity(centreY, 300, 600),
    );

    expect(nearEdge).toBeLessThan(atEdge);
    expect(pastEdge).toBe(atEdge);
  });
});
