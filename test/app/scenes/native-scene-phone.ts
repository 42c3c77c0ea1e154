import { expect, jest } from '@jest/globals';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { TUNE_ROW_NAME, type ScenePhone } from '../../../dev/harness/scene-phone.ts';
import { createSimulatedMap } from '../../../dev/preview/adapters/simulated-map.tsx';
import {
  createSimulatedLocation,
  createSimulatedMicrophone,
} from '../../../dev/preview/adapters/simulated-sensors.ts';
import { createSimulatedDevice } from '../../../dev/preview/simulated-device.ts';
import { registerCleanup } from '../cleanup.ts';
import { loadCachedApp } from '../load-app.ts';
import { renderApp, type Phone } from '../render-app.tsx';
import type { AppTestServer } from '../start-server.ts';
import { interceptFetch } from './intercept-fetch.ts';
import type { ScreenAudit } from './screen-audit.ts';

function getScrollView(element: TestInstance): TestInstance {
  return element.type === 'RCTScrollView' ? element : getScrollView(element.parent!);
}

/** React logs each error that a boundary catches. */
function suppressErrorLog() {
  const errorSpy = jest.spyOn(console, 'error').mockReturnValue();
  registerCleanup(() => errorSpy.mockRestore());
}

async function rotateToLandscape() {
  const portrait = Dimensions.get('window');
  registerCleanup(() => act(() => Dimensions.set({ window: portrait })));
  const landscape = { ...portrait, width: portrait.height, height: portrait.width };
  await act(() => Dimensions.set({ window: landscape }));
}

interface NativeScenePhone extends ScenePhone {
  /** Records the screen once its requests are answered. */
  recordLoadedScreen: () => Promise<void>;
}

/** Runs a scene under the current native preset, and records each screen that it waits for in `audit`. */
export function createNativeScenePhone(
  server: AppTestServer,
  audit: ScreenAudit,
): NativeScenePhone {
  const interceptor = interceptFetch(server.url, audit.allowData);
  const device = createSimulatedDevice(server.url);
  let phone: Phone;

  async function waitAndRecord<Result>(runQuery: () => Result): Promise<Result> {
    const result = await waitFor(runQuery);
    audit.recordScreen(phone.element);
    return result;
  }

  function findControl(name: string | RegExp, role = 'button', matchIndex = -1) {
    return waitAndRecord(() => {
      const control = phone.queryAllByRole(role, { name, disabled: false }).at(matchIndex);
      if (!control) throw new Error(`No enabled control: role=${role}, name=${name}`);
      return control;
    });
  }

  async function waitForText(text: string | RegExp) {
    await waitAndRecord(() =>
      phone.getAllByText(text, { exact: false, includeHiddenElements: true }),
    );
  }

  function listOpeningBars() {
    return phone
      .getAllByRole('button', { name: TUNE_ROW_NAME })
      .flatMap((row) => row.queryAll(({ type }) => type === 'RNSVGPath'));
  }

  return {
    failEndpoint: interceptor.failEndpoint,
    hangEndpoint: interceptor.hangEndpoint,
    recordLoadedScreen: () =>
      waitAndRecord(() => expect(interceptor.getPendingRequestCount()).toBe(0)),
    async launchApp(path, user) {
      audit.allowData(user?.displayName ?? '');
      phone = await renderApp(server, {
        path,
        user,
        languageTag: 'ga-IE',
        loadApp: loadCachedApp,
        configureAdapters: (adapters) =>
          Object.assign(adapters, {
            location: createSimulatedLocation(device),
            map: createSimulatedMap(device, adapters.map.MapView),
            microphone: createSimulatedMicrophone(device),
          }),
      });
    },
    async updateDevice(changes) {
      Object.assign(device, changes);
      if (changes.hasMapFailure) suppressErrorLog();
    },
    setNetworkState(state) {
      interceptor.setIsOffline(state === 'offline');
      return phone.setNetworkState(state);
    },
    rotateToLandscape,
    async pressControl(name, role, matchIndex) {
      await fireEvent.press(await findControl(name, role, matchIndex));
      audit.recordScreen(phone.element);
    },
    async enterText(label, text) {
      audit.allowData(text);
      await phone.enterText(label, text);
      audit.recordScreen(phone.element);
    },
    dismissSheet: () => phone.pressAndroidBack(),
    scrollToText: waitForText,
    async scrollList(rowName, offset) {
      const nativeEvent = { contentOffset: { x: 0, y: offset } };
      await fireEvent.scroll(getScrollView(await findControl(rowName)), { nativeEvent });
    },
    waitForText,
    waitForControl: async (name, role) => void (await findControl(name, role)),
    waitForOpeningBars: () =>
      waitAndRecord(() => expect(listOpeningBars().length).toBeGreaterThan(0)),
    waitForSheetToClose: () =>
      waitAndRecord(() =>
        expect(phone.element.queryAll(({ props }) => props.role === 'dialog').length).toBe(0),
      ),
  };
}
