import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { array, assert, asyncProperty, constantFrom, nat, option, record } from 'fast-check';
import { sql } from 'kysely';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { deleteUser } from '../accounts/account-repository.ts';
import { eraseFormerAuthors } from '../live-log/author-repository.ts';

const { database } = await setUpTestServer();
const tunes = await Promise.all([1, 2, 3, 4].map(() => createTune(database)));
const TUNE_IDS = tunes.map(({ id }) => id);

/** Returns a session with two nights on one date and one on another, each with two empty sets. */
async function createEmptyLog() {
  const { id: sessionId } = await createSession(database);
  const setIds = [];
  for (const date of ['2026-12-10', '2026-12-10', '2026-12-03']) {
    const night = await createNight(database, { sessionId, date, sets: [[], []] });
    setIds.push(...night.sets.map(({ id }) => id));
  }
  return { sessionId, setIds };
}

function insertEntries(connection, entries) {
  const rows = entries.map(({ setId, tuneId, minute = 0 }, position) => ({
    id: randomUUID(),
    clientId: randomUUID(),
    setId,
    tuneId,
    position,
    loggedAt: new Date(minute * 60_000),
  }));
  return connection.insertInto('setTunes').values(rows).execute();
}

function listEntries(sessionIds) {
  return database
    .selectFrom('setTunes')
    .innerJoin('sets', 'sets.id', 'setId')
    .innerJoin('nights', 'nights.id', 'nightId')
    .select(['sessionId', 'date', 'setId', 'tuneId'])
    .where('sessionId', 'in', sessionIds)
    .orderBy(sql`set_id, logged_at, set_tunes.position, set_tunes.id`)
    .execute();
}

/** Lists every play and every adjacent pair in set_tunes, one line each. */
async function countEntries(sessionIds) {
  const entries = await listEntries(sessionIds);
  const lines = [];
  for (const [index, { sessionId, date, setId, tuneId }] of entries.entries()) {
    if (tuneId === null) continue;
    lines.push(`${sessionId} ${tuneId} on ${date}`);
    const next = entries[index + 1];
    if (next?.setId === setId && next.tuneId !== null && next.tuneId !== tuneId) {
      lines.push(`${sessionId} ${tuneId} before ${next.tuneId}`);
    }
  }
  return lines.sort();
}

/** Expands the aggregates into the lines of countEntries. */
async function readAggregates(sessionIds) {
  const { rows } = await sql`
    select format('%s %s on %s', session_id, tune_id, play_date) as line
    from session_tune_totals left join unnest(play_dates) play_date on true
    where session_id = any(${sessionIds})
    union all
    select format('%s %s before %s', session_id, tune_id, next_tune_id)
    from session_tune_transitions left join generate_series(1, play_count) on true
    where session_id = any(${sessionIds})
  `.execute(database);
  return rows.map(({ line }) => line).sort();
}

const STATEMENTS = {
  insert: (entries) => insertEntries(database, entries),
  remove: ([{ setId, minute }]) =>
    database
      .deleteFrom('setTunes')
      .where('setId', '=', setId)
      .where('loggedAt', '=', new Date(minute * 60_000))
      .execute(),
  edit: ([{ setId, tuneId, minute }]) =>
    database
      .updateTable('setTunes')
      .set({ tuneId })
      .where('setId', '=', setId)
      .where('loggedAt', '=', new Date(minute * 60_000))
      .execute(),
  merge: (entries, setIds) =>
    database
      .updateTable('setTunes')
      .set({ tuneId: entries.at(-1).tuneId })
      .where('setId', 'in', setIds)
      .where('tuneId', '=', entries[0].tuneId)
      .execute(),
};

test('equals a plain count of set_tunes after any inserts, removals, edits and merges', async () => {
  const entry = record({
    setIndex: nat(11),
    tuneId: option(constantFrom(...TUNE_IDS)),
    minute: nat(3),
  });
  const statement = record({
    type: constantFrom('insert', 'insert', 'remove', 'edit', 'merge'),
    entries: array(entry, { minLength: 1, maxLength: 20, size: 'max' }),
  });

  const property = asyncProperty(array(statement, { minLength: 10 }), async (statements) => {
    const logs = [await createEmptyLog(), await createEmptyLog()];
    const sessionIds = logs.map((log) => log.sessionId);
    const setIds = logs.flatMap((log) => log.setIds);
    for (const { type, entries } of statements) {
      await STATEMENTS[type](
        entries.map((values) => ({ ...values, setId: setIds[values.setIndex] })),
        setIds,
      );
      expect(await readAggregates(sessionIds)).toEqual(await countEntries(sessionIds));
    }
  });
  await assert(property, { seed: 6, numRuns: 25 });
});

test('stays exact, without a deadlock, while nights of one session log the same tunes in opposite orders', async () => {
  const { sessionId, setIds } = await createEmptyLog();
  const logTunes = (setId, tuneIds) =>
    database.transaction().execute(async (transaction) => {
      for (const [minute, tuneId] of tuneIds.entries()) {
        await insertEntries(transaction, [{ setId, tuneId, minute }]);
      }
    });

  await Promise.all(
    setIds.flatMap((setId) => [logTunes(setId, TUNE_IDS), logTunes(setId, TUNE_IDS.toReversed())]),
  );

  expect(await readAggregates([sessionId])).toEqual(await countEntries([sessionId]));
});

test('keeps the plays of a deleted account', async () => {
  const user = await createUser(database);
  const { id: sessionId } = await createSession(database);
  await createNight(database, {
    sessionId,
    openedBy: user.id,
    date: '2026-12-03',
    sets: [[TUNE_IDS[0]]],
  });

  await deleteUser(database, user.id);
  await eraseFormerAuthors(database);

  expect(await readAggregates([sessionId])).toEqual([`${sessionId} ${TUNE_IDS[0]} on 2026-12-03`]);
});

test.each(['session_tune_totals', 'session_tune_transitions', 'usual_transitions'])(
  'refuses a signed-in user who writes to %s directly',
  async (table) => {
    const user = await createUser(database);

    const deletion = runTransactionAsUser(database, user.id, (transaction) =>
      sql`delete from ${sql.table(table)}`.execute(transaction),
    );

    await expect(deletion).rejects.toThrow('permission denied');
  },
);
