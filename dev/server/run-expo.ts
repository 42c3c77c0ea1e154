import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs `expo start` in this terminal. Each of the two processes ends when the other does. */
export function runExpo(
  projectUrl: URL,
  flags: string[],
  environment: Record<string, string>,
): void {
  const cliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const expo = spawn(process.execPath, [cliPath, 'start', ...flags], {
    cwd: projectUrl,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  process.once('exit', () => expo.kill());
  expo.once('exit', (exitCode) => process.exit(exitCode));
}
