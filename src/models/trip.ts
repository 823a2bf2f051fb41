import type { FareProduct } from './fare';
import type { LineId, StationId } from './identifiers';
import type { RouteResult } from './route';
import type { Closure, SpecialHours } from './schedule';

export interface TripEndpoints {
  originId: StationId;
  destinationId: StationId;
}

export type EndpointKind = 'origin' | 'destination';

export interface TripQuery extends TripEndpoints {
  departAt: Date;
  /** Board, transfer and alight only at step-free stations. */
  stepFree: boolean;
  excludedLineIds: readonly LineId[];
}

export interface TripFare {
  ticket: FareProduct;
  airportSupplement: FareProduct | null;
  /** Needed once to hold the ticket. Not included in `totalCents`. */
  card: FareProduct;
  totalCents: number;
}

/** The rider reaches the platform of leg `legIndex` after its last train has left. */
export interface LastTrainWarning {
  legIndex: number;
  lineId: LineId;
  stationId: StationId;
  lastTrainAt: Date;
}

/**
 * `fastest`: the shortest path over the open network. `if_reopened`: uses works whose announced
 * end is unconfirmed. `last_connection`: still connects when the fastest route misses a last train.
 */
export type TripOptionKind = 'fastest' | 'fewest_transfers' | 'if_reopened' | 'last_connection';

export interface TripOption {
  kind: TripOptionKind;
  route: RouteResult;
  /** Null for a route that boards no train. */
  fare: TripFare | null;
  lastTrainWarnings: LastTrainWarning[];
  /** Closures that must have ended for this route to work. */
  unconfirmedClosures: Closure[];
}

/** Endpoint that is not step-free, with the nearest station that is, which may be the other endpoint. */
export interface StepFreeSuggestion {
  endpoint: EndpointKind;
  stationId: StationId;
  suggestedStationId: StationId;
  distanceMetres: number;
}

/** The last departure that completes a trip. Its route can differ from every option. */
export interface LatestDeparture {
  route: RouteResult;
  /** Closures without which a later departure would complete the trip. */
  limitingClosures: Closure[];
}

export interface FoundTrip {
  status: 'found';
  /** Distinct routes, at most one per kind. The first is the default. */
  options: TripOption[];
  /** Closures that the default route detours around. */
  avoidedClosures: Closure[];
  /** Set when the network is closed at the departure. */
  nextOpeningAt: Date | null;
  /** Special hours of the service day that the departure, or the next opening, belongs to. */
  specialHours: SpecialHours | null;
  /** Set late in the evening, for a trip that boards a train. */
  latestDeparture: LatestDeparture | null;
}

export type TripPlan =
  | FoundTrip
  | { status: 'same_station' }
  | { status: 'not_step_free'; suggestions: StepFreeSuggestion[] }
  | { status: 'no_route'; blockingClosures: Closure[] };
