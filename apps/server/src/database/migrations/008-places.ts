import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table places (
      -- Prefixed with its source: "geonames:", "osm:" or, for a session's venue, "session:".
      id text primary key,
      kind text not null check (kind in ('town', 'venue')),
      name text not null,
      irish_name text,
      address text,
      latitude double precision not null,
      longitude double precision not null,
      population integer
    );

    -- The prefix index of the names. It repeats the place's columns that the ranking reads.
    create table place_terms (
      place_id text not null references places on delete cascade,
      term text collate "C" not null,
      is_name_start boolean not null,
      grid_cell integer not null,
      kind text not null,
      lat double precision not null,
      lng double precision not null,
      population integer
    );
    create index on place_terms (place_id);
    create index on place_terms (kind, term);
    create index on place_terms (grid_cell, kind, term);
    create index on place_terms (term) where population >= 50000;

    -- A row is inserted after the last place of its data set.
    create table loaded_place_data_sets (name text primary key);

    create view own_venue_ids with (security_invoker) as
      select 'session:' || id as id from sessions where created_by = get_current_user_id();
    grant select on own_venue_ids to tune_tracker_restricted;

    alter table places enable row level security;
    grant select, insert, delete on places to tune_tracker_restricted;
    create policy select_any on places for select using (true);
    create policy insert_own on places for insert with check (id in (select id from own_venue_ids));
    create policy delete_own on places for delete using (id in (select id from own_venue_ids));

    alter table place_terms enable row level security;
    grant select, insert on place_terms to tune_tracker_restricted;
    create policy select_any on place_terms for select using (true);
    create policy insert_own on place_terms for insert
      with check (place_id in (select id from own_venue_ids));
  `.execute(database);
}
