import { useMemo } from 'react';

import { useNetwork } from '@/contexts/networkContext';
import type { StationId } from '@/models/identifiers';
import { getDepartureClosureWindows } from '@/services/routing/closureWindows';
import { getOpeningStatus } from '@/services/schedule/openingHours';
import { getStationStatus, type StationStatus } from '@/services/station/stationStatus';

/** Returns a function that gives a station's status for a departure at `departAt`. */
export function useGetStationStatus(departAt: Date): (stationId: StationId) => StationStatus {
  const network = useNetwork();
  return useMemo(() => {
    const openingStatus = getOpeningStatus(network, departAt);
    const windows = getDepartureClosureWindows(network, departAt, openingStatus);
    return (stationId) => getStationStatus(network, stationId, windows);
  }, [departAt, network]);
}
