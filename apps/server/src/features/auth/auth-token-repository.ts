import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/connection.ts';

const AUTH_TOKEN_BYTES = 32;
const IDLE_LIFETIME_MS = 90 * DAY_MS;
/** lastUsedAt advances at most this often, so that most reads cause no write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

function hashAuthToken(authToken: string): string {
  return hash('sha256', authToken);
}

export async function createAuthToken(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const authToken = randomBytes(AUTH_TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('authTokens')
    .values({ tokenHash: hashAuthToken(authToken), userId, lastUsedAt: now })
    .execute();
  return authToken;
}

/**
 * Renews a valid `authToken`. Returns undefined for one that is unknown, revoked or expired, and a
 * null `userId` for a deleted user's.
 */
export async function verifyAuthToken(
  database: Database,
  authToken: string,
  now: Date,
): Promise<{ userId: string | null } | undefined> {
  const tokenHash = hashAuthToken(authToken);
  // Most requests run this, and building it with Kysely would take as long as running it.
  const {
    rows: [row],
  } = await database.executeQuery<{ userId: string | null; lastUsedAt: Date }>(
    CompiledQuery.raw('select user_id, last_used_at from auth_tokens where token_hash = $1', [
      tokenHash,
    ]),
  );
  if (row === undefined || row.userId === null) return row;

  const idleMs = now.getTime() - row.lastUsedAt.getTime();
  if (idleMs > IDLE_LIFETIME_MS) return undefined;
  if (idleMs > RENEWAL_INTERVAL_MS) {
    await database
      .updateTable('authTokens')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return row;
}

export async function deleteAuthToken(database: Database, authToken: string): Promise<void> {
  await database
    .deleteFrom('authTokens')
    .where('tokenHash', '=', hashAuthToken(authToken))
    .execute();
}

export async function deleteExpiredAuthTokens(database: Database, now: Date): Promise<void> {
  const oldestValidUse = new Date(now.getTime() - IDLE_LIFETIME_MS);
  await database.deleteFrom('authTokens').where('lastUsedAt', '<', oldestValidUse).execute();
}
