const TRAILING_ARTICLE = /^(.+?) ?, ?(the|an|a)$/i;
const LEADING_ARTICLE = /^(the|an|a) /;
const APOSTROPHES = /['`´‘’‛ʻʼ′＇]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;
const COMBINING_MARKS = /\p{M}/gu;
/** "%" and "_" are kept as words of their own, so that searching for one finds only itself. */
const LITERAL_SYMBOLS = /[%_]/g;
const WORD_SEPARATORS = /[^\p{L}\p{N}%_]+/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

function foldCaseAndAccents(text: string): string {
  // Most names are ASCII, and normalize() is a slow native call on Hermes.
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => ASCII_BY_LETTER[letter] ?? letter);
}

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return foldCaseAndAccents(text.replace(APOSTROPHES, ''))
    .replaceAll('&', ' and ')
    .replace(LITERAL_SYMBOLS, ' $& ')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Phone keyboards type a curly apostrophe, and the archive's names have the straight one. */
export function straightenApostrophes(text: string): string {
  return text.replace(APOSTROPHES, "'");
}

/** "Kesh, The" gives "The Kesh". */
export function getDisplayName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').replace(TRAILING_ARTICLE, '$2 $1');
}

/** "The Kesh" and "Kesh, The" give "kesh". Results can be compared with `<`. */
export function getSortName(name: string): string {
  return normalizeSearchText(getDisplayName(name)).replace(LEADING_ARTICLE, '');
}
