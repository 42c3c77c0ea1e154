import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { AccountTables } from '../../database/tables/account-tables.ts';

type SignInCode = AccountTables['signInCodes'];

/** Replaces the previous code for the same address. */
export async function upsertSignInCode(database: Database, signInCode: SignInCode): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(signInCode)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(signInCode))
    .execute();
}

/** The row lock makes concurrent attempts for one address run one after another. */
export function lockSignInCode(
  transaction: DatabaseTransaction,
  emailHash: string,
): Promise<SignInCode | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function incrementFailedAttemptCount(
  database: Database,
  emailHash: string,
): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set((expression) => ({ failedAttemptCount: expression('failedAttemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .execute();
}

export async function deleteSignInCode(database: Database, emailHash: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
