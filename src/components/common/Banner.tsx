import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
}

/** Inline notice. `children` are actions, shown below the message. */
export function Banner({ tone, icon, title, message, children }: BannerProps): ReactNode {
  const { colours } = useTheme();
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colours[`${tone}Tint`], borderColor: colours.border },
      ]}
    >
      <Icon name={icon} colour={tone} />
      <View style={styles.content}>
        <View accessible role="alert">
          {title !== undefined && <AppText variant="labelStrong">{title}</AppText>}
          <AppText variant="detail">{message}</AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
  },
  content: { flex: 1, gap: SPACING.sm },
});
