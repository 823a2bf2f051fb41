import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useDescribeLines } from '@/hooks/useDescribeLines';
import { useLanguage } from '@/hooks/useLanguage';
import type { StationId } from '@/models/identifiers';
import type { Landmark, LandmarkCategory } from '@/models/landmark';
import type { Station } from '@/models/station';
import { formatDistance } from '@/utils/format';

import { BadgedLabel } from './BadgedLabel';
import { RowIcon } from './RowIcon';

const CATEGORY_ICONS: Record<LandmarkCategory, IconName> = {
  airport: 'airplane',
  attraction: 'sparkles',
  bus_terminal: 'bus',
  cultural_centre: 'library',
  hospital: 'medkit',
  market: 'basket',
  monument: 'camera',
  museum: 'color-palette',
  park: 'leaf',
  place_of_worship: 'business',
  rail_terminal: 'train',
  shopping_centre: 'bag-handle',
  square: 'location',
  stadium: 'trophy',
  theatre: 'ticket',
  university: 'school',
};

interface LandmarkRowProps {
  landmark: Landmark;
  station: Station;
  onSelect(stationId: StationId): void;
}

export function LandmarkRow({ landmark, station, onSelect }: LandmarkRowProps): ReactNode {
  const { t } = useTranslation();
  const describeLines = useDescribeLines();
  const stationDistance = t('search.landmarkStation', {
    distance: formatDistance(landmark.distanceMetres, useLanguage()),
    station: station.name,
  });
  return (
    <ListRow
      aria-label={[landmark.name, stationDistance, describeLines(station.lineIds)].join(', ')}
      leading={<RowIcon name={CATEGORY_ICONS[landmark.category]} tone="success" />}
      title={landmark.name}
      onPress={() => onSelect(station.id)}
    >
      <BadgedLabel lineIds={station.lineIds}>
        <AppText variant="detail" colour="textSecondary">
          {stationDistance}
        </AppText>
      </BadgedLabel>
    </ListRow>
  );
}
