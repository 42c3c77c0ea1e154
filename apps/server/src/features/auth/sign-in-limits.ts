import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

const WINDOW_MINUTES = 60;

/** Events per window. The limits per IP address allow for a full pub behind one router. */
export const SIGN_IN_LIMITS = {
  codesPerEmail: 6,
  codesPerIp: 200,
  attemptsPerEmail: 15,
  attemptsPerIp: 500,
} as const;

type LimitName = keyof typeof SIGN_IN_LIMITS;

function buildCounterKey(limitName: LimitName, subjectHash: string): string {
  return `${limitName}:${subjectHash}`;
}

/** Counts one event for `subjectHash`, and throws SIGN_IN_RATE_LIMITED when it exceeds the limit. */
export async function enforceSignInLimit(
  database: Database,
  limitName: LimitName,
  subjectHash: string,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + WINDOW_MINUTES * MINUTE_MS);
  const isExpired = sql`sign_in_counters.expires_at <= ${now}`;
  const { eventCount } = await database
    .insertInto('signInCounters')
    .values({ key: buildCounterKey(limitName, subjectHash), eventCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        eventCount: sql`case when ${isExpired} then 1 else sign_in_counters.event_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else sign_in_counters.expires_at end`,
      }),
    )
    .returning('eventCount')
    .executeTakeFirstOrThrow();

  const limit = SIGN_IN_LIMITS[limitName];
  if (eventCount > limit) {
    const message = `Sign-in limit exceeded: ${limitName}=${limit}, windowMinutes=${WINDOW_MINUTES}`;
    throw new ApiError('SIGN_IN_RATE_LIMITED', message);
  }
}

/** Reverts enforceSignInLimit's increment, for an event that failed on the server. */
export async function decrementSignInCounter(
  database: Database,
  limitName: LimitName,
  subjectHash: string,
): Promise<void> {
  await database
    .updateTable('signInCounters')
    .set((expression) => ({ eventCount: expression('eventCount', '-', 1) }))
    .where('key', '=', buildCounterKey(limitName, subjectHash))
    .execute();
}

export async function deleteExpiredCounters(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCounters').where('expiresAt', '<=', now).execute();
}
