import type { DataMeta, Dataset } from '@/models/dataset';
import {
  FARE_CATEGORIES,
  FARE_KINDS,
  type FareArea,
  type FareProduct,
  type FareRules,
} from '@/models/fare';
import { type Landmark, LANDMARK_CATEGORIES } from '@/models/landmark';
import {
  DIRECTIONS,
  type Line,
  type LineDirection,
  type LineStop,
  type Segment,
  type Transfer,
} from '@/models/line';
import { MAP_STYLE_IDS, type MapPoint, type MapSegment, type MapStyle } from '@/models/map';
import {
  type Closure,
  CLOSURE_SCOPES,
  DAY_TYPES,
  type Headway,
  type Holiday,
  type ServiceHours,
  type SpecialHours,
} from '@/models/schedule';
import {
  type Access,
  ACCESS_KINDS,
  type Connection,
  CONNECTION_MODES,
  type Station,
  STATION_ALIAS_KINDS,
  STATION_FEATURES,
  type StationAlias,
} from '@/models/station';

import {
  ANY_TEXT,
  BOOLEAN,
  CALENDAR_DATE,
  CLOCK_TIME,
  COLOUR,
  defineEnum,
  defineInteger,
  defineList,
  defineNullable,
  defineReal,
  defineReference,
  LABEL_BOX,
  LOCALIZED_TEXT,
  PATH,
  TEXT,
} from './fieldTypes';
import { defineTable, type Entity, type Table } from './table';

const STATION_ID = defineReference('stations');
const LINE_ID = defineReference('lines');
const FARE_PRODUCT_ID = defineReference('fareProducts');
const MAP_STYLE_ID = { ...defineEnum(MAP_STYLE_IDS), referencedTable: 'mapStyles' } as const;
const DIRECTION = defineEnum(DIRECTIONS);
const DAY_TYPE = defineEnum(DAY_TYPES);
const ORDINAL = defineInteger(0, 10_000);
const LATITUDE = defineReal(-90, 90);
const LONGITUDE = defineReal(-180, 180);
const MAP_COORDINATE = defineReal(0, 1_000_000);
const MAP_LENGTH = defineReal(1, 1_000_000);

