import type { LibraryTune, TuneSelection } from '@tune-tracker/core/api/tune-library.ts';
import { encodePitchSignature } from '@tune-tracker/core/tune-library/signature-encoding.ts';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/connection.ts';

const REVISION = sql<number>`(date_part('epoch', tunes.updated_at) * 1000)::bigint`.as('revision');

export interface TuneRevision {
  tuneId: string;
  revision: number;
}

export interface OwnTuneRevision extends TuneRevision {
  settingCount: number;
  preferredSettingId: string | null;
}

export function listPopularTunes(
  transaction: DatabaseTransaction,
  tuneCount: number,
): Promise<TuneRevision[]> {
  return transaction
    .selectFrom('tunes')
    .select(['id as tuneId', REVISION])
    .orderBy('popularity', 'desc')
    .orderBy('id')
    .limit(tuneCount)
    .execute();
}

export function listOwnTunes(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<OwnTuneRevision[]> {
  return transaction
    .selectFrom('userTunes')
    .innerJoin('tunes', 'tunes.id', 'userTunes.tuneId')
    .select(['tuneId', REVISION, 'preferredSettingId'])
    .select(
      sql<number>`(select count(*) from settings where tune_id = tunes.id)`.as('settingCount'),
    )
    .where('userId', '=', userId)
    .execute();
}

/** Returns the tunes most played at the user's sessions that are not in the user's list. */
export function listSessionTunes(
  transaction: DatabaseTransaction,
  userId: string,
  tuneCount: number,
): Promise<TuneRevision[]> {
  const ownTuneIds = transaction
    .selectFrom('userTunes')
    .select('tuneId')
    .where('userId', '=', userId);
  const mostPlayed = transaction
    .selectFrom('regulars')
    .innerJoin('sessionTuneTotals', 'sessionTuneTotals.sessionId', 'regulars.sessionId')
    .select('tuneId')
    .where('userId', '=', userId)
    .groupBy('tuneId')
    .having('tuneId', 'not in', ownTuneIds)
    .orderBy(({ fn }) => fn.sum('playCount'), 'desc')
    .orderBy('tuneId')
    .limit(tuneCount);
  return transaction
    .selectFrom(mostPlayed.as('mostPlayed'))
    .innerJoin('tunes', 'tunes.id', 'mostPlayed.tuneId')
    .select(['tuneId', REVISION])
    .execute();
}

type SettingRow = Omit<LibraryTune['settings'][number], 'pitchSignature'> & {
  tuneId: string;
  intervalsJson: string;
};

async function listSelectedSettings(
  transaction: DatabaseTransaction,
  selections: TuneSelection[],
): Promise<SettingRow[]> {
  // The intervals are read as text, because JSON.parse is several times faster than pg's array parser.
  const { rows } = await sql<SettingRow>`
    select tune_id, index, id, archive_setting_id, key, meter, abc, submitted_by, first_pitch,
           to_json(pitch_signature)::text as intervals_json
    from json_to_recordset(${JSON.stringify(selections)})
      as selection("tuneId" uuid, "settingLimit" integer, "preferredSettingId" uuid)
    cross join lateral (
      select *, row_number() over (order by position) - 1 as index
      from settings where tune_id = "tuneId"
    ) as setting
    where index < "settingLimit" or id = "preferredSettingId"
    order by index
  `.execute(transaction);
  return rows;
}

export async function listLibraryTunes(
  transaction: DatabaseTransaction,
  selections: TuneSelection[],
): Promise<LibraryTune[]> {
  const tuneIds = selections.map(({ tuneId }) => tuneId);
  const tunes = await transaction
    .selectFrom('tunes')
    .select(['id', 'archiveTuneId', 'name', 'aliases', 'type', 'meter', 'key', 'popularity'])
    .where('id', 'in', tuneIds)
    .execute();
  const settings = await listSelectedSettings(transaction, selections);
  const settingsByTuneId = Map.groupBy(settings, ({ tuneId }) => tuneId);

  return tunes.map((tune) => ({
    ...tune,
    settings: (settingsByTuneId.get(tune.id) ?? []).map(
      ({ tuneId, intervalsJson, ...setting }) => ({
        ...setting,
        pitchSignature: encodePitchSignature(JSON.parse(intervalsJson) as number[]),
      }),
    ),
  }));
}
