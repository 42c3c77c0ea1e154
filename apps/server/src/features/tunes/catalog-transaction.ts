import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';

/**
 * Runs a catalogue write with the owner's rights. Writers take turns, so `tunes.revision` values
 * are committed in ascending order and a reader that follows them misses none.
 */
export function runCatalogTransaction<Result>(
  database: Database,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('catalog'))`.execute(transaction);
    return callback(transaction);
  });
}

/** Updates the columns of `tuneIds` that follow from their settings. */
export async function markSettingsChanged(
  transaction: DatabaseTransaction,
  tuneIds: string[],
): Promise<void> {
  await sql`
    update tunes set
      key = (select key from settings where tune_id = tunes.id order by position limit 1),
      updated_at = clock_timestamp(),
      revision = default
    where id = any(${tuneIds})
  `.execute(transaction);
}
