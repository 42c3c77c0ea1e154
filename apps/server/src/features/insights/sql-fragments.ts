import { sql, type RawBuilder } from 'kysely';

export const TUNE_SUMMARY_COLUMNS = sql`tunes.id, tunes.archive_tune_id, tunes.name, tunes.type, tunes.key`;

/** Row-level security limits user_tunes to the caller's rows, so it is empty for a guest. */
export const KNOWN_TUNE_IDS = sql`select tune_id from user_tunes where status = 'known'`;

/** Empty for a guest. */
export function selectOwnSessionIds(userId: string | null): RawBuilder<unknown> {
  return sql`select session_id from regulars where user_id = ${userId}`;
}
