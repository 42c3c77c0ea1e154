import type { User, UserChanges } from '@tune-tracker/core/api/accounts.ts';
import type { Insertable, Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { AccountTables } from '../../database/tables/account-tables.ts';

function convertRowToUser(row: Selectable<AccountTables['users']>): User {
  return {
    ...row,
    lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<User | undefined> {
  const row = await database
    .selectFrom('users')
    .innerJoin('emailAddresses', 'emailAddresses.userId', 'users.id')
    .selectAll('users')
    .where('email', '=', email)
    .executeTakeFirst();
  return row && convertRowToUser(row);
}

export async function insertUser(
  database: Database,
  { email, ...user }: Insertable<AccountTables['users']> & { email: string },
): Promise<User> {
  const row = await database
    .insertInto('users')
    .values(user)
    .returningAll()
    .executeTakeFirstOrThrow();
  await database.insertInto('emailAddresses').values({ userId: row.id, email }).execute();
  return convertRowToUser(row);
}

export async function getOwnUser(database: Database, userId: string): Promise<User> {
  return convertRowToUser(
    await database
      .selectFrom('ownUser')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  );
}

export async function updateUser(
  transaction: DatabaseTransaction,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Foreign keys delete the user's private rows. Shared rows keep the id until eraseFormerAuthors. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
