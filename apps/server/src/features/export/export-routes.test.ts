import { expect, test } from '@jest/globals';
import { EXPORT_PAGE_SIZE } from '@tune-tracker/core/api/export.ts';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import {
  addGeneratedUserTunes,
  addUserTune,
} from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';

const { database, sendRequest } = await setUpTestServer();
const session = await createSession(database);
const tune = await createTune(database, { settings: [{ key: 'Dmajor' }, { key: 'Gmajor' }] });

async function fetchAllItems(path, user, query = '') {
  const { items, nextCursor } = (await sendRequest('GET', path + query, { user })).body;
  return nextCursor === null
    ? items
    : [...items, ...(await fetchAllItems(path, user, `?cursor=${nextCursor}`))];
}

test('paging returns each entry once, even when they share a loggedAt', async () => {
  const user = await createUser(database);
  await createNight(database, {
    sessionId: session.id,
    openedBy: user.id,
    sets: [Array(EXPORT_PAGE_SIZE + 5).fill(tune.id)],
  });

  expect(await fetchAllItems('/me/entries', user)).toHaveLength(EXPORT_PAGE_SIZE + 5);
});

test('set numbers skip empty sets', async () => {
  const user = await createUser(database);
  await createNight(database, {
    sessionId: session.id,
    openedBy: user.id,
    sets: [[null], [], [tune.id]],
  });

  expect(await fetchAllItems('/me/entries', user)).toContainEqual(
    expect.objectContaining({ tuneName: tune.name, setNumber: 2 }),
  );
});

test('paging returns one setting for each listed tune', async () => {
  const user = await createUser(database);
  await addGeneratedUserTunes(database, {
    userId: user.id,
    tuneCount: EXPORT_PAGE_SIZE + 5,
    settingCount: 2,
  });

  expect(await fetchAllItems('/me/settings', user)).toHaveLength(EXPORT_PAGE_SIZE + 5);
});

test('the exported setting is the preferred one', async () => {
  const user = await createUser(database);
  await addUserTune(database, {
    userId: user.id,
    tuneId: tune.id,
    preferredSettingId: tune.settings[1].id,
  });

  expect(await fetchAllItems('/me/settings', user)).toMatchObject([{ setting: { key: 'Gmajor' } }]);
});
