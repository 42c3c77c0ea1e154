import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import {
  addRegular,
  buildSessionFields,
  createSession,
} from '../../../../../test/support/factories/sessions.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { updateSessionVenue } from '../places/session-venues.ts';

const POLICY_VIOLATION = 'violates row-level security policy';

const { database, sendRequest } = await setUpTestServer();
const creator = await createUser(database);
const otherUser = await createUser(database);
const sessionId = randomUUID();
await sendRequest('PUT', `/sessions/${sessionId}`, { user: creator, body: buildSessionFields() });

async function countAffectedRows(user, statement) {
  const result = await runTransactionAsUser(database, user?.id ?? null, (transaction) =>
    statement.execute(transaction),
  );
  return Number(result.numAffectedRows);
}

test.each([
  ['its creator', creator, 1],
  ['another user', otherUser, 0],
  ['a guest', null, 0],
])(
  'an update of a session by %s affects the expected row count',
  async (_role, user, expectedCount) => {
    const statement = sql`update sessions set name = 'Renamed' where id = ${sessionId}`;

    expect(await countAffectedRows(user, statement)).toBe(expectedCount);
  },
);

test('a creator cannot give a session to another user', async () => {
  const statement = sql`update sessions set created_by = ${otherUser.id}`;

  await expect(countAffectedRows(creator, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a creator cannot delete a session', async () => {
  await expect(countAffectedRows(creator, sql`delete from sessions`)).rejects.toThrow(
    'permission denied',
  );
});

test.each(['regulars', 'places'])(
  "a user cannot delete another user's rows from %s",
  async (table) => {
    expect(await countAffectedRows(otherUser, sql`delete from ${sql.table(table)}`)).toBe(0);
  },
);

test.each([
  [
    "create a session in another user's name",
    (transaction) => createSession(transaction, { createdBy: creator.id }),
  ],
  [
    'make another user a regular',
    async (transaction) =>
      addRegular(transaction, { sessionId, userId: (await createUser(database)).id }),
  ],
  [
    "add the venue of another user's session",
    async (transaction) => updateSessionVenue(transaction, await createSession(database)),
  ],
  [
    "add a search term to the venue of another user's session",
    (transaction) =>
      sql`insert into place_terms (place_id) values (${`session:${sessionId}`})`.execute(
        transaction,
      ),
  ],
])('a user cannot %s', async (_action, writeRows) => {
  await expect(runTransactionAsUser(database, otherUser.id, writeRows)).rejects.toThrow(
    POLICY_VIOLATION,
  );
});
