import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColourToken, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  colour?: ColourToken;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colours } = useTheme();
  return <Text style={[TYPOGRAPHY[variant], { color: colours[colour] }, style]} {...textProps} />;
}
