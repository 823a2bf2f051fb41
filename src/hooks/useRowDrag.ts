import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import {
  findRowIndex,
  getAutoScrollVelocity,
  type RowMove,
} from '@/services/favourites/dragGeometry';
import { playImpactHaptic, playSelectionHaptic } from '@/utils/haptics';

export interface RowDrag extends RowMove {
  /** Distance from the top of the viewport to the row when the drag started. */
  startTop: number;
  rowHeight: number;
}

export interface RowDragControls {
  /** Set by the gesture on the UI thread, so that the lifted row follows the finger. */
  translationY: SharedValue<number>;
  startDrag(index: number): void;
  updateDrag(translationY: number): void;
  /** `isDropped` is false when the system cancelled the gesture. */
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
export function useRowDrag<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onDrop: (move: RowMove) => void,
): { drag: RowDrag | null; dragControls: RowDragControls } {
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const progressRef = useRef<DragProgress | null>(null);
  const frameIdRef = useRef(0);
  const translationY = useSharedValue(0);

  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

  function updateProgress(changes: Partial<DragProgress>): void {
    if (!progressRef.current || !listRef.current) {
      return;
    }
    const progress = { ...progressRef.current, ...changes };
    const toIndex = findTargetIndex(listRef.current, progress);
    if (toIndex !== progress.drag.toIndex) {
      progress.drag = { ...progress.drag, toIndex };
      setDrag(progress.drag);
      playSelectionHaptic();
    }
    progressRef.current = progress;
  }

  function scheduleAutoScroll(previousTimestamp?: number): void {
    frameIdRef.current = requestAnimationFrame((timestamp) => {
      if (!progressRef.current || !listRef.current) {
        return;
      }
      const elapsedMs = timestamp - (previousTimestamp ?? timestamp);
      const scrollOffset = getNextScrollOffset(listRef.current, progressRef.current, elapsedMs);
      if (scrollOffset !== progressRef.current.scrollOffset) {
        listRef.current.scrollToOffset({ offset: scrollOffset, animated: false });
        updateProgress({ scrollOffset });
      }
      scheduleAutoScroll(timestamp);
    });
  }

  function startDrag(index: number): void {
    const layout = listRef.current?.getLayout(index);
    if (!listRef.current || !layout) {
      return;
    }
    const scrollOffset = listRef.current.getAbsoluteLastScrollOffset();
    const newDrag = {
      fromIndex: index,
      toIndex: index,
      startTop: layout.y - scrollOffset,
      rowHeight: layout.height,
    };
    progressRef.current = { drag: newDrag, translationY: 0, scrollOffset };
    setDrag(newDrag);
    playImpactHaptic();
    scheduleAutoScroll();
  }

  function endDrag(isDropped: boolean): void {
    const move = progressRef.current?.drag;
    cancelAnimationFrame(frameIdRef.current);
    progressRef.current = null;
    setDrag(null);
    if (isDropped && move && move.toIndex !== move.fromIndex) {
      onDrop(move);
    }
  }

  return {
    drag,
    dragControls: {
      translationY,
      startDrag,
      updateDrag: (distance) => updateProgress({ translationY: distance }),
      endDrag,
    },
  };
}
