import type { StationId } from './identifiers';

export const LANDMARK_CATEGORIES = [
  'airport',
  'attraction',
  'bus_terminal',
  'cultural_centre',
  'hospital',
  'market',
  'monument',
  'museum',
  'park',
  'place_of_worship',
  'rail_terminal',
  'shopping_centre',
  'square',
  'stadium',
  'theatre',
  'university',
] as const;
export type LandmarkCategory = (typeof LANDMARK_CATEGORIES)[number];

/** Searchable point of interest, with its nearest station. */
export interface Landmark {
  id: string;
  name: string;
  /** Search alias only; never displayed. */
  englishName: string | null;
  category: LandmarkCategory;
  stationId: StationId;
  /** Straight-line distance to the station. */
  distanceMetres: number;
}
