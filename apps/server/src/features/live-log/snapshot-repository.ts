import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import { expressionBuilder, sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { IANAZone } from 'luxon';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables/tables.ts';

const builder = expressionBuilder<Tables>();

/** PostgreSQL's own JSON form of a timestamp has an offset, where the API has "Z". */
function formatTimestamp(column: string) {
  return sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectAuthor(userId: Expression<string | null>) {
  return jsonObjectFrom(
    builder.selectFrom('users').select(['id', 'displayName']).where('users.id', '=', userId),
  );
}

function selectTune(tuneId: Expression<string | null>) {
  return jsonObjectFrom(
    builder
      .selectFrom('tunes')
      .select(['id', 'archiveTuneId', 'name', 'type', 'key'])
      .where('tunes.id', '=', tuneId),
  );
}

function selectEntries(setId: Expression<string>) {
  return jsonArrayFrom(
    builder
      .selectFrom('setTunes')
      .select((entry) => [
        'id',
        'typedName',
        'position',
        formatTimestamp('loggedAt').as('loggedAt'),
        selectTune(entry.ref('setTunes.tuneId')).as('tune'),
        selectAuthor(entry.ref('setTunes.loggedBy')).as('loggedBy'),
      ])
      .where('setId', '=', setId)
      .orderBy('setTunes.loggedAt')
      .orderBy('position'),
  );
}

function selectSets(nightId: Expression<string>) {
  return jsonArrayFrom(
    builder
      .selectFrom('sets')
      .select((set) => [
        'id',
        'position',
        'createdBy',
        formatTimestamp('createdAt').as('createdAt'),
        selectEntries(set.ref('sets.id')).as('entries'),
      ])
      .where('nightId', '=', nightId)
      .where('removedAt', 'is', null)
      .orderBy('sets.createdAt')
      .orderBy('position'),
  );
}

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
  const { timezone, participantCount, ...row } = await database
    .selectFrom('nights')
    .innerJoin('sessions', 'sessions.id', 'nights.sessionId')
    .select(['nights.id', 'sessionId', 'date', 'openedAt', 'closedAt', 'version', 'timezone'])
    .select((night) => [
      selectAuthor(night.ref('nights.openedBy')).as('openedBy'),
      selectSets(night.ref('nights.id')).as('sets'),
      sql<number>`count_participants(nights.id, ${now})`.as('participantCount'),
    ])
    .where('nights.id', '=', nightId)
    .executeTakeFirstOrThrow(() => createNightNotFoundError(nightId));

  const night = {
    ...row,
    utcOffsetMinutes: IANAZone.create(timezone).offset(row.openedAt.getTime()),
    openedAt: row.openedAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
  return { night, participantCount };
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
