import { alignMelody } from './alignment.ts';
import { MAX_CANDIDATE_COUNT, type MatchCandidate } from './candidates.ts';
import { convertIntervalsToScores } from './quaver-scores.ts';
import { buildShortlist } from './shortlist.ts';
import type { Steps } from './steps.ts';
import { SCORE_SCALE, type TuneFeatures } from './tune-features.ts';
import type { TuneIndex } from './tune-index.ts';

const TRANSPOSITION_COST = 40;
const BACKGROUND_RANK = 50;
const CHANCE_SCORE_PER_QUAVER = 4;
const CHANCE_SCORE_SPREAD = 45;

export interface RankedTune {
  tuneId: string;
  settingId: string;
  score: number;
}

/** Returns the shortlisted tunes, best first, each with its best setting. */
export function* rankTunes(index: TuneIndex, features: TuneFeatures): Steps<RankedTune[]> {
  const bestByTuneId = new Map<string, RankedTune>();
  for (const quaverScores of features.hypotheses ?? [
    convertIntervalsToScores(features.intervals),
  ]) {
    const aligned: RankedTune[] = [];
    for (const { melody, transposition } of yield* buildShortlist(index, quaverScores)) {
      const score =
        alignMelody(quaverScores, melody.pitchClasses, transposition) -
        (transposition === 0 ? 0 : TRANSPOSITION_COST);
      aligned.push({ tuneId: melody.tuneId, settingId: melody.settingId, score });
      yield;
    }
    aligned.sort((first, second) => second.score - first.score);
    const background = Math.max(
      aligned[BACKGROUND_RANK]?.score ?? 0,
      CHANCE_SCORE_PER_QUAVER * quaverScores.length +
        CHANCE_SCORE_SPREAD * Math.sqrt(quaverScores.length),
    );
    for (const tune of aligned) {
      const score = (tune.score - background) / SCORE_SCALE / Math.sqrt(quaverScores.length);
      if (score > (bestByTuneId.get(tune.tuneId)?.score ?? -Infinity))
        bestByTuneId.set(tune.tuneId, { ...tune, score });
    }
  }
  return [...bestByTuneId.values()].sort((first, second) => second.score - first.score);
}

/** Returns up to MAX_CANDIDATE_COUNT tunes, best first, whatever their confidence. */
export function* matchTune(index: TuneIndex, features: TuneFeatures): Steps<MatchCandidate[]> {
  const rankedTunes = yield* rankTunes(index, features);
  return rankedTunes.slice(0, MAX_CANDIDATE_COUNT).map(({ tuneId, settingId, score }) => ({
    tuneId,
    settingId,
    confidence: 1 / (1 + Math.exp(-3 * (score - 3))),
  }));
}
