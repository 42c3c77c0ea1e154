import type { MutationResult } from '@tune-tracker/core/api/live-log-mutations.ts';
import type { DatabaseTransaction } from '../../database/connection.ts';

interface MutationKey {
  userId: string;
  clientId: string;
}

export async function findMutationResult(
  transaction: DatabaseTransaction,
  { userId, clientId }: MutationKey,
): Promise<MutationResult | undefined> {
  const row = await transaction
    .selectFrom('processedMutations')
    .select('result')
    .where('userId', '=', userId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return row?.result;
}

export async function insertMutationResult(
  transaction: DatabaseTransaction,
  key: MutationKey,
  result: MutationResult,
): Promise<void> {
  await transaction
    .insertInto('processedMutations')
    .values({ ...key, result: JSON.stringify(result) })
    .execute();
}
