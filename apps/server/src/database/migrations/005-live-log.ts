import { sql, type Kysely } from 'kysely';

const CREATE_TABLES = sql`
  create table nights (
    id uuid primary key,
    session_id uuid not null references sessions,
    date date not null,
    status text not null check (status in ('open', 'closed')),
    opened_by uuid references users on delete set null,
    opened_at timestamptz(3) not null,
    closed_at timestamptz,
    version integer not null default 1
  );
  create unique index on nights (session_id, date) where status = 'open';
  create index on nights (session_id, opened_at, id);
  create index on nights (opened_by);

  create table sets (
    id uuid primary key,
    night_id uuid not null references nights,
    position integer not null,
    created_by uuid references users on delete set null,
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
    logged_by uuid references users on delete set null,
    logged_at timestamptz(3) not null,
    client_id uuid not null
  );
  create index on set_tunes (set_id);
  create index on set_tunes (tune_id);
  create index on set_tunes (logged_by, logged_at, id);

  -- Holds accepted mutations only, so that a retry of a rejected one is evaluated again.
  create table processed_mutations (
    user_id uuid not null references users on delete cascade,
    client_id uuid not null,
    result jsonb not null,
    primary key (user_id, client_id)
  );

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
const CREATE_FUNCTIONS = sql`
  -- Under update_own, a co-logger's SELECT ... FOR UPDATE would return no row and take no lock.
  create function lock_night(night_id uuid) returns setof nights
  language sql security definer begin atomic
    select * from nights where id = night_id for no key update;
  end;

  -- Returns the new version.
  create function publish_night_change(night_id uuid) returns integer
  language sql security definer begin atomic
    select pg_notify('night_changed', night_id::text);
    update nights set version = version + 1 where id = night_id returning version;
  end;

  -- Locks in id order, so that two calls cannot deadlock.
  create function publish_night_changes(night_ids uuid[]) returns void
  language sql begin atomic
    update nights set version = version + 1
    where id in (select id from nights where id = any(night_ids) order by id for no key update)
    returning pg_notify('night_changed', id::text);
  end;

  -- The restricted role sees how many users are present, and not who they are.
  create function count_participants(target_night_id uuid, instant timestamptz) returns bigint
  language sql stable security definer return (
    select count(distinct user_id) from night_presences
    where night_id = target_night_id and expires_at > instant
  );
`;

// Snapshots contain display names and tune names, so a change to either is a change to the night.
const CREATE_SNAPSHOT_TRIGGERS = sql`
  create function publish_user_change() returns trigger
  language plpgsql security definer set search_path from current as $$ begin
    perform publish_night_changes(array(
      select id from nights where opened_by = old.id
      union select night_id from sets where created_by = old.id
      union select night_id from sets
        where id in (select set_id from set_tunes where logged_by = old.id)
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
  await CREATE_SNAPSHOT_TRIGGERS.execute(database);
}
