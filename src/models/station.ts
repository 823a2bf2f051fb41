import type { Coordinates } from './coordinates';
import type { FareAreaId, LineId, StationId } from './identifiers';

/** Listed in display order. */
export const STATION_FEATURES = [
  'step_free',
  'lift',
  'escalator',
  'moving_walkway',
  'ticket_machine',
  'exit_validation',
  'toilets',
  'parking',
  'bicycle_parking',
  'mobile_coverage',
  'telephone',
  'defibrillator',
  'customer_service',
  'transport_card_office',
  'lost_property',
  'shop',
  'metro_shop',
  'cafe',
  'lottery_kiosk',
  'library',
  'book_exchange',
  'historic_site',
] as const;
export type StationFeature = (typeof STATION_FEATURES)[number];

export interface Station extends Coordinates {
  id: StationId;
  name: string;
  normalizedName: string;
  /** Confirmed features only: an absent feature is either missing or unknown. */
  features: StationFeature[];
  /** Ordered by `Line.sortOrder`. */
  lineIds: LineId[];
  /** Travel pass zone, such as `A` or `B1`. */
  zone: string;
  /** A station on a fare boundary belongs to both areas. */
  fareAreaIds: FareAreaId[];
  hasAirportSupplement: boolean;
  /** The station is `step_free`, but no source confirms lifts to all of its platforms. */
  hasUnconfirmedLifts: boolean;
}

export const ACCESS_KINDS = ['street', 'lift', 'escalator'] as const;
export type AccessKind = (typeof ACCESS_KINDS)[number];

/** Station entrance. */
export interface Access {
  id: string;
  stationId: StationId;
  /** Street or place that names the entrance. */
  name: string;
  address: string | null;
  kind: AccessKind;
  stepFree: boolean;
  lat: number | null;
  lon: number | null;
}

/** Listed in display order. */
export const CONNECTION_MODES = ['airport', 'rail', 'bus', 'coach'] as const;
export type ConnectionMode = (typeof CONNECTION_MODES)[number];

/** At most one per station and mode. `routes` is empty when no source gives route codes. */
export interface Connection {
  stationId: StationId;
  mode: ConnectionMode;
  routes: string[];
}

export const STATION_ALIAS_KINDS = ['former_name', 'alternative_name'] as const;

/** Additional search name. An `alternative_name` is a translation or another spelling. */
export interface StationAlias {
  stationId: StationId;
  name: string;
  kind: (typeof STATION_ALIAS_KINDS)[number];
}
