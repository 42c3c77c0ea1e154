import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import { matchTune } from '@tune-tracker/core/recognition/matcher.ts';
import { runSteps, runStepsInSlices } from '@tune-tracker/core/recognition/steps.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import {
  buildMelody,
  indexMelodies,
  type IndexedMelody,
  type TuneIndex,
} from '@tune-tracker/core/recognition/tune-index.ts';
import { createDatabase, type Database } from '../../database/connection.ts';
import { listChangedSettings } from './recognition-repository.ts';

/** Successive indexes share these, so a rebuild reads only the settings that changed. */
const melodyBySettingId = new Map<string, IndexedMelody>();
let lastRevision = 0;
let index: TuneIndex | undefined;

async function loadChangedMelodies(database: Database): Promise<void> {
  let settings = await listChangedSettings(database, lastRevision);
  while (settings.length > 0) {
    for (const { revision, firstPitch, ...setting } of settings) {
      if (firstPitch === null) melodyBySettingId.delete(setting.settingId);
      else melodyBySettingId.set(setting.settingId, buildMelody({ ...setting, firstPitch }));
      lastRevision = Math.max(lastRevision, revision);
    }
    settings = await listChangedSettings(database, lastRevision);
  }
}

/** Rebuilds the index, and returns its setting count. Matches use the old one in the meantime. */
export async function refreshIndex(databaseUrl: string): Promise<number> {
  const database = createDatabase(databaseUrl);
  await loadChangedMelodies(database).finally(() => database.destroy());
  index = await runStepsInSlices(indexMelodies([...melodyBySettingId.values()]));
  return index.melodies.length;
}

/** Returns null while this thread has no index. */
export function matchFeatures(features: TuneFeatures): MatchCandidate[] | null {
  return index ? runSteps(matchTune(index, features)) : null;
}
