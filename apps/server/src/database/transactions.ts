import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from './connection.ts';

export class UserDeletedError extends ApiError {
  constructor(userId: string | null) {
    super('ACCOUNT_DELETED', `User has been deleted: userId=${String(userId)}`);
  }
}

/**
 * Runs `callback` under the restricted role, so that the row-level security policies apply for
 * `userId` (null for a guest), whichever role DATABASE_URL names. The timeouts stop one held lock,
 * such as that of a server whose host died, from filling every connection pool.
 *
 * The user's row is locked first, so that no write deadlocks with the deletion of that user.
 * @throws UserDeletedError when the deletion came first.
 */
export function runTransactionAsUser<Result>(
  database: Database,
  userId: string | null,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
  { deletesUser } = { deletesUser: false },
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const lockMode = deletesUser ? sql`update` : sql`key share`;
    const { rows } = await sql<{ lockedUserId: string | null }>`
      select set_config('role', 'tune_tracker_restricted', true),
             set_config('app.user_id', ${userId ?? ''}, true),
             set_config('lock_timeout', '5s', true),
             set_config('idle_in_transaction_session_timeout', '15s', true),
             (select id from users where id = ${userId} for ${lockMode}) as locked_user_id
    `.execute(transaction);
    if (rows[0]?.lockedUserId !== userId) throw new UserDeletedError(userId);
    return callback(transaction);
  });
}
