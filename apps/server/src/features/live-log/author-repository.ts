import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';

/** Every writer of several nights locks them first, in id order, so that none deadlocks. */
async function lockAuthorNights(transaction: DatabaseTransaction, authorId: string): Promise<void> {
  await sql`
    select from nights
    where id in (
      select id from nights where opened_by = ${authorId}
      union select night_id from night_authors where user_id = ${authorId}
    )
    order by id for no key update
  `.execute(transaction);
}

/** Sets the author of each night, set and entry of a deleted user to null, through foreign keys. */
export async function eraseFormerAuthors(database: Database): Promise<void> {
  const formerAuthors = await database
    .selectFrom('authors')
    .select('id')
    .where(sql<boolean>`not exists (select from users where id = authors.id)`)
    .execute();

  for (const { id } of formerAuthors) {
    await database.transaction().execute(async (transaction) => {
      await lockAuthorNights(transaction, id);
      await transaction.deleteFrom('authors').where('id', '=', id).execute();
    });
  }
}
