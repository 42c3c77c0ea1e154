import type { Language } from '@tune-tracker/core/api/accounts.ts';
import type { Page } from 'playwright-core';
import type { SimulatedDevice } from '../preview/simulated-device.ts';
import { MemoryStorage } from './memory-storage.ts';
import { startNetworkProxy, type NetworkState } from './network-proxy.ts';
import { openPhonePage, type PhoneWidth } from './phone-page.ts';
import { interceptRequests, type RequestInterceptor } from './request-interceptor.ts';
import type { SignedInUser } from './server-client.ts';
import type { Preview } from './start-preview.ts';
import { storeCredentials } from './store-credentials.ts';

const DOOLIN = { lat: 53.016, lng: -9.378 };

export interface BrowserPhone extends RequestInterceptor {
  page: Page;
  /** Starts the app at the deep link `path`, signed in as `user` or else as a guest. */
  launchApp: (path: string, user?: SignedInUser) => Promise<void>;
  /** Sets permissions, position or microphone audio, before or after the launch. */
  updateDevice: (changes: Partial<SimulatedDevice>) => Promise<void>;
  /** Call it after the launch, which needs the network to load the page. */
  setNetworkState: (state: NetworkState) => Promise<void>;
  press: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  enterText: (label: string | RegExp, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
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
  const device: SimulatedDevice = {
    apiUrl: proxy.url,
    microphonePermission: 'granted',
    locationPermission: 'granted',
    promptAnswer: 'granted',
    positionResult: { status: 'found', coordinates: DOOLIN },
  };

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
    // A sheet or a pushed screen follows what it covers in the document, so the last match is on top.
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    enterText: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .last()
        .fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async close() {
      await page.context().close();
      proxy.close();
    },
  };
}
