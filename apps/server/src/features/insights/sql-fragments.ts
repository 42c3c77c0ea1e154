import { sql } from 'kysely';

export const TUNE_SUMMARY_COLUMNS = sql`tunes.id, tunes.archive_tune_id, tunes.name, tunes.type, tunes.key`;

/** Empty for a guest, as is KNOWN_TUNE_IDS. */
export const OWN_SESSION_IDS = sql`select session_id from regulars where user_id = get_current_user_id()`;

/** Row-level security limits user_tunes to the caller's rows. */
export const KNOWN_TUNE_IDS = sql`select tune_id from user_tunes where status = 'known'`;
