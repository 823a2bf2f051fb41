import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/platform/appServices';
import { getInstant, getZonedDateTime } from '@/services/schedule/zonedTime';

/** Stands in for the native pickers with the browser's date and time input. */
export function PreviewDateTimePicker({
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colours, colourScheme } = useTheme();
  const styles = useStyles();
  const initial = getZonedDateTime(initialValue, timeZone);
  const [inputValue, setInputValue] = useState(`${initial.date}T${initial.time}`);
  const [date, time] = inputValue.split('T');

  return (
    <Modal transparent aria-label={t('common.departureTime')} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <AppText variant="subheading">{t('common.departureTime')}</AppText>
          <input
            type="datetime-local"
            aria-label={t('common.departureTime')}
            max="9999-12-31T23:59"
            value={inputValue}
            onChange={(event) => setInputValue(event.target.value)}
            style={{
              padding: SPACING.md,
              border: 'none',
              borderRadius: RADII.control,
              background: colours.fill,
              color: colours.text,
              colorScheme: colourScheme,
              fontFamily: FONT_FAMILIES.regular,
              fontSize: TYPOGRAPHY.body.fontSize,
            }}
          />
          <View style={styles.actions}>
            <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
            <Button
              variant="filled"
              label={t('common.done')}
              disabled={inputValue === ''}
              onPress={() => onConfirm(getInstant(date, time, timeZone))}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.backdrop,
  },
  dialog: { gap: SPACING.lg, padding: SPACING.lg },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
}));
