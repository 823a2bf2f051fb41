import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColourToken, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'destructive';

const VARIANT_COLOURS: Record<ButtonVariant, { content: ColourToken; background?: ColourToken }> = {
  filled: { content: 'onFill', background: 'accentFill' },
  tinted: { content: 'accent', background: 'accentTint' },
  plain: { content: 'accent' },
  destructive: { content: 'error' },
};

interface ButtonProps extends AppPressableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A `tile` has its icon above its label, and belongs in an `ActionTileRow`. */
  shape?: 'pill' | 'tile';
}

export function Button({
  label,
  icon,
  variant = 'tinted',
  shape = 'pill',
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colours } = useTheme();
  const { content, background } = VARIANT_COLOURS[variant];
  return (
    <AppPressable
      aria-label={label}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: colours[background] },
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={shape === 'tile' ? 'medium' : 'small'} colour={content} />}
      <AppText
        variant={shape === 'tile' ? 'caption' : 'labelStrong'}
        colour={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.panel,
  },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
