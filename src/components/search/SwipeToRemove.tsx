import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 110;
/** The release velocity counts as this much further movement, so that a short flick removes. */
const PROJECTION_SECONDS = 0.08;
const SLIDE_TIMING = { duration: 160 };

interface SwipeToRemoveProps {
  gestureTestId: string;
  isEnabled: boolean;
  /** Returns false when the row stays in the list. */
  onRemove(): boolean;
  /** `isSwiping` lasts until the row is at rest, so that the release does not count as a press. */
  children(isSwiping: boolean): ReactNode;
}

/** Holds the row's horizontal offset: in a recycling list, give it the item's key. */
export function SwipeToRemove({
  gestureTestId,
  isEnabled,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const offsetX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  function completeSwipe(removesRow: boolean): void {
    setIsSwiping(false);
    if (removesRow && !onRemove()) {
      offsetX.set(withTiming(0, SLIDE_TIMING));
    }
  }

  const swipe = Gesture.Pan()
    .withTestId(gestureTestId)
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      offsetX.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const removesRow =
        isReleased && translationX + velocityX * PROJECTION_SECONDS < -REMOVAL_DISTANCE;
      offsetX.set(
        withTiming(removesRow ? -windowWidth : 0, SLIDE_TIMING, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(completeSwipe, removesRow);
          }
        }),
      );
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  // Hidden at rest, because its colour would show at the card's anti-aliased corners.
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() < 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}>
          <Icon name="trash" colour="onFill" />
        </Animated.View>
        <Animated.View style={[styles.content, contentStyle]}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  background: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colours.errorFill,
  },
  content: { backgroundColor: colours.surface },
}));
