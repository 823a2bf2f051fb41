import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StationId } from '@/models/identifiers';

export function useOpenStationDetail(): (stationId: StationId) => void {
  const navigation = useNavigation();
  return useCallback(
    (stationId) => navigation.navigate('StationDetail', { stationId }),
    [navigation],
  );
}
