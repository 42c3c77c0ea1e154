import { act, userEvent, within } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { MemoryStorage } from '../../dev/harness/memory-storage.ts';
import { startNetworkProxy, type NetworkState } from '../../dev/harness/network-proxy.ts';
import type { SignedInUser } from '../../dev/harness/server-client.ts';
import { storeCredentials } from '../../dev/harness/store-credentials.ts';
import { registerCleanup } from './cleanup.ts';
import { createFakeAdapters, type FakeAdapters } from './fakes/fake-adapters.ts';
import { FakeSystem } from './fakes/fake-system.ts';
import { loadApp } from './load-app.ts';
import { addPhoneScreen } from './phone-screens.tsx';
import type { AppTestServer } from './start-server.ts';

export interface RenderAppOptions {
  /** Starts signed in. Without it, the app is a fresh install. */
  user?: SignedInUser;
  /** The deep link that launches the app, such as "/tunes/ID". */
  path?: string;
  /** The system language, such as "ga-IE". */
  languageTag?: string;
  /** Runs before the app starts, to set permission states or a position. */
  configureAdapters?: (adapters: FakeAdapters) => void;
  /** By default, each launch evaluates the app's modules again. */
  loadApp?: typeof loadApp;
}

type Role = Parameters<ReturnType<typeof within>['findByRole']>[0];

function getDeepLinkUrl(path: string) {
  return `tunetracker:/${path}`;
}

/** Installs and starts the whole app on a new phone. Call it again for a second phone. */
export async function renderApp(server: AppTestServer, options: RenderAppOptions = {}) {
  const adapters = createFakeAdapters();
  const system = new FakeSystem();
  const phoneScreen = await addPhoneScreen();
  const queries = within(phoneScreen.element);
  let asyncStorage = new MemoryStorage();
  let networkState: NetworkState = 'online';
  let proxy = await startNetworkProxy(server.url);
  registerCleanup(() => proxy.close());

  async function launchApp(path: string | undefined) {
    system.initialUrl = path === undefined ? null : getDeepLinkUrl(path);
    const App = (options.loadApp ?? loadApp)({ system, asyncStorage });
    await phoneScreen.setContent(<App adapters={adapters} apiUrl={proxy.url} />);
  }

  /** Ends the app and starts it again. Storage and the network state are kept. */
  async function restartApp(path?: string) {
    // The old instance's timers cannot be stopped, so it loses its storage and network instead.
    asyncStorage = new MemoryStorage(asyncStorage.items);
    proxy.close();
    system.removeAllListeners();
    await phoneScreen.setContent(null);

    proxy = await startNetworkProxy(server.url);
    proxy.setState(networkState);
    await launchApp(path);
  }

  async function setNetworkState(state: NetworkState) {
    networkState = state;
    proxy.setState(state);
    await act(() => system.setConnected(state !== 'offline'));
  }

  /** Waits for an enabled element with this accessible name and role, and presses it. */
  async function pressControl(name: string | RegExp, role: Role = 'button') {
    await userEvent.press(await queries.findByRole(role, { name, disabled: false }));
  }

  /** Waits for the field with this accessibility label, and replaces its text. */
  async function enterText(label: string | RegExp, text: string) {
    await userEvent.paste(await queries.findByLabelText(label), text);
  }

  if (options.user) await storeCredentials(adapters.secureStorage, options.user);
  system.languageTag = options.languageTag ?? system.languageTag;
  options.configureAdapters?.(adapters);
  await launchApp(options.path);

  return {
    ...queries,
    element: phoneScreen.element,
    adapters,
    system,
    getAsyncStorage: () => asyncStorage,
    getStoredItems: () => asyncStorage.items,
    pressControl,
    enterText,
    restartApp,
    setNetworkState,
    setAppState: (appState: AppStateStatus) => act(() => system.setAppState(appState)),
    openDeepLink: (path: string) => act(() => system.emitUrl(getDeepLinkUrl(path))),
    pressAndroidBack: () => act(() => system.emitBackPress()),
  };
}

export type Phone = Awaited<ReturnType<typeof renderApp>>;
