import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      venue_name text not null,
      address text,
      -- Null for a pin that was dropped by hand.
      place_id text,
      lat double precision not null,
      lng double precision not null,
      weekdays smallint[] not null,
      start_time text not null,
      timezone text not null,
      frequency text not null,
      note text,
      description text,
      created_by uuid references users on delete set null,
      archived boolean not null default false
    );
    create index on sessions (created_by);

    alter table sessions enable row level security;
    grant select, insert, update on sessions to tune_tracker_restricted;
    create policy select_any on sessions for select using (true);
    create policy insert_own on sessions for insert with check (created_by = (select get_current_user_id()));
    create policy update_own on sessions for update using (created_by = (select get_current_user_id()));

    create table regulars (
      session_id uuid not null references sessions,
      user_id uuid not null references users on delete cascade,
      joined_at timestamptz not null default now(),
      primary key (session_id, user_id)
    );
    create index on regulars (user_id);

    alter table regulars enable row level security;
    grant select, insert, delete on regulars to tune_tracker_restricted;
    create policy select_any on regulars for select using (true);
    create policy insert_own on regulars for insert with check (user_id = (select get_current_user_id()));
    create policy delete_own on regulars for delete using (user_id = (select get_current_user_id()));
  `.execute(database);
}
