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
let loadedRevision = 0;
let indexedRevision: number | undefined;
let index: TuneIndex | undefined;

async function loadChangedMelodies(database: Database): Promise<void> {
  let settings = await listChangedSettings(database, loadedRevision);
  while (settings.length > 0) {
    for (const { revision, firstPitch, ...setting } of settings) {
      if (firstPitch === null) melodyBySettingId.delete(setting.settingId);
      else melodyBySettingId.set(setting.settingId, buildMelody({ ...setting, firstPitch }));
      loadedRevision = Math.max(loadedRevision, revision);
    }
    settings = await listChangedSettings(database, loadedRevision);
  }
}

/** The garbage collector could keep these buffers until a third index exists. */
function freePostings({ tables }: TuneIndex): void {
  for (const { postings } of tables) postings.buffer.transfer(0);
}

/**
 * Rebuilds the index if the catalogue has changed. Matches use the old one in the meantime.
 * Returns the number of settings indexed, which is 0 without a rebuild.
 */
export async function refreshIndex(databaseUrl: string): Promise<number> {
  const database = createDatabase(databaseUrl);
  await loadChangedMelodies(database).finally(() => database.destroy());
  if (indexedRevision === loadedRevision) return 0;
  const previousIndex = index;
  index = await runStepsInSlices(indexMelodies([...melodyBySettingId.values()]));
  indexedRevision = loadedRevision;
  if (previousIndex) freePostings(previousIndex);
  return index.melodies.length;
}

/** Returns null while this thread has no index. */
export function matchFeatures(features: TuneFeatures): MatchCandidate[] | null {
  return index ? runSteps(matchTune(index, features)) : null;
}
