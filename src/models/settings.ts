import type { StationId } from './identifiers';
import type { MapStyleId } from './map';

/** The station ids may be missing from the current dataset. */
export interface Settings {
  mapStyle: MapStyleId;
  lastOrigin: StationId | null;
  lastDestination: StationId | null;
  stepFree: boolean;
}
