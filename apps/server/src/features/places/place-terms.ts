import type { Place } from '@tune-tracker/core/api/places.ts';
import { getSortName, normalizeSearchText } from '@tune-tracker/core/tunes/tune-name.ts';

const TERM_MAX_LENGTH = 60;
const MAX_INDEXED_WORD_COUNT = 8;

/** Split off as a word, so that "connors" finds "O'Connor's". */
const SURNAME_PREFIX = /\bO['’]/gi;

export interface PlaceRecord extends Place {
  alternateNames: string[];
  population: number | null;
}

/** A place matches a query when one of its terms starts with the query's term. */
interface PlaceTerm {
  placeId: string;
  term: string;
  /** False for a term that starts at a later word, or comes from an alternate name. */
  isNameStart: boolean;
}

function splitWords(name: string): string[] {
  return getSortName(name.replace(SURNAME_PREFIX, 'O ')).split(' ');
}

/** Terms have no spaces, so that "Mc Gann" and "McGann" are equal. */
function joinWords(words: string[]): string {
  return words.join('').slice(0, TERM_MAX_LENGTH);
}

export function buildQueryTerm(query: string): string {
  return joinWords(splitWords(query));
}

/** A venue's address ends with its town. */
function listTownWords({ kind, address }: Place): string[] {
  const town = kind === 'venue' ? address?.split(',').at(-1) : undefined;
  return town === undefined ? [] : normalizeSearchText(town).split(' ');
}

/** "The Old Forge" in Doolin gives "oldforge", "oldforgedoolin" and "forgedoolin". */
export function listPlaceTerms(place: PlaceRecord): PlaceTerm[] {
  const townWords = listTownWords(place);
  const listStartTerms = (words: string[]) => [
    joinWords(words),
    joinWords([...words, ...townWords]),
  ];
  const listLaterTerms = (words: string[]) =>
    words
      .slice(1, MAX_INDEXED_WORD_COUNT)
      .map((_word, index) => joinWords([...words.slice(index + 1), ...townWords]));

  const mainNames = [place.name, place.irishName].filter((name) => name !== null).map(splitWords);
  const allNames = [...mainNames, ...place.alternateNames.map(splitWords)];
  const nameStartTerms = new Set(mainNames.flatMap(listStartTerms));
  const terms = new Set([...allNames.flatMap(listStartTerms), ...allNames.flatMap(listLaterTerms)]);
  return [...terms].map((term) => ({
    placeId: place.id,
    term,
    isNameStart: nameStartTerms.has(term),
  }));
}
