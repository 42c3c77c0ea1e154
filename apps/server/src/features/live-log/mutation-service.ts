import type {
  Mutation,
  MutationResult,
  NightMutation,
  SessionMutation,
} from '@tune-tracker/core/api/live-log-mutations.ts';
import type { Database } from '../../database/connection.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { lockSession } from '../sessions/session-repository.ts';
import type { MutationContext } from './mutation-context.ts';
import { applyNightMutation } from './night-mutations.ts';
import { closeStaleNights, lockNight } from './night-repository.ts';
import {
  findMutationResult,
  insertMutationResult,
  publishNightMutation,
} from './processed-mutation-repository.ts';
import { applySessionMutation } from './session-mutations.ts';

async function processSessionMutation(
  context: MutationContext,
  mutation: SessionMutation,
): Promise<MutationResult> {
  await lockSession(context.transaction, mutation.sessionId);
  const storedResult = await findMutationResult(context, mutation.clientId);
  if (storedResult !== null) return storedResult;
  const result = await applySessionMutation(context, mutation);
  return insertMutationResult(context, mutation.clientId, JSON.stringify(result));
}

async function processNightMutation(
  context: MutationContext,
  mutation: NightMutation,
): Promise<MutationResult> {
  const { night, storedResult } = await lockNight(context.transaction, mutation);
  if (storedResult !== null) return storedResult;
  await applyNightMutation({ ...context, night }, mutation);
  return publishNightMutation(context, mutation);
}

/**
 * Commits the effect, the new version, the stored result and the notification together. The lock
 * is taken before the stored result is read, so that a concurrent duplicate waits for that result.
 */
export async function processMutation(
  database: Database,
  { userId, mutation, now }: { userId: string; mutation: Mutation; now: Date },
): Promise<MutationResult> {
  // A stale night that the job has not yet closed still occupies its date in the unique index.
  if (mutation.type === 'startNight') await closeStaleNights(database, now, mutation.sessionId);

  const createdAt = new Date(Math.min(Date.parse(mutation.createdAt), now.getTime()));
  return runTransactionAsUser(database, userId, (transaction) => {
    const context = { transaction, userId, createdAt, now };
    return 'sessionId' in mutation
      ? processSessionMutation(context, mutation)
      : processNightMutation(context, mutation);
  });
}
