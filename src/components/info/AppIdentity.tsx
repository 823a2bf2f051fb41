import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/theme';

const LOGO_SIZE = 72;

export function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.container}>
      <Image aria-hidden alt="" source={require('@assets/icons/logo.png')} style={styles.logo} />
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
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: SPACING.sm, borderRadius: RADII.card },
  tagline: { textAlign: 'center' },
});
