import type { FareArea, FareProduct, FareRules } from './fare';
import type { Landmark } from './landmark';
import type { Line, LineDirection, LineStop, Segment, Transfer } from './line';
import type { MapPoint, MapSegment, MapStyle } from './map';
import type {
  CalendarDate,
  Closure,
  Headway,
  Holiday,
  ServiceHours,
  SpecialHours,
} from './schedule';
import type { Access, Connection, Station, StationAlias } from './station';

export interface DataMeta {
  version: string;
  validFrom: CalendarDate;
  validUntil: CalendarDate;
  /** IANA time zone in which schedule rules are evaluated. */
  timeZone: string;
}

/** Every table except the map geometry, which is derived from these. */
export interface TransitTables {
  meta: DataMeta;
  /** Ordered by `sortOrder`. */
  lines: readonly Line[];
  stations: readonly Station[];
  lineStops: readonly LineStop[];
  segments: readonly Segment[];
  lineDirections: readonly LineDirection[];
  transfers: readonly Transfer[];
  accesses: readonly Access[];
  connections: readonly Connection[];
  stationAliases: readonly StationAlias[];
  landmarks: readonly Landmark[];
  /** In display order. */
  fareProducts: readonly FareProduct[];
  fareAreas: readonly FareArea[];
  fareRules: FareRules;
  serviceHours: readonly ServiceHours[];
  specialHours: readonly SpecialHours[];
  holidays: readonly Holiday[];
  /** The bands of one line and day type are in service-day order. */
  headways: readonly Headway[];
  closures: readonly Closure[];
}

export interface MapTables {
  mapStyles: readonly MapStyle[];
  mapPoints: readonly MapPoint[];
  mapSegments: readonly MapSegment[];
}

/** Contents of `metro.db`. */
export interface Dataset extends TransitTables, MapTables {}
