import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { MAX_CHROME_FONT_SCALE, MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { LOCALES } from '@/utils/format';

import type { DateTimePickerProps } from './appServices';

/** Bottom sheet around the system's date and time wheels, which have no buttons of their own. */
export function IosDateTimePicker({
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colourScheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(initialValue);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      {/* A collapsed view has no native children, so VoiceOver's escape would not reach it. */}
      <View collapsable={false} style={styles.container} onAccessibilityEscape={onCancel}>
        <Pressable
          testID="picker-backdrop"
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {t('common.departureTime')}
          </AppText>
          <NativeDateTimePicker
            testID="picker-wheels"
            mode="datetime"
            display="spinner"
            value={value}
            timeZoneName={timeZone}
            locale={LOCALES[language]}
            themeVariant={colourScheme}
            onValueChange={(_event, selectedValue) => setValue(selectedValue)}
            style={styles.wheels}
          />
          <View style={styles.actions}>
            <Button label={t('common.cancel')} onPress={onCancel} style={styles.action} />
            <Button
              label={t('common.done')}
              variant="filled"
              onPress={() => onConfirm(value)}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colours.backdrop,
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: 'continuous',
    backgroundColor: colours.surface,
  },
  wheels: { alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
}));
