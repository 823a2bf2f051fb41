import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

export function LocatingState(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  useAnnouncement(t('nearby.locating'));
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colours.accent} />
      <AppText colour="textSecondary" style={styles.message}>
        {t('nearby.locating')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  message: { textAlign: 'center' },
});
