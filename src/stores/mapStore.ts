import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StationId } from '@/models/identifiers';

/** What the map highlights: the selected route, or a pinned station. */
export type MapTarget = { kind: 'route' } | { kind: 'station'; stationId: StationId };

export interface MapState {
  /** Each request sets a new object, so the camera moves again for a repeated target. */
  target: MapTarget | null;
  /** The open station sheet. The map keeps its station above the sheet's `height`. */
  stationSheet: { stationId: StationId; height: number } | null;
  setTarget(target: MapTarget | null): void;
  setStationSheet(stationSheet: MapState['stationSheet']): void;
}

export function createMapStore(): StoreApi<MapState> {
  return createStore((set) => ({
    target: null,
    stationSheet: null,
    setTarget: (target) => set({ target }),
    setStationSheet: (stationSheet) => set({ stationSheet }),
  }));
}
