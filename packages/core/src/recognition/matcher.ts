import { alignMelody, buildScoreProfile } from './alignment.ts';
import type { MatchCandidate } from './candidates.ts';
import { computeConfidence, listCandidateEvidence, type RankedTune } from './confidence.ts';
import { convertScoresToIntervals } from './quaver-scores.ts';
import { listSearches, type Search } from './searches.ts';
import { buildShortlist } from './shortlist.ts';
import type { Steps } from './steps.ts';
import { SCORE_SCALE, type QuaverScores, type TuneFeatures } from './tune-features.ts';
import type { TuneIndex } from './tune-index.ts';

/** No later search runs once a tune has this score. */
const DECISIVE_SCORE = 4.5;
/** Fewer quavers fit too many tunes. */
const MIN_QUAVER_COUNT = 10;

/** The alignment at this rank shows what an unrelated tune scores by chance. */
const CHANCE_RANK = 15;
/** A small index underestimates chance, so it is at least a low estimate for 55,000 settings. */
const MIN_CHANCE_PER_QUAVER = 4.5;
const MIN_CHANCE_PER_ROOT_QUAVER = 20;

function compareScores(first: RankedTune, second: RankedTune): number {
  return second.score - first.score;
}

function removeRepeatedQuavers(quaverScores: QuaverScores): QuaverScores {
  const intervals = convertScoresToIntervals(quaverScores);
  return quaverScores.filter((_, quaverIndex) => intervals[quaverIndex] !== 0);
}

function removeRepeatedPitches(pitches: Uint8Array): Uint8Array {
  return pitches.filter((pitch, position) => pitch !== pitches[position + 1]);
}

/** Aligns the shortlist, and scales each score's excess over chance so that searches compare. */
function* scoreSettings(index: TuneIndex, search: Search): Steps<RankedTune[]> {
  const { quaverScores, cost, transpositionCosts, isRhythmIgnored } = search;
  const profile = buildScoreProfile(
    isRhythmIgnored ? removeRepeatedQuavers(quaverScores) : quaverScores,
  );
  const quaverCount = profile.length;
  if (quaverCount < MIN_QUAVER_COUNT) return [];

  const alignments: RankedTune[] = [];
  for (const { melody, transposition } of yield* buildShortlist(index, search)) {
    const pitches = isRhythmIgnored ? removeRepeatedPitches(melody.pitches) : melody.pitches;
    const score = alignMelody(profile, pitches, transposition) - transpositionCosts[transposition]!;
    alignments.push({ tuneId: melody.tuneId, settingId: melody.settingId, score, quaverCount });
    yield;
  }

  const chanceScore = Math.max(
    alignments.sort(compareScores)[CHANCE_RANK]?.score ?? 0,
    MIN_CHANCE_PER_QUAVER * quaverCount + MIN_CHANCE_PER_ROOT_QUAVER * Math.sqrt(quaverCount),
  );
  return alignments.map((alignment) => ({
    ...alignment,
    score: (alignment.score - chanceScore) / (SCORE_SCALE * Math.sqrt(quaverCount)) - cost,
  }));
}

/** Returns the shortlisted tunes, best first, each with its best setting over all searches. */
export function* rankTunes(index: TuneIndex, features: TuneFeatures): Steps<RankedTune[]> {
  const bestByTuneId = new Map<string, RankedTune>();
  for (const search of listSearches(features)) {
    const settings = yield* scoreSettings(index, search);
    for (const setting of settings) {
      const bestScore = bestByTuneId.get(setting.tuneId)?.score ?? -Infinity;
      if (setting.score > bestScore) bestByTuneId.set(setting.tuneId, setting);
    }
    if (settings.some(({ score }) => score >= DECISIVE_SCORE)) break;
  }
  return [...bestByTuneId.values()].sort(compareScores);
}

/** Returns up to MAX_CANDIDATE_COUNT tunes, best first, whatever their confidence. */
export function* matchTune(index: TuneIndex, features: TuneFeatures): Steps<MatchCandidate[]> {
  const rankedTunes = yield* rankTunes(index, features);
  return listCandidateEvidence(rankedTunes).map(({ tuneId, settingId, evidence }) => ({
    tuneId,
    settingId,
    confidence: computeConfidence(evidence),
  }));
}
