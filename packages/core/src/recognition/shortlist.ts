import { listQuaverReadings, rankLikelyNgrams } from './likely-ngrams.ts';
import { PITCH_CLASS_COUNT } from './pitch-class.ts';
import type { Search } from './searches.ts';
import type { Steps } from './steps.ts';
import type { QuaverScores } from './tune-features.ts';
import type { IndexedMelody, NgramTable, TuneIndex } from './tune-index.ts';

/** Votes are integers, at this many per unit of inverse document frequency. */
const VOTE_SCALE = 4;
const RANK_EXPONENT = 0.25;
/** A transposition of this cost has its votes halved. */
const VOTE_HALVING_COST = 85;
/** Keeps a very short melody from gaining much when votes are normalized for length. */
const POSTING_COUNT_SMOOTHING = 100;
/** A more common n-gram says little about the tune, and takes the longest to count. */
const MAX_NGRAM_POSTING_COUNT = 4_000;
const KEYS_PER_STEP = 64;
const MELODIES_PER_STEP = 256;

interface ShortlistEntry {
  melody: IndexedMelody;
  /** Semitones from the written key up to the played key, 0 to 11. */
  transposition: number;
  votes: number;
}

/** Adds the vote of one n-gram to `tallies[melodyIndex * 12 + transposition]`. */
function addVotes(
  tallies: Uint16Array,
  { postings, postingOffsets }: NgramTable,
  key: number,
  rank: number,
): void {
  const playedClass = key % PITCH_CLASS_COUNT;
  const ngram = (key - playedClass) / PITCH_CLASS_COUNT;
  const startOffset = postingOffsets[ngram]!;
  const endOffset = postingOffsets[ngram + 1]!;
  const postingCount = endOffset - startOffset;
  if (postingCount === 0 || postingCount > MAX_NGRAM_POSTING_COUNT) return;

  const melodyCount = tallies.length / PITCH_CLASS_COUNT;
  const inverseFrequency = Math.log(1 + melodyCount / postingCount);
  const vote = Math.round((VOTE_SCALE * inverseFrequency) / rank ** RANK_EXPONENT);
  for (let offset = startOffset; offset < endOffset; offset++) {
    const posting = postings[offset]!;
    const writtenClass = posting % PITCH_CLASS_COUNT;
    const transposition = (playedClass + PITCH_CLASS_COUNT - writtenClass) % PITCH_CLASS_COUNT;
    tallies[posting - writtenClass + transposition]! += vote;
  }
}

function* countVotes(
  index: TuneIndex,
  quaverScores: QuaverScores,
  beamWidth: number,
): Steps<Uint16Array> {
  const tallies = new Uint16Array(index.melodies.length * PITCH_CLASS_COUNT);
  const readingsByQuaver = listQuaverReadings(quaverScores);
  let keyCount = 0;
  for (const table of index.tables) {
    for (const [key, rank] of yield* rankLikelyNgrams(readingsByQuaver, table.pattern, beamWidth)) {
      addVotes(tallies, table, key, rank);
      if (++keyCount % KEYS_PER_STEP === 0) yield;
    }
  }
  return tallies;
}

function keepMostVoted(entries: ShortlistEntry[], count: number): ShortlistEntry[] {
  return entries.sort((first, second) => second.votes - first.votes).slice(0, count);
}

/** Returns the entries with more than `minVotes` among one step's melodies from `startIndex`. */
function listEntriesAbove(
  index: TuneIndex,
  tallies: Uint16Array,
  weights: number[],
  startIndex: number,
  minVotes: number,
): ShortlistEntry[] {
  const entries: ShortlistEntry[] = [];
  const endIndex = Math.min(startIndex + MELODIES_PER_STEP, index.melodies.length);
  for (let melodyIndex = startIndex; melodyIndex < endIndex; melodyIndex++) {
    // A long melody collects more votes by chance.
    const lengthWeight = 1 / Math.sqrt(index.postingCounts[melodyIndex]! + POSTING_COUNT_SMOOTHING);
    for (let transposition = 0; transposition < PITCH_CLASS_COUNT; transposition++) {
      const tally = tallies[melodyIndex * PITCH_CLASS_COUNT + transposition]!;
      const votes = tally * weights[transposition]! * lengthWeight;
      if (votes > minVotes) {
        entries.push({ melody: index.melodies[melodyIndex]!, transposition, votes });
      }
    }
  }
  return entries;
}

/** Returns the melodies and keys that share the most informative n-grams with the recording. */
export function* buildShortlist(
  index: TuneIndex,
  { quaverScores, beamWidth, shortlistSize, transpositionCosts }: Search,
): Steps<ShortlistEntry[]> {
  const tallies = yield* countVotes(index, quaverScores, beamWidth);
  const weights = transpositionCosts.map((cost) => 0.5 ** (cost / VOTE_HALVING_COST));
  let entries: ShortlistEntry[] = [];
  let minVotes = 0;
  for (let startIndex = 0; startIndex < index.melodies.length; startIndex += MELODIES_PER_STEP) {
    entries.push(...listEntriesAbove(index, tallies, weights, startIndex, minVotes));
    if (entries.length >= 2 * shortlistSize) {
      entries = keepMostVoted(entries, shortlistSize);
      minVotes = entries.at(-1)!.votes;
    }
    yield;
  }
  return keepMostVoted(entries, shortlistSize);
}
