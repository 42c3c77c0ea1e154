import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import { completeSignIn } from '../app/complete-sign-in.ts';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';

test('acceptance 2: a guest who sets a status signs in, and the status is then saved', async () => {
  const server = await startServer();
  const user = await server.signInUser();
  const phone = await renderApp(server);
  await phone.enterText('Search all tunes', 'kesh');
  await phone.pressControl(/^The Kesh/);

  await phone.pressControl('Learning', 'radio');
  expect(await phone.findByText('Sign in to save The Kesh as Learning.')).toBeOnTheScreen();
  await completeSignIn(phone, server, { email: user.email });

  expect(await phone.findByRole('radio', { name: 'Learning', checked: true })).toBeOnTheScreen();
  await waitFor(async () => {
    const { tunes } = await server.callEndpoint(listUserTunesEndpoint, {}, user);
    expect(tunes).toMatchObject([{ name: 'The Kesh', status: 'learning' }]);
  });
});
