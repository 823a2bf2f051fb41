import { useMemo } from 'react';

import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import type { StationId } from '@/models/identifiers';
import { getClosureWindows } from '@/services/routing/closureWindows';
import { getStationStatus, type StationStatus } from '@/services/station/stationStatus';

/** Returns a function that gives a station's status in the current minute. */
export function useGetStationStatus(): (stationId: StationId) => StationStatus {
  const network = useNetwork();
  const now = useNow();
  return useMemo(() => {
    const windows = getClosureWindows(network, now);
    return (stationId) => getStationStatus(network, stationId, windows);
  }, [network, now]);
}
