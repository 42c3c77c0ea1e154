import type { MutationResult } from '@tune-tracker/core/api/live-log-mutations.ts';
import { DAY_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { MutationContext } from './mutation-context.ts';

/** Well past a night's edit period, after which a repeated mutation is refused anyway. */
export const MUTATION_RESULT_RETENTION_MS = 30 * DAY_MS;

export async function findMutationResult(
  { transaction }: MutationContext,
  clientId: string,
): Promise<MutationResult | null> {
  const { result } = await transaction
    .selectNoFrom(sql<MutationResult | null>`find_mutation_result(${clientId})`.as('result'))
    .executeTakeFirstOrThrow();
  return result;
}

export async function insertMutationResult(
  { transaction, userId, now }: MutationContext,
  clientId: string,
  resultJson: string | RawBuilder<string>,
): Promise<MutationResult> {
  const { result } = await transaction
    .insertInto('processedMutations')
    .values({ userId, clientId, result: resultJson, processedAt: now })
    .returning('result')
    .executeTakeFirstOrThrow();
  return result;
}

/** Increments the night's version, notifies every process and stores the result, in one statement. */
export function publishNightMutation(
  context: MutationContext,
  { clientId, nightId }: { clientId: string; nightId: string },
): Promise<MutationResult> {
  const resultJson = sql<string>`jsonb_build_object(
    'night', jsonb_build_object('id', ${nightId}::uuid, 'version', publish_night_change(${nightId}))
  )`;
  return insertMutationResult(context, clientId, resultJson);
}

export async function deleteExpiredMutationResults(database: Database, now: Date): Promise<void> {
  const threshold = new Date(now.getTime() - MUTATION_RESULT_RETENTION_MS);
  await database.deleteFrom('processedMutations').where('processedAt', '<', threshold).execute();
}
