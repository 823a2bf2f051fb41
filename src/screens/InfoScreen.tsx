import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { ListSection } from '@/components/common/ListSection';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { TabHeader } from '@/components/common/TabHeader';
import { ClosuresSection } from '@/components/info/ClosuresSection';
import { InfoLinksSection } from '@/components/info/InfoLinksSection';
import { OpeningHoursSection } from '@/components/info/OpeningHoursSection';
import { OpeningStatusBanner } from '@/components/info/OpeningStatusBanner';
import { useNetwork } from '@/contexts/networkContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useServiceTime } from '@/hooks/useServiceTime';
import { formatDate } from '@/utils/format';

export function InfoScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { meta } = useNetwork();
  const isOutdated = useServiceTime().date > meta.validUntil;
  const validFrom = formatDate(meta.validFrom, language);
  const validUntil = formatDate(meta.validUntil, language);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Info')} />
      <ScreenScrollView>
        {isOutdated && (
          <Banner
            tone="warning"
            icon="alert-circle"
            title={t('info.data.outdatedTitle')}
            message={t('info.data.outdatedMessage', { date: validUntil })}
          />
        )}
        <OpeningStatusBanner />
        <InfoLinksSection />
        <OpeningHoursSection />
        <ClosuresSection />
        <ListSection title={t('info.data.title')}>
          <ListRow
            accessible
            title={t('info.data.version', { version: meta.version })}
            subtitle={t('info.data.validity', { validFrom, validUntil })}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
