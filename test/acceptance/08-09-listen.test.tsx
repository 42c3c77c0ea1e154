import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { completeSignIn } from '../app/complete-sign-in.ts';
import {
  addMatchableTune,
  createOpenNight,
  joinNight,
  listenToTune,
  listLoggedNames,
  matchSource,
  openListenTab,
  playTune,
  waitForRecording,
} from '../app/listen-steps.ts';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';
import { createNight } from '../support/factories/nights.ts';
import { getDemoSource, UNCATALOGUED_SOURCE } from '../support/listen-audio.ts';

const SILVER_SPEAR = getDemoSource('The Silver Spear');

async function setUpNight() {
  const server = await startServer();
  const night = await createOpenNight(server);
  // The phone would search its own library rather than wait for the server's index to be built.
  await matchSource(server, SILVER_SPEAR);
  return { phone: await joinNight(server, night), listNames: () => listLoggedNames(server, night) };
}

async function setUpResultInNight(source) {
  const { phone, listNames } = await setUpNight();
  await openListenTab(phone);
  await listenToTune(phone, source);
  return { phone, listNames };
}

async function openListenAsGuest() {
  return renderApp(await startServer(), { path: '/listen' });
}

test('acceptance 8: without the microphone permission, Listen explains, links to the settings and records nothing', async () => {
  const phone = await renderApp(await startServer());
  phone.adapters.microphone.promptAnswer = 'blocked';

  await phone.pressControl('Listen', 'tab');
  await phone.pressControl('Start listening');
  await phone.pressControl('Open Settings');

  expect(phone.getByText(/uses the microphone to hear the tune/)).toBeOnTheScreen();
  expect(phone.system.settingsOpenCount).toBe(1);
  expect(phone.adapters.microphone.startCount).toBe(0);
});

test('acceptance 9: Log to tonight puts the top candidate in the current set', async () => {
  const { phone, listNames } = await setUpResultInNight(SILVER_SPEAR);

  await phone.pressControl('Log to tonight');
  expect(phone.queryByText('Only saved tunes were searched')).toBeNull();
  await phone.pressControl(/Back to tonight’s log/);

  expect(await phone.findByText('The Silver Spear')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listNames()).toEqual([['The Kesh'], ["Cooley's", 'The Silver Spear']]),
  );
});

test('Log as new set starts a set with the candidate', async () => {
  const { phone, listNames } = await setUpResultInNight(SILVER_SPEAR);

  await phone.pressControl('Log as new set');

  await waitFor(async () =>
    expect(await listNames()).toEqual([['The Kesh'], ["Cooley's"], ['The Silver Spear']]),
  );
});

test('Undo removes the entry that Log as unknown tune added', async () => {
  const { phone, listNames } = await setUpResultInNight(UNCATALOGUED_SOURCE);
  await phone.pressControl('Log as unknown tune');
  await waitFor(async () => expect(await listNames()).toEqual([['The Kesh'], ["Cooley's", null]]));

  await phone.pressControl('Undo');

  await waitFor(async () => expect(await listNames()).toEqual([['The Kesh'], ["Cooley's"]]));
});

test('a set’s shortcut records at once, logs to that set and returns to Live log', async () => {
  const { phone, listNames } = await setUpNight();

  await phone.pressControl('Listen and log to set 1');
  await playTune(phone, SILVER_SPEAR);
  await phone.pressControl('Log to tonight');

  expect(await phone.findByRole('button', { name: 'Add tune' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listNames()).toEqual([['The Kesh', 'The Silver Spear'], ["Cooley's"]]),
  );
});

test('of two near-identical tunes, the one that the session plays is the best match', async () => {
  const server = await startServer();
  const night = await createOpenNight(server);
  await addMatchableTune(server, 'The First Twin', [UNCATALOGUED_SOURCE]);
  await addMatchableTune(server, 'The Second Twin', [UNCATALOGUED_SOURCE]);
  const [, runnerUp] = await matchSource(server, UNCATALOGUED_SOURCE);
  await createNight(server.database, {
    sessionId: night.sessionId,
    date: '2026-01-01',
    sets: [[runnerUp.tuneId]],
  });
  const phone = await joinNight(server, night);

  await phone.pressControl('Listen and log');
  await playTune(phone, UNCATALOGUED_SOURCE);

  expect(await phone.findByText(`Best match · ${runnerUp.tune.name}`)).toBeOnTheScreen();
});

test('a guest’s Add to my list is saved after sign-in, with source listen', async () => {
  const server = await startServer();
  const phone = await renderApp(server, { path: '/listen' });
  await listenToTune(phone, SILVER_SPEAR);

  await phone.pressControl('Add to my list');
  await phone.pressControl('Learning', 'radio');
  await completeSignIn(phone, server, { email: 'orla@example.com', displayName: 'Orla' });

  expect(await phone.findByText('In my list: Learning')).toBeOnTheScreen();
  const query = server.database.selectFrom('userTunes').select(['status', 'source']);
  await waitFor(async () =>
    expect(await query.execute()).toEqual([{ status: 'learning', source: 'listen' }]),
  );
});

test('offers no logging outside an open night', async () => {
  const phone = await openListenAsGuest();

  await listenToTune(phone, SILVER_SPEAR);

  expect(await phone.findByText('The Silver Spear')).toBeOnTheScreen();
  expect(phone.queryByText('Log to tonight')).toBeNull();
});

test('a candidate opens at the setting that matched', async () => {
  const server = await startServer();
  await addMatchableTune(server, 'The Road to Fanore', [SILVER_SPEAR, UNCATALOGUED_SOURCE]);
  const phone = await renderApp(server, { path: '/listen' });
  await listenToTune(phone, UNCATALOGUED_SOURCE);

  await phone.pressControl(/The Road to Fanore/);

  expect(await phone.findByText('Setting 2 of 2')).toBeOnTheScreen();
});

test('a recent result opens after a restart', async () => {
  const phone = await openListenAsGuest();
  await listenToTune(phone, SILVER_SPEAR);
  await phone.findByText('Best match');

  await phone.restartApp('/listen');
  await phone.pressControl('Recent results');
  await phone.pressControl(/^The Silver Spear/);

  expect(await phone.findByText('Best match')).toBeOnTheScreen();
});

test('shows the elapsed time while recording', async () => {
  const phone = await openListenAsGuest();

  await phone.pressControl('Start listening');
  await playTune(phone, SILVER_SPEAR, 2);

  expect(await phone.findByText('0:02 of 0:20')).toBeOnTheScreen();
});

test('leaving the app releases the microphone and says why it stopped', async () => {
  const phone = await openListenAsGuest();
  await phone.pressControl('Start listening');
  await waitForRecording(phone);

  await phone.setAppState('background');

  expect(phone.adapters.microphone.isStreaming).toBe(false);
  expect(phone.getByText('Listening was interrupted')).toBeOnTheScreen();
});

test('changing tab cancels the recording', async () => {
  const phone = await openListenAsGuest();
  await phone.pressControl('Start listening');
  await waitForRecording(phone);

  await phone.pressControl('Me', 'tab');
  await phone.pressControl('Listen', 'tab');

  expect(await phone.findByRole('button', { name: 'Start listening' })).toBeOnTheScreen();
  expect(phone.adapters.microphone.isStreaming).toBe(false);
});
