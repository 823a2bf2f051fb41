import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Back button and title of a screen above the tabs. `children` are trailing actions. */
export function StackHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        background="surface"
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
