import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import { sql } from 'kysely';
import { IANAZone } from 'luxon';
import type { Database } from '../../database/connection.ts';
import { formatTimestamp } from '../../database/timestamps.ts';

// Raw SQL with the API's key names: building this query, and running CamelCasePlugin over every
// entry of its result, would take longer than PostgreSQL takes to answer it.
const SET_ENTRIES = sql`
  select coalesce(json_agg(entry), '[]') from (
    select id, position, typed_name as "typedName", ${formatTimestamp('logged_at')} as "loggedAt",
      (
        select tune from (
          select id, archive_tune_id as "archiveTuneId", name, type, key from tunes where id = tune_id
        ) tune
      ) as tune,
      (
        select author from (select id, display_name as "displayName" from users where id = logged_by) author
      ) as "loggedBy"
    from set_tunes where set_id = sets.id
    order by logged_at, position
  ) entry
`;

const NIGHT_SETS = sql`
  select coalesce(json_agg(tune_set), '[]') from (
    select id, position, ${formatTimestamp('created_at')} as "createdAt",
      (select id from users where id = created_by) as "createdBy",
      (${SET_ENTRIES}) as entries
    from sets where night_id = nights.id and removed_at is null
    order by created_at, position
  ) tune_set
`;

type SnapshotRow = Omit<Night, 'utcOffsetMinutes'> & { timezone: string; participantCount: number };

export function createNightNotFoundError(nightId: string): ApiError {
  return new ApiError('NIGHT_NOT_FOUND', `No such night: nightId=${nightId}`);
}

export interface NightSnapshot {
  night: Night;
  participantCount: number;
}

/** One statement, so that `version` and the content belong to the same commit. */
export async function getNightSnapshot(
  database: Database,
  nightId: string,
  now: Date,
): Promise<NightSnapshot> {
  const { rows } = await sql<SnapshotRow>`
    select id, date, version, session_id as "sessionId",
      ${formatTimestamp('opened_at')} as "openedAt", ${formatTimestamp('closed_at')} as "closedAt",
      (select json_build_object('id', id, 'displayName', display_name) from users where id = opened_by) as "openedBy",
      (${NIGHT_SETS}) as sets,
      (select timezone from sessions where id = session_id) as timezone,
      count_participants(id, ${now}) as "participantCount"
    from nights where id = ${nightId}
  `.execute(database.withoutPlugins());
  if (rows[0] === undefined) throw createNightNotFoundError(nightId);

  const { timezone, participantCount, ...night } = rows[0];
  const utcOffsetMinutes = IANAZone.create(timezone).offset(Date.parse(night.openedAt));
  return { night: { ...night, utcOffsetMinutes }, participantCount };
}

export function listNightVersions(
  database: Database,
  nightIds: string[],
  now: Date,
): Promise<{ id: string; version: number; participantCount: number }[]> {
  return database
    .selectFrom('nights')
    .select(['id', 'version', sql<number>`count_participants(id, ${now})`.as('participantCount')])
    .where('id', '=', sql<string>`any(${nightIds})`)
    .execute();
}
