import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/connection.ts';
import { deleteExpiredAuthTokens } from '../features/auth/auth-token-repository.ts';
import { deleteExpiredSignInCodes } from '../features/auth/sign-in-code-repository.ts';
import { deleteExpiredCounters } from '../features/auth/sign-in-limits.ts';
import { deleteExpiredPresences } from '../features/live-log/presence-repository.ts';
import { deleteExpiredMutationResults } from '../features/live-log/processed-mutation-repository.ts';
import type { ServerContext } from '../server-context.ts';
import { scheduleRecurringJob } from './job-queue.ts';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await deleteExpiredAuthTokens(database, now);
  await deleteExpiredSignInCodes(database, now);
  await deleteExpiredCounters(database, now);
  await deleteExpiredPresences(database, now);
  await deleteExpiredMutationResults(database, now);
}

export function registerDeleteExpiredRowsJob(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { database, clock } = context;
  return scheduleRecurringJob(context, server.log, {
    name: 'delete-expired-rows',
    cron: '0 5 * * *',
    runJob: () => deleteExpiredRows(database, clock.getNow()),
  });
}
