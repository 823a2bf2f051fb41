import type { Landmark } from '@/models/landmark';
import type { Station } from '@/models/station';

/** A station together with what matched. An alternative name counts as a `name` match. */
export type SearchResult =
  | { kind: 'name'; station: Station }
  | { kind: 'former_name'; station: Station; formerName: string }
  | { kind: 'landmark'; station: Station; landmark: Landmark };

/** Identifies the station or the landmark. A result list holds each key once. */
export function getResultKey(result: SearchResult): string {
  return result.kind === 'landmark' ? `landmark:${result.landmark.id}` : result.station.id;
}
