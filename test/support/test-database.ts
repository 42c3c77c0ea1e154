import { afterAll } from '@jest/globals';
import { createDatabase } from '@tune-tracker/server/database/connection.ts';
import { migrateDatabase } from '@tune-tracker/server/database/migrate.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';

/** Call at the top level of a test file that needs a migrated database, and no server. */
export async function setUpTestDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl);
  afterAll(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(database);
  return { database, databaseUrl };
}
