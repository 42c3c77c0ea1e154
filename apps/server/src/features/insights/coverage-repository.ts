import type { CountedTune, LearnNext, SessionCoverage } from '@tune-tracker/core/api/insights.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { KNOWN_TUNE_IDS, selectOwnSessionIds, TUNE_SUMMARY_COLUMNS } from './sql-fragments.ts';

const MAX_SUGGESTION_COUNT = 30;

/** Omits any of `sessionIds` that does not exist. */
export async function listCoverage(
  database: Database,
  sessionIds: string[],
  cutoffDate: string,
): Promise<SessionCoverage[]> {
  const playCount = sql`count_plays_after(play_dates, ${cutoffDate})`;
  const { rows } = await sql<SessionCoverage>`
    select sessions.id as session_id, coverage.*
    from sessions, lateral (
      select count(*) as tune_count,
        coalesce(sum(${playCount}), 0) as play_count,
        coalesce(sum(${playCount}) filter (where tune_id in (${KNOWN_TUNE_IDS})), 0) as known_play_count
      from session_tune_totals where session_id = sessions.id
    ) coverage
    where sessions.id = any(${sessionIds})
  `.execute(database);
  return rows;
}

/** Without `sessionId`, it covers the caller's sessions that are not archived. */
export function getLearnNext(
  database: Database,
  { userId, sessionId }: { userId: string; sessionId?: string },
  cutoffDate: string,
): Promise<LearnNext> {
  const sessionIds =
    sessionId ??
    sql`select id from sessions where id in (${selectOwnSessionIds(userId)}) and not archived`;
  const totals = sql<{ playCount: number }>`(
    select tune_id, tune_id in (${KNOWN_TUNE_IDS}) as is_known,
      sum(count_plays_after(play_dates, ${cutoffDate}))::integer as play_count
    from session_tune_totals
    where session_id in (${sessionIds}) and last_played_date > ${cutoffDate}
    group by tune_id
  )`;
  const suggestions = sql<CountedTune[]>`(
    select coalesce(json_agg(suggestion order by play_count desc, name), '[]')
    from (
      select ${TUNE_SUMMARY_COLUMNS}, play_count
      from (
        select tune_id, play_count from totals where not is_known
        order by play_count desc, tune_id limit ${sql.lit(MAX_SUGGESTION_COUNT)}
      ) most_played join tunes on tunes.id = tune_id
    ) suggestion
  )`;
  return database
    .with('totals', () => totals)
    .selectFrom('totals')
    .select([
      sql<number>`coalesce(sum(play_count), 0)`.as('playCount'),
      sql<number>`coalesce(sum(play_count) filter (where is_known), 0)`.as('knownPlayCount'),
      suggestions.as('tunes'),
    ])
    .executeTakeFirstOrThrow();
}
