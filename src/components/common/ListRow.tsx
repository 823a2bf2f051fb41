import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const MIN_ROW_HEIGHT = 52;

interface ListRowProps extends AccessibilityProps {
  title: string | ReactElement;
  subtitle?: string;
  leading?: ReactNode;
  /** Must not contain a control when `onPress` is set: screen readers skip nested controls. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.textColumn}>
        {typeof title === 'string' ? <AppText>{title}</AppText> : title}
        {subtitle !== undefined && (
          <AppText variant="detail" colour="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <AppPressable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  textColumn: { flex: 1, gap: SPACING.xxs },
});
