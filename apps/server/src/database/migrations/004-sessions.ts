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
      frequency text not null
        check (frequency in ('weekly', 'fortnightly', 'monthly_first', 'monthly_weeks', 'other')),
      weeks_of_month smallint[] not null default '{}',
      anchor_date text,
      cancelled_dates text[] not null default '{}',
      note text,
      description text,
      created_by uuid references users on delete set null,
      archived boolean not null default false
    );
    create index on sessions (created_by);

    -- Straight-line distance between unit vectors has the same order as distance over the globe,
    -- with no special case at the antimeridian or the poles. Adding 360 rounds away a tiny angle,
    -- whose product would raise an underflow error.
    create extension if not exists cube;
    create function get_unit_vector(lat double precision, lng double precision) returns cube
      language sql immutable
      return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng + 360), sind(lat)]);
    create index on sessions using gist (get_unit_vector(lat, lng)) where not archived;

    alter table sessions enable row level security;
    grant select, insert, update on sessions to tune_tracker_restricted;
    create policy select_any on sessions for select using (true);
    create policy insert_own on sessions for insert with check (created_by = (select get_current_user_id()));
    create policy update_own on sessions for update using (created_by = (select get_current_user_id()));

    create table regulars (
      session_id uuid not null references sessions,
      user_id uuid not null references users on delete cascade,
      -- Milliseconds, so that a page cursor holds the exact value.
      joined_at timestamptz(3) not null default now(),
      primary key (session_id, user_id)
    );
    create index on regulars (user_id);
    create index on regulars (session_id, joined_at, user_id);

    alter table regulars enable row level security;
    grant select, insert, delete on regulars to tune_tracker_restricted;
    create policy select_any on regulars for select using (true);
    create policy insert_own on regulars for insert with check (user_id = (select get_current_user_id()));
    create policy delete_own on regulars for delete using (user_id = (select get_current_user_id()));

    -- Deleting a user sets created_by to null, which this replaces with the longest-standing regular.
    create function assign_session_to_oldest_regular() returns trigger
    language plpgsql security definer set search_path = public, pg_temp as $$
    begin
      select users.id into new.created_by
      from regulars join users on users.id = regulars.user_id
      where regulars.session_id = new.id
      order by regulars.joined_at, regulars.user_id
      limit 1
      -- Skips a regular whose own account is being deleted concurrently.
      for key share of users skip locked;
      return new;
    end $$;
    create trigger assign_to_oldest_regular before update of created_by on sessions
      for each row when (new.created_by is null) execute function assign_session_to_oldest_regular();

    create function assign_session_to_new_regular() returns trigger
    language plpgsql security definer set search_path = public, pg_temp as $$
    begin
      -- The lock orders this transaction before or after a concurrent deletion of the creator.
      perform from sessions where id = new.session_id for no key update;
      update sessions set created_by = new.user_id where id = new.session_id and created_by is null;
      return null;
    end $$;
    create trigger assign_to_new_regular after insert on regulars
      for each row execute function assign_session_to_new_regular();
  `.execute(database);
}
