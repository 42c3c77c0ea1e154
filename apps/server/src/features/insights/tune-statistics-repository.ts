import type { CountedTune, TuneSession } from '@tune-tracker/core/api/insights.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { selectOwnSessionIds, TUNE_SUMMARY_COLUMNS } from './sql-fragments.ts';

const MAX_OTHER_SESSION_COUNT = 3;
const MAX_ADJACENT_TUNE_COUNT = 2;
export const MOST_PLAYED_COUNT_PER_SESSION = 100;

interface TuneSessionRow extends TuneSession {
  /** One date per play after the cutoff date. Empty unless `isRegular`. */
  playDates: string[];
}

/** Returns the caller's sessions that play the tune, then the active others that play it most. */
export async function listTuneSessions(
  database: Database,
  { userId, tuneId }: { userId: string | null; tuneId: string },
  cutoffDate: string,
): Promise<TuneSessionRow[]> {
  const { rows } = await sql<TuneSessionRow>`
    (
      select sessions.id, name, true as is_regular, play_count, last_played_date,
        to_json(play_dates[width_bucket(${cutoffDate}::date, play_dates) + 1:]) as play_dates
      from session_tune_totals join sessions on sessions.id = session_id
      where tune_id = ${tuneId} and session_id in (${selectOwnSessionIds(userId)})
    ) union all (
      select sessions.id, name, false, play_count, last_played_date, '[]'
      from session_tune_totals join sessions on sessions.id = session_id
      where tune_id = ${tuneId} and session_id not in (${selectOwnSessionIds(userId)}) and not archived
      order by play_count desc, last_played_date desc
      limit ${sql.lit(MAX_OTHER_SESSION_COUNT)}
    )
    order by is_regular desc, play_count desc, last_played_date desc
  `.execute(database);
  return rows;
}

interface AdjacentTuneRow extends CountedTune {
  side: 'previous' | 'next';
}

export async function listAdjacentTunes(
  database: Database,
  tuneId: string,
  sessionIds: string[],
): Promise<AdjacentTuneRow[]> {
  const { rows } = await sql<AdjacentTuneRow>`
    select side, ${TUNE_SUMMARY_COLUMNS}, play_count
    from (
      (
        select 'previous' as side, tune_id as id, sum(play_count) as play_count
        from usual_transitions where session_id = any(${sessionIds}) and next_tune_id = ${tuneId}
        group by id order by play_count desc, id limit ${sql.lit(MAX_ADJACENT_TUNE_COUNT)}
      ) union all (
        select 'next' as side, next_tune_id as id, sum(play_count) as play_count
        from usual_transitions where session_id = any(${sessionIds}) and tune_id = ${tuneId}
        group by id order by play_count desc, id limit ${sql.lit(MAX_ADJACENT_TUNE_COUNT)}
      )
    ) adjacent join tunes using (id)
    order by play_count desc, name
  `.execute(database);
  return rows;
}

/** Covers the tunes on the caller's list, and the most played of each of their sessions. */
export async function getPlayCountByTuneId(
  database: Database,
  userId: string,
): Promise<Record<string, number>> {
  const mostPlayedTuneIds = sql`
    select tune_id from (${selectOwnSessionIds(userId)}) own_sessions, lateral (
      select tune_id from session_tune_totals where session_id = own_sessions.session_id
      order by play_count desc, last_played_date desc, tune_id limit ${sql.lit(MOST_PLAYED_COUNT_PER_SESSION)}
    ) most_played
  `;
  // One JSON object costs less than thousands of rows, and its keys need no CamelCasePlugin.
  const { rows } = await sql<{ counts: Record<string, number> | null }>`
    select json_object_agg(tune_id, play_count) as counts
    from (
      select tune_id, sum(play_count) as play_count from session_tune_totals
      where session_id in (${selectOwnSessionIds(userId)})
        and (tune_id in (select tune_id from user_tunes) or tune_id in (${mostPlayedTuneIds}))
      group by tune_id
    ) totals
  `.execute(database.withoutPlugins());
  return rows[0]?.counts ?? {};
}
