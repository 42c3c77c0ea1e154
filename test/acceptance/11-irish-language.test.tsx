import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { createLocalization } from '@tune-tracker/mobile/i18n/localization.ts';
import { SCENE_TIME } from '../../dev/screenshots/scene.ts';
import { renderApp } from '../app/render-app.tsx';
import { createNativeScenePhone } from '../app/scenes/native-scene-phone.ts';
import { ScreenAudit } from '../app/scenes/screen-audit.ts';
import { startServer } from '../app/start-server.ts';

const SCENES_DIRECTORY = dirname(require.resolve('../../dev/screenshots/scenes/account.ts'));
const SERVER_OPTIONS = { seed: 'demo', now: SCENE_TIME } as const;
const irish = createLocalization('ga');

function listScenes() {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes = {} } = require(join(SCENES_DIRECTORY, fileName));
    return Object.entries(scenes).map(([key, runScene]) => [
      `${basename(fileName, '.ts')}-${key}`,
      runScene,
    ]);
  });
}

// The preset's mocks record their calls, which would keep every scene's screens in memory.
afterEach(() => jest.clearAllMocks());

test('acceptance 11: choosing Irish in Me translates every tab at once', async () => {
  const phone = await renderApp(await startServer(SERVER_OPTIONS));
  const audit = new ScreenAudit();
  for (const tabName of ['Tunes', 'Sessions', 'Listen', 'Me']) {
    await phone.pressControl(tabName, 'tab');
  }

  await phone.pressControl('Language');
  await phone.pressControl('Irish', 'radio');
  await waitFor(() =>
    expect(phone.queryByText('Irish', { includeHiddenElements: true })).toBeNull(),
  );

  for (const tabName of ['Foinn', 'Seisiúin', 'Éist', 'Mise']) {
    await phone.pressControl(tabName, 'tab');
    audit.recordScreen(phone.element);
  }
  expect(audit.listViolations()).toEqual([]);
});

// The screenshot scenes reach every screen, sheet and error state, so a new one is checked too.
describe('acceptance 11: all text is Irish or data, and every control has a role and a name', () => {
  test.each(listScenes())('in the scene %s', async (_name, runScene) => {
    const server = await startServer(SERVER_OPTIONS);
    const audit = new ScreenAudit();
    const phone = createNativeScenePhone(server, audit);

    await runScene({ ...irish, server, phone });
    await phone.recordLoadedScreen();

    expect(audit.listViolations()).toEqual([]);
  });
});
