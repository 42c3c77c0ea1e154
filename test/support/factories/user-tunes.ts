import { sql } from 'kysely';

/** Puts a tune in a user's list. `values` needs `userId` and `tuneId`. */
export function addUserTune(database, values) {
  return database
    .insertInto('userTunes')
    .values({ status: 'known', source: 'manual', ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates `tuneCount` tunes with `settingCount` one-bar settings each, and lists them as Known. */
export async function addGeneratedUserTunes(database, { userId, tuneCount, settingCount = 0 }) {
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
