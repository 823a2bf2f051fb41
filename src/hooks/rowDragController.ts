import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

import {
  findRowIndex,
  getAutoScrollVelocity,
  type RowMove,
} from '@/services/favourites/dragGeometry';
import { playImpactHaptic, playSelectionHaptic } from '@/utils/haptics';

/** Limits the scroll distance after a slow frame. */
const MAX_FRAME_MS = 50;

export interface RowDrag extends RowMove {
  /** Distance from the top of the viewport to the row when the drag started. */
  startTop: number;
  rowHeight: number;
}

export interface RowDragController {
  startDrag(index: number): void;
  updateDrag(translationY: number): void;
  /** `isDropped` is false for a cancelled drag, which moves nothing. */
  endDrag(isDropped: boolean): void;
}

/** The values that change on every frame, kept out of React state. */
interface DragProgress {
  drag: RowDrag;
  translationY: number;
  scrollOffset: number;
}

function getCentreY({ drag, translationY }: DragProgress): number {
  return drag.startTop + drag.rowHeight / 2 + translationY;
}

function findTargetIndex<Item>(list: FlashListRef<Item>, progress: DragProgress): number {
  const rowTops = (list.props.data ?? []).map(
    (_item, index) => list.getLayout(index)?.y ?? Infinity,
  );
  return findRowIndex(rowTops, progress.scrollOffset + getCentreY(progress));
}

function getNextScrollOffset<Item>(
  list: FlashListRef<Item>,
  progress: DragProgress,
  elapsedMs: number,
): number {
  const { scrollOffset, translationY } = progress;
  const viewportHeight = list.getWindowSize().height;
  const velocity = getAutoScrollVelocity(getCentreY(progress), translationY, viewportHeight);
  const maxOffset = Math.max(
    scrollOffset,
    list.getChildContainerDimensions().height - viewportHeight,
  );
  return Math.max(0, Math.min(scrollOffset + velocity * elapsedMs, maxOffset));
}

/** Tracks a row that is dragged in a list without a header, and scrolls the list near its edges. */
export function createRowDragController<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onChange: (drag: RowDrag | null) => void,
  onDrop: (move: RowMove) => void,
): RowDragController {
  let progress: DragProgress | null = null;
  let frameId = 0;

  function updateProgress(changes: Partial<DragProgress>): void {
    if (!progress || !listRef.current) {
      return;
    }
    progress = { ...progress, ...changes };
    const toIndex = findTargetIndex(listRef.current, progress);
    if (toIndex !== progress.drag.toIndex) {
      progress.drag = { ...progress.drag, toIndex };
      onChange(progress.drag);
      playSelectionHaptic();
    }
  }

  function scheduleAutoScroll(previousTimestamp?: number): void {
    frameId = requestAnimationFrame((timestamp) => {
      if (!progress || !listRef.current) {
        return;
      }
      const elapsedMs = Math.min(timestamp - (previousTimestamp ?? timestamp), MAX_FRAME_MS);
      const scrollOffset = getNextScrollOffset(listRef.current, progress, elapsedMs);
      if (scrollOffset !== progress.scrollOffset) {
        listRef.current.scrollToOffset({ offset: scrollOffset, animated: false });
        updateProgress({ scrollOffset });
      }
      scheduleAutoScroll(timestamp);
    });
  }

  return {
    startDrag: (index) => {
      const layout = listRef.current?.getLayout(index);
      if (progress || !listRef.current || !layout) {
        return;
      }
      const scrollOffset = listRef.current.getAbsoluteLastScrollOffset();
      const startTop = layout.y - scrollOffset;
      const drag = { fromIndex: index, toIndex: index, startTop, rowHeight: layout.height };
      progress = { drag, translationY: 0, scrollOffset };
      onChange(drag);
      playImpactHaptic();
      scheduleAutoScroll();
    },
    updateDrag: (translationY) => updateProgress({ translationY }),
    endDrag: (isDropped) => {
      if (!progress) {
        return;
      }
      const { drag } = progress;
      cancelAnimationFrame(frameId);
      progress = null;
      onChange(null);
      if (isDropped && drag.toIndex !== drag.fromIndex) {
        onDrop(drag);
      }
    },
  };
}
