import { hash } from 'node:crypto';
import {
  MAX_SETTINGS_PER_TUNE,
  SETTINGS_PER_POPULAR_TUNE,
  type Manifest,
  type ManifestEntry,
} from '@tune-tracker/core/api/tune-library.ts';
import type { Database } from '../../database/connection.ts';
import {
  listOwnTunes,
  listPopularTunes,
  listSessionTunes,
  type OwnTuneRevision,
  type TuneRevision,
} from './tune-library-repository.ts';

// Together these limits keep a whole library's download under 3 MB.
export const POPULAR_TUNE_COUNT = 1_500;
const SESSION_TUNE_COUNT = 1_000;
export const OWN_SETTING_COUNT = 6_000;
const SETTINGS_PER_SESSION_TUNE = 1;

/** Returns the highest per-tune limit that selects at most OWN_SETTING_COUNT settings in all. */
function getOwnSettingLimit(settingCounts: number[]): number {
  let selectedCount = 0;
  for (let limit = 1; limit <= MAX_SETTINGS_PER_TUNE; limit++) {
    selectedCount += settingCounts.filter((settingCount) => settingCount >= limit).length;
    if (selectedCount > OWN_SETTING_COUNT) return limit - 1;
  }
  return MAX_SETTINGS_PER_TUNE;
}

function buildOwnEntries(tunes: OwnTuneRevision[]): ManifestEntry[] {
  const limit = getOwnSettingLimit(tunes.map(({ settingCount }) => settingCount));
  // When the limit moves, only a tune with more settings than that gets a different entry.
  return tunes.map(({ tuneId, revision, preferredSettingId, settingCount }) => ({
    tuneId,
    revision,
    preferredSettingId,
    settingLimit: Math.max(1, Math.min(settingCount, limit)),
  }));
}

function buildEntries(tunes: TuneRevision[], settingLimit: number): ManifestEntry[] {
  return tunes.map(({ tuneId, revision }) => ({
    tuneId,
    revision,
    preferredSettingId: null,
    settingLimit,
  }));
}

function buildManifest(entries: ManifestEntry[]): Manifest {
  return { version: hash('sha256', JSON.stringify(entries)), entries };
}

export async function getPopularManifest(database: Database): Promise<Manifest> {
  const tunes = await listPopularTunes(database, POPULAR_TUNE_COUNT);
  return buildManifest(buildEntries(tunes, SETTINGS_PER_POPULAR_TUNE));
}

export async function getPersonalManifest(database: Database, userId: string): Promise<Manifest> {
  const ownTunes = await listOwnTunes(database, userId);
  const sessionTunes = await listSessionTunes(database, userId, SESSION_TUNE_COUNT);
  return buildManifest([
    ...buildOwnEntries(ownTunes),
    ...buildEntries(sessionTunes, SETTINGS_PER_SESSION_TUNE),
  ]);
}
