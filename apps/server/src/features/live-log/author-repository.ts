import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** Sets the author of each night, set and entry of a deleted user to null, through foreign keys. */
export async function eraseFormerAuthors(database: Database): Promise<void> {
  const formerAuthors = await database
    .selectFrom('authors')
    .select('id')
    .where(sql<boolean>`not exists (select from users where id = authors.id)`)
    .execute();

  for (const { id } of formerAuthors) {
    await database.transaction().execute(async (transaction) => {
      // Every writer of several nights locks them in id order, so that none deadlocks.
      await transaction
        .selectFrom('nights')
        .select('id')
        .where('openedBy', '=', id)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await transaction.deleteFrom('authors').where('id', '=', id).execute();
    });
  }
}
