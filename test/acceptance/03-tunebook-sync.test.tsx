import { expect, test } from '@jest/globals';
import { getSyncStateEndpoint } from '@tune-tracker/core/api/tunebook-sync.ts';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import { DEMO_MEMBER_ID } from '../../dev/server/fakes/archive/archive-content.ts';
import { findTunebook } from '../app/find-tunebook.ts';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';

const UNKNOWN_MEMBER_ID = 40412;

async function openTunebookSync() {
  const server = await startServer();
  const user = await server.signInUser();
  const phone = await renderApp(server, { user, path: '/tunebook-sync' });
  return { server, user, phone };
}

test('acceptance 3: syncing a tunebook of 12 tunes puts them under Known', async () => {
  const { phone } = await openTunebookSync();

  await findTunebook(phone, DEMO_MEMBER_ID);
  await phone.pressControl('Import 12 tunes');
  await phone.pressControl('View my tunes');

  expect(await phone.findByRole('tab', { name: 'Known 12', selected: true })).toBeOnTheScreen();
});

test('acceptance 3: running the sync again creates no duplicates', async () => {
  const { server, user, phone } = await openTunebookSync();
  await findTunebook(phone, DEMO_MEMBER_ID);
  await phone.pressControl('Import 12 tunes');

  await phone.pressControl('Sync again');
  await phone.pressControl('Find tunebook');
  await phone.pressControl('Import 12 tunes');

  expect(await phone.findByText('Your list is up to date')).toBeOnTheScreen();
  expect((await server.callEndpoint(listUserTunesEndpoint, {}, user)).tunes).toHaveLength(12);
});

test('acceptance 4: an unknown member ID shows a message and changes no data', async () => {
  const { server, user, phone } = await openTunebookSync();

  await findTunebook(phone, UNKNOWN_MEMBER_ID);

  expect(await phone.findByText('No tunebook found for that member')).toBeOnTheScreen();
  expect(await server.callEndpoint(listUserTunesEndpoint, {}, user)).toEqual({ tunes: [] });
  expect(await server.callEndpoint(getSyncStateEndpoint, {}, user)).toEqual({
    sync: null,
    archiveMemberId: null,
    lastSyncAt: null,
  });
});
