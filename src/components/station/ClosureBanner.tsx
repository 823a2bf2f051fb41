import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useLanguage } from '@/hooks/useLanguage';
import type { CalendarDate, Closure } from '@/models/schedule';
import { getClosureStatus } from '@/services/schedule/closures';
import { formatDate } from '@/utils/format';

import { IconLabel } from './IconLabel';

interface ClosureBannerProps {
  closure: Closure;
  /** Service date on which the status is evaluated. */
  date: CalendarDate;
  /** Replaces the title that names the closure's status. */
  title?: string;
}

/** Renders nothing for a closure that has ended on `date`. */
export function ClosureBanner({ closure, date, title }: ClosureBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = getClosureStatus(closure, date);
  if (status === 'ended') {
    return null;
  }
  const isSingleDay = closure.startDate === closure.endDate && status !== 'unconfirmed';
  const period = t(`station.closure.periods.${isSingleDay ? 'singleDay' : status}`, {
    startDate: formatDate(closure.startDate, language),
    endDate: formatDate(closure.endDate, language),
  });
  const busRoutes = closure.replacementBusRoutes;
  return (
    <Banner
      tone={status === 'upcoming' ? 'accent' : 'warning'}
      icon={status === 'upcoming' ? 'calendar-outline' : 'construct-outline'}
      title={title ?? t(`station.closure.titles.${status}`)}
      message={`${closure.description[language]} ${period}`}
    >
      {busRoutes.length > 0 && (
        <IconLabel
          icon="bus-outline"
          label={t('station.closure.replacementBuses', {
            count: busRoutes.length,
            routes: busRoutes.join(', '),
          })}
        />
      )}
    </Banner>
  );
}
