import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { RowDrag } from '@/hooks/rowDragController';
import { getRowShift } from '@/services/favourites/dragGeometry';

import { CardRow } from './CardRow';

const SHIFT_DURATION_MS = 150;

interface ReorderableRowProps extends PropsWithChildren {
  index: number;
  rowCount: number;
  drag: RowDrag | null;
}

/** Shifts to make room for the dragged row, or is hidden while it is the dragged row. */
export function ReorderableRow({
  index,
  rowCount,
  drag,
  children,
}: ReorderableRowProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const shift = drag ? getRowShift(index, drag) : 0;
  return (
    <Animated.View
      style={[
        {
          opacity: drag?.fromIndex === index ? 0 : 1,
          transform: [{ translateY: shift * (drag?.rowHeight ?? 0) }],
        },
        // A drop resets the shift in the commit that reorders the rows, so it must not animate.
        drag &&
          !isMotionReduced && {
            transitionProperty: 'transform',
            transitionDuration: SHIFT_DURATION_MS,
          },
      ]}
    >
      <CardRow isFirst={index + shift === 0} isLast={index + shift === rowCount - 1}>
        {children}
      </CardRow>
    </Animated.View>
  );
}
