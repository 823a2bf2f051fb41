import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/common/ListSection';
import { useNetwork } from '@/contexts/networkContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useServiceTime } from '@/hooks/useServiceTime';
import { type ClockTime, DAY_TYPES } from '@/models/schedule';
import { getUpcomingSpecialHours } from '@/services/info/announcements';
import { formatDate } from '@/utils/format';

import { ValueRow } from './ValueRow';

function formatHours({ open, close }: { open: ClockTime; close: ClockTime }): string {
  return `${open}–${close}`;
}

/** Hours per day type, followed by the upcoming special hours. */
export function OpeningHoursSection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const today = useServiceTime();
  const serviceHours = DAY_TYPES.flatMap((dayType) =>
    network.serviceHours.filter((hours) => hours.dayType === dayType),
  );
  const specialHours = getUpcomingSpecialHours(network, today.date);
  const isRegularDay = specialHours.every((hours) => hours.date !== today.date);
  const areAllConfirmed = specialHours.every((hours) => hours.isConfirmed);
  return (
    <>
      <ListSection title={t('info.hours')}>
        {serviceHours.map((hours) => (
          <ValueRow
            key={hours.dayType}
            title={t(`info.dayTypes.${hours.dayType}`)}
            subtitle={isRegularDay && hours.dayType === today.dayType ? t('info.today') : undefined}
            value={formatHours(hours)}
          />
        ))}
      </ListSection>
      {specialHours.length > 0 && (
        <ListSection
          title={t('info.specialHours')}
          footer={areAllConfirmed ? undefined : t('info.expectedHoursNote')}
        >
          {specialHours.map((hours) => {
            const date =
              hours.date === today.date
                ? t('info.today')
                : formatDate(hours.date, language, 'weekday');
            return (
              <ValueRow
                key={hours.date}
                title={hours.name[language]}
                subtitle={hours.isConfirmed ? date : t('info.expectedHours', { date })}
                value={formatHours(hours)}
              />
            );
          })}
        </ListSection>
      )}
    </>
  );
}
