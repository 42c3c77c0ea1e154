import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';
import type { ServerContext } from '../server-context.ts';

const POOL_SIZE = 2;

export async function startJobQueue(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: POOL_SIZE });
  jobQueue.on('error', (error) => logger.warn({ err: error }, 'Job queue error'));
  return jobQueue.start();
}

interface RecurringJob {
  name: string;
  /** In UTC. */
  cron: string;
  runJob: () => Promise<unknown>;
}

/** Each occurrence of `job` runs in one of the server processes that share the database. */
export async function scheduleRecurringJob(
  { jobQueue, monitoring }: ServerContext,
  logger: FastifyBaseLogger,
  job: RecurringJob,
): Promise<void> {
  await jobQueue.createQueue(job.name);
  await jobQueue.schedule(job.name, job.cron);
  await jobQueue.work(job.name, async () => {
    try {
      await job.runJob();
    } catch (error) {
      // Shutdown aborts a running job, which pg-boss then retries.
      const isAborted = Error.isError(error) && error.name === 'AbortError';
      if (!isAborted) {
        logger.error({ err: error, job: job.name }, 'Job failed');
        monitoring.captureError(error);
      }
      throw error;
    }
  });
}
