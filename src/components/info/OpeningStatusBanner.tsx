import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import { useDescribeBothClocks } from '@/hooks/useDescribeBothClocks';
import { getOpeningStatus } from '@/services/schedule/openingHours';
import { getZonedDateTime } from '@/services/schedule/zonedTime';

export function OpeningStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const describeBothClocks = useDescribeBothClocks();
  const status = getOpeningStatus(network, useNow());
  const changesAt = status.isOpen ? status.closesAt : status.opensAt;
  const time =
    describeBothClocks(changesAt) ?? getZonedDateTime(changesAt, network.meta.timeZone).time;
  return status.isOpen ? (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title={t('info.status.open')}
      message={t('info.status.lastTrains', { time })}
    />
  ) : (
    <Banner
      tone="warning"
      icon="moon"
      title={t('info.status.closed')}
      message={t('info.status.opensAt', { time })}
    />
  );
}
