import { setTimeout } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { ArchiveUnavailableError, type ArchiveRequestOptions } from './tune-archive.ts';

/** Leaves time for the request itself within the app's 8 s timeout. */
const MAX_INTERACTIVE_DELAY_MS = 3000;
const BACKGROUND_POLL_INTERVAL_MS = 100;

function buildInterval(durationMs: number): RawBuilder<unknown> {
  return sql`${durationMs} * interval '1 millisecond'`;
}

/**
 * Reserves the next free request time, and returns the delay until it in milliseconds, or undefined
 * when that exceeds `maxDelayMs`. It uses PostgreSQL's clock, which all processes share.
 */
async function reserveRequestTime(
  database: Database,
  intervalMs: number,
  maxDelayMs: number,
): Promise<number | undefined> {
  const interval = buildInterval(intervalMs);
  const { rows } = await sql<{ delayMs: number }>`
    update archive_rate_limit
    set next_request_at = greatest(next_request_at, now()) + ${interval}
    where next_request_at <= now() + ${buildInterval(maxDelayMs)}
    returning date_part('epoch', next_request_at - ${interval} - now()) * 1000 as delay_ms
  `.execute(database);
  return rows[0]?.delayMs;
}

/**
 * Resolves when the caller may send one request. Only interactive requests reserve a future time,
 * so any number of background requests delays one by at most `intervalMs`.
 */
export async function waitForRateLimit(
  database: Database,
  intervalMs: number,
  { priority, signal }: ArchiveRequestOptions,
): Promise<void> {
  if (priority === 'background') {
    while ((await reserveRequestTime(database, intervalMs, 0)) === undefined) {
      await setTimeout(BACKGROUND_POLL_INTERVAL_MS, undefined, { signal });
    }
    return;
  }
  const delayMs = await reserveRequestTime(database, intervalMs, MAX_INTERACTIVE_DELAY_MS);
  if (delayMs === undefined) {
    throw new ArchiveUnavailableError(
      `Archive requests are paused or fully reserved: maxDelayMs=${MAX_INTERACTIVE_DELAY_MS}`,
    );
  }
  await setTimeout(delayMs);
}

/** Stops every process from sending a request for `durationMs`. */
export async function pauseRequests(database: Database, durationMs: number): Promise<void> {
  await sql`
    update archive_rate_limit
    set next_request_at = greatest(next_request_at, now() + ${buildInterval(durationMs)})
  `.execute(database);
}
