import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import type { Steps } from './steps.ts';

/**
 * The quavers that an n-gram samples after its first. Patterns with different gaps (spaced seeds)
 * fail at different wrong notes, so some n-grams survive a performance full of variations.
 */
const NGRAM_PATTERNS = [
  [1, 2, 4, 7, 8],
  [1, 3, 4, 5, 6],
] as const;
export type NgramPattern = (typeof NGRAM_PATTERNS)[number];

/** An n-gram is the intervals from its first quaver, modulo 12, as digits of a base-12 number. */
const NGRAM_COUNT = PITCH_CLASS_COUNT ** NGRAM_PATTERNS[0].length;
/** Eight repeated parts of a reel. It bounds the duration of one alignment. */
const MAX_INDEXED_QUAVERS = 1_024;
/** The opening is appended to each melody, because players go straight round again. */
const WRAP_AROUND_QUAVERS = 16;
const NGRAMS_PER_STEP = 20_000;
/** A prime. The cache that detects repeated keys is small so that it stays in the CPU's cache. */
const RECENT_KEY_COUNT = 2_039;

/** A whole number of octaves that makes any difference of two MIDI pitches positive. */
const SEMITONE_OFFSET = 132;
const PITCH_CLASS_TABLE = new Uint8Array(2 * SEMITONE_OFFSET).map((_, semitones) =>
  getPitchClass(semitones),
);

export interface IndexedSetting {
  settingId: string;
  tuneId: string;
  pitchSignature: ArrayLike<number>;
  firstPitch: number;
}

export interface IndexedMelody {
  settingId: string;
  tuneId: string;
  /** One MIDI pitch per quaver. */
  pitches: Uint8Array;
}

/** An inverted index from the n-grams of one pattern to the melodies that contain them. */
export interface NgramTable {
  pattern: NgramPattern;
  /** The postings of n-gram `n` lie from `postingOffsets[n]` up to `postingOffsets[n + 1]`. */
  postingOffsets: Int32Array;
  /** `melodyIndex * 12 +` the pitch class on which the n-gram starts. */
  postings: Int32Array<ArrayBuffer>;
}

export interface TuneIndex {
  melodies: IndexedMelody[];
  tables: NgramTable[];
  /** The number of postings of each melody, over all tables. */
  postingCounts: Int32Array;
}

export function buildMelody(setting: IndexedSetting): IndexedMelody {
  const { settingId, tuneId, pitchSignature, firstPitch } = setting;
  const quaverCount = Math.min(pitchSignature.length + 1, MAX_INDEXED_QUAVERS);
  const pitches = new Uint8Array(quaverCount + Math.min(quaverCount, WRAP_AROUND_QUAVERS));
  pitches[0] = firstPitch;
  for (let index = 1; index < quaverCount; index++) {
    pitches[index] = pitches[index - 1]! + pitchSignature[index - 1]!;
  }
  return { settingId, tuneId, pitches: pitches.copyWithin(quaverCount, 0) };
}

/**
 * Writes the keys (`ngram * 12 +` its first pitch class) of `pitches` to `output`, and returns their
 * count. A repeated key is left out, except after a rare collision in `recentKeys`.
 */
function writeKeys(
  pitches: Uint8Array,
  pattern: NgramPattern,
  recentKeys: Int32Array,
  output: Int32Array,
): number {
  const [offset1, offset2, offset3, offset4, offset5] = pattern;
  const base = PITCH_CLASS_COUNT;
  let keyCount = 0;
  recentKeys.fill(-1);
  for (let start = 0; start + offset5 < pitches.length; start++) {
    const origin = pitches[start]! - SEMITONE_OFFSET;
    let key = PITCH_CLASS_TABLE[pitches[start + offset1]! - origin]!;
    key = key * base + PITCH_CLASS_TABLE[pitches[start + offset2]! - origin]!;
    key = key * base + PITCH_CLASS_TABLE[pitches[start + offset3]! - origin]!;
    key = key * base + PITCH_CLASS_TABLE[pitches[start + offset4]! - origin]!;
    key = key * base + PITCH_CLASS_TABLE[pitches[start + offset5]! - origin]!;
    key = key * base + PITCH_CLASS_TABLE[pitches[start]!]!;
    const slot = key % RECENT_KEY_COUNT;
    if (recentKeys[slot] !== key) output[keyCount++] = key;
    recentKeys[slot] = key;
  }
  return keyCount;
}

function countNgrams(keys: Int32Array, countByNgram: Int32Array): void {
  for (let index = 0; index < keys.length; index++) {
    countByNgram[(keys[index]! / PITCH_CLASS_COUNT) | 0]!++;
  }
}

/** Fills each n-gram's range from its end, which leaves `postingOffsets` at the range's start. */
function insertPostings(
  { postings, postingOffsets }: NgramTable,
  keys: Int32Array,
  melodyIndex: number,
): void {
  for (let index = 0; index < keys.length; index++) {
    const ngram = (keys[index]! / PITCH_CLASS_COUNT) | 0;
    const firstClass = keys[index]! - ngram * PITCH_CLASS_COUNT;
    postings[--postingOffsets[ngram]!] = melodyIndex * PITCH_CLASS_COUNT + firstClass;
  }
}

/**
 * Sorts the postings of `pattern` by n-gram (a counting sort), and adds to `postingCounts`. Both
 * passes compute the keys, because storing them would take as much memory as the table.
 */
function* buildTable(
  melodies: IndexedMelody[],
  pattern: NgramPattern,
  postingCounts: Int32Array,
): Steps<NgramTable> {
  const recentKeys = new Int32Array(RECENT_KEY_COUNT);
  const keyBuffer = new Int32Array(MAX_INDEXED_QUAVERS + WRAP_AROUND_QUAVERS);
  const computeKeys = ({ pitches }: IndexedMelody) =>
    keyBuffer.subarray(0, writeKeys(pitches, pattern, recentKeys, keyBuffer));
  const postingOffsets = new Int32Array(NGRAM_COUNT + 1);

  for (const [melodyIndex, melody] of melodies.entries()) {
    const keys = computeKeys(melody);
    postingCounts[melodyIndex]! += keys.length;
    countNgrams(keys, postingOffsets);
    yield;
  }
  for (let ngram = 0; ngram < NGRAM_COUNT; ngram++) {
    postingOffsets[ngram + 1]! += postingOffsets[ngram]!;
    if (ngram % NGRAMS_PER_STEP === 0) yield;
  }
  const table = { pattern, postingOffsets, postings: new Int32Array(postingOffsets[NGRAM_COUNT]!) };
  for (const [melodyIndex, melody] of melodies.entries()) {
    insertPostings(table, computeKeys(melody), melodyIndex);
    yield;
  }
  return table;
}

/** Builds an immutable index, which keeps `melodies`. */
export function* indexMelodies(melodies: IndexedMelody[]): Steps<TuneIndex> {
  const tables: NgramTable[] = [];
  const postingCounts = new Int32Array(melodies.length);
  for (const pattern of NGRAM_PATTERNS) {
    tables.push(yield* buildTable(melodies, pattern, postingCounts));
  }
  return { melodies, tables, postingCounts };
}

/** `settings` is read once, one setting per step. */
export function* buildIndex(settings: Iterable<IndexedSetting>): Steps<TuneIndex> {
  const melodies: IndexedMelody[] = [];
  for (const setting of settings) {
    melodies.push(buildMelody(setting));
    yield;
  }
  return yield* indexMelodies(melodies);
}
