import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { useNetwork } from '@/contexts/networkContext';
import { getLineDiagrams } from '@/services/lines/lineDiagram';

import { CardList } from './CardList';
import { CardRow } from './CardRow';

export function LineList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diagrams = [...getLineDiagrams(useNetwork()).values()];
  return (
    <CardList
      data={diagrams}
      keyExtractor={({ line }) => line.id}
      renderItem={({ item: diagram, index }) => {
        const { shortName } = diagram.line;
        const title = t('common.line', { name: shortName });
        return (
          <CardRow isFirst={index === 0} isLast={index === diagrams.length - 1}>
            <ListRow
              aria-label={`${title}, ${diagram.name}`}
              title={title}
              subtitle={diagram.name}
              leading={<LineBadge line={diagram.line} size="large" />}
              trailing={<Icon name="chevron-forward" size="small" colour="textSecondary" />}
              onPress={() => navigation.navigate('LineDetail', { shortName })}
            />
          </CardRow>
        );
      }}
    />
  );
}
