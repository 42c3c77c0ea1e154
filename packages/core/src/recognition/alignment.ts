import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import { foldOctaves } from './quaver-scores.ts';
import { LOWEST_MIDI_PITCH, PITCH_COUNT } from './salience.ts';
import type { QuaverScores } from './tune-features.ts';

/** Cost of a quaver that the tracker added or dropped. */
const SLIP_COST = 40;
/** Cost of continuing anywhere in the melody, as when players repeat a part differently. */
const JUMP_COST = 110;
/** Share of a pitch class's mean score that is removed, so that being in the key earns less. */
const KEY_BIAS_WEIGHT = 0.4;

/** What a melody earns for each pitch, as `profile[quaverIndex][pitchIndex]`. */
type ScoreProfile = Int8Array[];

export function buildScoreProfile(quaverScores: QuaverScores): ScoreProfile {
  const classScoresByQuaver = quaverScores.map(foldOctaves);
  const keyBiases = Array.from({ length: PITCH_COUNT }, (_, pitchIndex) => {
    const pitchClass = getPitchClass(LOWEST_MIDI_PITCH + pitchIndex);
    const total = classScoresByQuaver.reduce((sum, scores) => sum + scores[pitchClass]!, 0);
    return Math.round((KEY_BIAS_WEIGHT * total) / quaverScores.length);
  });
  return quaverScores.map(
    (scores) => new Int8Array(scores.map((score, pitchIndex) => score - keyBiases[pitchIndex]!)),
  );
}

/** Transposes by the smaller of the two directions, and moves outlying notes by octaves into range. */
function listPitchIndexes(pitches: Uint8Array, transposition: number): Uint8Array {
  const semitones =
    transposition > PITCH_CLASS_COUNT / 2 ? transposition - PITCH_CLASS_COUNT : transposition;
  return pitches.map((pitch) => {
    let pitchIndex = pitch + semitones - LOWEST_MIDI_PITCH;
    while (pitchIndex < 0) pitchIndex += PITCH_CLASS_COUNT;
    while (pitchIndex >= PITCH_COUNT) pitchIndex -= PITCH_CLASS_COUNT;
    return pitchIndex;
  });
}

/** Extends the best path to each melody position by one quaver, and returns the highest score. */
function advancePaths(
  pathScores: Int32Array,
  pitchIndexes: Uint8Array,
  scores: Int8Array,
  jumpScore: number,
): number {
  const { length } = pathScores;
  let bestScore = jumpScore;
  let scoreTwoBack = jumpScore;
  let scoreOneBack = jumpScore;
  for (let position = 0; position < length; position++) {
    const scoreHere = pathScores[position]!;
    let score = scoreOneBack;
    if (scoreHere - SLIP_COST > score) score = scoreHere - SLIP_COST;
    if (scoreTwoBack - SLIP_COST > score) score = scoreTwoBack - SLIP_COST;
    if (jumpScore > score) score = jumpScore;
    score += scores[pitchIndexes[position]!]!;
    pathScores[position] = score;
    if (score > bestScore) bestScore = score;
    scoreTwoBack = scoreOneBack;
    scoreOneBack = scoreHere;
  }
  return bestScore;
}

/** Returns the score of the best path of the recording's quavers through `pitches` (Viterbi). */
export function alignMelody(
  profile: ScoreProfile,
  pitches: Uint8Array,
  transposition: number,
): number {
  const pitchIndexes = listPitchIndexes(pitches, transposition);
  const pathScores = new Int32Array(pitches.length);
  let bestScore = 0;
  for (const scores of profile) {
    bestScore = advancePaths(pathScores, pitchIndexes, scores, bestScore - JUMP_COST);
  }
  return bestScore;
}
