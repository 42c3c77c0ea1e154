import { EventEmitter } from 'node:events';
import type { AppStateStatus } from 'react-native';

type Listener = (...values: never[]) => unknown;

/** One phone's operating system: the state behind the modules that the app imports directly. */
export class FakeSystem {
  initialUrl: string | null = null;
  languageTag = 'en-IE';

  /** The URLs that the app passed to `Linking.openURL`. */
  readonly openedUrls: string[] = [];
  /** The number of `Linking.openSettings` calls. */
  settingsOpenCount = 0;

  #isConnected = true;
  readonly #events = new EventEmitter().setMaxListeners(0);

  /** Replaces these exports of `react-native`. */
  readonly reactNativeModules = {
    AppState: {
      currentState: 'active' as AppStateStatus,
      addEventListener: this.#addListener.bind(this),
    },
    BackHandler: { addEventListener: this.#addListener.bind(this) },
    Linking: {
      addEventListener: this.#addListener.bind(this),
      getInitialURL: async () => this.initialUrl,
      openURL: async (url: string) => void this.openedUrls.push(url),
      openSettings: async () => void (this.settingsOpenCount += 1),
    },
  };

  readonly netInfo = {
    configure: () => undefined,
    addEventListener: (listener: (state: object) => void) => {
      // NetInfo reports the current state to each new listener.
      listener(this.#getNetInfoState());
      return this.#addListener('connectionChange', listener).remove;
    },
  };

  getLocales() {
    return [{ languageTag: this.languageTag, languageCode: this.languageTag.slice(0, 2) }];
  }

  setConnected(isConnected: boolean) {
    if (isConnected === this.#isConnected) return;
    this.#isConnected = isConnected;
    this.#events.emit('connectionChange', this.#getNetInfoState());
  }

  setAppState(appState: AppStateStatus) {
    this.reactNativeModules.AppState.currentState = appState;
    this.#events.emit('change', appState);
  }

  emitUrl(url: string) {
    this.#events.emit('url', { url });
  }

  /** Like Android, asks the newest listener first and stops at one that returns true. */
  emitBackPress() {
    this.#events.listeners('hardwareBackPress').findLast((listener) => listener());
  }

  removeAllListeners() {
    this.#events.removeAllListeners();
  }

  #addListener(eventName: string, listener: Listener) {
    this.#events.on(eventName, listener as () => void);
    return { remove: () => void this.#events.off(eventName, listener as () => void) };
  }

  #getNetInfoState() {
    const isConnected = this.#isConnected;
    return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: isConnected };
  }
}
