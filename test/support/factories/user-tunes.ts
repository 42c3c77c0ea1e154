import type { Database } from '@tune-tracker/server/database/connection.ts';
import type { UserTuneTables } from '@tune-tracker/server/database/tables/user-tune-tables.ts';
import { sql, type Selectable } from 'kysely';

type UserTuneRow = Selectable<UserTuneTables['userTunes']>;

interface GeneratedTunesOptions {
  userId: string;
  tuneCount: number;
  settingCount?: number;
}

/** Puts a tune in a user's list, by default as Known. */
export function addUserTune(
  database: Database,
  values: Pick<UserTuneRow, 'userId' | 'tuneId'> & Partial<UserTuneRow>,
): Promise<UserTuneRow> {
  return database
    .insertInto('userTunes')
    .values({ status: 'known', source: 'manual', ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates `tuneCount` tunes with `settingCount` one-bar settings each, and lists them as Known. */
export async function addGeneratedUserTunes(
  database: Database,
  { userId, tuneCount, settingCount = 0 }: GeneratedTunesOptions,
): Promise<void> {
  await sql`
    with new_tunes as (
      insert into tunes (name, type, meter)
      select 'Generated Reel ' || number, 'reel', '4/4' from generate_series(1, ${tuneCount}) as number
      returning id
    ), new_settings as (
      insert into settings (tune_id, position, key, meter, abc, pitch_signature, first_pitch)
      select id, position, 'Dmajor', '4/4', 'DEFG', '{2,2,1}', 62
      from new_tunes, generate_series(1, ${settingCount}) as position
    )
    insert into user_tunes (user_id, tune_id, status, source)
    select ${userId}, id, 'known', 'manual' from new_tunes
  `.execute(database);
}
