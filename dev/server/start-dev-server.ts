import { runCommand } from '@tune-tracker/server/cli/run-command.ts';
import { runDevApi } from './run-dev-api.ts';

await runCommand(async () => {
  await runDevApi(process.env.HOST ?? '127.0.0.1');
});
