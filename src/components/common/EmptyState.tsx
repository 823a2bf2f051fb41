import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_CIRCLE_SIZE = 76;
const MAX_TEXT_WIDTH = 360;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Tells the rider what to do next. */
  message: string;
  tone?: Tone;
}

/** Centred empty or error state. `children` are actions, shown below the message. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const { colours } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colours.surface }]}>
        <Icon name={icon} size="hero" colour={tone} />
      </View>
      <AppText role="heading" variant="subheading" style={styles.text}>
        {title}
      </AppText>
      <AppText colour="textSecondary" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: 'center' },
  message: { marginBottom: SPACING.sm },
});
