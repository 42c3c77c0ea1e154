import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A token without a user tells its phone that the account was deleted, until the token expires.
    alter table auth_tokens
      alter user_id drop not null,
      drop constraint auth_tokens_user_id_fkey,
      add foreign key (user_id) references users on delete set null;
  `.execute(database);
}
