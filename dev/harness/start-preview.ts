import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import sirv from 'sirv';
import { exportBundle } from './export-bundle.ts';
import { launchChromium } from './launch-chromium.ts';

const PREVIEW_PROJECT_URL = new URL('../preview/', import.meta.url);

export interface Preview {
  url: string;
  browser: Browser;
  close: () => Promise<void>;
}

/** Bundles the browser preview, serves it on a free port, and launches Chromium. */
export async function startPreview(): Promise<Preview> {
  const browser = await launchChromium();
  const bundleDirectory = await mkdtemp(join(tmpdir(), 'tune-tracker-preview-'));
  const fileServer = createServer();

  async function close(): Promise<void> {
    await browser.close();
    fileServer.close();
    await rm(bundleDirectory, { recursive: true, force: true });
  }

  try {
    await exportBundle(PREVIEW_PROJECT_URL, bundleDirectory, ['--platform', 'web', '--no-minify']);
  } catch (error) {
    await close();
    throw error;
  }
  fileServer.on('request', sirv(bundleDirectory, { single: true }));
  await once(fileServer.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`, browser, close };
}
