import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from './connection.ts';

/**
 * Runs `callback` under the restricted role, so that the row-level security policies apply for
 * `userId` (null for a guest), whichever role DATABASE_URL names. The timeouts stop one held lock,
 * such as that of a server whose host died, from filling every connection pool.
 */
export function runTransactionAsUser<Result>(
  database: Database,
  userId: string | null,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`
      select set_config('role', 'tune_tracker_restricted', true),
             set_config('app.user_id', ${userId ?? ''}, true),
             set_config('lock_timeout', '5s', true),
             set_config('idle_in_transaction_session_timeout', '15s', true)
    `.execute(transaction);
    return callback(transaction);
  });
}
