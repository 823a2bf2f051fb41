import type { StationId } from './identifiers';

export const MAX_FAVOURITE_COUNT = 50;

export interface Favourite {
  /** May be missing from the current dataset. */
  stationId: StationId;
  /** Zero-based index in the rider's list. */
  position: number;
  /** ISO 8601 instant. */
  createdAt: string;
}
