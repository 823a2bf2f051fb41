import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListSection } from '@/components/common/ListSection';

const LINKS = [
  { routeName: 'Fares', textKey: 'fares', icon: 'ticket-outline' },
  { routeName: 'Intervals', textKey: 'intervals', icon: 'timer-outline' },
  { routeName: 'About', textKey: 'about', icon: 'information-circle-outline' },
] as const;

export function InfoLinksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection>
      {LINKS.map(({ routeName, textKey, icon }) => (
        <ListRow
          key={routeName}
          title={t(`info.${textKey}.title`)}
          subtitle={t(`info.${textKey}.subtitle`)}
          leading={<IconTile name={icon} />}
          trailing={<Icon name="chevron-forward" size="small" colour="textSecondary" />}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListSection>
  );
}
