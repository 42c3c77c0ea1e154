import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { addRegular, createSession } from '../../../../../test/support/factories/sessions.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';
import { eraseFormerAuthors } from '../live-log/author-repository.ts';

const { database, sendRequest } = await setUpTestServer();
const tune = await createTune(database);

async function createActiveUser() {
  const user = await createUser(database);
  const session = await createSession(database, { createdBy: user.id });
  await addRegular(database, { sessionId: session.id, userId: user.id });
  await addUserTune(database, { userId: user.id, tuneId: tune.id });
  const night = await createNight(database, {
    sessionId: session.id,
    openedBy: user.id,
    sets: [[tune.id]],
  });
  return { user, night };
}

async function dumpAllRows() {
  const { rows } = await sql`select schema_to_xml('public', false, false, '') as xml`.execute(
    database,
  );
  return rows[0].xml;
}

test('a new display name is trimmed and saved', async () => {
  const user = await createUser(database);

  await sendRequest('PATCH', '/me', { user, body: { displayName: ' Órla ' } });

  expect((await sendRequest('GET', '/me', { user })).body.displayName).toBe('Órla');
});

test.each([
  ['one letter', 'A'],
  ['41 letters', 'A'.repeat(41)],
  ['blank letters', '\u3164\u3164'],
])('a display name of %s is refused', async (_description, displayName) => {
  const user = await createUser(database);

  expect((await sendRequest('PATCH', '/me', { user, body: { displayName } })).statusCode).toBe(400);
});

test('deleting an account leaves its email address in no table', async () => {
  const { user } = await createActiveUser();
  expect(await dumpAllRows()).toContain(user.email);

  await sendRequest('DELETE', '/me', { user });

  expect(await dumpAllRows()).not.toContain(user.email);
});

test("deleting an account removes the user's id from their nights' snapshots at once", async () => {
  const { user, night } = await createActiveUser();

  await sendRequest('DELETE', '/me', { user });

  const { body } = await sendRequest('GET', `/nights/${night.id}`);
  expect(body).toMatchObject({ openedBy: null, sets: [{ createdBy: null }] });
});

test("deleting an account starts a job that leaves the user's id in no table", async () => {
  const { user } = await createActiveUser();
  expect(await dumpAllRows()).toContain(user.id);

  await sendRequest('DELETE', '/me', { user });

  const authorQuery = database.selectFrom('authors').select('id').where('id', '=', user.id);
  await waitUntil(async () => (await authorQuery.executeTakeFirst()) === undefined);
  expect(await dumpAllRows()).not.toContain(user.id);
});

test('deleting an account keeps its logged entries, without an author', async () => {
  const { user, night } = await createActiveUser();

  await sendRequest('DELETE', '/me', { user });
  await eraseFormerAuthors(database);

  const { body } = await sendRequest('GET', `/nights/${night.id}`);
  expect(body.sets[0].entries).toMatchObject([{ tune: { id: tune.id }, loggedBy: null }]);
});
