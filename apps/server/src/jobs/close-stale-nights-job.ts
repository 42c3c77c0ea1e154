import type { FastifyInstance } from 'fastify';
import { closeStaleNights } from '../features/live-log/night-repository.ts';
import type { ServerContext } from '../server-context.ts';
import { scheduleRecurringJob } from './job-queue.ts';

/** Every write enforces the 6-hour limit itself. This job records the close. */
export function registerCloseStaleNightsJob(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { database, clock } = context;
  return scheduleRecurringJob(context, server.log, {
    name: 'close-stale-nights',
    cron: '*/15 * * * *',
    runJob: () => closeStaleNights(database, clock.getNow()),
  });
}
