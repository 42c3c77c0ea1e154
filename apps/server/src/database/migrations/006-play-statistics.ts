import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table session_tune_totals (
      session_id uuid not null,
      tune_id uuid not null,
      play_count integer not null,
      primary key (session_id, tune_id)
    );
    grant select on session_tune_totals to tune_tracker_restricted;
  `.execute(database);
}
