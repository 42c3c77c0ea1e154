import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { lockNights } from './night-repository.ts';

function selectAuthorNightIds(authorId: string): RawBuilder<unknown> {
  return sql`
    select id from nights where opened_by = ${authorId}
    union select night_id from night_authors where user_id = ${authorId}
  `;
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
      await lockNights(transaction, selectAuthorNightIds(id));
      await transaction.deleteFrom('authors').where('id', '=', id).execute();
    });
  }
}
