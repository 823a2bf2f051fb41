import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadgeList } from '@/components/common/LineBadgeList';
import { useNetwork } from '@/contexts/networkContext';
import { useMapStore } from '@/contexts/storesContext';
import { useDescribeStation } from '@/hooks/useDescribeStation';
import type { StationId } from '@/models/identifiers';
import { getStation } from '@/services/network/networkQueries';

import { MapPanel } from './MapPanel';
import { MapText } from './MapText';

export function PinPanel({ stationId }: { stationId: StationId }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const station = getStation(useNetwork(), stationId);
  const describeStation = useDescribeStation();
  const setTarget = useMapStore((state) => state.setTarget);
  return (
    <MapPanel
      label={describeStation(station)}
      clearLabel={t('map.clearPin')}
      onPress={() => navigation.navigate('StationSheet', { stationId })}
      onClear={() => setTarget(null)}
    >
      <MapText variant="subheading">{station.name}</MapText>
      <LineBadgeList lineIds={station.lineIds} />
    </MapPanel>
  );
}
