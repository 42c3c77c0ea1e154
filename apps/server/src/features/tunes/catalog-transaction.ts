import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';

/**
 * Runs a catalogue write with the owner's rights. Writers are serialized, so `tunes.revision`
 * values are committed in ascending order and a reader that follows them misses none.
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
