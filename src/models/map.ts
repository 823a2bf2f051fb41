import type { LineId, StationId } from './identifiers';

export const MAP_STYLE_IDS = ['official', 'old', 'geo'] as const;
export type MapStyleId = (typeof MAP_STYLE_IDS)[number];

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  w: number;
  h: number;
}

/** Lengths are in map units. A camera scale is screen points per map unit. */
export interface MapStyle {
  id: MapStyleId;
  width: number;
  height: number;
  assetPath: string;
}

/** Centre of a station's marker, and the box of its label. */
export interface MapPoint extends Point {
  styleId: MapStyleId;
  stationId: StationId;
  labelBox: Box;
}

/** Drawn path between two adjacent stations. One row serves both directions. */
export interface MapSegment {
  styleId: MapStyleId;
  /** Null for a corridor. */
  lineId: LineId | null;
  fromStationId: StationId;
  toStationId: StationId;
  points: [x: number, y: number][];
}
