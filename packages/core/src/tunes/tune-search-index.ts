import {
  listExactTexts,
  listExtraLookupWords,
  MATCH_QUALITY,
  matchNames,
  parseName,
  parseQuery,
  type MatchQuality,
  type ParsedName,
  type ParsedQuery,
} from './name-match.ts';
import { getDisplayName, normalizeSearchText } from './tune-name.ts';
import {
  compareMatches,
  compareTunes,
  isGoodMatch,
  rankMatch,
  type RankedMatch,
  type SearchRanking,
  type TuneMatch,
} from './tune-ranking.ts';
import type { TuneType } from './tune-types.ts';
import { Vocabulary } from './vocabulary.ts';

export const MAX_SEARCH_RESULT_COUNT = 30;

export interface SearchableTune {
  id: string;
  name: string;
  aliases: string[];
  type: TuneType;
  popularity: number;
}

interface IndexedTune<Tune> {
  tune: Tune;
  /** A small integer that stands for the tune in postings and flag arrays. */
  slot: number;
  /** The name, then each alias. */
  names: ParsedName[];
}

/** The slots of the tunes that have, or once had, each key. matchNames rejects the stale ones. */
type Postings = Map<string, number[]>;

function addPosting(postings: Postings, key: string, slot: number, isNewSlot: boolean): void {
  const slots = postings.get(key);
  if (!slots) postings.set(key, [slot]);
  else if (isNewSlot || !slots.includes(slot)) slots.push(slot);
}

function flagPostings(flags: Uint8Array, postings: Postings, keys: string[]): void {
  for (const key of keys) {
    for (const slot of postings.get(key) ?? []) flags[slot] = 1;
  }
}

function matchTune<Tune extends SearchableTune>(
  query: ParsedQuery,
  { tune, names }: IndexedTune<Tune>,
  minQuality: MatchQuality,
): TuneMatch<Tune> | null {
  const match = matchNames(query, names, tune.type, minQuality);
  if (!match) return null;
  const matchedAlias = match.nameIndex === 0 ? null : (tune.aliases[match.nameIndex - 1] ?? null);
  return { tune, matchedAlias, quality: match.quality };
}

/** Keeps `bestMatches` sorted and bounded, which costs less than sorting every match. */
function insertMatch<Tune extends SearchableTune>(
  bestMatches: RankedMatch<Tune>[],
  match: RankedMatch<Tune>,
): void {
  const index = bestMatches.findLastIndex((other) => compareMatches(other, match) < 0) + 1;
  if (index === MAX_SEARCH_RESULT_COUNT) return;
  bestMatches.splice(index, 0, match);
  if (bestMatches.length > MAX_SEARCH_RESULT_COUNT) bestMatches.pop();
}

/** In a full list, a tune that is no more popular can displace only a match by alias. */
function canAdmitApproximateMatch(bestMatches: TuneMatch<unknown>[]): boolean {
  const lastMatch = bestMatches[MAX_SEARCH_RESULT_COUNT - 1];
  return lastMatch === undefined || (!isGoodMatch(lastMatch) && lastMatch.matchedAlias !== null);
}

/** An inverted index of names and aliases. The server and the phone both search with it. */
export class TuneSearchIndex<Tune extends SearchableTune> {
  private readonly slotById = new Map<string, number>();
  private readonly tunesBySlot: (IndexedTune<Tune> | undefined)[] = [];
  private readonly vocabulary = new Vocabulary();
  private readonly slotsByWord: Postings = new Map();
  private readonly slotsByCompactText: Postings = new Map();
  /** Sorted again after a change, which is quick because it is nearly in order. */
  private sortedSlots: number[] = [];
  private isSorted = true;

  constructor(tunes: Iterable<Tune> = []) {
    for (const tune of tunes) this.setTune(tune);
  }

