import { runCommand } from '@tune-tracker/server/cli/run-command.ts';
import { runDevApi } from './run-dev-api.ts';
import { runExpo } from './run-expo.ts';

await runCommand(async () => {
  const apiUrl = await runDevApi('127.0.0.1');
  runExpo(new URL('../preview', import.meta.url), ['--web', '--localhost'], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
});
