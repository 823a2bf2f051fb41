import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 180, easing: Easing.out(Easing.quad) };

/** A released sheet closes if less than this fraction would show after `PROJECTION_SECONDS`. */
const MIN_OPEN_FRACTION = 0.6;
const PROJECTION_SECONDS = 0.15;

interface SheetTransition {
  /** From 0 (below the screen) to 1 (fully open). */
  openFraction: SharedValue<number>;
  /** The caller sets it on layout. */
  sheetHeight: SharedValue<number>;
  dragGesture: PanGesture;
}

/** Slides a sheet route in, and delays going back (Android's button too) until it has slid out. */
export function useSheetTransition(): SheetTransition {
  const navigation = useNavigation();
  const openFraction = useSharedValue(0);
  const sheetHeight = useSharedValue(useWindowDimensions().height);

  useEffect(() => {
    openFraction.set(withTiming(1, OPEN_TIMING));
  }, [openFraction]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') {
          return;
        }
        event.preventDefault();
        // React Navigation does not emit `beforeRemove` again for the same action object.
        const removeRoute = (): void => navigation.dispatch(event.data.action);
        openFraction.set(
          withTiming(0, CLOSE_TIMING, (isFinished) => {
            if (isFinished) {
              scheduleOnRN(removeRoute);
            }
          }),
        );
      }),
    [navigation, openFraction],
  );

  const { goBack } = navigation;
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .onChange(({ changeY }) => {
          openFraction.set(clamp(openFraction.get() - changeY / sheetHeight.get(), 0, 1));
        })
        .onEnd(({ velocityY }) => {
          const projectedTravel = (velocityY * PROJECTION_SECONDS) / sheetHeight.get();
          if (openFraction.get() - projectedTravel < MIN_OPEN_FRACTION) {
            scheduleOnRN(goBack);
          } else {
            openFraction.set(withTiming(1, OPEN_TIMING));
          }
        }),
    [goBack, openFraction, sheetHeight],
  );

  return { openFraction, sheetHeight, dragGesture };
}
