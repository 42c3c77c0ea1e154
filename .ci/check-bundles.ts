/** Exports the iOS and Android Hermes bundles, and checks their contents and size. */
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '@tune-tracker/server/cli/run-command.ts';
import { exportBundle } from '../dev/harness/export-bundle.ts';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const MOBILE_PROJECT_URL = new URL('../apps/mobile/', import.meta.url);

/** Source maps give paths from the repository root. */
const APP_SOURCE = '/apps/mobile/src/app.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|benchmarks|apps\/server)\/|\.test\.tsx?$/;

function listProblems(outputDirectory: string, platform: string): string[] {
  const [bundlePath] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
  if (bundlePath === undefined) return ['The export contains no Hermes bundle'];

  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB, ${sources.length} source files`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `The bundle contains a file that must not ship: source=${source}`);
  if (!sources.includes(APP_SOURCE)) {
    problems.push(`The source map has an unexpected path format: missing source=${APP_SOURCE}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`The bundle is too large: bytes=${size}, maxBytes=${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}

await runCommand(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'tune-tracker-bundles-'));
  try {
    await exportBundle(
      MOBILE_PROJECT_URL,
      outputDirectory,
      ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
      { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    );
    for (const platform of PLATFORMS) {
      for (const problem of listProblems(outputDirectory, platform)) {
        console.error(`${platform}: ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
});
