import type { CountedTune, RepertoireTune } from '@tune-tracker/core/api/insights.ts';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/connection.ts';
import { TUNE_SUMMARY_COLUMNS } from './sql-fragments.ts';

export const SESSION_TUNES_PAGE_SIZE = 50;
export const REPERTOIRE_MOST_PLAYED_COUNT = 200;
export const REPERTOIRE_MOST_RECENT_COUNT = 100;
const MAX_SUCCESSOR_COUNT = 3;

export async function listSessionTunes(
  transaction: DatabaseTransaction,
  sessionId: string,
  offset: number,
): Promise<{ tunes: CountedTune[]; nextOffset: number | null }> {
  const { rows } = await sql<CountedTune>`
    select ${TUNE_SUMMARY_COLUMNS}, play_count
    from (
      select tune_id, play_count, last_played_date from session_tune_totals
      where session_id = ${sessionId}
      order by play_count desc, last_played_date desc, tune_id
      limit ${SESSION_TUNES_PAGE_SIZE + 1} offset ${offset}
    ) page join tunes on tunes.id = tune_id
    order by play_count desc, last_played_date desc, tune_id
  `.execute(transaction);
  return {
    tunes: rows.slice(0, SESSION_TUNES_PAGE_SIZE),
    nextOffset: rows.length > SESSION_TUNES_PAGE_SIZE ? offset + SESSION_TUNES_PAGE_SIZE : null,
  };
}

interface RepertoireRow extends Omit<RepertoireTune, 'next'> {
  successors: [tuneId: string, playCount: number][] | null;
}

export async function listRepertoire(
  transaction: DatabaseTransaction,
  sessionId: string,
): Promise<RepertoireTune[]> {
  const { rows } = await sql<RepertoireRow>`
    with repertoire as (
      (
        select tune_id, play_count, last_played_date from session_tune_totals
        where session_id = ${sessionId}
        order by play_count desc, last_played_date desc, tune_id limit ${REPERTOIRE_MOST_PLAYED_COUNT}
      ) union (
        select tune_id, play_count, last_played_date from session_tune_totals
        where session_id = ${sessionId}
        order by last_played_date desc, play_count desc, tune_id limit ${REPERTOIRE_MOST_RECENT_COUNT}
      )
    )
    select ${TUNE_SUMMARY_COLUMNS}, play_count, last_played_date, (
      select json_agg(json_build_array(next_tune_id, play_count) order by play_count desc, next_tune_id)
      from (
        select next_tune_id, play_count from usual_transitions
        where session_id = ${sessionId} and tune_id = tunes.id
        order by play_count desc, next_tune_id limit ${MAX_SUCCESSOR_COUNT}
      ) transitions
    ) as successors
    -- LIMIT forces one index lookup per tune. For a plain join, the planner scans the catalogue.
    from repertoire, lateral (select * from tunes where id = repertoire.tune_id limit 1) tunes
    order by last_played_date desc, play_count desc, tune_id
  `.execute(transaction);

  const indexByTuneId = new Map(rows.map(({ id }, index) => [id, index]));
  return rows.map(({ successors, ...tune }) => ({
    ...tune,
    next: (successors ?? []).flatMap(([tuneId, playCount]) => {
      const index = indexByTuneId.get(tuneId);
      return index === undefined ? [] : [{ index, playCount }];
    }),
  }));
}
