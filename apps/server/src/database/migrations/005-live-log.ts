import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table nights (
      id uuid primary key,
      session_id uuid not null references sessions,
      date date not null,
      status text not null check (status in ('open', 'closed')),
      opened_by uuid references users on delete set null,
      opened_at timestamptz not null,
      closed_at timestamptz,
      version integer not null default 1
    );
    create unique index on nights (session_id, date) where status = 'open';
    create index on nights (session_id, opened_at);
    create index on nights (opened_by);

    create table sets (
      id uuid primary key,
      night_id uuid not null references nights,
      position integer not null,
      created_by uuid references users on delete set null,
      created_at timestamptz not null,
      removed_at timestamptz,
      unique (night_id, position)
    );
    create index on sets (created_by);

    create table set_tunes (
      id uuid primary key,
      set_id uuid not null references sets,
      -- Null for an unknown tune.
      tune_id uuid references tunes,
      -- What the player typed for an unknown tune.
      typed_name text,
      position integer not null,
      logged_by uuid references users on delete set null,
      logged_at timestamptz not null,
      client_id uuid not null
    );
    create index on set_tunes (set_id);
    create index on set_tunes (tune_id);
    create index on set_tunes (logged_by, logged_at, id);

    grant select on nights, sets, set_tunes to tune_tracker_restricted;
  `.execute(database);
}
