import type { LineId, StationId } from './identifiers';
import type { Direction } from './line';

/** Ride on one train. */
export interface RouteLeg {
  lineId: LineId;
  direction: Direction;
  /** From the boarding station to the alighting station, inclusive. */
  stationIds: StationId[];
  rideSeconds: number;
}

/** Walk between platforms, and the wait for the next train (0 when no boarding follows). */
export interface RouteTransfer {
  stationId: StationId;
  toStationId: StationId;
  walkSeconds: number;
  waitSeconds: number;
}

/** `totalSeconds` is `initialWaitSeconds` plus every ride, walk and transfer wait. */
export interface RouteResult {
  originId: StationId;
  destinationId: StationId;
  /** 0 when the route starts with a corridor walk, whose transfer holds the wait instead. */
  initialWaitSeconds: number;
  legs: RouteLeg[];
  /** In travel order. Includes a corridor walk at the start or at the end of the route. */
  transfers: RouteTransfer[];
  totalSeconds: number;
  departAt: Date;
  /** Rounded up to the minute. */
  arriveAt: Date;
}

/** Offsets are seconds after `RouteResult.departAt`; a ride starts when its wait ends. */
interface StepOffsets {
  startSeconds: number;
  endSeconds: number;
}

export interface RideStep extends StepOffsets {
  kind: 'ride';
  leg: RouteLeg;
  legIndex: number;
  waitSeconds: number;
}

export interface WalkStep extends StepOffsets {
  kind: 'walk';
  transfer: RouteTransfer;
}

/** Element of a route's timeline. */
export type RouteStep = RideStep | WalkStep;
