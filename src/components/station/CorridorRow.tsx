import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { LineBadgeList } from '@/components/common/LineBadgeList';
import { ListRow } from '@/components/common/ListRow';
import { SECONDS_PER_MINUTE } from '@/constants/timeUnits';
import { useDescribeLines } from '@/hooks/useDescribeLines';
import type { Corridor } from '@/services/station/stationFacts';
import { formatDuration } from '@/utils/format';

export function CorridorRow({ station, walkSeconds }: Corridor): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeLines = useDescribeLines();
  const title = t('station.corridor', { name: station.name });
  const subtitle = t('station.corridorWalk', {
    duration: formatDuration(Math.ceil(walkSeconds / SECONDS_PER_MINUTE)),
  });
  return (
    <ListRow
      aria-label={[title, subtitle, describeLines(station.lineIds)].join(', ')}
      title={title}
      subtitle={subtitle}
      leading={<IconTile name="walk" />}
      trailing={<Icon name="chevron-forward" size="small" colour="textSecondary" />}
      // `navigate` would replace the params of the current screen, which has the same route name.
      onPress={() =>
        navigation.dispatch(StackActions.push('StationDetail', { stationId: station.id }))
      }
    >
      <LineBadgeList lineIds={station.lineIds} />
    </ListRow>
  );
}
