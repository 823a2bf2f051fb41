import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import { useServices } from '@/contexts/servicesContext';
import { useTripStore } from '@/contexts/storesContext';
import { useLanguage } from '@/hooks/useLanguage';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { formatDate } from '@/utils/format';

/** Shows the departure in the network's time zone, and opens the date and time picker. */
export function DepartureChip(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useServices();
  const { timeZone } = useNetwork().meta;
  const now = useNow();
  const departAt = useTripStore((state) => state.departAt);
  const setDepartAt = useTripStore((state) => state.setDepartAt);
  // Fixed while the picker is open, so that the advancing clock does not reset it.
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  function describeDeparture(): string {
    if (!departAt) {
      return t('route.leaveNow');
    }
    const { date, time } = getZonedDateTime(departAt, timeZone);
    return date === getZonedDateTime(now, timeZone).date
      ? t('route.leaveAt', { time })
      : t('route.leaveOn', { date: formatDate(date, language, 'weekday'), time });
  }

  function confirmDeparture(value: Date): void {
    setPickerValue(null);
    setDepartAt(value);
  }

  const departure = describeDeparture();
  return (
    <>
      <Chip
        role="button"
        icon="time-outline"
        trailingIcon={departAt ? undefined : 'chevron-down'}
        label={departure}
        aria-label={t('route.departureLabel', { departure })}
        isSelected={departAt !== null}
        onPress={() => setPickerValue(departAt ?? now)}
      />
      {departAt && (
        <IconButton
          icon="refresh"
          label={t('route.resetDeparture')}
          colour="accent"
          onPress={() => setDepartAt(null)}
        />
      )}
      {pickerValue && (
        <DateTimePicker
          initialValue={pickerValue}
          timeZone={timeZone}
          onConfirm={confirmDeparture}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
