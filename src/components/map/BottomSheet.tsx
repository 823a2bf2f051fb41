import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { MAX_CONTENT_WIDTH, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useSheetTransition } from '@/hooks/useSheetTransition';
import { createStylesHook } from '@/hooks/useTheme';

/** Keeps the highlighted station clear behind the backdrop. */
const BACKDROP_OPACITY = 0.4;

interface BottomSheetProps extends PropsWithChildren {
  /**
   * The draggable part. It must hold no control: inside an iOS modal, an active gesture does not
   * cancel a press.
   */
  header: ReactNode;
  onHeightChange(height: number): void;
}

/** Content of a `transparentModal` route. Dragging it down or pressing outside it goes back. */
export function BottomSheet({ header, children, onHeightChange }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack } = useNavigation();
  const { openFraction, sheetHeight, dragGesture } = useSheetTransition();

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get() * BACKDROP_OPACITY,
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * sheetHeight.get() }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable testID="sheet-backdrop" tabIndex={-1} style={styles.fill} onPress={goBack} />
      </Animated.View>
      <Animated.View
        testID="sheet"
        onAccessibilityEscape={goBack}
        onLayout={({ nativeEvent: { layout } }) => {
          sheetHeight.set(layout.height);
          onHeightChange(layout.height);
        }}
        style={[styles.sheet, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label={t('common.close')}
          colour="textSecondary"
          background="fill"
          onPress={goBack}
          style={styles.closeButton}
        />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { backgroundColor: colours.backdrop },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: 'continuous',
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.high,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colours.border,
  },
  closeButton: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
}));
