import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useToastStore } from '@/contexts/storesContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStylesHook } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;

/** Shows and announces the current toast at the bottom of its parent. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dismissToast, toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View style={[styles.container, { bottom: bottomInset + SPACING.lg }]}>
      <View style={styles.toast}>
        <AppText role="alert" variant="label" colour="onFill" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <AppPressable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <AppText variant="labelStrong" colour="toastAction">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colours.toast,
    boxShadow: SHADOWS.high,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { justifyContent: 'center' },
}));
