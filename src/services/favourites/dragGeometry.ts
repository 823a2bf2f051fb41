/** Distance from an edge of the list within which a dragged row scrolls it. */
const AUTO_SCROLL_ZONE = 72;
/** Points per millisecond. */
const MAX_AUTO_SCROLL_VELOCITY = 0.9;

export interface RowMove {
  fromIndex: number;
  toIndex: number;
}

/** Returns the index of the row that contains `y`, or of the nearest row. `rowTops` ascend. */
export function findRowIndex(rowTops: readonly number[], y: number): number {
  return Math.max(0, rowTops.filter((top) => top <= y).length - 1);
}

/** Returns by how many positions the row at `index` shifts to make room for the moved row. */
export function getRowShift(index: number, { fromIndex, toIndex }: RowMove): -1 | 0 | 1 {
  if (fromIndex < index && index <= toIndex) {
    return -1;
  }
  return toIndex <= index && index < fromIndex ? 1 : 0;
}

/**
 * Returns the scroll velocity, in points per millisecond, for a row that was dragged by
 * `translationY` and is now centred at `centreY` in the viewport. Only the edge that the row was
 * dragged towards scrolls, so that lifting a row near an edge does not move the list.
 */
export function getAutoScrollVelocity(
  centreY: number,
  translationY: number,
  viewportHeight: number,
): number {
  const edgeDistance = translationY < 0 ? centreY : viewportHeight - centreY;
  const zoneDepth = Math.min(
    AUTO_SCROLL_ZONE - edgeDistance,
    Math.abs(translationY),
    AUTO_SCROLL_ZONE,
  );
  return zoneDepth > 0
    ? (Math.sign(translationY) * MAX_AUTO_SCROLL_VELOCITY * zoneDepth) / AUTO_SCROLL_ZONE
    : 0;
}
