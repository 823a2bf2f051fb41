import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps extends Omit<AppPressableProps, 'style'> {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
}

/** The visible pill is smaller than the touch target around it. */
export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  role = 'checkbox',
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColour = isSelected ? 'onFill' : 'text';
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size="small" colour={isSelected ? 'onFill' : 'accent'} />}
        <AppText variant="label" colour={contentColour} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="small" colour={contentColour} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selectedPill: { borderColor: colours.accentFill, backgroundColor: colours.accentFill },
  label: { flexShrink: 1 },
}));
