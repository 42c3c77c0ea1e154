import { getMinUsefulQuality, insertMatch, MAX_SEARCH_RESULT_COUNT } from './best-matches.ts';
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
  compareTunes,
  isGoodMatch,
  rankMatch,
  type RankedMatch,
  type SearchRanking,
  type TuneMatch,
} from './tune-ranking.ts';
import type { TuneType } from './tune-types.ts';
import { Vocabulary } from './vocabulary.ts';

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

interface Search {
  query: ParsedQuery;
  ranking: SearchRanking;
  sortedSlots: number[];
  /** By slot, 1 for a tune with a word that resembles the query's lookup word. */
  isCandidate: Uint8Array;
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
    return this.searchSlots(queryText, ranking, this.getSortedSlots());
  }

  /**
   * Returns the result of searchTunes with `ranking`, given its result without. That is quicker,
   * because no other tune can enter the result unless `ranking` names it.
   */
  rerankMatches(
    queryText: string,
    guestMatches: TuneMatch<Tune>[],
    ranking: SearchRanking,
  ): TuneMatch<Tune>[] {
    const tunes = guestMatches.map(({ tune }) => tune).sort(compareTunes);
    return this.searchSlots(
      queryText,
      ranking,
      tunes.flatMap(({ id }) => this.slotById.get(id) ?? []),
    );
  }

  /** Searches `sortedSlots`, which are in order of popularity, and the promoted tunes. */
  private searchSlots(
    queryText: string,
    ranking: SearchRanking,
    sortedSlots: number[],
  ): TuneMatch<Tune>[] {
    const query = parseQuery(queryText);
    if (!query) return [];
    const search = { query, ranking, sortedSlots, isCandidate: this.flagCandidates(query) };
    const matches = this.matchCandidates(search);
    const extraWords = listExtraLookupWords(query);
    if (extraWords.length === 0 || matches.some(isGoodMatch)) return matches;

    // A word such as "and" adds thousands of candidates, so only a failed search looks these up.
    flagPostings(search.isCandidate, this.slotsByWord, extraWords);
    return this.matchCandidates(search);
  }

  private matchCandidates({ query, ranking, sortedSlots, isCandidate }: Search): TuneMatch<Tune>[] {
    const bestMatches: RankedMatch<Tune>[] = [];
    const promotedSlots = this.getPromotedSlots(query, ranking);
    for (const slot of promotedSlots) {
      const match = isCandidate[slot]
        ? this.matchSlot(query, slot, MATCH_QUALITY.approximate)
        : null;
      if (match) insertMatch(bestMatches, rankMatch(match, ranking));
    }

    let goodMatchCount = 0;
    for (const slot of sortedSlots) {
      if (!isCandidate[slot] || promotedSlots.has(slot)) continue;
      const match = this.matchSlot(query, slot, getMinUsefulQuality(bestMatches));
      if (!match) continue;
      insertMatch(bestMatches, rankMatch(match, ranking));
      if (isGoodMatch(match)) goodMatchCount++;
      // A one-letter query matches most tunes, but the less popular cannot displace these results.
      if (goodMatchCount === MAX_SEARCH_RESULT_COUNT) break;
    }
    return bestMatches;
  }

  private matchSlot(
    query: ParsedQuery,
    slot: number,
    minQuality: MatchQuality,
  ): TuneMatch<Tune> | null {
    const indexedTune = this.tunesBySlot[slot];
    if (!indexedTune) return null;
    const { tune, names } = indexedTune;
    const match = matchNames(query, names, tune.type, minQuality);
    if (!match) return null;
    const matchedAlias = match.nameIndex === 0 ? null : (tune.aliases[match.nameIndex - 1] ?? null);
    return { tune, matchedAlias, quality: match.quality };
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

  /** Returns the tunes that can rank above a more popular one: exact, own or played. */
  private getPromotedSlots(query: ParsedQuery, ranking: SearchRanking): Set<number> {
    const slots = new Set(
      listExactTexts(query).flatMap((text) => this.slotsByCompactText.get(text) ?? []),
    );
    for (const tuneIds of [ranking.ownTuneIds, ranking.playCountByTuneId]) {
      for (const tuneId of tuneIds?.keys() ?? []) {
        const slot = this.slotById.get(tuneId);
        if (slot !== undefined) slots.add(slot);
      }
    }
    return slots;
  }
}
