import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { NIGHTS_PAGE_SIZE } from '@tune-tracker/core/api/nights.ts';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { createLiveLogClient } from '../../../../../test/support/live-log-fixture.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { mergeTunes } from '../tunes/merge-tunes.ts';

const testServer = await setUpTestServer();
const { database, clock, sendRequest } = testServer;
const { createSessionFixture, createOpenNightFixture } = createLiveLogClient(testServer);

describe('GET /sessions/:sessionId/nights', () => {
  test('lists nights newest first with their sizes, and omits those that closed empty', async () => {
    const { sessionId } = await createSessionFixture();
    await createNight(database, {
      sessionId,
      date: '2026-12-17',
      sets: [[null, null], [], [null]],
    });
    await createNight(database, { sessionId, date: '2026-12-24', sets: [[]] });
    await createNight(database, { sessionId, date: '2026-12-31', sets: [[null]] });

    const { body } = await sendRequest('GET', `/sessions/${sessionId}/nights`);

    expect(body.nights).toMatchObject([
      { date: '2026-12-31', setCount: 1, tuneCount: 1 },
      { date: '2026-12-17', setCount: 2, tuneCount: 3 },
    ]);
  });

  test('stops counting a removed entry and its empty set', async () => {
    const { sessionId, visitor, addTune, mutateNight } = await createOpenNightFixture();
    const entryId = randomUUID();
    await addTune(visitor);
    await addTune(visitor, { entryId, setId: randomUUID() });

    await mutateNight(visitor, { type: 'removeTune', entryId });

    const { body } = await sendRequest('GET', `/sessions/${sessionId}/nights`);
    expect(body.nights).toMatchObject([{ setCount: 1, tuneCount: 1 }]);
  });

  test('pages through nights that opened at the same instant without a gap or a repeat', async () => {
    const { sessionId } = await createSessionFixture();
    const nights = await Promise.all(
      Array.from({ length: NIGHTS_PAGE_SIZE + 2 }, () =>
        createNight(database, { sessionId, date: '2026-12-17', sets: [[null]] }),
      ),
    );
    const path = `/sessions/${sessionId}/nights`;

    const { body: firstPage } = await sendRequest('GET', path);
    const { body: secondPage } = await sendRequest('GET', `${path}?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.nights, ...secondPage.nights].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(nights.map(({ id }) => id).sort());
  });
});

describe('GET /sessions/:sessionId/open-night', () => {
  test('returns the open night', async () => {
    const { sessionId, nightId } = await createOpenNightFixture();

    expect((await sendRequest('GET', `/sessions/${sessionId}/open-night`)).body.night.id).toBe(
      nightId,
    );
  });

  test('returns no night after 6 hours', async () => {
    const { sessionId } = await createOpenNightFixture();
    clock.advanceTime(6 * HOUR_MS);

    expect((await sendRequest('GET', `/sessions/${sessionId}/open-night`)).body.night).toBeNull();
  });
});

describe('a new version follows', () => {
  test('a new display name', async () => {
    const { visitor, addTune, getNight } = await createOpenNightFixture();
    await addTune(visitor);

    await sendRequest('PATCH', '/me', { user: visitor, body: { displayName: 'Renamed' } });

    expect(await getNight()).toMatchObject({
      version: 3,
      sets: [{ entries: [{ loggedBy: { displayName: 'Renamed' } }] }],
    });
  });

  test('an account deletion, which keeps the entries without an author', async () => {
    const { opener, addTune, getNight } = await createOpenNightFixture();
    await addTune(opener);

    await sendRequest('DELETE', '/me', { user: opener });

    expect(await getNight()).toMatchObject({
      version: 3,
      openedBy: null,
      sets: [{ createdBy: null, entries: [{ loggedBy: null }] }],
    });
  });

  test('a tune merge', async () => {
    const { visitor, addTune, getNight } = await createOpenNightFixture();
    const [mergedTune, tune] = [await createTune(database), await createTune(database)];
    await addTune(visitor, { tuneId: mergedTune.id });

    await mergeTunes(database, { mergedTuneId: mergedTune.id, tuneId: tune.id });

    expect(await getNight()).toMatchObject({
      version: 3,
      sets: [{ entries: [{ tune: { id: tune.id } }] }],
    });
  });

  test('a new tune name', async () => {
    const { visitor, addTune, getNight } = await createOpenNightFixture();
    const tune = await createTune(database);
    await addTune(visitor, { tuneId: tune.id });

    await database
      .updateTable('tunes')
      .set({ name: 'Renamed' })
      .where('id', '=', tune.id)
      .execute();

    expect((await getNight()).version).toBe(3);
  });
});
