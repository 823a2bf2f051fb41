import type { LineId, StationId } from './identifiers';

/** `A` follows ascending `LineStop.seq`; `B` is the reverse. */
export const DIRECTIONS = ['A', 'B'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** One section of a line. Sections separated by a change of train share a `shortName`. */
export interface Line {
  id: LineId;
  shortName: string;
  name: string;
  /** `#RRGGBB`. */
  colour: string;
  sortOrder: number;
  isCircular: boolean;
}

/** A circular line lists each stop once; its segments close the loop. */
export interface LineStop {
  lineId: LineId;
  stationId: StationId;
  seq: number;
  branch: string | null;
}

/** Directed ride between two adjacent stops. */
export interface Segment {
  lineId: LineId;
  fromStationId: StationId;
  toStationId: StationId;
  rideSeconds: number;
  direction: Direction;
}

/** A circular line has a `platformNumber`; any other line has a `terminusStationId`. */
export interface LineDirection {
  lineId: LineId;
  direction: Direction;
  terminusStationId: StationId | null;
  platformNumber: number | null;
}

/** Directed walk between two platforms. The station ids differ only for a corridor. */
export interface Transfer {
  stationId: StationId;
  toStationId: StationId;
  fromLineId: LineId;
  toLineId: LineId;
  walkSeconds: number;
}
