import type { TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** Bounds the memory that the rows take. */
export const TUNES_PER_PAGE = 50;

interface ChangedSetting {
  settingId: string;
  tuneId: string;
  /** The tune's. */
  revision: number;
  pitchSignature: number[];
  /** Null when the ABC does not parse. */
  firstPitch: number | null;
}

/** Returns the settings of the first TUNES_PER_PAGE tunes with notation above `revision`. */
export async function listChangedSettings(
  database: Database,
  revision: number,
): Promise<ChangedSetting[]> {
  // CamelCasePlugin would copy each signature.
  const { rows } = await sql<ChangedSetting>`
    select settings.id as "settingId", tune_id as "tuneId", revision,
      pitch_signature as "pitchSignature", first_pitch as "firstPitch"
    from (
      select id, revision from tunes
      where revision > ${revision} and exists (select from settings where tune_id = tunes.id)
      order by revision limit ${sql.lit(TUNES_PER_PAGE)}
    ) changed_tunes join settings on tune_id = changed_tunes.id
  `.execute(database.withoutPlugins());
  return rows;
}

/** Adds each candidate's tune and setting, and keeps their order. */
export async function listTuneCandidates(
  database: Database,
  candidates: MatchCandidate[],
): Promise<TuneCandidate[]> {
  if (candidates.length === 0) return [];
  const rows = await database
    .selectFrom('settings')
    .innerJoin('tunes', 'tunes.id', 'settings.tuneId')
    .select([
      'settings.id',
      'archiveSettingId',
      'settings.key',
      'settings.meter',
      'abc',
      'submittedBy',
    ])
    .select(['tuneId', 'archiveTuneId', 'name', 'type', 'tunes.key as tuneKey'])
    .where(
      'settings.id',
      'in',
      candidates.map(({ settingId }) => settingId),
    )
    .execute();

  return candidates.flatMap(({ settingId, confidence }) => {
    const row = rows.find(({ id }) => id === settingId);
    if (!row) return [];
    const { tuneId, archiveTuneId, name, type, tuneKey, ...setting } = row;
    const tune = { id: tuneId, archiveTuneId, name, type, key: tuneKey };
    return [{ tuneId, settingId, confidence, tune, setting }];
  });
}
