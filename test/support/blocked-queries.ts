import type { Database } from '@tune-tracker/server/database/connection.ts';
import { sql } from 'kysely';
import { waitUntil } from './wait-until.ts';

/** Resolves when at least `queryCount` queries on `database` are waiting for a lock. */
export async function waitForBlockedQueries(database: Database, queryCount: number): Promise<void> {
  await waitUntil(async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(database);
    return rows.length >= queryCount;
  });
}
