import type { FastifyInstance } from 'fastify';
import { eraseFormerAuthors } from '../features/live-log/author-repository.ts';
import type { ServerContext } from '../server-context.ts';
import { scheduleRecurringJob } from './job-queue.ts';

export const ERASE_FORMER_AUTHORS_QUEUE = 'erase-former-authors';

/** Each account deletion also enqueues this job. The schedule covers a process that died first. */
export function registerEraseFormerAuthorsJob(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  return scheduleRecurringJob(context, server.log, {
    name: ERASE_FORMER_AUTHORS_QUEUE,
    cron: '30 5 * * *',
    runJob: () => eraseFormerAuthors(context.database),
  });
}
