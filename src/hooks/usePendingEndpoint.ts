import { useTripStore } from '@/contexts/storesContext';
import type { StationId } from '@/models/identifiers';
import type { EndpointKind } from '@/models/trip';

export interface PendingEndpoint {
  kind: EndpointKind;
  stationId: StationId;
}

/** Returns the chosen endpoint of a trip that lacks the other one. Ignores restored endpoints. */
export function usePendingEndpoint(): PendingEndpoint | null {
  const { origin, destination } = useTripStore((state) => state.endpoints);
  const isRestored = useTripStore((state) => state.isRestored);
  const stationId = origin ?? destination;
  if (isRestored || stationId === null || (origin !== null && destination !== null)) {
    return null;
  }
  return { kind: origin === null ? 'destination' : 'origin', stationId };
}
