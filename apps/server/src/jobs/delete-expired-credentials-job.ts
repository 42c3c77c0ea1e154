import type { FastifyInstance } from 'fastify';
import { deleteExpiredAuthTokens } from '../features/auth/auth-token-repository.ts';
import { deleteExpiredSignInCodes } from '../features/auth/sign-in-code-repository.ts';
import { deleteExpiredCounters } from '../features/auth/sign-in-limits.ts';
import type { ServerContext } from '../server-context.ts';
import { scheduleRecurringJob } from './job-queue.ts';

export function registerDeleteExpiredCredentialsJob(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { database, clock } = context;
  return scheduleRecurringJob(context, server.log, {
    name: 'delete-expired-credentials',
    cron: '0 5 * * *',
    async runJob() {
      const now = clock.getNow();
      await deleteExpiredAuthTokens(database, now);
      await deleteExpiredSignInCodes(database, now);
      await deleteExpiredCounters(database, now);
    },
  });
}
