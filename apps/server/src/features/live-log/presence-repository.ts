import { HEARTBEAT_INTERVAL_MS } from '@tune-tracker/core/api/night-channel.ts';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

export const PRESENCE_LIFETIME_MS = 3 * HEARTBEAT_INTERVAL_MS;
/** An expired row is kept this long, so that its process can renew it after a database outage. */
const EXPIRED_PRESENCE_RETENTION_MS = HOUR_MS;

const NOTIFY_NIGHT = sql`pg_notify('night_changed', night_id::text)`.as('notification');

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + PRESENCE_LIFETIME_MS);
}

export async function insertPresence(
  database: Database,
  presence: { socketId: string; nightId: string; userId: string },
  now: Date,
): Promise<void> {
  await database
    .insertInto('nightPresences')
    .values({ ...presence, expiresAt: getExpiry(now) })
    .returning(NOTIFY_NIGHT)
    .execute();
}

export async function renewPresences(
  database: Database,
  socketIds: string[],
  now: Date,
): Promise<void> {
  await database
    .updateTable('nightPresences')
    .set({ expiresAt: getExpiry(now) })
    .where('socketId', '=', sql<string>`any(${socketIds})`)
    .execute();
}

export async function deletePresence(database: Database, socketId: string): Promise<void> {
  await database
    .deleteFrom('nightPresences')
    .where('socketId', '=', socketId)
    .returning(NOTIFY_NIGHT)
    .execute();
}

export async function deleteExpiredPresences(database: Database, now: Date): Promise<void> {
  const threshold = new Date(now.getTime() - EXPIRED_PRESENCE_RETENTION_MS);
  await database.deleteFrom('nightPresences').where('expiresAt', '<', threshold).execute();
}
