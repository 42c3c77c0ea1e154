import type { Mutation, MutationResult } from '@tune-tracker/core/api/live-log-mutations.ts';
import type { Database } from '../../database/connection.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import type { MutationContext } from './mutation-context.ts';
import { applyNightMutation } from './night-mutations.ts';
import {
  closeStaleNights,
  lockNight,
  lockSession,
  publishNightChange,
} from './night-repository.ts';
import { findMutationResult, insertMutationResult } from './processed-mutation-repository.ts';
import { applySessionMutation } from './session-mutations.ts';

/** The caller must hold the mutation's lock, so that a concurrent duplicate waits for the result. */
async function applyOnce(
  { transaction, userId }: MutationContext,
  clientId: string,
  applyMutation: () => Promise<MutationResult>,
): Promise<MutationResult> {
  const storedResult = await findMutationResult(transaction, { userId, clientId });
  if (storedResult !== undefined) return storedResult;
  const result = await applyMutation();
  await insertMutationResult(transaction, { userId, clientId }, result);
  return result;
}

/** Commits the effect, the new version, the stored result and the notification together. */
export async function processMutation(
  database: Database,
  { userId, mutation, now }: { userId: string; mutation: Mutation; now: Date },
): Promise<MutationResult> {
  // A stale night that the job has not yet closed still occupies its date in the unique index.
  if (mutation.type === 'startNight') await closeStaleNights(database, now, mutation.sessionId);

  const createdAt = new Date(Math.min(Date.parse(mutation.createdAt), now.getTime()));
  return runTransactionAsUser(database, userId, async (transaction) => {
    const context = { transaction, userId, createdAt, now };
    if ('sessionId' in mutation) {
      await lockSession(transaction, mutation.sessionId);
      return applyOnce(context, mutation.clientId, () => applySessionMutation(context, mutation));
    }
    const night = await lockNight(transaction, mutation.nightId);
    return applyOnce(context, mutation.clientId, async () => {
      await applyNightMutation({ ...context, night }, mutation);
      return { night: { id: night.id, version: await publishNightChange(transaction, night.id) } };
    });
  });
}
