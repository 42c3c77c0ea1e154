import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from '@jest/globals';
import { createDatabase } from '@tune-tracker/server/database/connection.ts';
import { deleteUser } from '@tune-tracker/server/features/accounts/account-repository.ts';
import { eraseFormerAuthors } from '@tune-tracker/server/features/live-log/author-repository.ts';
import { closeStaleNights } from '@tune-tracker/server/features/live-log/night-repository.ts';
import { mergeTunes } from '@tune-tracker/server/features/tunes/merge-tunes.ts';
import { sql } from 'kysely';
import { waitForBlockedQueries } from '../support/blocked-queries.ts';
import { createNight } from '../support/factories/nights.ts';
import { createTune } from '../support/factories/tunes.ts';
import { createLiveLogClient } from '../support/live-log-fixture.ts';
import { setUpTestServer } from '../support/test-server.ts';

afterAll(() => indexScanDatabase.destroy());
const testServer = await setUpTestServer();
const { database, clock, sendRequest } = testServer;
const { createSessionFixture, createOpenNightFixture } = createLiveLogClient(testServer);
/** Plans as it would for large tables. */
const indexScanDatabase = createDatabase(testServer.databaseUrl, {
  settings: { enable_seqscan: 'off', enable_bitmapscan: 'off' },
});

/** Starts `operations` in order under `lockStatement`'s lock, and releases it once all are blocked. */
async function runOverlapping(lockStatement, operations) {
  const results = [];
  await database.transaction().execute(async (transaction) => {
    await lockStatement.execute(transaction);
    for (const startOperation of operations) {
      results.push(startOperation());
      await waitForBlockedQueries(database, results.length);
    }
  });
  return Promise.all(results);
}

test("erasing a former author does not deadlock with a merge of their entries' tune", async () => {
  const { visitor, addTune, listEntries } = await createOpenNightFixture();
  const [mergedTune, tune] = [await createTune(database), await createTune(database)];
  // Descending times make the two operations' indexes list the entries in opposite orders.
  for (const loggedAt of ['2027-01-07T21:20:00Z', '2027-01-07T21:10:00Z', '2027-01-07T21:00:00Z']) {
    await addTune(visitor, { tuneId: mergedTune.id, loggedAt });
  }
  const [, middleEntry] = await listEntries();
  await deleteUser(database, visitor.id);

  await runOverlapping(sql`select from set_tunes where id = ${middleEntry.id} for update`, [
    () => eraseFormerAuthors(indexScanDatabase),
    () => mergeTunes(database, { mergedTuneId: mergedTune.id, tuneId: tune.id }),
  ]);

  expect(await listEntries()).toMatchObject(Array(3).fill({ tune: { id: tune.id } }));
});

test('closing stale nights does not deadlock with a new display name of their opener', async () => {
  const { sessionId, opener } = await createSessionFixture();
  const descendingIds = [randomUUID(), randomUUID(), randomUUID()].sort().reverse();
  for (const [index, id] of descendingIds.entries()) {
    await createNight(database, {
      id,
      sessionId,
      status: 'open',
      openedBy: opener.id,
      date: `2026-12-0${index + 1}`,
    });
  }

  const [, response] = await runOverlapping(
    sql`select from nights where id = ${descendingIds[1]} for update`,
    [
      () => closeStaleNights(database, clock.getNow()),
      () => sendRequest('PATCH', '/me', { user: opener, body: { displayName: 'Renamed' } }),
    ],
  );

  expect(response.statusCode).toBe(200);
});

test("deleting an account waits for the user's mutation in flight", async () => {
  const { nightId, opener, addTune } = await createOpenNightFixture();

  const responses = await runOverlapping(sql`select from nights where id = ${nightId} for update`, [
    () => addTune(opener),
    () => sendRequest('DELETE', '/me', { user: opener }),
  ]);

  expect(responses).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
});

test('a mutation that arrives while its account is being deleted gets 401', async () => {
  const { nightId, opener, addTune } = await createOpenNightFixture();

  const responses = await runOverlapping(sql`select from nights where id = ${nightId} for update`, [
    () => sendRequest('DELETE', '/me', { user: opener }),
    () => addTune(opener),
  ]);

  expect(responses).toMatchObject([
    { statusCode: 200 },
    { statusCode: 401, body: { code: 'ACCOUNT_DELETED' } },
  ]);
});

test('of two simultaneous deletions of an account, the later one gets 401', async () => {
  const { nightId, opener } = await createOpenNightFixture();
  const deleteAccount = () => sendRequest('DELETE', '/me', { user: opener });

  const responses = await runOverlapping(sql`select from nights where id = ${nightId} for update`, [
    deleteAccount,
    deleteAccount,
  ]);

  expect(responses).toMatchObject([
    { statusCode: 200 },
    { statusCode: 401, body: { code: 'ACCOUNT_DELETED' } },
  ]);
});
