import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ListSection } from '@/components/common/ListSection';
import { CREDITS } from '@/constants/credits';
import { useServices } from '@/contexts/servicesContext';
import { useToastStore } from '@/contexts/storesContext';

export function CreditsSection({ group }: { group: keyof typeof CREDITS }): ReactNode {
  const { t } = useTranslation();
  const { urlOpener } = useServices();
  const showToast = useToastStore((state) => state.showToast);

  function openLink(url: string): void {
    urlOpener.openUrl(url).catch(() => showToast({ message: t('info.about.linkFailed', { url }) }));
  }

  return (
    <ListSection title={t(`info.about.creditGroups.${group}`)}>
      {CREDITS[group].map(({ id, attribution, url }) => (
        <ListRow
          key={id}
          role="link"
          title={attribution}
          subtitle={t(`info.about.credits.${id}`)}
          trailing={<Icon name="open-outline" size="small" colour="accent" />}
          onPress={() => openLink(url)}
        />
      ))}
    </ListSection>
  );
}
