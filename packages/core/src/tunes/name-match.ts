import { getDisplayName, getSortName, normalizeSearchText } from './tune-name.ts';
import { TUNE_TYPES, type TuneType } from './tune-types.ts';
import { isMistypedWord } from './typing-errors.ts';

const TYPE_WORDS = TUNE_TYPES.flatMap((type) => type.split(' '));
const SUBSTRING_MIN_LENGTH = 4;
const TYPING_ERROR_MIN_LENGTH = 4;
const WORDS_PER_TYPING_ERROR = 2;
const ARTICLES_AND_SPACES = /^(?:the|an|a) | the(?= |$)| /g;

export const MATCH_QUALITY = {
  none: 0,
  /** With a typing error, or starting inside a word. */
  approximate: 1,
  /** Each word of the query starts a word of the name. */
  partial: 2,
  exact: 3,
} as const;
export type MatchQuality = (typeof MATCH_QUALITY)[keyof typeof MATCH_QUALITY];

export interface ParsedName {
  words: string[];
  type: TuneType;
  /** Without articles, spaces or a final type: "The Blue Hill Reel" gives "bluehill". */
  compactText: string;
}

export interface ParsedQuery {
  words: string[];
  compactText: string;
  /** The word by which candidate names are looked up. */
  lookupWord: string;
}

function getCompactText(normalizedText: string): string {
  return normalizedText.replace(ARTICLES_AND_SPACES, '');
}

export function parseName(name: string, type: TuneType): ParsedName {
  const text = normalizeSearchText(getDisplayName(name));
  const textWithoutType = text.endsWith(` ${type}`) ? text.slice(0, -type.length - 1) : text;
  return { words: text.split(' '), type, compactText: getCompactText(textWithoutType) };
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
  const words = text.split(' ').filter((word, index) => index === 0 || word !== 'the');
  return { words, compactText: getCompactText(text), lookupWord: selectLookupWord(words) };
}

/** Whether a name that contains `word` is worth passing to matchName. */
export function isCandidateWord({ lookupWord }: ParsedQuery, word: string): boolean {
  if (lookupWord.length < TYPING_ERROR_MIN_LENGTH) return word.startsWith(lookupWord);
  if (word.includes(lookupWord)) return true;
  // "bluehill" must reach a name with the word "blue".
  if (word.length >= SUBSTRING_MIN_LENGTH && lookupWord.includes(word)) return true;
  return isMistypedWord(lookupWord, word);
}

function isExactMatch(query: ParsedQuery, name: ParsedName): boolean {
  if (!query.compactText.startsWith(name.compactText)) return false;
  const remainder = query.compactText.slice(name.compactText.length);
  return remainder === '' || remainder === getCompactText(name.type);
}

function hasWordWithPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** The tune's type counts as part of its name, so "kesh jig" matches "The Kesh" exactly. */
export function matchName(query: ParsedQuery, name: ParsedName): MatchQuality {
  if (isExactMatch(query, name)) return MATCH_QUALITY.exact;
  if (name.compactText.startsWith(query.compactText)) return MATCH_QUALITY.partial;
  if (query.words.every((word) => hasWordWithPrefix(name.words, word)))
    return MATCH_QUALITY.partial;

  const words = [...name.words, ...name.type.split(' ')];
  const unmatchedWords = query.words.filter((word) => !hasWordWithPrefix(words, word));
  if (unmatchedWords.length === 0) return MATCH_QUALITY.partial;

  const isMistyped =
    unmatchedWords.length <= Math.ceil(query.words.length / WORDS_PER_TYPING_ERROR) &&
    unmatchedWords.every((typedWord) => words.some((word) => isMistypedWord(typedWord, word)));
  if (isMistyped || name.compactText.includes(query.compactText)) return MATCH_QUALITY.approximate;
  return MATCH_QUALITY.none;
}
