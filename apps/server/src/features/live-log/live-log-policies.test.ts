import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { createLiveLogClient } from '../../../../../test/support/live-log-fixture.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { lockNight } from './night-repository.ts';

const testServer = await setUpTestServer();
const { database } = testServer;
const { createOpenNightFixture } = createLiveLogClient(testServer);

const POLICY_VIOLATION = /row-level security/;
const MISSING_PRIVILEGE = /permission denied/;

/** The opener's night, with the opener's set, which holds one entry of the regular's. */
let fixture;
beforeEach(async () => {
  fixture = await createOpenNightFixture();
  await fixture.mutateNight(fixture.opener, { type: 'addSet' });
  await fixture.addTune(fixture.regular);
});

function executeAs(user, statement) {
  return runTransactionAsUser(database, user?.id ?? null, (transaction) =>
    statement.execute(transaction),
  );
}

test.each([
  ['close another player’s night', sql`update nights set status = 'closed' returning id`],
  ['change another player’s entry', sql`update set_tunes set typed_name = 'changed' returning id`],
  ['delete another player’s entry', sql`delete from set_tunes returning id`],
  ['read another player’s mutation results', sql`select * from processed_mutations`],
])('a player cannot %s', async (_action, statement) => {
  expect((await executeAs(fixture.visitor, statement)).rows).toEqual([]);
});

test.each([
  ['delete a set', sql`delete from sets`],
  ['delete a night', sql`delete from nights`],
  ['set a night’s version', sql`update nights set version = 1`],
  ['set a night’s totals', sql`update nights set tune_count = 0`],
  ['change an entry’s author', sql`update set_tunes set logged_by = null`],
  ['see who is present', sql`select * from night_presences`],
])('even the opener cannot %s', async (_action, statement) => {
  await expect(executeAs(fixture.opener, statement)).rejects.toThrow(MISSING_PRIVILEGE);
});

test('a player cannot log an entry in another player’s name', async () => {
  const statement = sql`
    insert into set_tunes (id, set_id, position, logged_by, logged_at, client_id)
    values (${randomUUID()}, ${fixture.setId}, 2, ${fixture.opener.id}, now(), ${randomUUID()})`;

  await expect(executeAs(fixture.visitor, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a player cannot store a mutation result for another player', async () => {
  const statement = sql`
    insert into processed_mutations (user_id, client_id, result, processed_at)
    values (${fixture.opener.id}, ${randomUUID()}, '{}', now())`;

  await expect(executeAs(fixture.visitor, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a player cannot remove another player’s empty set', async () => {
  const setId = randomUUID();
  await fixture.mutateNight(fixture.opener, { type: 'addSet', setId });
  const statement = sql`update sets set removed_at = now() where id = ${setId}`;

  await expect(executeAs(fixture.visitor, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a guest cannot add a set', async () => {
  const statement = sql`
    insert into sets (id, night_id, position, created_at)
    values (${randomUUID()}, ${fixture.nightId}, 2, now())`;

  await expect(executeAs(null, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a player who is not a regular cannot open a night', async () => {
  const statement = sql`
    insert into nights (id, session_id, date, status, opened_by, opened_at)
    values (${randomUUID()}, ${fixture.sessionId}, '2027-02-01', 'open', ${fixture.visitor.id}, now())`;

  await expect(executeAs(fixture.visitor, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a set’s creator cannot hide another player’s entries by removing it', async () => {
  const statement = sql`update sets set removed_at = now() where id = ${fixture.setId}`;

  await expect(executeAs(fixture.opener, statement)).rejects.toThrow(POLICY_VIOLATION);
});

test('a co-logger’s lockNight holds the row lock', async () => {
  const { visitor, nightId } = fixture;

  const competingLock = runTransactionAsUser(database, visitor.id, async (transaction) => {
    await lockNight(transaction, { nightId, clientId: randomUUID() });
    return sql`select from nights where id = ${nightId} for update nowait`.execute(database);
  });

  await expect(competingLock).rejects.toThrow(/could not obtain lock/);
});
