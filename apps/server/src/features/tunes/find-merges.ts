import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { CatalogTune, TuneMerge } from './catalog-tune.ts';

interface ImpliedMerge extends TuneMerge {
  mergedArchiveTuneId: number | null;
}

/**
 * The archive publishes no list of merges, but a setting keeps its id. Returns each stored tune that
 * is absent from `tunes` while one of them has all its settings. A tune that lost only some may
 * have been split, and still exist.
 */
export async function findImpliedMerges(
  database: Database,
  tunes: CatalogTune[],
): Promise<ImpliedMerge[]> {
  const settingIds = tunes.flatMap(({ settings }) => settings.map(({ id }) => id));
  const tuneIds = tunes.flatMap(({ id, settings }) => settings.map(() => id));
  const { rows } = await sql<ImpliedMerge>`
    select stored.tune_id as merged_tune_id, input.tune_id,
      (select archive_tune_id from tunes where id = stored.tune_id) as merged_archive_tune_id
    from unnest(${settingIds}::uuid[], ${tuneIds}::uuid[]) as input(id, tune_id)
    join settings as stored on stored.id = input.id and stored.tune_id <> input.tune_id
    group by stored.tune_id, input.tune_id
    having count(*) = (select count(*) from settings where tune_id = stored.tune_id)
  `.execute(database);
  const presentTuneIds = new Set(tuneIds);
  return rows.filter(({ mergedTuneId }) => !presentTuneIds.has(mergedTuneId));
}
