import type { MetroNetwork } from '@/models/network';

import { rankEntry, WHOLE_STATION_RANK } from './rankEntry';
import { findEntries, getSearchIndex, type SearchEntry, type SearchIndex } from './searchIndex';
import { isSearchable, parseQueries, type SearchQuery } from './searchQuery';
import type { SearchResult } from './searchResult';

const MIN_TYPO_QUERY_LENGTH = 3;
const MIN_MISTYPED_NAME_LENGTH = 5;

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
  if (allowsTypo && query.phrase.length < MIN_TYPO_QUERY_LENGTH) {
    return [];
  }
  // Every match contains either the phrase or the first required word.
  const prefixes = new Set([query.phrase, ...query.words[0].spellings]);
  const candidates = new Set(
    [...prefixes].flatMap((prefix) => findEntries(index, prefix, allowsTypo)),
  );
  return [...candidates]
    .map((entry) => ({ entry, rank: rankEntry(entry, query, allowsTypo) }))
    .filter(({ rank }) => rank < Infinity);
}

/** Tries each query as typed, then each with one typo, and stops at the first that matches. */
function findBestMatches(index: SearchIndex, queries: SearchQuery[]): Match[] {
  for (const allowsTypo of [false, true]) {
    for (const query of queries) {
      const matches = findMatches(index, query, allowsTypo);
      if (matches.length > 0) {
        return matches.sort(compareMatches);
      }
    }
  }
  return [];
}

/** Finds whole station names with one typo, which a coincidental exact match would hide. */
function findMistypedNames(index: SearchIndex, query: SearchQuery): Match[] {
  return query.phrase.length >= MIN_MISTYPED_NAME_LENGTH
    ? findMatches(index, query, true).filter(({ rank }) => rank === WHOLE_STATION_RANK)
    : [];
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
 * punctuation, spacing, stop words and word order, expands abbreviations and tolerates one typo.
 */
export function searchStations(network: MetroNetwork, text: string): SearchResult[] {
  if (!isSearchable(text)) {
    return [];
  }
  const index = getSearchIndex(network);
  const queries = parseQueries(text);
  return getDistinctResults([
    ...findBestMatches(index, queries),
    ...findMistypedNames(index, queries[0]),
  ]);
}
