import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Roles belong to the whole PostgreSQL server, so another database may have created this one.
    do $$ begin
      if to_regrole('tune_tracker_restricted') is null then
        create role tune_tracker_restricted nologin;
      end if;
    exception when duplicate_object or unique_violation then null;
    end $$;

    do $$ begin
      if not pg_has_role('tune_tracker_restricted', 'usage') then
        grant tune_tracker_restricted to current_user;
      end if;
    exception when unique_violation then null;
    end $$;

    -- Null for a guest.
    create function get_current_user_id() returns uuid language sql stable
      return nullif(current_setting('app.user_id', true), '')::uuid;

    create table users (
      id uuid primary key default gen_random_uuid(),
      display_name text not null,
      locale text not null default 'system' check (locale in ('en', 'ga', 'system')),
      archive_member_id integer,
      last_sync_at timestamptz,
      created_at timestamptz not null default now()
    );
    alter table users enable row level security;
    grant select (id, display_name), update (display_name, locale, archive_member_id, last_sync_at),
      delete on users to tune_tracker_restricted;
    create policy select_any on users for select using (true);
    create policy update_own on users for update using (id = (select get_current_user_id()));
    create policy delete_own on users for delete using (id = (select get_current_user_id()));

    -- Runs with its owner's rights, to give a user the private columns of their own row.
    create view own_user with (security_barrier) as
      select * from users where id = get_current_user_id();
    grant select on own_user to tune_tracker_restricted;

    -- The restricted role has no privilege on the tables below.
    create table email_addresses (
      user_id uuid primary key references users on delete cascade,
      email text not null unique
    );

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      failed_attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table sign_in_counters (
      key text primary key,
      event_count integer not null,
      expires_at timestamptz not null
    );

    create table auth_tokens (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on auth_tokens (user_id);
  `.execute(database);
}
