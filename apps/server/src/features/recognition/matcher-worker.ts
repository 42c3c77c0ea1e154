import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import { matchTune } from '@tune-tracker/core/recognition/matcher.ts';
import { runSteps, runStepsInSlices } from '@tune-tracker/core/recognition/steps.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import { buildIndex, type TuneIndex } from '@tune-tracker/core/recognition/tune-index.ts';
import { createDatabase } from '../../database/connection.ts';
import { listIndexedSettings } from './recognition-repository.ts';

let index: TuneIndex | undefined;

/** Rebuilds the index, and returns its setting count. Matches use the old one in the meantime. */
export async function refreshIndex(databaseUrl: string): Promise<number> {
  const database = createDatabase(databaseUrl);
  const settings = await listIndexedSettings(database).finally(() => database.destroy());
  index = await runStepsInSlices(buildIndex(settings));
  return settings.length;
}

/** Returns null while this thread has no index. */
export function matchFeatures(features: TuneFeatures): MatchCandidate[] | null {
  return index ? runSteps(matchTune(index, features)) : null;
}
