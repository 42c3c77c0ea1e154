import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { getAccountEndpoint } from '@tune-tracker/core/api/accounts.ts';
import { QUERY_CACHE_KEY } from '@tune-tracker/mobile/api/query-cache-format.ts';
import { errors } from '@tune-tracker/mobile/i18n/en/errors.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { completeSignIn } from '../app/complete-sign-in.ts';
import { waitForCachedText } from '../app/live-log-phone.ts';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';

const AOIFE = { email: 'aoife@example.com', displayName: 'Aoife Ní Bhriain' };

/** Returns a guest's phone at the code step, and the code that was sent. */
async function requestCode() {
  const server = await startServer({ seed: 'none' });
  const phone = await renderApp(server, { path: '/me' });
  await phone.pressControl('Sign in');
  await phone.enterText('Email address', AOIFE.email);
  await phone.pressControl('Send code');
  await phone.findByText('Check your email');
  return { phone, code: (await server.getLastCode(AOIFE.email))! };
}

test('signs a new player in from Me with an emailed code and a display name', async () => {
  const server = await startServer({ seed: 'none' });
  const phone = await renderApp(server);
  await phone.pressControl('Me', 'tab');
  await phone.pressControl('Sign in');

  await completeSignIn(phone, server, AOIFE);

  expect(await phone.findByText(AOIFE.displayName)).toBeOnTheScreen();
});

test('signs a returning player in without asking for a display name', async () => {
  const server = await startServer({ seed: 'none' });
  await server.signInUser(AOIFE);
  const phone = await renderApp(server, { path: '/me' });
  await phone.pressControl('Sign in');

  await completeSignIn(phone, server, { email: AOIFE.email });

  expect(await phone.findByText(AOIFE.displayName)).toBeOnTheScreen();
});

test('stays signed in after a restart without a connection', async () => {
  const server = await startServer({ seed: 'none' });
  const phone = await renderApp(server, { path: '/me' });
  await phone.pressControl('Sign in');
  await completeSignIn(phone, server, AOIFE);
  await phone.findByText(AOIFE.displayName);

  await phone.setNetworkState('offline');
  await phone.restartApp('/me');

  expect(await phone.findByText(AOIFE.displayName)).toBeOnTheScreen();
});

test('is a guest after signing out and restarting', async () => {
  const server = await startServer({ seed: 'none' });
  const phone = await renderApp(server, { user: await server.signInUser(AOIFE), path: '/me' });
  await phone.pressControl('Sign out');
  await phone.findByRole('button', { name: 'Sign in' });

  await phone.restartApp('/me');

  expect(await phone.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(phone.queryByText(AOIFE.displayName)).toBeNull();
});

test("revokes only this phone's authToken on sign-out", async () => {
  const server = await startServer({ seed: 'none' });
  const user = await server.signInUser(AOIFE);
  const userOnSecondPhone = await server.signInUser(AOIFE);
  const phone = await renderApp(server, { user, path: '/me' });

  await phone.pressControl('Sign out');

  await waitFor(() =>
    expect(server.callEndpoint(getAccountEndpoint, {}, user)).rejects.toMatchObject({
      code: 'UNAUTHENTICATED',
    }),
  );
  expect(await server.callEndpoint(getAccountEndpoint, {}, userOnSecondPhone)).toMatchObject({
    id: user.id,
  });
});

test('removes private responses from the stored query cache on sign-out', async () => {
  const server = await startServer();
  const user = await server.signInUser(AOIFE);
  const phone = await renderApp(server, { user, path: `/tunes/${getDemoTuneId('The Kesh')}` });
  await waitForCachedText(phone, user.id);

  await phone.pressControl('Me', 'tab');
  await phone.pressControl('Sign out');

  await waitFor(() => expect(phone.getStoredItems().get(QUERY_CACHE_KEY)).not.toContain(user.id));
});

test.each(['offline', 'unresponsive'] as const)(
  'shows a toast and stays a guest when the network is %s',
  async (networkState) => {
    const phone = await renderApp(await startServer({ seed: 'none' }), { path: '/me' });
    await phone.pressControl('Sign in');
    await phone.enterText('Email address', AOIFE.email);
    await phone.setNetworkState(networkState);

    await phone.pressControl('Send code');

    expect(await phone.findByText(errors.UNREACHABLE)).toBeOnTheScreen();
    await phone.pressControl('Close');
    expect(await phone.findByText('Keep your tunes')).toBeOnTheScreen();
  },
);

test('clears an incorrect code, so that the next can be typed', async () => {
  const { phone, code } = await requestCode();

  await phone.enterText('6-digit code', code === '000000' ? '000001' : '000000');

  await phone.findByText(errors.SIGN_IN_CODE_INCORRECT);
  expect(phone.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('submits the same code on Retry after a network failure', async () => {
  const { phone, code } = await requestCode();
  await phone.setNetworkState('offline');
  await phone.enterText('6-digit code', code);
  await phone.findByText(errors.UNREACHABLE);
  await phone.setNetworkState('online');

  await phone.pressControl('Retry');

  expect(await phone.findByLabelText('Display name')).toBeOnTheScreen();
});
