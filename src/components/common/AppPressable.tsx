import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: a button role, the minimum touch size and pressed feedback. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
