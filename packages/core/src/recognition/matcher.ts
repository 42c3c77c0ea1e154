import { alignMelody, buildScoreProfile } from './alignment.ts';
import type { MatchCandidate } from './candidates.ts';
import { computeConfidence, listCandidateEvidence, type RankedTune } from './confidence.ts';
import { convertIntervalsToScores, convertScoresToIntervals } from './quaver-scores.ts';
import { buildShortlist, type ShortlistOptions } from './shortlist.ts';
import type { Steps } from './steps.ts';
import { SCORE_SCALE, type QuaverScores, type TuneFeatures } from './tune-features.ts';
import type { TuneIndex } from './tune-index.ts';

/** A less likely tempo hypothesis gets a smaller search, and its scores pay `cost`. */
const SEARCH_BY_HYPOTHESIS = [
  { beamWidth: 48, shortlistSize: 160, cost: 0 },
  { beamWidth: 32, shortlistSize: 60, cost: 0.9 },
  { beamWidth: 20, shortlistSize: 40, cost: 1.1 },
  { beamWidth: 20, shortlistSize: 30, cost: 1.5 },
];
/** By semitones up. Cheapest are instruments a tone or semitone off, and keys a fifth apart. */
const TRANSPOSITION_COSTS = [0, 45, 50, 65, 70, 55, 75, 55, 70, 65, 45, 50];
const UNKNOWN_KEY_COSTS = TRANSPOSITION_COSTS.map(() => 0);
/** A doubled tempo repeats every note, so the share of repeated quavers costs this much. */
const REPETITION_COST = 2.5;
/** No later hypothesis is tried once a tune has this score. */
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

function computeRepetitionCost(quaverScores: QuaverScores): number {
  const repetitions = convertScoresToIntervals(quaverScores).filter((interval) => interval === 0);
  return (REPETITION_COST * repetitions.length) / quaverScores.length;
}

/** Aligns the shortlist, and scales each score's excess over chance so that hypotheses compare. */
function* scoreSettings(
  index: TuneIndex,
  quaverScores: QuaverScores,
  options: ShortlistOptions,
): Steps<RankedTune[]> {
  const quaverCount = quaverScores.length;
  const profile = buildScoreProfile(quaverScores);
  const alignments: RankedTune[] = [];
  for (const { melody, transposition } of yield* buildShortlist(index, quaverScores, options)) {
    const { tuneId, settingId, pitches } = melody;
    const score =
      alignMelody(profile, pitches, transposition) - options.transpositionCosts[transposition]!;
    alignments.push({ tuneId, settingId, score, quaverCount });
    yield;
  }

  const chanceScore = Math.max(
    alignments.sort(compareScores)[CHANCE_RANK]?.score ?? 0,
    MIN_CHANCE_PER_QUAVER * quaverCount + MIN_CHANCE_PER_ROOT_QUAVER * Math.sqrt(quaverCount),
  );
  return alignments.map((alignment) => ({
    ...alignment,
    score: (alignment.score - chanceScore) / (SCORE_SCALE * Math.sqrt(quaverCount)),
  }));
}

/** Returns the shortlisted tunes, best first, each with its best setting and hypothesis. */
export function* rankTunes(index: TuneIndex, features: TuneFeatures): Steps<RankedTune[]> {
  const hypotheses = features.hypotheses ?? [convertIntervalsToScores(features.intervals)];
  const transpositionCosts = features.hypotheses ? TRANSPOSITION_COSTS : UNKNOWN_KEY_COSTS;
  const bestByTuneId = new Map<string, RankedTune>();
  for (const [hypothesisIndex, { cost, ...search }] of SEARCH_BY_HYPOTHESIS.entries()) {
    const quaverScores = hypotheses[hypothesisIndex] ?? [];
    if (quaverScores.length < MIN_QUAVER_COUNT) continue;
    const hypothesisCost = cost + computeRepetitionCost(quaverScores);
    for (const setting of yield* scoreSettings(index, quaverScores, {
      ...search,
      transpositionCosts,
    })) {
      const score = setting.score - hypothesisCost;
      if (score > (bestByTuneId.get(setting.tuneId)?.score ?? -Infinity)) {
        bestByTuneId.set(setting.tuneId, { ...setting, score });
      }
    }
    if ([...bestByTuneId.values()].some(({ score }) => score >= DECISIVE_SCORE)) break;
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
