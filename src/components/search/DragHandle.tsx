import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/common/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { RowDragControls } from '@/hooks/useRowDrag';

/** Less than a scroll view's touch slop, so that the drag activates before the list scrolls. */
const ACTIVATION_DISTANCE = 4;

interface DragHandleProps {
  testID: string;
  index: number;
  isEnabled: boolean;
  controls: RowDragControls;
}

export function DragHandleIcon(): ReactNode {
  return (
    <View style={styles.icon}>
      <Icon name="reorder-three" size="large" colour="textSecondary" />
    </View>
  );
}

/** Screen readers skip it: the row offers "Move up" and "Move down" actions instead. */
export function DragHandle({ testID, index, isEnabled, controls }: DragHandleProps): ReactNode {
  const { translationY, startDrag, updateDrag, endDrag } = controls;
  const drag = Gesture.Pan()
    .withTestId(testID)
    .enabled(isEnabled)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      translationY.set(0);
      scheduleOnRN(startDrag, index);
    })
    .onUpdate((event) => {
      translationY.set(event.translationY);
      scheduleOnRN(updateDrag, event.translationY);
    })
    .onEnd((_event, isReleased) => {
      scheduleOnRN(endDrag, isReleased);
    });

  return (
    <GestureDetector gesture={drag}>
      <View testID={testID} style={styles.target}>
        <DragHandleIcon />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row' },
  icon: { width: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACING.xs },
});
