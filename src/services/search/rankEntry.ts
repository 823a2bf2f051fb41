import type { SearchEntry } from './searchIndex';
import type { QueryWord, SearchQuery } from './searchQuery';
import { startsWithinOneEdit } from './typoTolerance';

// Each criterion outweighs all of those below it.
const UNMATCHED_WORD_PENALTY = 100;
const KIND_PENALTIES = { name: 0, former_name: 10, landmark: 20 };
const POSITION_PENALTIES = { wholeName: 0, firstWord: 1, innerWord: 2 };

/** Matches the query as one run of characters, whatever its spacing. */
function rankPhrase(terms: string[], phrase: string, allowsTypo: boolean): number {
  const termIndex = terms.findIndex((term) =>
    allowsTypo ? startsWithinOneEdit(term, phrase) : term.startsWith(phrase),
  );
  if (termIndex !== 0) {
    return termIndex > 0 ? POSITION_PENALTIES.innerWord : Infinity;
  }
  const isWholeName = terms[0].length <= phrase.length + Number(allowsTypo);
  return isWholeName ? POSITION_PENALTIES.wholeName : POSITION_PENALTIES.firstWord;
}

/** Matches each query word to a different word of the name, in any order. */
function rankWords(terms: string[], words: QueryWord[], allowsTypo: boolean): number {
  const unmatchedTerms = terms.slice();
  let isTypoAvailable = allowsTypo;
  let penalty = 0;
  for (const { text, spellings, isOptional } of words) {
    let termIndex = unmatchedTerms.findIndex((term) =>
      spellings.some((spelling) => term.startsWith(spelling)),
    );
    if (termIndex < 0 && isTypoAvailable && !isOptional) {
      termIndex = unmatchedTerms.findIndex((term) => startsWithinOneEdit(term, text));
      isTypoAvailable = false;
    }
    if (termIndex >= 0) {
      unmatchedTerms.splice(termIndex, 1);
    } else if (isOptional) {
      penalty += UNMATCHED_WORD_PENALTY;
    } else {
      return Infinity;
    }
  }
  return penalty + POSITION_PENALTIES[unmatchedTerms[0] === terms[0] ? 'innerWord' : 'firstWord'];
}

/** Returns the entry's rank for `query`: lower is better, and `Infinity` is no match. */
export function rankEntry(
  { terms, result }: SearchEntry,
  { phrase, words }: SearchQuery,
  allowsTypo: boolean,
): number {
  const phraseRank = rankPhrase(terms, phrase, allowsTypo);
  const matchRank = phraseRank < Infinity ? phraseRank : rankWords(terms, words, allowsTypo);
  return matchRank + KIND_PENALTIES[result.kind];
}
