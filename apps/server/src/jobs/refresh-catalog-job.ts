import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../server-context.ts';
import { scheduleRecurringJob } from './job-queue.ts';

export const REFRESH_CATALOG_JOB_NAME = 'refresh-catalog';
/** The archive publishes its dump on Sundays. */
const MONDAY_MORNING_CRON = '0 6 * * 1';
/** As in the import:catalog script. It lowers the import's peak memory by about a third. */
const HEAP_OPTION = '--max-semi-space-size=16';
const IMPORT_COMMAND_PATH = path.join(import.meta.dirname, '../cli/import-catalog.ts');

/** Runs import:catalog in a child process, where its CPU time and memory do not slow requests. */
async function runImportCommand(
  dumpUrl: string,
  databaseUrl: string,
  signal: AbortSignal,
): Promise<{ summary: string | undefined; warnings: string }> {
  const directoryUrl = dumpUrl.replace(/\/$/, '');
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    [
      HEAP_OPTION,
      IMPORT_COMMAND_PATH,
      `${directoryUrl}/tunes.csv`,
      `--aliases=${directoryUrl}/aliases.csv`,
      `--popularity=${directoryUrl}/tune_popularity.csv`,
    ],
    { env: { ...process.env, DATABASE_URL: databaseUrl }, signal },
  );
  return { summary: stdout.trim().split('\n').at(-1), warnings: stderr };
}

export async function registerRefreshCatalogJob(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { CATALOG_DUMP_URL, DATABASE_URL } = context.config;
  if (CATALOG_DUMP_URL === undefined) {
    await context.jobQueue.unschedule(REFRESH_CATALOG_JOB_NAME);
    return;
  }

  const shutdown = new AbortController();
  server.addHook('onClose', () => shutdown.abort());
  await scheduleRecurringJob(context, server.log, {
    name: REFRESH_CATALOG_JOB_NAME,
    cron: MONDAY_MORNING_CRON,
    async runJob() {
      const result = await runImportCommand(CATALOG_DUMP_URL, DATABASE_URL, shutdown.signal);
      server.log.info(result, 'Catalogue refreshed');
    },
  });
}
