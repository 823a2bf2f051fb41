import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolling body of a `Screen`, with the standard margins and gaps between sections. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg },
});
