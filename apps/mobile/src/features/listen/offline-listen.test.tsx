import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import {
  addMatchableTune,
  createOpenNight,
  joinNight,
  listenToTune,
  listLoggedNames,
  openListenTab,
  waitForSavedLibrary,
} from '../../../../../test/app/listen-steps.ts';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { getDemoSource, UNCATALOGUED_SOURCE } from '../../../../../test/support/listen-audio.ts';

const SILVER_SPEAR = getDemoSource('The Silver Spear');
const UNSAVED_NAME = 'The Road to Fanore';

async function setUpOfflineNight() {
  const server = await startServer();
  const night = await createOpenNight(server);
  const phone = await joinNight(server, night);
  await waitForSavedLibrary(phone);
  await phone.setNetworkState('offline');
  return { server, night, phone };
}

/** Ends on the offline No match for a tune that only the server has. */
async function setUpOfflineNoMatch() {
  const { server, night, phone } = await setUpOfflineNight();
  await addMatchableTune(server, UNSAVED_NAME, [UNCATALOGUED_SOURCE]);
  await openListenTab(phone);
  await listenToTune(phone, UNCATALOGUED_SOURCE);
  await phone.findByText(/Only the tunes saved on this phone were searched/);
  return { server, night, phone };
}

test('a tune identified and logged offline after a restart appears once on a second phone', async () => {
  const { server, night, phone } = await setUpOfflineNight();
  const secondPhone = await joinNight(server, night);
  await phone.restartApp('/listen');

  await listenToTune(phone, SILVER_SPEAR);
  await phone.findByText('Only saved tunes were searched');
  await phone.pressControl('Log to tonight');
  await phone.setNetworkState('online');

  expect(await secondPhone.findAllByText('The Silver Spear')).toHaveLength(1);
  expect(await listLoggedNames(server, night)).toEqual([
    ['The Kesh'],
    ["Cooley's", 'The Silver Spear'],
  ]);
});

test('searches the saved tunes when the network is connected but the server does not answer', async () => {
  const phone = await renderApp(await startServer(), { path: '/listen' });
  await waitForSavedLibrary(phone);
  await phone.setNetworkState('unresponsive');

  await listenToTune(phone, SILVER_SPEAR);

  expect(await phone.findByText('The Silver Spear')).toBeOnTheScreen();
  expect(phone.getByText('Only saved tunes were searched')).toBeOnTheScreen();
});

test('an offline No match on screen becomes a match when the connection returns', async () => {
  const { phone } = await setUpOfflineNoMatch();

  await phone.setNetworkState('online');

  expect(await phone.findByText(UNSAVED_NAME)).toBeOnTheScreen();
});

test('announces a late match on another screen', async () => {
  const { phone } = await setUpOfflineNoMatch();
  await phone.pressControl('Me', 'tab');

  await phone.setNetworkState('online');

  expect(await phone.findByText(`Listen found your tune: ${UNSAVED_NAME}`)).toBeOnTheScreen();
});

test('after a restart, offers the late match as the name of the unknown entry', async () => {
  const { server, night, phone } = await setUpOfflineNoMatch();
  await phone.pressControl('Log as unknown tune');
  await phone.restartApp('/me');

  await phone.setNetworkState('online');
  await phone.pressControl('Use this name');

  await waitFor(async () =>
    expect(await listLoggedNames(server, night)).toEqual([
      ['The Kesh'],
      ["Cooley's", UNSAVED_NAME],
    ]),
  );
});

test("drops a name offer that is ready only after the night's edit deadline", async () => {
  const { server, phone } = await setUpOfflineNoMatch();
  const getStoredResults = () => phone.getStoredItems().get('listen-results');
  await phone.pressControl('Log as unknown tune');
  await waitFor(() => expect(getStoredResults()).toContain('"shouldOfferName":true'));
  await server.setTime(new Date(Date.now() + 8 * DAY_MS).toISOString());
  await phone.restartApp('/me');

  await phone.setNetworkState('online');

  await waitFor(() => expect(getStoredResults()).toContain('"shouldOfferName":false'));
});
