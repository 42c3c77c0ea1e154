import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { deleteAccountEndpoint } from '@tune-tracker/core/api/accounts.ts';
import { getPersonalManifestEndpoint } from '@tune-tracker/core/api/tune-library.ts';
import { QUERY_CACHE_KEY } from '@tune-tracker/mobile/api/query-cache-format.ts';
import { LIBRARY_FILE_NAME } from '@tune-tracker/mobile/features/tune-library/library-schema.ts';
import { errors } from '@tune-tracker/mobile/i18n/en/errors.ts';
import { signIn } from '@tune-tracker/mobile/i18n/en/sign-in.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { completeSignIn } from '../app/complete-sign-in.ts';
import { logTunes, startNightServer, waitForCachedText } from '../app/live-log-phone.ts';
import { renderApp, type Phone } from '../app/render-app.tsx';
import { interceptFetch } from '../app/scenes/intercept-fetch.ts';
import { startServer } from '../app/start-server.ts';
import { waitForBlockedQueries } from '../support/blocked-queries.ts';
import { createSession } from '../support/factories/sessions.ts';

const AOIFE = { email: 'aoife@example.com', displayName: 'Aoife' };

async function deleteAccount(phone: Phone) {
  await phone.pressControl('Me', 'tab');
  await phone.pressControl('Delete account');
  await phone.pressControl('Delete my account');
}

/** Returns the phone of a user who has put The Kesh on their list, on My Tunes. */
async function startWithListedTune() {
  const server = await startServer();
  const user = await server.signInUser(AOIFE);
  const phone = await renderApp(server, { user, path: `/tunes/${getDemoTuneId('The Kesh')}` });
  await phone.pressControl('Known', 'radio');
  await waitFor(() => expect(phone.getStoredItems().get('tune-list')).toContain('The Kesh'));
  await phone.pressControl('Back');
  return { server, user, phone };
}

/** Returns the phone of Aoife, who has opened a night and logged The Kesh. */
async function startWithLoggedNight() {
  const { server, nightId, opener, openLiveLog } = await startNightServer();
  const phone = await openLiveLog(opener);
  await logTunes(phone, ['The Kesh']);
  await phone.findByLabelText(/Logged by Aoife/);
  await phone.pressControl('Back');
  return { server, user: opener, phone, nightPath: `/nights/${nightId}` };
}

/** Every key and value in secure storage and AsyncStorage, and the tune library's owner and parts. */
async function dumpStorage({ adapters, getStoredItems }: Phone) {
  const library = await adapters.sqlite.openDatabase(LIBRARY_FILE_NAME);
  return JSON.stringify([
    ...adapters.secureStorage.items,
    ...getStoredItems(),
    await library.selectRows('select userId, part from metadata left join manifests'),
  ]);
}

/** Returns once the phone has stored the user's id, name, authToken and personal library. */
async function startWithStoredUserData() {
  const { server, user, phone } = await startWithLoggedNight();
  const userData = [user.id, user.displayName, user.authToken, '"personal"'];
  const listStoredUserData = async () => {
    const dump = await dumpStorage(phone);
    return userData.filter((text) => dump.includes(text));
  };
  await waitForCachedText(phone, user.displayName);
  await waitFor(async () => expect(await listStoredUserData()).toEqual(userData));
  return { server, user, phone, listStoredUserData };
}

test("acceptance 12: the user's list disappears with their account", async () => {
  const { phone } = await startWithListedTune();

  await deleteAccount(phone);
  await phone.pressControl('Tunes', 'tab');

  expect(await phone.findByText('No tunes yet')).toBeOnTheScreen();
});

test('acceptance 12: a night that the user logged shows "Former member" on their phone', async () => {
  const { phone, nightPath } = await startWithLoggedNight();

  await deleteAccount(phone);
  await phone.findByText('Your account is deleted');
  await phone.openDeepLink(nightPath);

  expect(await phone.findByLabelText(/^The Kesh.*Logged by Former member/)).toBeOnTheScreen();
  expect(phone.queryByText('Aoife')).toBeNull();
});

test('acceptance 12: a guest who is watching the night sees "Former member"', async () => {
  const { server, phone, nightPath } = await startWithLoggedNight();
  const guestPhone = await renderApp(server, { path: `${nightPath}/live` });
  await guestPhone.findByLabelText(/Logged by Aoife/);

  await deleteAccount(phone);

  expect(await guestPhone.findByLabelText(/^The Kesh.*Logged by Former member/)).toBeOnTheScreen();
});

test("acceptance 12: nothing of the user's stays on the phone", async () => {
  const { phone, listStoredUserData } = await startWithStoredUserData();

  await deleteAccount(phone);

  await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
});

