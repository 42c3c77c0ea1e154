import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { lockNights } from '../live-log/night-repository.ts';
import { markSettingsChanged } from './catalog-repository.ts';
import { runCatalogTransaction } from './catalog-transaction.ts';
import type { TuneMerge } from './catalog-tune.ts';
import { resolveTuneId } from './tune-repository.ts';

/** A user who lists both tunes keeps the more advanced status. */
async function moveUserTunes(
  transaction: DatabaseTransaction,
  { mergedTuneId, tuneId }: TuneMerge,
): Promise<void> {
  await sql`
    with moved as (delete from user_tunes where tune_id = ${mergedTuneId} returning *)
    insert into user_tunes as kept (
      user_id, tune_id, status, source, preferred_setting_id, added_at, updated_at,
      setting_preferred_at
    )
    select user_id, ${tuneId}, status, source, preferred_setting_id, added_at, updated_at,
      setting_preferred_at
    from moved
    on conflict (user_id, tune_id) do update set
      status = case
        when kept.status = 'want' or excluded.status = 'known' then excluded.status else kept.status
      end,
      preferred_setting_id = coalesce(kept.preferred_setting_id, excluded.preferred_setting_id),
      added_at = least(kept.added_at, excluded.added_at),
      updated_at = greatest(kept.updated_at, excluded.updated_at),
      setting_preferred_at = greatest(kept.setting_preferred_at, excluded.setting_preferred_at)
  `.execute(transaction);
}

async function moveSettings(
  transaction: DatabaseTransaction,
  { mergedTuneId, tuneId }: TuneMerge,
): Promise<void> {
  await sql`
    update settings set
      tune_id = ${tuneId},
      position = position + (select coalesce(max(position) + 1, 0) from settings where tune_id = ${tuneId})
    where tune_id = ${mergedTuneId}
  `.execute(transaction);
  await markSettingsChanged(transaction, [tuneId]);
}

async function replaceTune(transaction: DatabaseTransaction, merge: TuneMerge): Promise<void> {
  const { mergedTuneId, tuneId } = merge;
  // A live-log mutation locks its night and then the tune. The opposite order would deadlock.
  await lockNights(
    transaction,
    sql`select night_id from sets join set_tunes on set_id = sets.id where tune_id = ${mergedTuneId}`,
  );
  // Waits for requests that are adding a reference to the tune, so that their rows move too.
  await sql`select from tunes where id = ${mergedTuneId} for update`.execute(transaction);
  await moveSettings(transaction, merge);
  await moveUserTunes(transaction, merge);
  for (const table of ['setTunes', 'tuneMerges'] as const) {
    await transaction
      .updateTable(table)
      .set({ tuneId })
      .where('tuneId', '=', mergedTuneId)
      .execute();
  }
  await transaction.deleteFrom('tunes').where('id', '=', mergedTuneId).execute();
  await transaction
    .insertInto('tuneMerges')
    .values(merge)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Moves the settings, list rows and log entries of `mergedTuneId` to `tuneId`, and records the
 * mapping. Triggers on set_tunes update night versions and play statistics. Repeating a merge has no
 * effect. The caller sends `catalog_changed`.
 */
export function mergeTunes(database: Database, { mergedTuneId, tuneId }: TuneMerge): Promise<void> {
  return runCatalogTransaction(database, async (transaction) => {
    const currentTuneId = await resolveTuneId(transaction, tuneId);
    if (currentTuneId === mergedTuneId) return;
    await replaceTune(transaction, { mergedTuneId, tuneId: currentTuneId });
  });
}
