import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColourToken, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends AppPressableProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  colour?: ColourToken;
  /** Transparent when omitted. */
  background?: ColourToken;
}

export function IconButton({
  icon,
  label,
  colour,
  background,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { colours } = useTheme();
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, background && { backgroundColor: colours[background] }, style]}
      {...pressableProps}
    >
      <Icon name={icon} colour={colour} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
