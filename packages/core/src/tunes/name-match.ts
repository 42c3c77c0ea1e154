import { getSortName } from './tune-name.ts';
import { TUNE_TYPES, type TuneType } from './tune-types.ts';
import { getMaxErrorCount, isMistypedWord } from './typing-errors.ts';

const TYPE_WORDS = TUNE_TYPES.flatMap((type) => type.split(' '));
const SUBSTRING_MIN_LENGTH = 4;
const TYPING_ERROR_MIN_LENGTH = 4;
/** Results for a query of shorter words, such as "s m", are never approximate. */
const APPROXIMATE_QUERY_MIN_WORD_LENGTH = 3;
const WORDS_PER_TYPING_ERROR = 2;
const ARTICLES_AND_SPACES = /^(?:the|an|a) | the(?= |$)| /g;

export const MATCH_QUALITY = {
  /** With a typing error, or starting inside a word. */
  approximate: 1,
  /** Each word of the query starts a word of the name. */
  partial: 2,
  exact: 3,
} as const;
export type MatchQuality = (typeof MATCH_QUALITY)[keyof typeof MATCH_QUALITY];

export interface ParsedName {
  /** The words of the name and of the tune's type, each after a space. */
  text: string;
  /** Without articles, spaces or a final type: "The Blue Hill Reel" gives "bluehill". */
  compactText: string;
}

interface NameMatch {
  quality: MatchQuality;
  nameIndex: number;
}

export interface ParsedQuery {
  /** Each word after a space, so that it matches only the start of a word. */
  wordPrefixes: string[];
  compactText: string;
  /** The word by which candidate names are looked up. */
  lookupWord: string;
}

function getCompactText(normalizedText: string): string {
  return normalizedText.split(ARTICLES_AND_SPACES).join('');
}

/** `normalizedName` is the result of normalizeSearchText. */
export function parseName(normalizedName: string, type: TuneType): ParsedName {
  const typeSuffix = ` ${type}`;
  const nameWithoutType = normalizedName.endsWith(typeSuffix)
    ? normalizedName.slice(0, -typeSuffix.length)
    : normalizedName;
  // Unlike concatenation, join gives one flat string, which takes less memory.
  const text = ['', nameWithoutType, type].join(' ');
  return { text, compactText: getCompactText(nameWithoutType) };
}

/** The longest word is the most selective. A later word that may name a type need not be in the name. */
function selectLookupWord(words: string[]): string {
  return words
    .filter((word, index) => index === 0 || !TYPE_WORDS.some((type) => type.startsWith(word)))
    .reduce((longestWord, word) => (word.length > longestWord.length ? word : longestWord));
}

/** Returns null when `query` has nothing but spaces and punctuation. */
export function parseQuery(query: string): ParsedQuery | null {
  const text = getSortName(query);
  if (text === '') return null;
  const words = text.split(' ').filter((word) => word !== 'the');
  if (words.length === 0) words.push('the');
  return {
    wordPrefixes: [...new Set(words)].map((word) => ` ${word}`),
    compactText: getCompactText(text),
    lookupWord: selectLookupWord(words),
  };
}

/** The number of typing errors in `lookupWord` that isCandidateWord tolerates. */
export function getMaxLookupErrorCount({ lookupWord }: ParsedQuery): number {
  return lookupWord.length < TYPING_ERROR_MIN_LENGTH ? 0 : getMaxErrorCount(lookupWord);
}

/** Whether a name that contains `word` is worth passing to matchNames. */
export function isCandidateWord({ lookupWord }: ParsedQuery, word: string): boolean {
  if (lookupWord.length < TYPING_ERROR_MIN_LENGTH) return word.startsWith(lookupWord);
  if (word.includes(lookupWord)) return true;
  // "bluehill" must reach a name with the word "blue".
  if (word.length >= SUBSTRING_MIN_LENGTH && lookupWord.includes(word)) return true;
  return isMistypedWord(lookupWord, word);
}

/**
 * A short `lookupWord` is looked up without typing errors, so the query's other words of its length
 * select candidates too: "cop of tea" reaches a name by "tea".
 */
export function listExtraLookupWords({ lookupWord, wordPrefixes }: ParsedQuery): string[] {
  if (lookupWord.length !== APPROXIMATE_QUERY_MIN_WORD_LENGTH) return [];
  return wordPrefixes
    .map((prefix) => prefix.trim())
    .filter((word) => word !== lookupWord && word.length === lookupWord.length)
    .filter((word) => !TYPE_WORDS.includes(word));
}

/** Returns the `compactText` of each name that could match `query` exactly. */
export function listExactTexts({ compactText }: ParsedQuery): string[] {
  const textsWithoutType = TUNE_TYPES.map(getCompactText)
    .filter((type) => compactText !== type && compactText.endsWith(type))
    .map((type) => compactText.slice(0, -type.length));
  return [compactText, ...textsWithoutType];
}

function isExactMatch(query: ParsedQuery, name: ParsedName, type: TuneType): boolean {
  if (!query.compactText.startsWith(name.compactText)) return false;
  const remainder = query.compactText.slice(name.compactText.length);
  return remainder === '' || remainder === getCompactText(type);
}

function isPartialMatch(query: ParsedQuery, name: ParsedName): boolean {
  return (
    name.compactText.startsWith(query.compactText) ||
    query.wordPrefixes.every((prefix) => name.text.includes(prefix))
  );
}

function isApproximateMatch(query: ParsedQuery, name: ParsedName): boolean {
  if (query.lookupWord.length < APPROXIMATE_QUERY_MIN_WORD_LENGTH) return false;
  if (name.compactText.includes(query.compactText)) return true;

  const unmatchedPrefixes = query.wordPrefixes.filter((prefix) => !name.text.includes(prefix));
  const maxErrorCount = Math.ceil(query.wordPrefixes.length / WORDS_PER_TYPING_ERROR);
  if (unmatchedPrefixes.length > maxErrorCount) return false;
  const words = name.text.trim().split(' ');
  return unmatchedPrefixes.every((prefix) =>
    words.some((word) => isMistypedWord(prefix.trim(), word)),
  );
}

const MATCH_RULES = [
  { quality: MATCH_QUALITY.exact, isMatch: isExactMatch },
  { quality: MATCH_QUALITY.partial, isMatch: isPartialMatch },
  { quality: MATCH_QUALITY.approximate, isMatch: isApproximateMatch },
];

/**
 * Returns the first of a tune's `names` that matches best. Its `type` counts as part of each, so
 * "kesh jig" matches "The Kesh" exactly.
 */
export function matchNames(
  query: ParsedQuery,
  names: ParsedName[],
  type: TuneType,
  minQuality: MatchQuality,
): NameMatch | null {
  for (const { quality, isMatch } of MATCH_RULES) {
    if (quality < minQuality) break;
    const nameIndex = names.findIndex((name) => isMatch(query, name, type));
    if (nameIndex !== -1) return { quality, nameIndex };
  }
  return null;
}
