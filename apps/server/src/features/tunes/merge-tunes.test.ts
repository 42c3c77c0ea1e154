import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { waitForBlockedQueries } from '../../../../../test/support/blocked-queries.ts';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { lockNight } from '../live-log/night-repository.ts';
import { mergeTunes } from './merge-tunes.ts';
import { findTune, resolveTuneId } from './tune-repository.ts';

const { database, sendRequest } = await setUpTestServer();

async function createTunePair() {
  const mergedTune = await createTune(database, { settings: [{ key: 'Gmajor' }] });
  const tune = await createTune(database, { settings: [{ key: 'Amajor' }] });
  return { mergedTuneId: mergedTune.id, tuneId: tune.id };
}

async function logBothTunes({ mergedTuneId, tuneId }) {
  const session = await createSession(database);
  return createNight(database, { sessionId: session.id, sets: [[mergedTuneId], [tuneId]] });
}

/** Takes addTune's two locks in its order, and starts `merge` between them. */
async function mergeWhileLogging(merge, night) {
  let merging;
  await database.transaction().execute(async (transaction) => {
    await lockNight(transaction, { nightId: night.id, clientId: crypto.randomUUID() });
    merging = Promise.allSettled([mergeTunes(database, merge)]);
    await waitForBlockedQueries(database, 1);
    await sql`
      insert into set_tunes (id, client_id, set_id, tune_id, position, logged_at)
      values (
        gen_random_uuid(), gen_random_uuid(), ${night.sets[0].id}, ${merge.mergedTuneId}, 3, now()
      )
    `.execute(transaction);
  });
  const [outcome] = await merging;
  return outcome;
}

test("appends the merged tune's settings", async () => {
  const merge = await createTunePair();

  await mergeTunes(database, merge);

  const { settings } = await findTune(database, merge.tuneId);
  expect(settings).toMatchObject([{ key: 'Amajor' }, { key: 'Gmajor' }]);
});

test("moves a user's list row", async () => {
  const merge = await createTunePair();
  const user = await createUser(database);
  await addUserTune(database, { userId: user.id, tuneId: merge.mergedTuneId, status: 'want' });

  await mergeTunes(database, merge);

  const { body } = await sendRequest('GET', '/me/tunes', { user });
  expect(body.tunes).toMatchObject([{ id: merge.tuneId, status: 'want' }]);
});

test.each([
  ['known', 'learning', 'known'],
  ['learning', 'known', 'known'],
  ['learning', 'want', 'learning'],
  ['want', 'learning', 'learning'],
])('joins the statuses %s and %s as %s', async (mergedStatus, status, expectedStatus) => {
  const merge = await createTunePair();
  const user = await createUser(database);
  await addUserTune(database, {
    userId: user.id,
    tuneId: merge.mergedTuneId,
    status: mergedStatus,
  });
  await addUserTune(database, { userId: user.id, tuneId: merge.tuneId, status });

  await mergeTunes(database, merge);

  const { body } = await sendRequest('GET', '/me/tunes', { user });
  expect(body.tunes).toMatchObject([{ status: expectedStatus }]);
});

test('adds up the plays of both tunes', async () => {
  const merge = await createTunePair();
  const { sessionId } = await logBothTunes(merge);

  await mergeTunes(database, merge);

  const { rows } = await sql`
    select tune_id, play_count from session_tune_totals where session_id = ${sessionId}
  `.execute(database);
  expect(rows).toEqual([{ tuneId: merge.tuneId, playCount: 2 }]);
});

test('advances the version of a night that logged the merged tune', async () => {
  const merge = await createTunePair();
  const night = await logBothTunes(merge);

  await mergeTunes(database, merge);

  const { rows } = await sql`select version from nights where id = ${night.id}`.execute(database);
  expect(rows[0].version).toBeGreaterThan(night.version);
});

test('does not deadlock with a request that logs the merged tune', async () => {
  const merge = await createTunePair();
  const night = await logBothTunes(merge);

  expect(await mergeWhileLogging(merge, night)).toEqual({ status: 'fulfilled' });
});

test('resolves an id through two merges', async () => {
  const merge = await createTunePair();
  const finalTune = await createTune(database);

  await mergeTunes(database, merge);
  await mergeTunes(database, { mergedTuneId: merge.tuneId, tuneId: finalTune.id });

  expect(await resolveTuneId(database, merge.mergedTuneId)).toBe(finalTune.id);
});

test('ignores a merge that reverses an earlier one', async () => {
  const { mergedTuneId, tuneId } = await createTunePair();
  await mergeTunes(database, { mergedTuneId, tuneId });

  await mergeTunes(database, { mergedTuneId: tuneId, tuneId: mergedTuneId });

  expect(await resolveTuneId(database, mergedTuneId)).toBe(tuneId);
});
