import { beforeEach, describe, expect, test } from '@jest/globals';
import { userEvent, waitFor } from '@testing-library/react-native';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import { getDemoTuneId } from '../../../../../dev/server/demo/seed-demo-catalog.ts';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { TuneLibrary } from '../tune-library/tune-library.ts';
import { TUNE_LIST_FORMAT } from '../user-tunes/tune-list-format.ts';

const KESH_ID = getDemoTuneId('The Kesh');
const KESH_SETTING_COUNT = 4;

let server, user;
beforeEach(async () => {
  server = await startServer();
  user = await server.signInUser();
});

async function renderWithList(statusByName, path = '/tunes') {
  for (const [name, status] of Object.entries(statusByName)) {
    await addUserTune(server.database, { userId: user.id, tuneId: getDemoTuneId(name), status });
  }
  return renderApp(server, { user, path });
}

/** The Kesh is Learning, and the library holds all of its settings. */
async function renderOfflineAfterRestart(path = '/tunes') {
  const phone = await renderWithList({ 'The Kesh': 'learning' });
  const library = new TuneLibrary(phone.adapters.sqlite);
  await phone.findByText('The Kesh');
  await waitFor(async () =>
    expect((await library.findTune(KESH_ID))?.settings).toHaveLength(KESH_SETTING_COUNT),
  );
  await phone.setNetworkState('offline');
  await phone.restartApp(path);
  return phone;
}

async function getServerList() {
  return (await server.callEndpoint(listUserTunesEndpoint, {}, user)).tunes;
}

describe('My Tunes', () => {
  test('shows only the tunes of the chosen type', async () => {
    const phone = await renderWithList({ 'The Kesh': 'known', "Cooley's": 'known' });

    await phone.pressControl('Type');
    await phone.pressControl(/^Reels/, 'radio');

    expect(await phone.findByText("Cooley's")).toBeOnTheScreen();
    expect(phone.queryByText('The Kesh')).toBeNull();
  });

  test('ignores invalid parameters in a link', async () => {
    const phone = await renderWithList({ 'The Kesh': 'known' }, '/tunes?status=all&sortOrder=key');

    expect(await phone.findByText('The Kesh')).toBeOnTheScreen();
  });

  test('changes the status of several tunes at once', async () => {
    const phone = await renderWithList({ 'The Kesh': 'want', "Cooley's": 'want' });

    await phone.pressControl('Select tunes');
    await phone.pressControl('Select all');
    await phone.pressControl('Change status');
    await phone.pressControl('Known', 'radio');

    await waitFor(async () =>
      expect(await getServerList()).toMatchObject([{ status: 'known' }, { status: 'known' }]),
    );
  });

  test("leaves selection mode on Android's back", async () => {
    const phone = await renderWithList({ 'The Kesh': 'known' });
    await userEvent.longPress(await phone.findByText('The Kesh'));
    await phone.findByText('1 selected');

    await phone.pressAndroidBack();

    expect(await phone.findByRole('heading', { name: 'My Tunes' })).toBeOnTheScreen();
  });

  test('deletes the stored list on sign-out', async () => {
    const phone = await renderWithList({ 'The Kesh': 'known' }, '/me');
    await waitFor(() => expect(phone.getStoredItems().has(TUNE_LIST_FORMAT.key)).toBe(true));

    await phone.pressControl('Sign out');

    await waitFor(() => expect(phone.getStoredItems().has(TUNE_LIST_FORMAT.key)).toBe(false));
  });

  test('opens a tune that only the archive has', async () => {
    const phone = await renderApp(server);

    await phone.enterText('Search all tunes', 'lighthouse');
    await phone.pressControl(/^The Lighthouse Keeper's Cat/);

    expect(await phone.findByLabelText(/^Notation,/)).toBeOnTheScreen();
  });
});

describe('Tune detail', () => {
  test('restores a removed tune as it was on Undo', async () => {
    const phone = await renderWithList({ 'The Kesh': 'want' }, `/tunes/${KESH_ID}`);
    const initialList = await getServerList();
    await phone.findByRole('radio', { name: 'Want', checked: true });
    await phone.pressControl('None', 'radio');
    await waitFor(async () => expect(await getServerList()).toEqual([]));

    await phone.pressControl('Undo');

    await waitFor(async () => expect(await getServerList()).toEqual(initialList));
  });

  test('asks for a status when the user prefers a setting of an unlisted tune', async () => {
    const phone = await renderWithList({}, `/tunes/${getDemoTuneId('Out on the Ocean')}`);

    await phone.pressControl('Next setting');
    await phone.pressControl('Make this my setting');
    await phone.pressControl('Want', 'radio');

    await waitFor(async () =>
      expect(await getServerList()).toMatchObject([{ status: 'want', key: 'Amajor' }]),
    );
  });

  test('shares the displayed setting as ABC', async () => {
    const phone = await renderApp(server, { path: `/tunes/${getDemoTuneId('Out on the Ocean')}` });

    await phone.pressControl('Next setting');
    await phone.pressControl('Share as ABC');

    expect(phone.adapters.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'Out on the Ocean.abc', content: expect.stringContaining('K:Amajor') },
    ]);
  });
});

describe('offline after a restart', () => {
  test("opens a listed tune's notation", async () => {
    const phone = await renderOfflineAfterRestart();

    await phone.pressControl(/^The Kesh/);

    expect(await phone.findByLabelText('Notation, G major')).toBeOnTheScreen();
    expect(phone.getByText(`Setting 1 of ${KESH_SETTING_COUNT}`)).toBeOnTheScreen();
  });

  test('finds a popular tune and shows the alias that matched', async () => {
    const phone = await renderOfflineAfterRestart();

    await phone.enterText('Search all tunes', 'barmaid');

    const result = await phone.findByRole('button', { name: /^The Maid Behind the Bar/ });
    expect(result).toHaveTextContent(/Also The Barmaid/);
  });

  async function restartWithQueuedChange() {
    const phone = await renderOfflineAfterRestart(`/tunes/${KESH_ID}`);
    await phone.pressControl('Known', 'radio');
    await phone.restartApp();
    return phone;
  }

  test('shows a queued status change', async () => {
    const phone = await restartWithQueuedChange();

    expect(await phone.findByRole('tab', { name: 'Known 1' })).toBeOnTheScreen();
  });

  test('sends a queued status change on reconnecting', async () => {
    const phone = await restartWithQueuedChange();

    await phone.setNetworkState('online');

    await waitFor(async () => expect(await getServerList()).toMatchObject([{ status: 'known' }]));
  });

  test('reports a queued change that the server rejects', async () => {
    const tuneId = getDemoTuneId('The Banshee');
    const phone = await renderOfflineAfterRestart(`/tunes/${tuneId}`);
    await phone.pressControl('Want', 'radio');
    await server.database.deleteFrom('settings').where('tuneId', '=', tuneId).execute();
    await server.database.deleteFrom('tunes').where('id', '=', tuneId).execute();

    await phone.setNetworkState('online');

    expect(await phone.findByText(/^The Banshee wasn’t added/)).toBeOnTheScreen();
  });
});
