import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import {
  COLLECTOR_MEMBER_ID,
  DEMO_MEMBER_ID,
} from '../../../../../dev/server/fakes/archive/archive-content.ts';
import { completeSignIn } from '../../../../../test/app/complete-sign-in.ts';
import { findTunebook } from '../../../../../test/app/find-tunebook.ts';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { addGeneratedUserTunes } from '../../../../../test/support/factories/user-tunes.ts';

const PATH = '/tunebook-sync';

async function openAsGuest() {
  const server = await startServer();
  return { server, phone: await renderApp(server, { path: PATH }) };
}

/** The row has no job, so the sync stays in the given state. */
async function openWithSync(values = {}) {
  const server = await startServer();
  const user = await server.signInUser();
  const sync = { memberId: COLLECTOR_MEMBER_ID, status: 'known', tuneCount: 200, addedCount: 50 };
  await server.database
    .insertInto('tunebookSyncs')
    .values({ userId: user.id, ...sync, ...values })
    .execute();
  return { server, user, phone: await renderApp(server, { user, path: PATH }) };
}

test('reduces a pasted profile link to the member ID', async () => {
  const { phone } = await openAsGuest();

  await phone.enterText('Member ID', 'https://thesession.org/members/123/tunebook?page=2');

  expect(await phone.findByDisplayValue('123')).toBeOnTheScreen();
});

test('refuses a link that is not a profile link', async () => {
  const { phone } = await openAsGuest();

  await findTunebook(phone, 'https://thesession.org/tunes/55');

  expect(await phone.findByText(/^Enter your member number/)).toBeOnTheScreen();
});

test('says when the archive is unavailable', async () => {
  const { server, phone } = await openAsGuest();
  await sql`update archive_rate_limit set next_request_at = 'infinity'`.execute(server.database);

  await findTunebook(phone, DEMO_MEMBER_ID);

  expect(await phone.findByText('Tune archive unavailable, try later')).toBeOnTheScreen();
});

test('goes back from the preview to the member ID that was entered', async () => {
  const { phone } = await openAsGuest();
  await findTunebook(phone, DEMO_MEMBER_ID);
  await phone.findByText('Clare Fiddler');

  await phone.pressControl('Back');

  expect(await phone.findByDisplayValue(String(DEMO_MEMBER_ID))).toBeOnTheScreen();
});

test("completes a guest's import as Learning after sign-in", async () => {
  const { server, phone } = await openAsGuest();
  await findTunebook(phone, DEMO_MEMBER_ID);
  await phone.pressControl('Learning', 'radio');
  await phone.pressControl('Import 12 tunes');

  await completeSignIn(phone, server, { email: 'new@example.com', displayName: 'New Player' });
  await phone.pressControl('View my tunes');

  expect(await phone.findByRole('tab', { name: 'Learning 12' })).toBeOnTheScreen();
});

test('shows the progress of a sync that was started earlier', async () => {
  const { phone } = await openWithSync();

  expect(await phone.findByText('50 of 200')).toBeOnTheScreen();
});

test('refreshes My Tunes when a sync ends after the screen was left', async () => {
  const { server, user, phone } = await openWithSync();
  await phone.pressControl('View my tunes');
  await phone.findByText('No tunes yet');

  await addGeneratedUserTunes(server.database, { userId: user.id, tuneCount: 3 });
  await sql`update tunebook_syncs set phase = 'done'`.execute(server.database);

  expect(await phone.findByRole('tab', { name: 'Known 3' })).toBeOnTheScreen();
});

test('says how many tunes remain above the limit', async () => {
  const { phone } = await openWithSync({ phase: 'done', addedCount: 2000, remainingCount: 140 });

  expect(await phone.findByText(/140 tunes remain/)).toBeOnTheScreen();
});

test('retries a failed sync', async () => {
  const { phone } = await openWithSync({
    memberId: DEMO_MEMBER_ID,
    errorCode: 'ARCHIVE_UNAVAILABLE',
  });

  await phone.pressControl('Retry');

  expect(await phone.findByText(/^Last synced/)).toBeOnTheScreen();
});

test('returns to the form when the sync is stopped', async () => {
  const { phone } = await openWithSync();

  await phone.pressControl('Stop sync');
  await phone.pressControl('Stop');

  expect(await phone.findByText('Bring in your tunebook')).toBeOnTheScreen();
});
