import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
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
      -- True for a tune known only from a tunebook listing, until the archive is asked for it.
      is_notation_pending boolean not null default false,
      -- Advances when the tune or one of its settings changes, but not with popularity.
      updated_at timestamptz not null default now(),
      -- Advances with every change. A search index reads the rows above its last revision.
      revision bigint generated always as identity
    );
    create index on tunes (revision);
    create index on tunes (id) where is_notation_pending;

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
      tune_id uuid not null references tunes
    );
    create index on tune_merges (tune_id);

    grant select on tunes, settings, tune_merges to tune_tracker_restricted;
  `.execute(database);
}
