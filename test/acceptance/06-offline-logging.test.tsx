import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { listNightsEndpoint } from '@tune-tracker/core/api/nights.ts';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { logDemoTune, postMutation } from '../../dev/harness/night-client.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { completeSignIn } from '../app/complete-sign-in.ts';
import {
  listEntryNames,
  logTunes,
  logTypedName,
  OFFLINE_BANNER,
  openSessionAsRegular,
  startNightServer,
  startSessionServer,
  waitForCachedText,
} from '../app/live-log-phone.ts';
import { createNight } from '../support/factories/nights.ts';

const TUNE_NAMES = ['The Kesh', 'The Banshee'];

/** `phone` has logged TUNE_NAMES in airplane mode, and `otherPhone` is online in the same night. */
async function logTunesOffline() {
  const { server, sessionId, opener, coLogger, openLiveLog } = await startNightServer();
  await createNight(server.database, { sessionId, sets: [TUNE_NAMES.map(getDemoTuneId)] });
  const otherPhone = await openLiveLog(opener);
  const phone = await openLiveLog(coLogger);
  await waitForCachedText(phone, 'The Banshee');
  await phone.setNetworkState('offline');
  await logTunes(phone, TUNE_NAMES);
  return { phone, otherPhone };
}

test('acceptance 6: 2 tunes logged offline appear once on the other phone after reconnecting', async () => {
  const { phone, otherPhone } = await logTunesOffline();
  expect(phone.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

  await phone.setNetworkState('online');

  await waitFor(() => expect(listEntryNames(otherPhone)).toEqual(TUNE_NAMES));
});

test('acceptance 6: the same holds across an app restart while offline', async () => {
  const { phone, otherPhone } = await logTunesOffline();

  await phone.restartApp();
  await phone.pressControl(/^Back to tonight’s log/);
  await waitFor(() => expect(listEntryNames(phone)).toEqual(TUNE_NAMES));
  await phone.setNetworkState('online');

  await waitFor(() => expect(listEntryNames(otherPhone)).toEqual(TUNE_NAMES));
});

test('an entry whose response was lost is logged once', async () => {
  const { opener, coLogger, openLiveLog } = await startNightServer();
  const otherPhone = await openLiveLog(opener);
  const phone = await openLiveLog(coLogger);
  await phone.setNetworkState('responsesLost');
  await logTypedName(phone, 'Only tune');
  await otherPhone.findByLabelText(/^Only tune/);

  await phone.setNetworkState('online');

  await phone.findByLabelText(/^Only tune, Logged by Seán/);
  expect(listEntryNames(phone)).toEqual(['Only tune']);
});

test('a phone that syncs an hour late puts its set before the current one', async () => {
  const { server, nightId, opener, coLogger, openLiveLog } = await startNightServer();
  const phone = await openLiveLog(coLogger);
  await phone.setNetworkState('offline');
  await logTypedName(phone, 'Early tune', 'New set');
  await server.setTime(new Date(Date.now() + HOUR_MS).toISOString());
  await logDemoTune(server, opener, { nightId, setId: randomUUID(), name: 'The Kesh' });

  await phone.setNetworkState('online');

  await phone.findByLabelText(/^Early tune, Logged by Seán/);
  await waitFor(() => expect(listEntryNames(phone)).toEqual(['Early tune', 'The Kesh']));
});

async function startNightOffline(fixture, user, typedName) {
  const phone = await openSessionAsRegular(fixture, user);
  await phone.setNetworkState('offline');
  await phone.pressControl('Start tonight');
  await logTypedName(phone, typedName);
  return phone;
}

async function endNight(phone) {
  await phone.pressControl('More actions');
  await phone.pressControl('End night');
  await phone.findByText('End the night?');
  await phone.pressControl('End night');
}

test('two phones that start offline end in one night', async () => {
  const fixture = await startSessionServer();
  const phoneA = await startNightOffline(fixture, fixture.opener, 'First tune');
  const phoneB = await startNightOffline(fixture, fixture.coLogger, 'Second tune');

  await phoneB.setNetworkState('online');
  await phoneA.setNetworkState('online');

  const expectedNames = ['First tune', 'Second tune'];
  await waitFor(() =>
    expect([phoneA, phoneB].map(listEntryNames)).toEqual([expectedNames, expectedNames]),
  );
});

test('a night that is started, logged and ended offline syncs after a restart, from any screen', async () => {
  const fixture = await startSessionServer();
  const phone = await startNightOffline(fixture, fixture.opener, 'Only tune');
  await phone.restartApp();
  await phone.pressControl(/^Back to tonight’s log/);
  await endNight(phone);
  await phone.restartApp();
  await phone.findByText('3 changes waiting to sync');

  await phone.setNetworkState('online');

  const { server, sessionId } = fixture;
  await waitFor(async () => {
    const { nights } = await server.callEndpoint(listNightsEndpoint, {
      params: { sessionId },
      query: {},
    });
    expect(nights).toMatchObject([{ tuneCount: 1, closedAt: expect.any(String) }]);
  });
});

test('an entry waits through an expired authToken, and syncs after sign-in', async () => {
  const { server, coLogger, openLiveLog } = await startNightServer();
  const phone = await openLiveLog(coLogger);
  await phone.setNetworkState('offline');
  await logTypedName(phone, 'Queued tune');
  await server.database.deleteFrom('authTokens').execute();

  await phone.setNetworkState('online');
  await completeSignIn(phone, server, { email: coLogger.email });

  expect(await phone.findByLabelText(/^Queued tune, Logged by Seán/)).toBeOnTheScreen();
});

test('an entry waits through sign-out, and syncs when its author signs in again', async () => {
  const { server, coLogger, openLiveLog } = await startNightServer();
  const phone = await openLiveLog(coLogger);
  await phone.setNetworkState('offline');
  await logTypedName(phone, 'Queued tune');
  await phone.restartApp('/me');
  await phone.findByText('1 change waiting to sync');
  await phone.pressControl('Sign out');
  await phone.findByText('Sign out before syncing?');
  await phone.pressControl('Sign out');
  await phone.setNetworkState('online');

  await phone.pressControl('Sign in');
  await completeSignIn(phone, server, { email: coLogger.email });

  await phone.pressControl(/^Back to tonight’s log/);
  expect(await phone.findByLabelText(/^Queued tune, Logged by Seán/)).toBeOnTheScreen();
});

test('shows "Not allowed" when an offline End night reaches a night that another player opened', async () => {
  const fixture = await startSessionServer();
  const { server, sessionId, opener, coLogger } = fixture;
  const phone = await startNightOffline(fixture, coLogger, 'Only tune');
  await endNight(phone);
  await postMutation(server, opener, { type: 'startNight', sessionId, nightId: randomUUID() });

  await phone.setNetworkState('online');

  expect(await phone.findByText('Not allowed')).toBeOnTheScreen();
});

test('an entry made after the night ended stays on screen with the reason', async () => {
  const { server, nightId, opener, coLogger, openLiveLog } = await startNightServer();
  const phone = await openLiveLog(coLogger);
  await phone.setNetworkState('offline');
  await postMutation(server, opener, { type: 'endNight', nightId });
  await logTypedName(phone, 'Late tune');

  await phone.setNetworkState('online');

  expect(
    await phone.findByLabelText('Late tune, Not saved: This night has ended.'),
  ).toBeOnTheScreen();
});

test('a Remove and its Undo, both made after the night ended, leave the entry saved', async () => {
  const { server, nightId, opener, coLogger, openLiveLog } = await startNightServer();
  await logDemoTune(server, coLogger, { nightId, setId: randomUUID(), name: 'The Kesh' });
  const phone = await openLiveLog(coLogger);
  await phone.pressControl(/^The Kesh/);
  await phone.setNetworkState('offline');
  await postMutation(server, opener, { type: 'endNight', nightId });
  await server.setTime(new Date(Date.now() + HOUR_MS).toISOString());
  await phone.pressControl('Remove');
  await phone.pressControl('Undo');
  await phone.findByLabelText(/^The Kesh, .*Waiting to sync/);

  await phone.setNetworkState('online');

  expect(await phone.findByLabelText(/^The Kesh, .*Logged by Seán/)).toBeOnTheScreen();
});
