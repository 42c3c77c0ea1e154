import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table tunes (
      id uuid primary key default gen_random_uuid(),
      archive_tune_id integer unique,
      name text not null,
      aliases text[] not null default '{}',
      type text not null,
      meter text not null,
      -- The first setting's key, copied here so that a TuneSummary needs no join.
      key text,
      -- The number of archive tunebooks that hold the tune.
      popularity integer not null default 0,
      -- Advances when the tune or one of its settings changes.
      updated_at timestamptz not null default now()
    );

    create table settings (
      id uuid primary key default gen_random_uuid(),
      tune_id uuid not null references tunes,
      archive_setting_id integer unique,
      position integer not null,
      key text not null,
      meter text not null,
      abc text not null,
      submitted_by text,
      -- Empty when abc does not parse.
      pitch_signature smallint[] not null,
      first_pitch smallint
    );
    create index on settings (tune_id, position);

    -- Phones can still hold the id of a tune that the archive has merged into another.
    create table tune_merges (
      merged_tune_id uuid primary key,
      merged_archive_tune_id integer unique,
      tune_id uuid not null references tunes
    );

    grant select on tunes, settings, tune_merges to tune_tracker_restricted;
  `.execute(database);
}
