import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@tune-tracker/core/api/accounts.ts';
import { createLocalization } from '@tune-tracker/mobile/i18n/localization.ts';
import type { Page } from 'playwright-core';
import { openBrowserPhone, type BrowserPhone } from '../harness/browser-phone.ts';
import type { PhoneWidth } from '../harness/phone-page.ts';
import type { Preview } from '../harness/start-preview.ts';
import { startTemporaryServer } from '../harness/temporary-server.ts';
import type { CaptureOptions } from './parse-options.ts';
import { SCENE_TIME, type NamedScene } from './scene.ts';
import { waitUntilStable } from './wait-until-stable.ts';

const SYSTEM_BARS_PATH = join(import.meta.dirname, 'system-bars.css');

/** react-native-web logs the first for every sheet, and the crash scene causes the second. */
const EXPECTED_CONSOLE_ERROR = /BackHandler is not supported|Simulated render error/;

export interface SceneVariant extends NamedScene {
  language: Language;
  width: PhoneWidth;
}

export function getVariantName({ name, language, width }: SceneVariant): string {
  return `${name}.${language}.${width}`;
}

function logPageErrors(page: Page, variantName: string): void {
  page.on('pageerror', (error) => console.warn(`${variantName}: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    // Chromium's own messages, such as a failed request in an offline scene, have no arguments.
    const isAppError = message.type() === 'error' && message.args().length > 0;
    if (isAppError && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
      console.warn(`${variantName}: ${message.text()}`);
    }
  });
}

async function captureThemes(
  phone: BrowserPhone,
  pathPrefix: string,
  themes: CaptureOptions['themes'],
): Promise<void> {
  await phone.page.addStyleTag({ path: SYSTEM_BARS_PATH });
  for (const theme of themes) {
    await phone.page.emulateMedia({ colorScheme: theme });
    await waitUntilStable(phone);
    await phone.page.screenshot({ path: `${pathPrefix}.${theme}.png`, animations: 'disabled' });
  }
}

/** Runs the scene once and captures each theme. On failure it saves NAME.failed.png and rejects. */
export async function captureScene(
  preview: Preview,
  variant: SceneVariant,
  options: CaptureOptions,
): Promise<void> {
  const pathPrefix = join(options.outputDirectory, getVariantName(variant));
  const failurePath = `${pathPrefix}.failed.png`;
  await rm(failurePath, { force: true });

  await using cleanup = new AsyncDisposableStack();
  const server = await startTemporaryServer({ seed: 'demo', now: SCENE_TIME });
  cleanup.defer(server.close);
  const phone = await openBrowserPhone(preview, server.url, variant);
  cleanup.defer(phone.close);

  logPageErrors(phone.page, getVariantName(variant));
  await phone.page.clock.install({ time: server.clock.getNow() });
  try {
    await variant.runScene({ ...createLocalization(variant.language), phone, server });
  } catch (error) {
    await phone.page.screenshot({ path: failurePath });
    throw error;
  }
  await captureThemes(phone, pathPrefix, options.themes);
}
