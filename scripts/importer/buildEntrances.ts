import type { Coordinates } from '@/models/coordinates';
import type { StationId } from '@/models/identifiers';
import { normalizeText } from '@/services/search/normalizeText';
import { groupBy } from '@/utils/collections';

import { compareText } from './compareText';
import type { ImportedEntrance } from '../dataset/importedData';

export interface SourceEntrance {
  stationId: StationId;
  name: string;
  street: string;
  houseNumber: string | null;
  isLift: boolean;
  isStepFree: boolean;
  position: Coordinates | null;
}

type Replacements = Record<string, string>;

/** A name that describes the equipment ("Ascensor nº2", "Rampa") instead of the location. */
const EQUIPMENT_NAME_PATTERN = /ascensor|^rampa$/i;
const COORDINATE_FRACTION_DIGITS = 6;

/** Collapses whitespace, and applies `replacements` to whole words, in order. */
function correctSpelling(text: string, replacements: Replacements): string {
  let correctedText = text.replace(/\s+/g, ' ');
  for (const [original, replacement] of Object.entries(replacements)) {
    if (correctedText.includes(original)) {
      const escapedOriginal = original.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
      const pattern = new RegExp(`(?<!\\p{L})${escapedOriginal}(?!\\p{L})`, 'gu');
      correctedText = correctedText.replace(pattern, replacement);
    }
  }
  return correctedText.trim();
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}

function buildEntrance(source: SourceEntrance, replacements: Replacements): ImportedEntrance {
  const street = correctSpelling(source.street, replacements);
  const isNamedForStreet = street !== '' && EQUIPMENT_NAME_PATTERN.test(source.name);
  const name = isNamedForStreet ? street : correctSpelling(source.name, replacements);
  const address = source.houseNumber ? `${street}, ${source.houseNumber}` : street;
  return {
    stationId: source.stationId,
    name,
    address: street === '' || address === name ? null : address,
    kind: source.isLift ? 'lift' : 'street',
    stepFree: source.isStepFree,
    lat: source.position && roundDegrees(source.position.lat),
    lon: source.position && roundDegrees(source.position.lon),
  };
}

/** Returns sorted entrances with display names, without rows that would read the same. */
export function buildEntrances(
  sources: readonly SourceEntrance[],
  replacements: Replacements,
): ImportedEntrance[] {
  const entrances = sources
    .map((source) => buildEntrance(source, replacements))
    .sort((first, second) => compareText(JSON.stringify(first), JSON.stringify(second)));
  const duplicateGroups = groupBy(entrances, ({ stationId, name, address, kind, stepFree }) =>
    normalizeText([stationId, name, address, kind, stepFree].join(' ')),
  );
  return Array.from(duplicateGroups.values(), ([entrance]) => entrance);
}
