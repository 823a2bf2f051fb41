import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';

export function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.container}>
      <AppText variant="title">{t('info.about.appName')}</AppText>
      <AppText colour="textSecondary" style={styles.tagline}>
        {t('info.about.tagline')}
      </AppText>
      {version !== undefined && (
        <AppText variant="detail" colour="textSecondary">
          {t('info.data.version', { version })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xxs },
  tagline: { textAlign: 'center' },
});
