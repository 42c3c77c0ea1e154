import type { Language } from '@tune-tracker/core/api/accounts.ts';
import type { Page } from 'playwright-core';
import { createSimulatedDevice, type SimulatedDevice } from '../preview/simulated-device.ts';
import { MemoryStorage } from './memory-storage.ts';
import { startNetworkProxy } from './network-proxy.ts';
import { openPhonePage, type PhoneWidth } from './phone-page.ts';
import { interceptRequests, type RequestInterceptor } from './request-interceptor.ts';
import { TUNE_ROW_NAME, type ScenePhone } from './scene-phone.ts';
import type { SignedInUser } from './server-client.ts';
import type { Preview } from './start-preview.ts';
import { storeCredentials } from './store-credentials.ts';

export interface BrowserPhone extends ScenePhone, RequestInterceptor {
  page: Page;
  close: () => Promise<void>;
}

interface BrowserPhoneOptions {
  language?: Language;
  width?: PhoneWidth;
}

/** Opens a phone with its own storage and network. It is in Doolin, with both permissions granted. */
export async function openBrowserPhone(
  preview: Preview,
  serverUrl: string,
  { language = 'en', width = 390 }: BrowserPhoneOptions = {},
): Promise<BrowserPhone> {
  const proxy = await startNetworkProxy(serverUrl);
  const page = await openPhonePage(preview.browser, language, width);
  const device = createSimulatedDevice(proxy.url);

  async function updateDevice(changes: Partial<SimulatedDevice>): Promise<void> {
    Object.assign(device, changes);
    await page.evaluate(
      (values) => void Object.assign(globalThis.simulatedDevice ?? {}, values),
      changes,
    );
  }

  async function launchApp(path: string, user?: SignedInUser): Promise<void> {
    const secureStorage = new MemoryStorage();
    if (user) await storeCredentials(secureStorage, user);

    // An init script's argument is sent as JSON, which has no Float32Array.
    const { audio, ...initialDevice } = device;
    await page.addInitScript(
      ({ initialDevice, storageEntries }) => {
        globalThis.simulatedDevice = initialDevice;
        storageEntries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      { initialDevice, storageEntries: [...secureStorage.items] },
    );
    await page.goto(`${preview.url}${path}`);
    await updateDevice({ audio });
  }

  return {
    ...interceptRequests(page, proxy.url),
    page,
    launchApp,
    updateDevice,
    async setNetworkState(state) {
      proxy.setState(state);
      await page.context().setOffline(state === 'offline');
    },
    async rotateToLandscape() {
      const portrait = page.viewportSize();
      if (portrait === null) throw new Error('Cannot rotate the page: viewportSize=null');
      await page.setViewportSize({ width: portrait.height, height: portrait.width });
    },
    pressControl: (name, role = 'button', matchIndex = -1) =>
      page.getByRole(role, { name, exact: true }).nth(matchIndex).click(),
    enterText: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .last()
        .fill(text),
    dismissSheet: () => page.mouse.click(0, 0),
    scrollToText: (text) =>
      page
        .getByText(text, { exact: true })
        .last()
        .evaluate((element) => element.parentElement?.scrollIntoView()),
    async scrollList(name, offset) {
      await page.getByRole('button', { name }).first().hover();
      await page.mouse.wheel(0, offset);
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    waitForControl: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().waitFor(),
    waitForOpeningBars: () =>
      page.getByRole('button', { name: TUNE_ROW_NAME }).locator('svg').first().waitFor(),
    waitForSheetToClose: () => page.getByRole('dialog').waitFor({ state: 'detached' }),
    async close() {
      await page.context().close();
      proxy.close();
    },
  };
}
