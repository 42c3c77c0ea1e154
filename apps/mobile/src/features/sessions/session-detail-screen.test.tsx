import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { listOwnSessionsEndpoint } from '@tune-tracker/core/api/sessions.ts';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { interceptFetch } from '../../../../../test/app/scenes/intercept-fetch.ts';
import { startServer } from '../../../../../test/app/start-server.ts';
import { addRegular, createSession } from '../../../../../test/support/factories/sessions.ts';

async function openSession(
  role: 'player' | 'regular' | 'creator',
  { now = '2027-01-08T12:00:00Z', ...overrides } = {},
) {
  const server = await startServer({ seed: 'none', now });
  const user = await server.signInUser({ displayName: 'Orla Keane' });
  const creatorOverride = role === 'creator' ? { createdBy: user.id } : {};
  const session = await createSession(server.database, { ...creatorOverride, ...overrides });
  if (role === 'regular') {
    await addRegular(server.database, { sessionId: session.id, userId: user.id });
  }
  const phone = await renderApp(server, { user, path: `/sessions/${session.id}` });
  return { server, phone, session };
}

test('Join adds the player to the regulars', async () => {
  const { phone } = await openSession('player');
  await phone.pressControl('Regulars', 'tab');

  await phone.pressControl('Join');

  expect(await phone.findByText('Orla Keane')).toBeOnTheScreen();
});

test('Leave removes the player from the regulars', async () => {
  const { phone } = await openSession('regular');
  await phone.pressControl('Regulars', 'tab');

  await phone.pressControl('Leave');
  await phone.pressControl('Leave session');

  expect(await phone.findByText('No regulars yet')).toBeOnTheScreen();
});

test('Leave updates the regulars after the refetch that followed a Join failed', async () => {
  const { server, phone } = await openSession('player');
  await phone.pressControl('Regulars', 'tab');
  await phone.findByRole('button', { name: 'Join', disabled: false });
  await interceptFetch(server.url).failEndpoint(listOwnSessionsEndpoint);
  await phone.pressControl('Join');
  await phone.findByText('Orla Keane');

  await phone.pressControl('Leave');
  await phone.pressControl('Leave session');

  expect(await phone.findByText('No regulars yet')).toBeOnTheScreen();
});

test('a new session has "No nights logged yet"', async () => {
  const { phone } = await openSession('player');

  await phone.pressControl('Nights', 'tab');

  expect(await phone.findByText('No nights logged yet')).toBeOnTheScreen();
});

test("Directions opens a maps URL for the venue's position", async () => {
  const { phone } = await openSession('player');

  await phone.pressControl('Directions', 'link');

  expect(phone.system.openedUrls).toEqual([expect.stringMatching(/maps.*=53\.016000,-9\.378000$/)]);
});

test("Share sends the session's details and deep link", async () => {
  const { phone, session } = await openSession('player');

  await phone.pressControl('Share');

  expect(phone.adapters.fileSharing.sharedTexts).toEqual([
    `Test Session\nThe Test Bar\nEvery Thursday, 21:30\ntunetracker://sessions/${session.id}`,
  ]);
});

test('a regular who is not the creator has no Edit button', async () => {
  const { phone } = await openSession('regular');

  await phone.findByRole('button', { name: 'Share' });

  expect(phone.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('cancelling the next date shows the date after it', async () => {
  const { phone } = await openSession('creator');
  await phone.pressControl('Dates');

  await phone.pressControl('Cancel: Thursday 14 January 2027');
  await phone.pressControl('Close');

  expect(await phone.findByText(/^Next: Thu 21 Jan at 21:30/)).toBeOnTheScreen();
});

test('names a cancelled date that precedes the next one', async () => {
  const { phone } = await openSession('player', { cancelledDates: ['2027-01-14'] });

  expect(await phone.findByText('Cancelled: Thu 14 Jan')).toBeOnTheScreen();
});

test('the creator can reinstate the venue’s current date from a time zone that is a day ahead', async () => {
  const { phone } = await openSession('creator', {
    now: '2027-01-07T20:00:00-11:00',
    timezone: 'Pacific/Pago_Pago',
    cancelledDates: ['2027-01-07'],
  });

  await phone.pressControl('Dates');

  expect(
    await phone.findByRole('button', { name: 'Reinstate: Thursday 7 January 2027' }),
  ).toBeOnTheScreen();
});

test('the creator can restore an archived session', async () => {
  const { phone } = await openSession('creator', { archived: true });

  await phone.pressControl('Restore');

  await waitFor(() => expect(phone.queryByText(/is archived/)).toBeNull());
});
