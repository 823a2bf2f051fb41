import { normalizeText } from './normalizeText';
import { splitWords } from './splitWords';
import { ABBREVIATIONS, GENERIC_WORDS, NUMBER_SPELLINGS, STOP_WORDS } from './vocabulary';

const MIN_QUERY_LENGTH = 2;

/** "c/" stands for "calle". Its letter alone would match every word with that initial. */
const LEADING_STREET_ABBREVIATION = /^\s*c\s*\//i;

export interface QueryWord {
  text: string;
  /** `text`, followed by the words that it may stand for. */
  spellings: string[];
  isOptional: boolean;
}

export interface SearchQuery {
  /** The words in typed order, without spaces. */
  phrase: string;
  /** In matching order: required before optional, then long before short. */
  words: QueryWord[];
}

function getSpellings(word: string): string[] {
  // A partly typed abbreviation expands too, so that results persist from "av" to "avda".
  const expansions = ABBREVIATIONS.filter(
    ([abbreviation, expansion]) => abbreviation.startsWith(word) && !expansion.startsWith(word),
  ).map(([, expansion]) => expansion);
  const numbers = NUMBER_SPELLINGS.find((spellings) => spellings.includes(word)) ?? [];
  return [...new Set([word, ...expansions, ...numbers])];
}

function isGenericWord({ spellings }: QueryWord): boolean {
  return spellings.some((spelling) => GENERIC_WORDS.some((word) => word.startsWith(spelling)));
}

/** Omits the generic and stop words around the name. Keeps the last word when there is no other. */
function omitGenericWords(words: QueryWord[]): QueryWord[] {
  const specificFlags = words.map((word) => !word.isOptional && !isGenericWord(word));
  return specificFlags.includes(true)
    ? words.slice(specificFlags.indexOf(true), specificFlags.lastIndexOf(true) + 1)
    : words.slice(-1);
}

function splitQuery(text: string): string[] {
  return splitWords(normalizeText(text.replace(LEADING_STREET_ABBREVIATION, '')));
}

function createQuery(words: QueryWord[]): SearchQuery {
  return {
    phrase: words.map((word) => word.text).join(''),
    words: [...words].sort(
      (first, second) =>
        Number(first.isOptional) - Number(second.isOptional) ||
        second.text.length - first.text.length,
    ),
  };
}

/** Returns true when `text` has at least two letters or digits. */
export function isSearchable(text: string): boolean {
  return splitQuery(text).join('').length >= MIN_QUERY_LENGTH;
}

/** Returns the query as typed and, when it has generic words, the query without them. */
export function parseQueries(text: string): SearchQuery[] {
  const texts = splitQuery(text);
  const hasRequiredWord = texts.some((word) => !STOP_WORDS.has(word));
  const words = texts.map((word) => ({
    text: word,
    spellings: getSpellings(word),
    isOptional: hasRequiredWord && STOP_WORDS.has(word),
  }));
  const specificWords = omitGenericWords(words);
  return specificWords.length < words.length
    ? [createQuery(words), createQuery(specificWords)]
    : [createQuery(words)];
}
