import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { renderApp } from '../../../../test/app/render-app.tsx';
import { startServer } from '../../../../test/app/start-server.ts';

const RENDER_ERROR = new Error('Simulated failure: component=TimePicker');

/** Launches the app with a link to the session form, whose time picker throws. */
async function launchCrashingScreen() {
  const server = await startServer({ seed: 'none' });
  return renderApp(server, {
    user: await server.signInUser(),
    path: '/edit-session',
    configureAdapters({ timePicker }) {
      timePicker.TimePicker = () => {
        throw RENDER_ERROR;
      };
    },
  });
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockReturnValue());
afterEach(() => jest.restoreAllMocks());

test('reports a render error to monitoring', async () => {
  const phone = await launchCrashingScreen();

  await phone.findByText('Something went wrong');

  expect(phone.adapters.monitoring.capturedErrors).toEqual([RENDER_ERROR]);
});

test('restarts on My Tunes, and not at the link that crashed', async () => {
  const phone = await launchCrashingScreen();

  await phone.pressControl('Restart the app');

  expect(await phone.findByText('No tunes yet')).toBeOnTheScreen();
});
