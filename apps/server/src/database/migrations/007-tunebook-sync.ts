import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each user's latest sync. It holds all that a job needs to resume.
    create table tunebook_syncs (
      user_id uuid primary key references users on delete cascade,
      id uuid not null default gen_random_uuid(),
      member_id integer not null,
      status text not null check (status in ('known', 'learning')),
      phase text not null default 'names' check (phase in ('names', 'notation', 'done')),
      error_code text,
      -- Attempts that have failed since the last success.
      failure_count integer not null default 0,
      next_page integer not null default 1,
      -- The archive can repeat a tune on a later page.
      read_tune_ids uuid[] not null default '{}',
      tune_count integer not null default 0,
      added_count integer not null default 0,
      existing_count integer not null default 0,
      remaining_count integer not null default 0,
      notation_count integer not null default 0
    );

    alter table tunebook_syncs enable row level security;
    grant select, insert, update, delete on tunebook_syncs to tune_tracker_restricted;
    create policy select_own on tunebook_syncs for select using (user_id = (select get_current_user_id()));
    create policy insert_own on tunebook_syncs for insert with check (user_id = (select get_current_user_id()));
    create policy update_own on tunebook_syncs for update using (user_id = (select get_current_user_id()));
    create policy delete_own on tunebook_syncs for delete using (user_id = (select get_current_user_id()));

    -- One row, which spaces the archive requests of all server processes.
    create table archive_rate_limit (next_request_at timestamptz not null);
    insert into archive_rate_limit values (now());
  `.execute(database);
}
