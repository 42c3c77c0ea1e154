import { runCommand } from './cli/run-command.ts';
import { readConfig } from './config.ts';
import { createDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { MatcherService } from './features/recognition/matcher-service.ts';

await runCommand(async () => {
  const config = readConfig(process.env);
  const migrationDatabase = createDatabase(config.DATABASE_URL);
  await migrateDatabase(migrationDatabase);
  await migrationDatabase.destroy();

  // The matcher's thread builds its index while this thread loads the rest, which takes seconds.
  const matcher = new MatcherService(config.DATABASE_URL);
  const { runServer } = await import('./run-server.ts');
  await runServer(config, matcher);
});
