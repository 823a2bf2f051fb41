import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconLabel } from '@/components/station/IconLabel';
import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import { useDescribeBothClocks } from '@/hooks/useDescribeBothClocks';
import { useLanguage } from '@/hooks/useLanguage';
import { getOpeningStatus } from '@/services/schedule/openingHours';
import { getZonedDateTime } from '@/services/schedule/zonedTime';

export function OpeningStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const describeBothClocks = useDescribeBothClocks();
  const status = getOpeningStatus(network, useNow());
  const changesAt = status.isOpen ? status.closesAt : status.opensAt;
  const time =
    describeBothClocks(changesAt) ?? getZonedDateTime(changesAt, network.meta.timeZone).time;
  const { isOpen, specialHours } = status;
  return (
    <Banner
      tone={isOpen ? 'success' : 'warning'}
      icon={isOpen ? 'checkmark-circle' : 'moon'}
      title={t(isOpen ? 'info.status.open' : 'info.status.closed')}
      message={t(isOpen ? 'info.status.lastTrains' : 'info.status.opensAt', { time })}
    >
      {specialHours && (
        <IconLabel
          icon="calendar-outline"
          label={t(
            specialHours.isConfirmed ? 'info.status.specialHours' : 'info.status.expectedHours',
            { name: specialHours.name[language] },
          )}
        />
      )}
    </Banner>
  );
}
