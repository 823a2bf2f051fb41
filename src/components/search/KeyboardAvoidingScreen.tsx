import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';

/**
 * A `Screen` that ends at the top of the keyboard. An edge-to-edge Android window does not resize,
 * so both platforms need the padding. Must be the screen's root: the overlap is computed from the
 * view's frame within its parent.
 */
export function KeyboardAvoidingScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
