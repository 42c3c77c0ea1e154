import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { CatalogTune, TuneMerge } from './catalog-tune.ts';

interface ImpliedMerge extends TuneMerge {
  hasMovedEverySetting: boolean;
}

/**
 * The archive publishes no list of merges, but a setting keeps its id. Returns each stored tune that
 * is absent from `tunes` although a setting of it is there, with the tune that took most of them.
 */
export async function findImpliedMerges(
  database: Database,
  tunes: CatalogTune[],
): Promise<ImpliedMerge[]> {
  const settingIds = tunes.flatMap(({ settings }) => settings.map(({ id }) => id));
  const tuneIds = tunes.flatMap(({ id, settings }) => settings.map(() => id));
  const { rows } = await sql<ImpliedMerge>`
    select distinct on (stored.tune_id)
      stored.tune_id as merged_tune_id,
      input.tune_id,
      count(*) = (select count(*) from settings where tune_id = stored.tune_id)
        as has_moved_every_setting
    from unnest(${settingIds}::uuid[], ${tuneIds}::uuid[]) as input(id, tune_id)
    join settings as stored on stored.id = input.id and stored.tune_id <> input.tune_id
    group by stored.tune_id, input.tune_id
    order by stored.tune_id, count(*) desc, input.tune_id
  `.execute(database);
  const presentTuneIds = new Set(tuneIds);
  return rows.filter(({ mergedTuneId }) => !presentTuneIds.has(mergedTuneId));
}
