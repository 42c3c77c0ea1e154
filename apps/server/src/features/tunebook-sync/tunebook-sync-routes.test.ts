import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { MAX_USER_TUNE_COUNT } from '@tune-tracker/core/api/user-tunes.ts';
import { sql } from 'kysely';
import {
  COLLECTOR_MEMBER_ID,
  DEMO_MEMBER_ID,
  EMPTY_MEMBER_ID,
} from '../../../../../dev/server/fakes/archive/archive-content.ts';
import { waitForBlockedQueries } from '../../../../../test/support/blocked-queries.ts';
import {
  addArchiveMember,
  addArchiveTune,
  buildArchiveTune,
  createTune,
} from '../../../../../test/support/factories/tunes.ts';
import {
  addGeneratedUserTunes,
  addUserTune,
} from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { listOwnTunes, startSync, waitForSync } from '../../../../../test/support/tunebook-sync.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { MAX_FAILURE_COUNT } from './sync-steps.ts';

const TUNE_URL = /^\/tunes\//;
const SECOND_PAGE_URL = /&page=2&/;

const testServer = await setUpTestServer({ seed: 'catalog' });
const { archive, database, sendRequest } = testServer;
let user;

beforeEach(async () => {
  user = await createUser(database);
});

afterEach(async () => {
  await sendRequest('DELETE', '/sync-tunebook', { user });
  archive.clearFault();
});

async function syncTunes(tunes, status) {
  await startSync(testServer, user, addArchiveMember(archive, tunes), status);
  return waitForSync(testServer, user);
}

async function syncCollectorNames() {
  await startSync(testServer, user, COLLECTOR_MEMBER_ID);
  return waitForSync(testServer, user, ({ phase }) => phase !== 'names');
}

test('previews a tunebook for a guest', async () => {
  const { body } = await sendRequest('GET', `/tunebook-preview?memberId=${DEMO_MEMBER_ID}`);

  expect(body).toMatchObject({ memberName: 'Clare Fiddler', tuneCount: 12 });
  expect(body.tunes).toHaveLength(12);
});

describe('the list', () => {
  test('gains a tune that the catalogue lacked, as Known and with its notation', async () => {
    await syncTunes([addArchiveTune(archive, { name: 'The Stranger' })]);

    expect(await listOwnTunes(testServer, user)).toMatchObject([
      { name: 'The Stranger', status: 'known', source: 'sync', key: 'Dmajor' },
    ]);
  });

  test('gains tunes as Learning on request', async () => {
    await syncTunes([await createTune(database)], 'learning');

    expect(await listOwnTunes(testServer, user)).toMatchObject([{ status: 'learning' }]);
  });

  test('keeps the status and source of a tune that was already in it', async () => {
    const tune = await createTune(database);
    await addUserTune(database, { userId: user.id, tuneId: tune.id, status: 'want' });

    await syncTunes([tune]);

    expect(await listOwnTunes(testServer, user)).toMatchObject([
      { status: 'want', source: 'manual' },
    ]);
  });

  test('takes a status that was chosen offline before the sync and arrives after it', async () => {
    const tune = await createTune(database);
    const change = {
      type: 'setStatus',
      clientId: crypto.randomUUID(),
      createdAt: '2020-01-01T00:00:00.000Z',
      tuneId: tune.id,
      status: 'want',
      source: 'manual',
    };
    await syncTunes([tune]);

    await sendRequest('POST', '/me/tunes/changes', { user, body: { changes: [change] } });

    expect(await listOwnTunes(testServer, user)).toMatchObject([{ status: 'want' }]);
  });

  test('keeps a tune that has left the tunebook', async () => {
    await syncTunes([await createTune(database)]);

    await syncTunes([]);

    expect(await listOwnTunes(testServer, user)).toMatchObject([{ source: 'sync' }]);
  });

  test('holds one tune for two that the archive has merged', async () => {
    const [mergedTune, tune] = [addArchiveTune(archive), addArchiveTune(archive)];
    archive.redirects.set(mergedTune.archiveTuneId, tune.archiveTuneId);

    await syncTunes([mergedTune, tune]);

    expect(await listOwnTunes(testServer, user)).toMatchObject([
      { archiveTuneId: tune.archiveTuneId },
    ]);
  });

  test('holds withheld and deleted tunes without notation', async () => {
    const withheldTune = addArchiveTune(archive);
    archive.withheldTuneIds.add(withheldTune.archiveTuneId);

    await syncTunes([withheldTune, buildArchiveTune()]);

    expect(await listOwnTunes(testServer, user)).toMatchObject([{ key: null }, { key: null }]);
  });
});

describe('counts', () => {
  test('counts a tune once when pages repeat it', async () => {
    const sync = await syncTunes(Array(60).fill(await createTune(database)));

    expect(sync).toMatchObject({ addedCount: 1, existingCount: 0 });
  });

  test('adds 2,000 tunes and leaves the rest to the next sync', async () => {
    const firstSync = await syncCollectorNames();
    const secondSync = await syncCollectorNames();

    expect(firstSync).toMatchObject({ addedCount: 2000, remainingCount: 140 });
    expect(secondSync).toMatchObject({ addedCount: 140, existingCount: 2000, remainingCount: 0 });
  });

  test('stops adding when the list is full', async () => {
    await addGeneratedUserTunes(database, { userId: user.id, tuneCount: MAX_USER_TUNE_COUNT - 2 });

    const { body } = await startSync(testServer, user, DEMO_MEMBER_ID);

    expect(body.sync).toMatchObject({ addedCount: 2, remainingCount: 10 });
  });
});

