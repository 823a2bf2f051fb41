import type { FareAreaId, FareProductId } from './identifiers';
import type { LocalizedText } from './language';
import type { CalendarDate } from './schedule';

export const FARE_KINDS = ['ticket', 'pass'] as const;
export type FareKind = (typeof FARE_KINDS)[number];

/** Listed in display order. */
export const FARE_CATEGORIES = [
  'single',
  'ten_trip',
  'supplement',
  'card',
  'tourist',
  'thirty_day',
  'concession',
] as const;
export type FareCategory = (typeof FARE_CATEGORIES)[number];

export interface FareProduct {
  id: FareProductId;
  kind: FareKind;
  category: FareCategory;
  name: LocalizedText;
  description: LocalizedText;
  /** Language-neutral zone codes, such as `A` or `A–B2`. Empty for a product without zones. */
  zones: string;
  priceCents: number;
}

/** Set of stations that one single ticket covers. */
export interface FareArea {
  id: FareAreaId;
  singleTicketId: FareProductId;
}

/** Products that the trip fare calculation refers to. */
export interface FareRules {
  combinedTicketId: FareProductId;
  airportSupplementId: FareProductId;
  /** Reusable card on which single tickets are loaded. */
  cardId: FareProductId;
  /** Date of the newest source that confirms the prices. */
  pricesDate: CalendarDate;
}
