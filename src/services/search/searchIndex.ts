import type { MetroNetwork } from '@/models/network';
import { memoizeByReference } from '@/utils/memoize';

import { listSearchableNames } from './searchableNames';
import { getResultKey, type SearchResult } from './searchResult';
import { splitWords } from './splitWords';
import { getLeadingPairs, startsWithinOneEdit } from './typoTolerance';
import { STOP_WORDS } from './vocabulary';

/** One searchable name. */
export interface SearchEntry {
  result: SearchResult;
  resultKey: string;
  /** The name without spaces, from each of its words on: `granvia`, `via`. */
  terms: string[];
}

/** Lists each term under its initial and under each of its leading pairs. */
export type SearchIndex = Map<string, { term: string; entry: SearchEntry }[]>;

function addTerm(index: SearchIndex, term: string, entry: SearchEntry): void {
  const posting = { term, entry };
  for (const key of getLeadingPairs(term).concat(term[0])) {
    const postings = index.get(key);
    if (postings) {
      postings.push(posting);
    } else {
      index.set(key, [posting]);
    }
  }
}

/** Builds the index on the first call for a network. */
export const getSearchIndex = memoizeByReference((network: MetroNetwork): SearchIndex => {
  const index: SearchIndex = new Map();
  for (const { normalizedName, result } of listSearchableNames(network)) {
    const words = splitWords(normalizedName);
    const terms = words.map((_word, wordIndex) => words.slice(wordIndex).join(''));
    const entry = { result, resultKey: getResultKey(result), terms };
    terms.forEach((term, wordIndex) => {
      if (wordIndex === 0 || !STOP_WORDS.has(words[wordIndex])) {
        addTerm(index, term, entry);
      }
    });
  }
  return index;
});

/** Returns the entries that have a term which starts with `prefix`. May repeat an entry. */
export function findEntries(
  index: SearchIndex,
  prefix: string,
  allowsTypo: boolean,
): SearchEntry[] {
  const keys = allowsTypo ? getLeadingPairs(prefix) : [prefix.slice(0, 2)];
  return keys.flatMap((key) =>
    (index.get(key) ?? [])
      .filter(({ term }) =>
        allowsTypo ? startsWithinOneEdit(term, prefix) : term.startsWith(prefix),
      )
      .map(({ entry }) => entry),
  );
}
