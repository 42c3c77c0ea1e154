import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import type { SearchRanking } from '@tune-tracker/core/tunes/tune-ranking.ts';
import type { SearchableTune } from '@tune-tracker/core/tunes/tune-search-index.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** Keeps the cost of a broad search independent of a session's history. */
const RANKED_TUNES_PER_SESSION = 100;

export type SearchedTune = TuneSummary & SearchableTune;

interface ChangedTune extends SearchedTune {
  revision: number;
  mergedTuneIds: string[];
}

/** Returns the first `limit` tunes whose revision is above `revision`. */
export function listChangedTunes(
  database: Database,
  revision: number,
  limit: number,
): Promise<ChangedTune[]> {
  return database
    .selectFrom('tunes')
    .select(['id', 'archiveTuneId', 'name', 'aliases', 'type', 'key', 'popularity', 'revision'])
    .select(
      sql<string[]>`array(select merged_tune_id from tune_merges where tune_id = tunes.id)`.as(
        'mergedTuneIds',
      ),
    )
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(sql.lit(limit))
    .execute();
}

/** Covers `tuneIds`, or else the user's list and the most played tunes of each of their sessions. */
export async function getSearchRanking(
  database: Database,
  userId: string,
  tuneIds?: string[],
): Promise<SearchRanking> {
  const tuneFilter = tuneIds ? sql`tune_id = any(${tuneIds})` : sql`true`;
  // One row of JSON is several times faster to read than a row per tune.
  const { rows } = await sql<{
    ownTuneIds: string[] | null;
    playCounts: [string, number][] | null;
  }>`
    select
      (select json_agg(tune_id) from user_tunes where user_id = ${userId} and ${tuneFilter}) as "ownTuneIds",
      (
        select json_agg(json_build_array(tune_id, play_count)) from (
          select tune_id, sum(play_count) as play_count
          from regulars cross join lateral (
            select tune_id, play_count from session_tune_totals
            where session_id = regulars.session_id and ${tuneFilter}
            order by play_count desc limit ${sql.lit(RANKED_TUNES_PER_SESSION)}
          ) as session_totals
          where user_id = ${userId}
          group by tune_id
        ) as totals
      ) as "playCounts"
  `.execute(database.withoutPlugins());
  return {
    ownTuneIds: new Set(rows[0]?.ownTuneIds),
    playCountByTuneId: new Map(rows[0]?.playCounts),
  };
}
