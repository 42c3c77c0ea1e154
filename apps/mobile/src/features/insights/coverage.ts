import type { Coverage, LearnNext } from '@tune-tracker/core/api/insights.ts';

/** Below this, one more set would move coverage by more than ten points. */
export const MIN_COVERAGE_PLAY_COUNT = 30;
const GOAL_TUNE_COUNT = 5;

export function hasEnoughPlays({ playCount }: Coverage): boolean {
  return playCount >= MIN_COVERAGE_PLAY_COUNT;
}

/** The nearest whole percentage, except that 100 means every play. */
export function getCoveragePercent({ playCount, knownPlayCount }: Coverage): number {
  if (knownPlayCount === playCount) return 100;
  return Math.min(99, Math.round((100 * knownPlayCount) / playCount));
}

/** The percentage points that a tune with `tunePlayCount` plays adds, to one decimal. */
export function getGainPercent({ playCount }: Coverage, tunePlayCount: number): number {
  return Math.round((1000 * tunePlayCount) / playCount) / 10;
}

export interface LearningGoal {
  tuneCount: number;
  /** The coverage once the first `tuneCount` suggestions are known. */
  percent: number;
}

/** Returns null when there are too few plays, or nothing is left to learn. */
export function getLearningGoal(learnNext: LearnNext): LearningGoal | null {
  const tunes = learnNext.tunes.slice(0, GOAL_TUNE_COUNT);
  if (tunes.length === 0 || !hasEnoughPlays(learnNext)) return null;
  const knownPlayCount = tunes.reduce(
    (sum, tune) => sum + tune.playCount,
    learnNext.knownPlayCount,
  );
  return { tuneCount: tunes.length, percent: getCoveragePercent({ ...learnNext, knownPlayCount }) };
}