  /** Adds `tune`, or replaces the one with its id. */
  setTune(tune: Tune): void {
    const slot = this.slotById.get(tune.id) ?? this.tunesBySlot.length;
    const isNewSlot = slot === this.tunesBySlot.length;
    const names: ParsedName[] = [];
    for (const name of [tune.name, ...tune.aliases]) {
      const normalizedName = normalizeSearchText(getDisplayName(name));
      const parsedName = parseName(normalizedName, tune.type);
      for (const word of normalizedName.split(' ')) {
        if (!this.slotsByWord.has(word)) this.vocabulary.addWord(word);
        addPosting(this.slotsByWord, word, slot, isNewSlot);
      }
      addPosting(this.slotsByCompactText, parsedName.compactText, slot, isNewSlot);
      names.push(parsedName);
    }
    this.slotById.set(tune.id, slot);
    this.tunesBySlot[slot] = { tune, slot, names };
    if (isNewSlot) this.sortedSlots.push(slot);
    this.isSorted = false;
  }

  deleteTune(tuneId: string): void {
    const slot = this.slotById.get(tuneId);
    if (slot !== undefined) this.tunesBySlot[slot] = undefined;
    this.slotById.delete(tuneId);
  }

  /**
   * Returns the best matches: the user's own tunes, then exact matches, then by plays, then by
   * popularity. Approximate matches follow all others, in the same order.
   */
  searchTunes(queryText: string, ranking: SearchRanking = {}): TuneMatch<Tune>[] {
    const query = parseQuery(queryText);
    if (!query) return [];
    const isCandidate = this.flagCandidates(query);
    const matches = this.matchCandidates(query, isCandidate, ranking);
    const extraWords = listExtraLookupWords(query);
    if (extraWords.length === 0 || matches.some(isGoodMatch)) return matches;

    // A word such as "and" adds thousands of candidates, so only a failed search looks these up.
    flagPostings(isCandidate, this.slotsByWord, extraWords);
    return this.matchCandidates(query, isCandidate, ranking);
  }

  private matchCandidates(
    query: ParsedQuery,
    isCandidate: Uint8Array,
    ranking: SearchRanking,
  ): TuneMatch<Tune>[] {
    const isPromoted = this.flagPromotedTunes(query, ranking);

    const bestMatches: RankedMatch<Tune>[] = [];
    let goodMatchCount = 0;
    for (const slot of this.getSortedSlots().filter((slot) => isCandidate[slot] === 1)) {
      // A one-letter query matches most tunes, but the less popular cannot displace these results.
      if (goodMatchCount >= MAX_SEARCH_RESULT_COUNT && !isPromoted[slot]) continue;
      const indexedTune = this.tunesBySlot[slot];
      if (!indexedTune) continue;
      const needsGoodMatch = !isPromoted[slot] && !canAdmitApproximateMatch(bestMatches);
      const minQuality = needsGoodMatch ? MATCH_QUALITY.partial : MATCH_QUALITY.approximate;
      const match = matchTune(query, indexedTune, minQuality);
      if (!match) continue;
      insertMatch(bestMatches, rankMatch(match, ranking));
      if (isGoodMatch(match)) goodMatchCount++;
    }
    return bestMatches;
  }

  private getSortedSlots(): number[] {
    if (this.isSorted) return this.sortedSlots;
    this.isSorted = true;
    this.sortedSlots = this.sortedSlots
      .flatMap((slot) => this.tunesBySlot[slot] ?? [])
      .sort((first, second) => compareTunes(first.tune, second.tune))
      .map(({ slot }) => slot);
    return this.sortedSlots;
  }

  private flagCandidates(query: ParsedQuery): Uint8Array {
    const flags = new Uint8Array(this.tunesBySlot.length);
    flagPostings(flags, this.slotsByWord, this.vocabulary.listCandidateWords(query));
    // "tamlin" shares no word with "Tam Lin".
    flagPostings(flags, this.slotsByCompactText, listExactTexts(query));
    return flags;
  }

  /** Flags the tunes that can rank above a more popular one: exact, own or played. */
  private flagPromotedTunes(query: ParsedQuery, ranking: SearchRanking): Uint8Array {
    const flags = new Uint8Array(this.tunesBySlot.length);
    flagPostings(flags, this.slotsByCompactText, listExactTexts(query));
    for (const tuneIds of [ranking.ownTuneIds, ranking.playCountByTuneId]) {
      for (const tuneId of tuneIds?.keys() ?? []) {
        const slot = this.slotById.get(tuneId);
        if (slot !== undefined) flags[slot] = 1;
      }
    }
    return flags;
  }
}
