import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '@/components/common/LineBadge';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { CardList } from '@/components/search/CardList';
import { CardRow } from '@/components/search/CardRow';
import { LineStopRow } from '@/components/search/LineStopRow';
import { LineSummary } from '@/components/search/LineSummary';
import { useNetwork } from '@/contexts/networkContext';
import type { RootScreenProps } from '@/navigation/routes';
import { getLineDiagrams } from '@/services/lines/lineDiagram';
import { getRequiredValue } from '@/utils/collections';

export function LineDetailScreen({ route }: RootScreenProps<'LineDetail'>): ReactNode {
  const { t } = useTranslation();
  const diagram = getRequiredValue(getLineDiagrams(useNetwork()), route.params.shortName, 'line');
  const { line, stops } = diagram;
  return (
    <Screen>
      <StackHeader title={t('common.line', { name: line.shortName })}>
        <LineBadge line={line} size="large" />
      </StackHeader>
      <CardList
        data={stops}
        ListHeaderComponent={<LineSummary diagram={diagram} />}
        renderItem={({ item: stop, index }) => (
          <CardRow isFirst={index === 0} isLast={index === stops.length - 1} hasDivider={false}>
            <LineStopRow line={line} stop={stop} />
          </CardRow>
        )}
      />
    </Screen>
  );
}
