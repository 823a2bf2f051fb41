import { useEffect, useRef, useState } from 'react';

import { useNetwork } from '@/contexts/networkContext';
import { useServices } from '@/contexts/servicesContext';
import { useSettingsStore } from '@/contexts/storesContext';
import type { Station } from '@/models/station';
import {
  acquirePosition,
  isApproximateAccuracy,
  type PositionFailure,
} from '@/services/nearby/acquirePosition';
import { findNearestStation, type NearbyStation } from '@/services/nearby/nearbyStations';
import { isStepFree } from '@/services/network/networkQueries';

import { useDepartAt } from './useDepartAt';
import { useGetStationStatus } from './useGetStationStatus';

interface NearestStationRequest {
  status: 'idle' | 'locating' | PositionFailure;
  /** Does nothing while `status` is `locating`. */
  requestNearestStation(): Promise<void>;
}

/**
 * Finds on request the nearest station that is open at the trip's departure, and step-free when
 * that setting is on. A fix that arrives after unmounting is discarded.
 */
export function useNearestStation(
  onFound: (nearest: NearbyStation, isApproximate: boolean) => void,
): NearestStationRequest {
  const network = useNetwork();
  const { location } = useServices();
  const getStationStatus = useGetStationStatus(useDepartAt());
  const stepFree = useSettingsStore((state) => state.stepFree);
  const [status, setStatus] = useState<NearestStationRequest['status']>('idle');
  const isPendingRef = useRef(false);

  useEffect(
    () => () => {
      isPendingRef.current = false;
    },
    [],
  );

  function isUsable(station: Station): boolean {
    return getStationStatus(station.id) === 'open' && (!stepFree || isStepFree(station));
  }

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
    const nearest =
      result.status === 'located' && findNearestStation(network, result.position, isUsable);
    if (nearest) {
      onFound(nearest, isApproximateAccuracy(result.position.accuracyMetres));
    }
  }

  return { status, requestNearestStation };
}
