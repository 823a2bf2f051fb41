import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { useNetwork } from '@/contexts/networkContext';
import { useLanguage } from '@/hooks/useLanguage';
import { formatHeadway } from '@/services/info/headwayBands';
import { describeDirection } from '@/services/itinerary/describeSteps';
import type { LineService } from '@/services/station/lineServices';

export function LineServiceRow({ line, departures, headwayMinutes }: LineService): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const network = useNetwork();

  const lineName = t('common.line', { name: line.shortName });
  const title =
    headwayMinutes === null
      ? lineName
      : t('station.lineWithHeadway', {
          line: lineName,
          interval: formatHeadway(headwayMinutes, language),
        });
  return (
    <ListRow
      title={title}
      leading={<LineBadge line={line} size="large" />}
      trailing={<Icon name="chevron-forward" size="small" colour="textSecondary" />}
      onPress={() => navigation.navigate('LineDetail', { shortName: line.shortName })}
    >
      {departures.map((departure) => (
        <AppText key={departure.direction} variant="detail" colour="textSecondary">
          {describeDirection(network, departure, t)}
        </AppText>
      ))}
    </ListRow>
  );
}
