import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `Chromium not found: CHROMIUM_PATH=${CHROMIUM_PATH ?? ''}. Put chromium on PATH, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // The caller has databases to drop before it exits.
    handleSIGINT: false,
    handleSIGTERM: false,
    // Playwright's own flags already turn off background networking, updates and sync.
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
