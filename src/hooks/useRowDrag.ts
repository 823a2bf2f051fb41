import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { RowMove } from '@/services/favourites/dragGeometry';

import { createRowDragController, type RowDrag, type RowDragController } from './rowDragController';

export interface RowDragControls extends RowDragController {
  /** Set by the gesture on the UI thread, so that the lifted row follows the finger. */
  translationY: SharedValue<number>;
}

/** `drag` changes once per target index. A change of `onDrop` or `isEnabled` cancels the drag. */
export function useRowDrag<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onDrop: (move: RowMove) => void,
  isEnabled: boolean,
): { drag: RowDrag | null; dragControls: RowDragControls } {
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const translationY = useSharedValue(0);
  const dragControls = useMemo(
    () => ({ ...createRowDragController(listRef, setDrag, onDrop), translationY }),
    [listRef, onDrop, translationY],
  );

  useEffect(
    () => (isEnabled ? () => dragControls.endDrag(false) : undefined),
    [dragControls, isEnabled],
  );

  return { drag, dragControls };
}
