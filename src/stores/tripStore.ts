import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LineId, StationId } from '@/models/identifiers';
import type { EndpointKind, TripOptionKind } from '@/models/trip';

export type EndpointSelection = Record<EndpointKind, StationId | null>;

const EMPTY_SELECTION: EndpointSelection = { origin: null, destination: null };

export interface TripState {
  endpoints: EndpointSelection;
  /** True while `endpoints` are those of the previous launch: they only prefill the Route tab. */
  isRestored: boolean;
  /** Null departs now. */
  departAt: Date | null;
  excludedLineIds: LineId[];
  /** Null selects the default option. */
  selectedOptionKind: TripOptionKind | null;
  /** Edits the current trip and keeps its excluded lines. */
  updateEndpoints(changes: Partial<EndpointSelection>): void;
  /** Replaces the current trip. An endpoint that is omitted is cleared. */
  startTrip(endpoints: Partial<EndpointSelection>): void;
  /**
   * Applies "From here" or "To here": continues a selection that has one endpoint, and otherwise
   * starts a new one. Returns true when the selection is complete.
   */
  chooseEndpoint(kind: EndpointKind, stationId: StationId): boolean;
  setDepartAt(departAt: Date | null): void;
  setExcludedLineIds(excludedLineIds: LineId[]): void;
  selectOption(kind: TripOptionKind): void;
}

function isComplete(endpoints: EndpointSelection): boolean {
  return endpoints.origin !== null && endpoints.destination !== null;
}

export function createTripStore(
  restoredEndpoints: EndpointSelection,
  onEndpointsChange: (endpoints: EndpointSelection) => void,
): StoreApi<TripState> {
  return createStore((set, get) => ({
    endpoints: restoredEndpoints,
    isRestored: true,
    departAt: null,
    excludedLineIds: [],
    selectedOptionKind: null,
    updateEndpoints: (changes) => {
      const endpoints = { ...get().endpoints, ...changes };
      set({ endpoints, isRestored: false, selectedOptionKind: null });
      onEndpointsChange(endpoints);
    },
    startTrip: (endpoints) => {
      set({ excludedLineIds: [] });
      get().updateEndpoints({ ...EMPTY_SELECTION, ...endpoints });
    },
    chooseEndpoint: (kind, stationId) => {
      const { endpoints, isRestored, startTrip, updateEndpoints } = get();
      if (isRestored || isComplete(endpoints)) {
        startTrip({ [kind]: stationId });
      } else {
        updateEndpoints({ [kind]: stationId });
      }
      return isComplete(get().endpoints);
    },
    setDepartAt: (departAt) => set({ departAt }),
    setExcludedLineIds: (excludedLineIds) => set({ excludedLineIds, selectedOptionKind: null }),
    selectOption: (selectedOptionKind) => set({ selectedOptionKind }),
  }));
}