test('a session that the user created and opened leaves no copy of their id on the phone', async () => {
  const server = await startServer();
  const user = await server.signInUser(AOIFE);
  await createSession(server.database, { createdBy: user.id });
  const phone = await renderApp(server, { user, path: '/sessions' });
  await phone.pressControl(/^Test Session/);
  await phone.pressControl('Back');

  await deleteAccount(phone);
  await phone.findByText('Your account is deleted');
  // Caching this tune makes the phone store its query cache again.
  await phone.openDeepLink(`/tunes/${getDemoTuneId('The Kesh')}`);
  await waitForCachedText(phone, getDemoTuneId('The Kesh'));

  expect(phone.getStoredItems().get(QUERY_CACHE_KEY)).not.toContain(user.id);
});

test("a restart just after the deletion leaves nothing of the user's on the phone", async () => {
  const { phone, listStoredUserData } = await startWithStoredUserData();
  await deleteAccount(phone);
  await phone.findByText('Your account is deleted');

  await phone.restartApp();

  await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
});

test('an erasure that failed on the phone is repeated after a restart', async () => {
  const { phone, listStoredUserData } = await startWithStoredUserData();
  jest.spyOn(phone.getAsyncStorage(), 'getAllKeys').mockRejectedValue(new Error('Storage failed'));
  await deleteAccount(phone);
  await phone.findByText(errors.UNEXPECTED);

  await phone.restartApp('/me');

  await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
});

test("a deletion on another phone erases the user's data at this phone's next request", async () => {
  const { server, user, phone, listStoredUserData } = await startWithStoredUserData();
  await server.callEndpoint(deleteAccountEndpoint, {}, user);

  await phone.pressControl('Me', 'tab');

  await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
});

test('a new account with the same email address starts with an empty list', async () => {
  const { server, phone } = await startWithListedTune();
  await deleteAccount(phone);

  await phone.pressControl('Sign in');
  await completeSignIn(phone, server, AOIFE);
  await phone.pressControl('Tunes', 'tab');

  expect(await phone.findByText('No tunes yet')).toBeOnTheScreen();
});

test('the user stays signed in when the deletion does not reach the server', async () => {
  const { phone } = await startWithListedTune();
  await phone.setNetworkState('offline');

  await deleteAccount(phone);
  await phone.findByText(errors.UNREACHABLE);
  await phone.pressControl('Cancel');

  expect(await phone.findByText(AOIFE.displayName)).toBeOnTheScreen();
});

/** Returns an offline phone that never received the response to its user's deletion. */
async function deleteAccountWithoutResponse() {
  const server = await startServer();
  const phone = await renderApp(server, { user: await server.signInUser(AOIFE), path: '/me' });
  await phone.findByText(/\d MB/);
  // Otherwise a background refresh of the library could get the 401 first.
  await interceptFetch(server.url).hangEndpoint(getPersonalManifestEndpoint);
  // The lock holds the deletion until the phone is offline.
  await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').forKeyShare().execute();
    await deleteAccount(phone);
    await waitForBlockedQueries(server.database, 1);
    await phone.setNetworkState('offline');
  });
  await waitFor(async () =>
    expect(await server.database.selectFrom('users').select('id').execute()).toEqual([]),
  );
  await phone.findByText(errors.UNREACHABLE);
  return phone;
}

test('a deletion whose response was lost is completed on the phone after reconnecting', async () => {
  const phone = await deleteAccountWithoutResponse();

  await phone.setNetworkState('online');

  expect(await phone.findByText('Your account is deleted')).toBeOnTheScreen();
  await waitFor(() => expect(phone.adapters.secureStorage.items.size).toBe(0));
});

test('a deletion whose response was lost is completed on the phone after a restart', async () => {
  const phone = await deleteAccountWithoutResponse();

  await phone.restartApp();
  await phone.setNetworkState('online');

  expect(await phone.findByText('Your account is deleted')).toBeOnTheScreen();
  await waitFor(() => expect(phone.adapters.secureStorage.items.size).toBe(0));
});

test('an offline deletion with an expired authToken erases nothing', async () => {
  const server = await startServer({ seed: 'none' });
  const user = await server.signInUser(AOIFE);
  await server.database.deleteFrom('authTokens').execute();
  const phone = await renderApp(server, { user });
  await phone.findByText(signIn.expiredReason);
  await phone.pressControl('Close');
  await phone.setNetworkState('offline');

  await deleteAccount(phone);
  await phone.findByText(errors.UNREACHABLE);
  await phone.pressControl('Cancel');

  expect(await phone.findByText(AOIFE.displayName)).toBeOnTheScreen();
});

test('an offline deletion erases nothing when the authToken then proves to have expired', async () => {
  const { server, phone } = await startWithListedTune();
  await phone.setNetworkState('offline');
  await server.database.deleteFrom('authTokens').execute();
  await deleteAccount(phone);
  await phone.findByText(errors.UNREACHABLE);

  await phone.setNetworkState('online');

  expect(await phone.findByText(signIn.expiredReason)).toBeOnTheScreen();
  expect(phone.adapters.secureStorage.items.size).toBe(1);
});