describe('starting', () => {
  test('records the member and the time on the account', async () => {
    await startSync(testServer, user, EMPTY_MEMBER_ID);

    const { body } = await sendRequest('GET', '/me', { user });
    expect(body).toMatchObject({
      archiveMemberId: EMPTY_MEMBER_ID,
      lastSyncAt: expect.any(String),
    });
  });

  test('changes nothing for an unknown member', async () => {
    const response = await startSync(testServer, user, 1);

    const { body } = await sendRequest('GET', '/sync-tunebook', { user });
    expect(response.body.code).toBe('TUNEBOOK_NOT_FOUND');
    expect(body).toEqual({ sync: null, archiveMemberId: null, lastSyncAt: null });
  });

  test.each([0, 1.5, 2 ** 31, '12a', null])('refuses the memberId %j', async (memberId) => {
    expect((await startSync(testServer, user, memberId)).body.code).toBe('INVALID_REQUEST');
  });

  test('treats a repeated request as the same sync', async () => {
    archive.setFault({ statusCode: 503 }, SECOND_PAGE_URL);
    const firstResponse = await startSync(testServer, user, COLLECTOR_MEMBER_ID);

    const { body } = await startSync(testServer, user, COLLECTOR_MEMBER_ID);

    expect(body.sync.id).toBe(firstResponse.body.sync.id);
  });

  test('refuses another member while names are being read', async () => {
    archive.setFault({ statusCode: 503 }, SECOND_PAGE_URL);
    await startSync(testServer, user, COLLECTOR_MEMBER_ID);

    const { body } = await startSync(testServer, user, DEMO_MEMBER_ID);

    expect(body.code).toBe('SYNC_IN_PROGRESS');
  });
});

test('stopping a sync waits for the page that is being imported', async () => {
  archive.setFault({ statusCode: 503 }, SECOND_PAGE_URL);
  await startSync(testServer, user, COLLECTOR_MEMBER_ID);
  let stopRequest;
  await database.transaction().execute(async (transaction) => {
    await sql`lock table user_tunes in share mode`.execute(transaction);
    archive.clearFault();
    await waitForBlockedQueries(database, 1);

    stopRequest = sendRequest('DELETE', '/sync-tunebook', { user });
    await waitForBlockedQueries(database, 2);
  });
  await stopRequest;

  expect(await listOwnTunes(testServer, user)).toHaveLength(100);
});

describe('archive failures', () => {
  async function startFailingSync(statusCode) {
    archive.setFault({ statusCode }, TUNE_URL);
    await startSync(testServer, user, addArchiveMember(archive, [addArchiveTune(archive)]));
    return waitForSync(testServer, user, (sync) => sync.isRetrying || sync.errorCode !== null);
  }

  test('completes once the archive recovers', async () => {
    await startFailingSync(429);

    archive.clearFault();

    expect(await waitForSync(testServer, user)).toMatchObject({
      errorCode: null,
      isRetrying: false,
    });
  });

  test('gives up at once after a 403', async () => {
    expect(await startFailingSync(403)).toMatchObject({ errorCode: 'ARCHIVE_UNAVAILABLE' });
  });

  test('gives up after MAX_FAILURE_COUNT failures', async () => {
    await startFailingSync(503);

    await sql`update tunebook_syncs set failure_count = ${MAX_FAILURE_COUNT - 1}`.execute(database);

    const sync = await waitForSync(testServer, user, ({ isRetrying }) => !isRetrying);
    expect(sync.errorCode).toBe('ARCHIVE_UNAVAILABLE');
  });

  test('opens a tune without notation while the archive is down', async () => {
    await startFailingSync(403);
    const [{ id }] = await listOwnTunes(testServer, user);

    const { body } = await sendRequest('GET', `/tunes/${id}`);

    expect(body).toMatchObject({ id, settings: [] });
  });

  test('fetches missing notation when the tune is opened later', async () => {
    await startFailingSync(403);
    const [{ id }] = await listOwnTunes(testServer, user);
    archive.clearFault();

    const { body } = await sendRequest('GET', `/tunes/${id}`);

    expect(body.settings).toHaveLength(1);
  });
});

describe('row-level security', () => {
  async function runAsOtherUser(statement) {
    await startSync(testServer, user, EMPTY_MEMBER_ID);
    const otherUser = await createUser(database);
    return runTransactionAsUser(database, otherUser.id, (transaction) =>
      statement.execute(transaction),
    );
  }

  test.each([
    'select * from tunebook_syncs',
    'update tunebook_syncs set member_id = 1 returning *',
    'delete from tunebook_syncs returning *',
  ])("hides another user's sync from: %s", async (statement) => {
    expect((await runAsOtherUser(sql.raw(statement))).rows).toEqual([]);
  });

  test('refuses to insert a sync for another user', async () => {
    const statement = sql`
      insert into tunebook_syncs (user_id, member_id, status) values (${user.id}, 1, 'known')
    `;

    await expect(runAsOtherUser(statement)).rejects.toThrow('row-level security');
  });

  test.each(['tunes', 'settings', 'tune_merges', 'archive_rate_limit'])(
    'refuses to delete from %s',
    async (table) => {
      await expect(runAsOtherUser(sql`delete from ${sql.table(table)}`)).rejects.toThrow(
        'permission denied',
      );
    },
  );
});
