import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListSection } from '@/components/common/ListSection';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { AppIdentity } from '@/components/info/AppIdentity';
import { CreditsSection } from '@/components/info/CreditsSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const STATEMENTS = [
  { id: 'privacy', icon: 'lock-closed-outline' },
  { id: 'independence', icon: 'flag-outline' },
  { id: 'maps', icon: 'map-outline' },
  { id: 'estimates', icon: 'time-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Screen>
      <StackHeader title={t('info.about.title')} />
      <ScreenScrollView>
        <AppIdentity />
        <ListSection>
          {STATEMENTS.map(({ id, icon }) => (
            <ListRow
              key={id}
              accessible
              title={t(`info.about.statements.${id}.title`)}
              subtitle={t(`info.about.statements.${id}.message`)}
              leading={!isLargeText && <IconTile name={icon} />}
            />
          ))}
        </ListSection>
        <CreditsSection group="transport" />
        <CreditsSection group="geography" />
        <CreditsSection group="design" />
      </ScreenScrollView>
    </Screen>
  );
}
