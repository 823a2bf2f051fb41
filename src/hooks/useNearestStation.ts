import { useEffect, useRef, useState } from 'react';

import { useNetwork } from '@/contexts/networkContext';
import { useServices } from '@/contexts/servicesContext';
import {
  acquirePosition,
  isApproximateAccuracy,
  type PositionFailure,
} from '@/services/nearby/acquirePosition';
import { findNearestStation, type NearbyStation } from '@/services/nearby/nearbyStations';

interface NearestStationRequest {
  status: 'idle' | 'locating' | PositionFailure;
  /** Does nothing while `status` is `locating`. */
  requestNearestStation(): Promise<void>;
}

/** Finds the nearest station on request. A fix that arrives after unmounting is discarded. */
export function useNearestStation(
  onFound: (nearest: NearbyStation, isApproximate: boolean) => void,
): NearestStationRequest {
  const network = useNetwork();
  const { location } = useServices();
  const [status, setStatus] = useState<NearestStationRequest['status']>('idle');
  const isPendingRef = useRef(false);

  useEffect(
    () => () => {
      isPendingRef.current = false;
    },
    [],
  );

  async function requestNearestStation(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('locating');
    const result = await acquirePosition(location);
    if (!isPendingRef.current) {
      return;
    }
    isPendingRef.current = false;
    setStatus(result.status === 'located' ? 'idle' : result.status);
    const nearest = result.status === 'located' && findNearestStation(network, result.position);
    if (nearest) {
      onFound(nearest, isApproximateAccuracy(result.position.accuracyMetres));
    }
  }

  return { status, requestNearestStation };
}
