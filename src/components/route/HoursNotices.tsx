import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useNetwork } from '@/contexts/networkContext';
import { useDescribeBothClocks } from '@/hooks/useDescribeBothClocks';
import { useLanguage } from '@/hooks/useLanguage';
import type { FoundTrip } from '@/models/trip';
import { getZonedDateTime } from '@/services/schedule/zonedTime';
import { formatDate } from '@/utils/format';

interface HoursNoticesProps {
  trip: FoundTrip;
  departAt: Date;
}

/** Notices for a departure outside the operating hours, or on a day with special hours. */
export function HoursNotices({
  trip: { nextOpeningAt, specialHours },
  departAt,
}: HoursNoticesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useNetwork().meta;
  const describeBothClocks = useDescribeBothClocks();

  function describeOpening(openingAt: Date): string {
    const opening = getZonedDateTime(openingAt, timeZone);
    const time = describeBothClocks(openingAt) ?? opening.time;
    return opening.date === getZonedDateTime(departAt, timeZone).date
      ? t('route.hours.opensAt', { time })
      : t('route.hours.opensOn', { date: formatDate(opening.date, language, 'weekday'), time });
  }

  return (
    <>
      {nextOpeningAt && (
        <Banner
          tone="warning"
          icon="moon"
          title={t('route.hours.closed')}
          message={describeOpening(nextOpeningAt)}
        />
      )}
      {specialHours && (
        <Banner
          tone="accent"
          icon="calendar"
          title={specialHours.name[language]}
          message={t(
            specialHours.isConfirmed ? 'route.hours.special' : 'route.hours.specialUnconfirmed',
            {
              open: specialHours.open,
              close: specialHours.close,
            },
          )}
        />
      )}
    </>
  );
}
