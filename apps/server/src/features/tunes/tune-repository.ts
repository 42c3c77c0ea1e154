import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { Tune } from '@tune-tracker/core/api/tunes.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';

export interface StoredTune extends Tune {
  isNotationPending: boolean;
}

export function createTuneNotFoundError(tuneId: string): ApiError {
  return new ApiError('TUNE_NOT_FOUND', `No such tune: tuneId=${tuneId}`);
}

/** Maps each of `tuneIds` to itself, or to the tune it was merged into. Omits an unknown id. */
export async function resolveTuneIds(
  database: Database,
  tuneIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ requestedId: string; id: string }>`
    select requested_id, tunes.id
    from unnest(${tuneIds}::text[]) as requested_id
    left join tune_merges on merged_tune_id = requested_id::uuid
    join tunes on tunes.id = coalesce(tune_merges.tune_id, requested_id::uuid)
  `.execute(database);
  return new Map(rows.map(({ requestedId, id }) => [requestedId, id]));
}

/** Throws TUNE_NOT_FOUND. */
export async function resolveTuneId(database: Database, tuneId: string): Promise<string> {
  const currentTuneId = (await resolveTuneIds(database, [tuneId])).get(tuneId);
  if (currentTuneId === undefined) throw createTuneNotFoundError(tuneId);
  return currentTuneId;
}

/** Returns the tune with `tuneId`, or the tune it was merged into. */
export function findTune(database: Database, tuneId: string): Promise<StoredTune | undefined> {
  const currentTuneId = sql<string>`
    coalesce((select tune_id from tune_merges where merged_tune_id = ${tuneId}), ${tuneId})
  `;
  return database
    .selectFrom('tunes')
    .select(['id', 'archiveTuneId', 'name', 'aliases', 'type', 'meter', 'key', 'isNotationPending'])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('settings')
          .select(['settings.id', 'settings.key', 'settings.meter'])
          .select(['archiveSettingId', 'abc', 'submittedBy'])
          .whereRef('tuneId', '=', 'tunes.id')
          .orderBy('position'),
      ).as('settings'),
    )
    .where('id', '=', currentTuneId)
    .executeTakeFirst();
}
