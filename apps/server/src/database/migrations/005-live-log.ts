import { sql, type Kysely } from 'kysely';

const CREATE_TABLES = sql`
  -- One row per user, which outlives the user until a job deletes it. Account deletion would
  -- otherwise wait for an update of every entry that the user logged.
  create table authors (id uuid primary key);

  create function insert_author() returns trigger language plpgsql as $$ begin
    insert into authors values (new.id);
    return null;
  end $$;
  create trigger insert_author after insert on users for each row execute function insert_author();

  create table nights (
    id uuid primary key,
    session_id uuid not null references sessions,
    date date not null,
    status text not null check (status in ('open', 'closed')),
    opened_by uuid references authors on delete set null,
    opened_at timestamptz(3) not null,
    closed_at timestamptz,
    version integer not null default 1,
    -- update_night_totals maintains these. set_count omits empty sets.
    set_count integer not null default 0,
    tune_count integer not null default 0,
    max_entry_position integer not null default 0
  );
  create unique index on nights (session_id, date) where status = 'open';
  create index on nights (session_id, opened_at, id);
  create index on nights (opened_by);

  create table sets (
    id uuid primary key,
    night_id uuid not null references nights,
    position integer not null,
    created_by uuid references authors on delete set null,
    created_at timestamptz(3) not null,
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
    logged_by uuid references authors on delete set null,
    logged_at timestamptz(3) not null,
    client_id uuid not null
  );
  create index on set_tunes (set_id);
  create index on set_tunes (tune_id);
  create index on set_tunes (logged_by, logged_at, id);

  -- Each user who has added a set or an entry to each night, even one that was later removed.
  create table night_authors (
    user_id uuid not null references authors on delete cascade,
    night_id uuid not null references nights,
    primary key (user_id, night_id)
  );

  -- Holds accepted mutations only, so that a retry of a rejected one is evaluated again.
  create table processed_mutations (
    user_id uuid not null references users on delete cascade,
    client_id uuid not null,
    result jsonb not null,
    processed_at timestamptz not null,
    primary key (user_id, client_id)
  );
  create index on processed_mutations (processed_at);

  -- One row per signed-in socket. The rows of a process that dies expire.
  create table night_presences (
    socket_id uuid primary key,
    night_id uuid not null references nights,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on night_presences (night_id);
  create index on night_presences (user_id);
`;

// The policies decide whose rows a user writes. The rules that depend on the time are in core.
const CREATE_POLICIES = sql`
  alter table nights enable row level security;
  grant select, insert, update (status, closed_at) on nights to tune_tracker_restricted;
  create policy select_any on nights for select using (true);
  create policy insert_as_regular on nights for insert with check (
    opened_by = (select get_current_user_id())
    and exists (
      select from regulars join sessions on sessions.id = regulars.session_id
      where regulars.session_id = nights.session_id and user_id = opened_by and not archived
    )
  );
  create policy update_own on nights for update using (opened_by = (select get_current_user_id()));

  -- No DELETE privilege and no cascade: a cascade would ignore the policies of set_tunes.
  alter table sets enable row level security;
  grant select, insert, update (removed_at) on sets to tune_tracker_restricted;
  create policy select_any on sets for select using (true);
  create policy insert_own on sets for insert with check (created_by = (select get_current_user_id()));
  create policy restore_any_or_remove_own_empty on sets for update
    using ((select get_current_user_id()) is not null)
    with check (
      removed_at is null
      or (
        created_by = (select get_current_user_id())
        and not exists (select from set_tunes where set_id = sets.id)
      )
    );

  alter table set_tunes enable row level security;
  grant select, insert, update (tune_id, typed_name), delete on set_tunes to tune_tracker_restricted;
  create policy select_any on set_tunes for select using (true);
  create policy insert_own on set_tunes for insert with check (logged_by = (select get_current_user_id()));
  create policy update_own on set_tunes for update using (logged_by = (select get_current_user_id()));
  create policy delete_own on set_tunes for delete using (logged_by = (select get_current_user_id()));

  alter table processed_mutations enable row level security;
  grant select, insert on processed_mutations to tune_tracker_restricted;
  create policy select_own on processed_mutations for select using (user_id = (select get_current_user_id()));
  create policy insert_own on processed_mutations for insert with check (user_id = (select get_current_user_id()));
`;

