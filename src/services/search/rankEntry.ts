import type { SearchEntry } from './searchIndex';
import type { QueryWord, SearchQuery } from './searchQuery';
import { startsWithinOneEdit } from './typoTolerance';

// The kind of name outweighs the quality of the match.
const KIND_PENALTIES = { name: 0, former_name: 10, landmark: 20 };
const MATCH_PENALTIES = { wholeName: 0, firstWord: 2, innerWord: 3, addedStopWord: 4 };

export const WHOLE_STATION_RANK = KIND_PENALTIES.name + MATCH_PENALTIES.wholeName;
/** A landmark typed in full ranks after only a station typed in full. */
const WHOLE_LANDMARK_RANK = WHOLE_STATION_RANK + 1;

/** Matches the query as one run of characters, whatever its spacing. */
function rankPhrase(terms: string[], phrase: string, allowsTypo: boolean): number {
  const termIndex = terms.findIndex((term) =>
    allowsTypo ? startsWithinOneEdit(term, phrase) : term.startsWith(phrase),
  );
  if (termIndex !== 0) {
    return termIndex > 0 ? MATCH_PENALTIES.innerWord : Infinity;
  }
  const isWholeName = terms[0].length <= phrase.length + Number(allowsTypo);
  return isWholeName ? MATCH_PENALTIES.wholeName : MATCH_PENALTIES.firstWord;
}

/** Matches each query word to a different word of the name, in any order. */
function rankWords(terms: string[], words: QueryWord[], allowsTypo: boolean): number {
  const unmatchedTerms = terms.slice();
  let isTypoAvailable = allowsTypo;
  let hasAddedStopWord = false;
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
      hasAddedStopWord = true;
    } else {
      return Infinity;
    }
  }
  if (hasAddedStopWord) {
    return MATCH_PENALTIES.addedStopWord;
  }
  return MATCH_PENALTIES[unmatchedTerms[0] === terms[0] ? 'innerWord' : 'firstWord'];
}

/** Returns the entry's rank for `query`: lower is better, and `Infinity` is no match. */
export function rankEntry(
  { terms, result }: SearchEntry,
  { phrase, words }: SearchQuery,
  allowsTypo: boolean,
): number {
  const phraseRank = rankPhrase(terms, phrase, allowsTypo);
  if (result.kind === 'landmark' && phraseRank === MATCH_PENALTIES.wholeName) {
    return WHOLE_LANDMARK_RANK;
  }
  const matchRank = phraseRank < Infinity ? phraseRank : rankWords(terms, words, allowsTypo);
  return matchRank + KIND_PENALTIES[result.kind];
}
