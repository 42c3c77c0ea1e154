import type { CountedTune, RepertoireTune } from '@tune-tracker/core/api/insights.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { TUNE_SUMMARY_COLUMNS } from './sql-fragments.ts';

export const SESSION_TUNES_PAGE_SIZE = 50;
export const REPERTOIRE_MOST_PLAYED_COUNT = 200;
export const REPERTOIRE_MOST_RECENT_COUNT = 100;
const MAX_SUCCESSOR_COUNT = 3;

export async function listSessionTunes(
  database: Database,
  sessionId: string,
  offset: number,
): Promise<{ tunes: CountedTune[]; nextOffset: number | null }> {
  const { rows } = await sql<CountedTune>`
    select ${TUNE_SUMMARY_COLUMNS}, play_count
    from (
      select tune_id, play_count, last_played_date from session_tune_totals
      where session_id = ${sessionId}
      order by play_count desc, last_played_date desc, tune_id
      limit ${sql.lit(SESSION_TUNES_PAGE_SIZE + 1)} offset ${offset}
    ) page join tunes on tunes.id = tune_id
    order by play_count desc, last_played_date desc, tune_id
  `.execute(database);
  return {
    tunes: rows.slice(0, SESSION_TUNES_PAGE_SIZE),
    nextOffset: rows.length > SESSION_TUNES_PAGE_SIZE ? offset + SESSION_TUNES_PAGE_SIZE : null,
  };
}

export async function listRepertoire(
  database: Database,
  sessionId: string,
): Promise<RepertoireTune[]> {
  const { rows } = await sql<RepertoireTune>`
    with repertoire as (
      select *, row_number() over (order by last_played_date desc, play_count desc, tune_id) - 1 as index
      from (
        (
          select tune_id, play_count, last_played_date from session_tune_totals
          where session_id = ${sessionId}
          order by play_count desc, last_played_date desc, tune_id limit ${sql.lit(REPERTOIRE_MOST_PLAYED_COUNT)}
        ) union (
          select tune_id, play_count, last_played_date from session_tune_totals
          where session_id = ${sessionId}
          order by last_played_date desc, play_count desc, tune_id limit ${sql.lit(REPERTOIRE_MOST_RECENT_COUNT)}
        )
      ) totals
    ), successors as (
      select transition.tune_id, json_agg(
        json_build_object('index', index, 'playCount', transition.play_count)
        order by transition.play_count desc, next_tune_id
      ) as next
      from usual_transitions transition join repertoire on repertoire.tune_id = next_tune_id
      where session_id = ${sessionId}
      group by transition.tune_id
    )
    select ${TUNE_SUMMARY_COLUMNS}, play_count, last_played_date, coalesce(next, '[]') as next
    from repertoire left join successors using (tune_id),
      -- LIMIT forces one index lookup per tune. For a plain join, the planner scans the catalogue.
      lateral (select * from tunes where id = repertoire.tune_id limit 1) tunes
    order by index
  `.execute(database);
  return rows.map((tune) => ({ ...tune, next: tune.next.slice(0, MAX_SUCCESSOR_COUNT) }));
}
