import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` in `projectUrl`. A rejection's message includes Metro's error output. */
export async function exportBundle(
  projectUrl: URL,
  outputDirectory: string,
  exportArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--output-dir', outputDirectory, ...exportArguments],
    {
      cwd: projectUrl,
      env: { ...process.env, ...environment, NODE_ENV: 'production', FORCE_COLOR: '0' },
    },
  );
}
