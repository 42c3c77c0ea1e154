import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table user_tunes (
      user_id uuid not null references users on delete cascade,
      tune_id uuid not null references tunes,
      status text not null check (status in ('want', 'learning', 'known')),
      source text not null check (source in ('manual', 'sync', 'listen')),
      preferred_setting_id uuid references settings on delete set null,
      added_at timestamptz(3) not null default now(),
      -- When the user chose the status, and the preferred setting. An older change is ignored.
      updated_at timestamptz not null default now(),
      setting_preferred_at timestamptz,
      primary key (user_id, tune_id)
    );
    create index on user_tunes (tune_id);
    create index on user_tunes (preferred_setting_id) where preferred_setting_id is not null;

    alter table user_tunes enable row level security;
    grant select, insert, update, delete on user_tunes to tune_tracker_restricted;
    create policy select_own on user_tunes for select using (user_id = (select get_current_user_id()));
    create policy insert_own on user_tunes for insert with check (user_id = (select get_current_user_id()));
    create policy update_own on user_tunes for update using (user_id = (select get_current_user_id()));
    create policy delete_own on user_tunes for delete using (user_id = (select get_current_user_id()));

    -- Stops a change that was made before a removal, and arrives after it, from restoring the tune.
    create table user_tune_removals (
      user_id uuid not null references users on delete cascade,
      tune_id uuid not null references tunes on delete cascade,
      removed_at timestamptz not null,
      primary key (user_id, tune_id)
    );
    create index on user_tune_removals (tune_id);

    alter table user_tune_removals enable row level security;
    grant select, insert, update on user_tune_removals to tune_tracker_restricted;
    create policy select_own on user_tune_removals for select using (user_id = (select get_current_user_id()));
    create policy insert_own on user_tune_removals for insert with check (user_id = (select get_current_user_id()));
    create policy update_own on user_tune_removals for update using (user_id = (select get_current_user_id()));

    -- Selects the popular part of the offline tune library.
    create index on tunes (popularity desc, id);
  `.execute(database);
}
