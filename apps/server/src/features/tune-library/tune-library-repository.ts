import type { LibraryTune, TuneSelection } from '@tune-tracker/core/api/tune-library.ts';
import { encodePitchSignature } from '@tune-tracker/core/tune-library/signature-encoding.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** The `updatedAt` of the tune `tune_id`, in ms. PostgreSQL would answer a join by reading every tune. */
const REVISION = sql<number>`
  (select (date_part('epoch', updated_at) * 1000)::bigint from tunes where id = tune_id)
`.as('revision');

const SETTING_COUNT = sql<number>`
  (select count(*) from settings where settings.tune_id = user_tunes.tune_id)
`.as('settingCount');

/** Shared equally among the user's sessions. */
const MAX_SESSION_TOTAL_ROW_COUNT = 3000;

export interface TuneRevision {
  tuneId: string;
  revision: number;
}

export interface OwnTuneRevision extends TuneRevision {
  settingCount: number;
  preferredSettingId: string | null;
}

/** Orders by id, so that a change of rank alone does not change a manifest's version. */
async function listRevisions(
  database: Database,
  tuneIdQuery: RawBuilder<unknown>,
): Promise<TuneRevision[]> {
  const { rows } = await sql<TuneRevision>`
    select tune_id, ${REVISION} from (${tuneIdQuery}) as selected order by tune_id
  `.execute(database);
  return rows;
}

export function listPopularTunes(database: Database, tuneCount: number): Promise<TuneRevision[]> {
  return listRevisions(
    database,
    sql`select id as tune_id from tunes order by popularity desc, id limit ${sql.lit(tuneCount)}`,
  );
}

export function listOwnTunes(database: Database, userId: string): Promise<OwnTuneRevision[]> {
  return database
    .selectFrom('userTunes')
    .select(['tuneId', REVISION, SETTING_COUNT, 'preferredSettingId'])
    .where('userId', '=', userId)
    .orderBy('tuneId')
    .execute();
}

/**
 * Returns the tunes most played at the user's sessions that are not in the user's list. It reads
 * only the top rows of each session, so its cost does not grow with a session's history.
 */
export function listSessionTunes(
  database: Database,
  userId: string,
  tuneCount: number,
): Promise<TuneRevision[]> {
  const mostPlayed = sql`
    select tune_id
    from regulars cross join lateral (
      select tune_id, play_count from session_tune_totals
      where session_id = regulars.session_id
      order by play_count desc, last_played_date desc, tune_id
      limit ${sql.lit(MAX_SESSION_TOTAL_ROW_COUNT)} / greatest((select count(*) from regulars where user_id = ${userId}), 1)
    ) as totals
    where user_id = ${userId}
    group by tune_id
    having tune_id not in (select tune_id from user_tunes where user_id = ${userId})
    order by sum(play_count) desc, tune_id
    limit ${sql.lit(tuneCount)}
  `;
  return listRevisions(database, mostPlayed);
}

type SettingRow = Omit<LibraryTune['settings'][number], 'pitchSignature'> & {
  tuneId: string;
  pitchSignature: number[];
};

async function listSelectedSettings(
  database: Database,
  selections: TuneSelection[],
): Promise<SettingRow[]> {
  const { rows } = await sql<SettingRow>`
    select tune_id, index, id, archive_setting_id, key, meter, abc, submitted_by, first_pitch,
           pitch_signature
    from json_to_recordset(${JSON.stringify(selections)})
      as selection("tuneId" uuid, "settingLimit" integer, "preferredSettingId" uuid)
    cross join lateral (
      select *, row_number() over (order by position) - 1 as index
      from settings where tune_id = "tuneId"
    ) as setting
    where index < "settingLimit" or id = "preferredSettingId"
    order by index
  `.execute(database);
  return rows;
}

export async function listLibraryTunes(
  database: Database,
  selections: TuneSelection[],
): Promise<LibraryTune[]> {
  const tuneIds = selections.map(({ tuneId }) => tuneId);
  const tunes = await database
    .selectFrom('tunes')
    .select(['id', 'archiveTuneId', 'name', 'aliases', 'type', 'meter', 'key', 'popularity'])
    .where('id', 'in', tuneIds)
    .execute();
  const settings = await listSelectedSettings(database, selections);
  const settingsByTuneId = Map.groupBy(settings, ({ tuneId }) => tuneId);

  return tunes.map((tune) => ({
    ...tune,
    settings: (settingsByTuneId.get(tune.id) ?? []).map(({ tuneId, ...setting }) => ({
      ...setting,
      pitchSignature: encodePitchSignature(setting.pitchSignature),
    })),
  }));
}
