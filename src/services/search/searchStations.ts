import type { MetroNetwork } from '@/models/network';

import { rankEntry } from './rankEntry';
import { findEntries, getSearchIndex, type SearchEntry, type SearchIndex } from './searchIndex';
import { isSearchable, parseQueries, type SearchQuery } from './searchQuery';
import type { SearchResult } from './searchResult';

const MIN_TYPO_QUERY_LENGTH = 3;

interface Match {
  entry: SearchEntry;
  rank: number;
}

/** Equal ranks favour interchanges, then short names. */
function compareMatches(first: Match, second: Match): number {
  return (
    first.rank - second.rank ||
    second.entry.result.station.lineIds.length - first.entry.result.station.lineIds.length ||
    first.entry.terms[0].length - second.entry.terms[0].length
  );
}

function findMatches(index: SearchIndex, query: SearchQuery, allowsTypo: boolean): Match[] {
  // Every match contains either the phrase or the first required word.
  const prefixes = new Set([query.phrase, ...query.words[0].spellings]);
  const candidates = new Set(
    [...prefixes].flatMap((prefix) => findEntries(index, prefix, allowsTypo)),
  );
  return [...candidates]
    .map((entry) => ({ entry, rank: rankEntry(entry, query, allowsTypo) }))
    .filter(({ rank }) => rank < Infinity);
}

function getDistinctResults(matches: Match[]): SearchResult[] {
  const resultsByKey = new Map<string, SearchResult>();
  for (const { entry } of matches) {
    if (!resultsByKey.has(entry.resultKey)) {
      resultsByKey.set(entry.resultKey, entry.result);
    }
  }
  return [...resultsByKey.values()];
}

/**
 * Finds stations by name, alias or nearby landmark, best match first. Ignores accents, case,
 * punctuation, spacing, stop words and word order, and expands abbreviations. Only when nothing
 * matches does it omit generic words, and after that allow one typo.
 */
export function searchStations(network: MetroNetwork, text: string): SearchResult[] {
  if (!isSearchable(text)) {
    return [];
  }
  const queries = parseQueries(text);
  const attempts = [
    ...queries.map((query) => ({ query, allowsTypo: false })),
    ...queries
      .filter(({ phrase }) => phrase.length >= MIN_TYPO_QUERY_LENGTH)
      .map((query) => ({ query, allowsTypo: true })),
  ];
  for (const { query, allowsTypo } of attempts) {
    const matches = findMatches(getSearchIndex(network), query, allowsTypo);
    if (matches.length > 0) {
      return getDistinctResults(matches.sort(compareMatches));
    }
  }
  return [];
}