/** The only declaration of each table: its columns, valid values, key and references. */
export const TABLES: Record<keyof Dataset, Table> = {
  meta: defineTable<DataMeta>('data_meta', [], {
    version: TEXT,
    validFrom: CALENDAR_DATE,
    validUntil: CALENDAR_DATE,
    timeZone: TEXT,
  }),
  lines: defineTable<Line>('line', ['id'], {
    id: TEXT,
    shortName: TEXT,
    name: TEXT,
    colour: COLOUR,
    sortOrder: ORDINAL,
    isCircular: BOOLEAN,
  }),
  stations: defineTable<Station>('station', ['id'], {
    id: TEXT,
    name: TEXT,
    normalizedName: TEXT,
    lat: LATITUDE,
    lon: LONGITUDE,
    features: defineList(defineEnum(STATION_FEATURES)),
    lineIds: defineList(LINE_ID),
    zone: TEXT,
    fareAreaIds: defineList(defineReference('fareAreas')),
    hasAirportSupplement: BOOLEAN,
    hasUnconfirmedLifts: BOOLEAN,
  }),
  lineStops: defineTable<LineStop>('line_stop', ['lineId', 'stationId'], {
    lineId: LINE_ID,
    stationId: STATION_ID,
    seq: ORDINAL,
    branch: defineNullable(TEXT),
  }),
  segments: defineTable<Segment>('segment', ['lineId', 'fromStationId', 'toStationId'], {
    lineId: LINE_ID,
    fromStationId: STATION_ID,
    toStationId: STATION_ID,
    rideSeconds: defineInteger(1, 3600),
    direction: DIRECTION,
  }),
  lineDirections: defineTable<LineDirection>('line_direction', ['lineId', 'direction'], {
    lineId: LINE_ID,
    direction: DIRECTION,
    terminusStationId: defineNullable(STATION_ID),
    platformNumber: defineNullable(defineInteger(1, 99)),
  }),
  transfers: defineTable<Transfer>(
    'transfer',
    ['stationId', 'toStationId', 'fromLineId', 'toLineId'],
    {
      stationId: STATION_ID,
      toStationId: STATION_ID,
      fromLineId: LINE_ID,
      toLineId: LINE_ID,
      walkSeconds: defineInteger(0, 1800),
    },
  ),
  accesses: defineTable<Access>('access', ['id'], {
    id: TEXT,
    stationId: STATION_ID,
    name: TEXT,
    address: defineNullable(TEXT),
    kind: defineEnum(ACCESS_KINDS),
    stepFree: BOOLEAN,
    lat: defineNullable(LATITUDE),
    lon: defineNullable(LONGITUDE),
  }),
  connections: defineTable<Connection>('connection', ['stationId', 'mode'], {
    stationId: STATION_ID,
    mode: defineEnum(CONNECTION_MODES),
    routes: defineList(ANY_TEXT),
  }),
  stationAliases: defineTable<StationAlias>('station_alias', ['stationId', 'name'], {
    stationId: STATION_ID,
    name: TEXT,
    kind: defineEnum(STATION_ALIAS_KINDS),
  }),
  landmarks: defineTable<Landmark>('landmark', ['id'], {
    id: TEXT,
    name: TEXT,
    englishName: defineNullable(TEXT),
    category: defineEnum(LANDMARK_CATEGORIES),
    stationId: STATION_ID,
    distanceMetres: defineReal(0, 10_000),
  }),
  fareProducts: defineTable<FareProduct>('fare_product', ['id'], {
    id: TEXT,
    kind: defineEnum(FARE_KINDS),
    category: defineEnum(FARE_CATEGORIES),
    name: LOCALIZED_TEXT,
    description: LOCALIZED_TEXT,
    zones: ANY_TEXT,
    priceCents: defineInteger(0, 1_000_000),
  }),
  fareAreas: defineTable<FareArea>('fare_area', ['id'], {
    id: TEXT,
    singleTicketId: FARE_PRODUCT_ID,
  }),
  fareRules: defineTable<FareRules>('fare_rules', [], {
    combinedTicketId: FARE_PRODUCT_ID,
    airportSupplementId: FARE_PRODUCT_ID,
    cardId: FARE_PRODUCT_ID,
    pricesDate: CALENDAR_DATE,
  }),
  serviceHours: defineTable<ServiceHours>('service_hours', ['dayType'], {
    dayType: DAY_TYPE,
    open: CLOCK_TIME,
    close: CLOCK_TIME,
  }),
  specialHours: defineTable<SpecialHours>('special_hours', ['date'], {
    date: CALENDAR_DATE,
    name: LOCALIZED_TEXT,
    open: CLOCK_TIME,
    close: CLOCK_TIME,
    isConfirmed: BOOLEAN,
  }),
  holidays: defineTable<Holiday>('holiday', ['date'], {
    date: CALENDAR_DATE,
    name: LOCALIZED_TEXT,
  }),
  headways: defineTable<Headway>('headway', ['lineId', 'dayType', 'fromTime'], {
    lineId: LINE_ID,
    dayType: DAY_TYPE,
    fromTime: CLOCK_TIME,
    toTime: CLOCK_TIME,
    minutes: defineReal(0.5, 120),
  }),
  closures: defineTable<Closure>('closure', ['id'], {
    id: TEXT,
    scope: defineEnum(CLOSURE_SCOPES),
    lineId: defineNullable(LINE_ID),
    stationIds: defineList(STATION_ID),
    startDate: CALENDAR_DATE,
    endDate: CALENDAR_DATE,
    unconfirmedUntil: defineNullable(CALENDAR_DATE),
    weekdays: defineNullable(defineList(defineInteger(1, 7))),
    fromTime: defineNullable(CLOCK_TIME),
    toTime: defineNullable(CLOCK_TIME),
    description: LOCALIZED_TEXT,
    replacementBusRoutes: defineList(TEXT),
    source: TEXT,
  }),
  mapStyles: defineTable<MapStyle>('map_style', ['id'], {
    id: defineEnum(MAP_STYLE_IDS),
    width: MAP_LENGTH,
    height: MAP_LENGTH,
    assetPath: TEXT,
  }),
  mapPoints: defineTable<MapPoint>('map_point', ['styleId', 'stationId'], {
    styleId: MAP_STYLE_ID,
    stationId: STATION_ID,
    x: MAP_COORDINATE,
    y: MAP_COORDINATE,
    labelBox: LABEL_BOX,
  }),
  mapSegments: defineTable<MapSegment>(
    'map_segment',
    ['styleId', 'lineId', 'fromStationId', 'toStationId'],
    {
      styleId: MAP_STYLE_ID,
      lineId: defineNullable(LINE_ID),
      fromStationId: STATION_ID,
      toStationId: STATION_ID,
      points: PATH,
    },
  ),
};

export const DATASET_KEYS = Object.keys(TABLES) as (keyof Dataset)[];

/** Returns the entities of one table as a list, also for a table with exactly one row. */
export function getEntities(dataset: Dataset, key: keyof Dataset): Entity[] {
  const value = dataset[key];
  return Array.isArray(value) ? value : [{ ...value }];
}