// A "security definer" function runs with its owner's rights, outside the policies.
// PL/pgSQL caches its plans, whereas an SQL function is planned again for every statement.
const CREATE_FUNCTIONS = sql`
  -- Under update_own, a co-logger's SELECT ... FOR UPDATE would return no row and take no lock.
  create function lock_night(night_id uuid) returns setof nights
  language plpgsql security definer set search_path from current as $$ begin
    return query select * from nights where id = night_id for no key update;
  end $$;

  -- Volatile, so that it sees a result that was committed while its statement waited for a lock.
  create function find_mutation_result(target_client_id uuid) returns jsonb
  language plpgsql volatile as $$ begin
    return (
      select result from processed_mutations
      where user_id = get_current_user_id() and client_id = target_client_id
    );
  end $$;

  -- Returns the new version.
  create function publish_night_change(night_id uuid) returns integer
  language plpgsql security definer set search_path from current as $$
  declare
    new_version integer;
  begin
    perform pg_notify('night_changed', night_id::text);
    update nights set version = version + 1 where id = night_id returning version into new_version;
    return new_version;
  end $$;

  -- Locks in id order, so that two calls cannot deadlock.
  create function publish_night_changes(night_ids uuid[]) returns void
  language sql begin atomic
    update nights set version = version + 1
    where id in (select id from nights where id = any(night_ids) order by id for no key update)
    returning pg_notify('night_changed', id::text);
  end;

  -- The restricted role sees how many users are present, and not who they are.
  create function count_participants(target_night_id uuid, instant timestamptz) returns bigint
  language plpgsql stable security definer set search_path from current as $$ begin
    return (
      select count(distinct user_id) from night_presences
      where night_id = target_night_id and expires_at > instant
    );
  end $$;
`;

// Each changed entry finds its night through a scalar subquery. A join's cached plan would depend
// on how many entries the connection's first statement changed.
const CREATE_DERIVED_DATA_TRIGGERS = sql`
  create function update_night_totals() returns trigger
  language plpgsql security definer set search_path from current set jit = off as $$ begin
    update nights set (set_count, tune_count, max_entry_position) = (
      select count(distinct set_id), count(*), coalesce(max(set_tunes.position), 0)
      from sets join set_tunes on set_id = sets.id where night_id = nights.id
    )
    where id = any(array(
      select distinct (select night_id from sets where id = set_id) from changed_entries
    ));
    return null;
  end $$;
  create trigger update_totals_after_insert after insert on set_tunes
    referencing new table as changed_entries
    for each statement execute function update_night_totals();
  create trigger update_totals_after_delete after delete on set_tunes
    referencing old table as changed_entries
    for each statement execute function update_night_totals();

  create function insert_entry_authors() returns trigger
  language plpgsql security definer set search_path from current set jit = off as $$ begin
    insert into night_authors (user_id, night_id)
    select distinct logged_by, (select night_id from sets where id = set_id)
    from new_entries where logged_by is not null
    on conflict do nothing;
    return null;
  end $$;
  create trigger insert_authors after insert on set_tunes
    referencing new table as new_entries
    for each statement execute function insert_entry_authors();

  create function insert_set_authors() returns trigger
  language plpgsql security definer set search_path from current as $$ begin
    insert into night_authors (user_id, night_id)
    select distinct created_by, night_id from new_sets where created_by is not null
    on conflict do nothing;
    return null;
  end $$;
  create trigger insert_authors after insert on sets
    referencing new table as new_sets
    for each statement execute function insert_set_authors();
`;

// Snapshots contain display names and tune names, so a change to either is a change to the night.
const CREATE_SNAPSHOT_TRIGGERS = sql`
  create function publish_user_change() returns trigger
  language plpgsql security definer set search_path from current as $$ begin
    perform publish_night_changes(array(
      select id from nights where opened_by = old.id
      union select night_id from night_authors where user_id = old.id
    ));
    return old;
  end $$;
  create trigger publish_deletion before delete on users
    for each row execute function publish_user_change();
  create trigger publish_display_name after update of display_name on users
    for each row when (old.display_name <> new.display_name) execute function publish_user_change();

  create function publish_tune_change() returns trigger
  language plpgsql security definer set search_path from current as $$ begin
    perform publish_night_changes(array(
      select night_id from sets where id in (select set_id from set_tunes where tune_id = new.id)
    ));
    return null;
  end $$;
  create trigger publish_summary after update of name, type, key on tunes
    for each row when ((old.name, old.type, old.key) is distinct from (new.name, new.type, new.key))
    execute function publish_tune_change();

  create function publish_entry_change() returns trigger language plpgsql as $$ begin
    perform publish_night_change(night_id) from sets where id = new.set_id;
    return null;
  end $$;
  -- A user's replaceTune mutation publishes its own change.
  create trigger publish_tune_merge after update of tune_id on set_tunes
    for each row when (get_current_user_id() is null) execute function publish_entry_change();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await CREATE_TABLES.execute(database);
  await CREATE_POLICIES.execute(database);
  await CREATE_FUNCTIONS.execute(database);
  await CREATE_DERIVED_DATA_TRIGGERS.execute(database);
  await CREATE_SNAPSHOT_TRIGGERS.execute(database);
}
