import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { HOUR_MS, MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import {
  MAX_ENTRIES_PER_NIGHT,
  MAX_SETS_PER_NIGHT,
} from '@tune-tracker/core/live-log/night-rules.ts';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import {
  createLiveLogClient,
  getTimeAfterStart,
} from '../../../../../test/support/live-log-fixture.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { mergeTunes } from '../tunes/merge-tunes.ts';
import {
  deleteExpiredMutationResults,
  MUTATION_RESULT_RETENTION_MS,
} from './processed-mutation-repository.ts';

const testServer = await setUpTestServer();
const { database, clock } = testServer;
const { createOpenNightFixture } = createLiveLogClient(testServer);

describe('deduplication', () => {
  test('answers concurrent duplicates with one result', async () => {
    const { visitor, nightId, addTune } = await createOpenNightFixture();
    const ids = { clientId: randomUUID(), entryId: randomUUID() };

    const responses = await Promise.all([1, 2, 3].map(() => addTune(visitor, ids)));

    expect(responses.map(({ body }) => body.night)).toEqual(
      Array(3).fill({ id: nightId, version: 2 }),
    );
  });

  test('does not restore a removed entry when its addTune arrives again', async () => {
    const { visitor, addTune, mutateNight, listEntries } = await createOpenNightFixture();
    const ids = { clientId: randomUUID(), entryId: randomUUID() };
    await addTune(visitor, ids);
    await mutateNight(visitor, { type: 'removeTune', entryId: ids.entryId });

    await addTune(visitor, ids);

    expect(await listEntries()).toEqual([]);
  });

  test('keeps the mutations of two users that have the same clientId', async () => {
    const { opener, visitor, addTune, listEntries } = await createOpenNightFixture();
    const clientId = randomUUID();

    await addTune(opener, { clientId });
    await addTune(visitor, { clientId });

    expect(await listEntries()).toHaveLength(2);
  });

  test.each([
    ['returns the stored result until it expires', -MINUTE_MS, { night: { version: 2 } }],
    ['refuses a duplicate after its result has expired', MINUTE_MS, { code: 'NIGHT_CLOSED' }],
  ])('%s', async (_title, extraAgeMs, expectedBody) => {
    const { visitor, addTune } = await createOpenNightFixture();
    const ids = { clientId: randomUUID(), entryId: randomUUID() };
    await addTune(visitor, ids);
    clock.advanceTime(MUTATION_RESULT_RETENTION_MS + extraAgeMs);

    await deleteExpiredMutationResults(database, clock.getNow());

    expect((await addTune(visitor, ids)).body).toMatchObject(expectedBody);
  });
});

describe('ordering', () => {
  test('gives a co-logger’s concurrent sets distinct positions', async () => {
    const { visitor, mutateNight, getNight } = await createOpenNightFixture();

    await Promise.all(
      Array.from({ length: 20 }, () =>
        mutateNight(visitor, { type: 'addSet', setId: randomUUID() }),
      ),
    );

    expect(new Set((await getNight()).sets.map(({ position }) => position)).size).toBe(20);
  });

  test('puts a set that syncs an hour late before the current set', async () => {
    const { opener, visitor, setId, addTune, getNight } = await createOpenNightFixture();
    clock.advanceTime(HOUR_MS);
    await addTune(opener);
    const lateSetId = randomUUID();

    await addTune(visitor, { setId: lateSetId, createdAt: getTimeAfterStart(MINUTE_MS) });

    expect((await getNight()).sets).toMatchObject([
      { id: lateSetId, position: 2 },
      { id: setId, position: 1 },
    ]);
  });

  test('orders entries by loggedAt, then by arrival', async () => {
    const { opener, visitor, addTune, listEntries } = await createOpenNightFixture();
    clock.advanceTime(HOUR_MS);

    await addTune(opener, { typedName: 'second', createdAt: getTimeAfterStart(2000) });
    await addTune(visitor, { typedName: 'third', createdAt: getTimeAfterStart(2000) });
    await addTune(visitor, { typedName: 'first', createdAt: getTimeAfterStart(1000) });

    expect((await listEntries()).map(({ typedName }) => typedName)).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  test('caps a createdAt in the future at the present', async () => {
    const { visitor, addTune, listEntries } = await createOpenNightFixture();

    await addTune(visitor, { createdAt: getTimeAfterStart(9 * HOUR_MS) });

    const [entry] = await listEntries();
    expect(Date.parse(entry.loggedAt)).toBeLessThanOrEqual(clock.getNow().getTime());
  });

  test('keeps the loggedAt that Undo passes', async () => {
    const { visitor, addTune, listEntries } = await createOpenNightFixture();
    clock.advanceTime(HOUR_MS);
    const loggedAt = getTimeAfterStart(MINUTE_MS);

    await addTune(visitor, { loggedAt });

    expect(await listEntries()).toMatchObject([{ loggedAt }]);
  });
});

describe('entries', () => {
  test('naming an unknown tune drops its typed name and keeps its time', async () => {
    const { visitor, addTune, mutateNight, listEntries } = await createOpenNightFixture();
    const tune = await createTune(database);
    await addTune(visitor, { typedName: 'Paddy’s one' });
    const [{ id: entryId, loggedAt }] = await listEntries();

    await mutateNight(visitor, { type: 'replaceTune', entryId, tuneId: tune.id, typedName: null });

    expect(await listEntries()).toMatchObject([
      { tune: { id: tune.id }, typedName: null, loggedAt },
    ]);
  });

  test('stores a typed name as one visible line', async () => {
    const { visitor, addTune, listEntries } = await createOpenNightFixture();

    await addTune(visitor, { typedName: 'The\n\u202Enew one' });

    expect(await listEntries()).toMatchObject([{ typedName: 'The new one' }]);
  });

  test('resolves a queued tune id through a merge', async () => {
    const { visitor, addTune, listEntries } = await createOpenNightFixture();
    const [mergedTune, tune] = [await createTune(database), await createTune(database)];
    await mergeTunes(database, { mergedTuneId: mergedTune.id, tuneId: tune.id });

    await addTune(visitor, { tuneId: mergedTune.id });

    expect(await listEntries()).toMatchObject([{ tune: { id: tune.id } }]);
  });

  test.each([
    ['tuneId', 'TUNE_NOT_FOUND'],
    ['nightId', 'NIGHT_NOT_FOUND'],
  ])('refuses an unknown %s', async (field, expectedCode) => {
    const { visitor, addTune } = await createOpenNightFixture();

    expect((await addTune(visitor, { [field]: randomUUID() })).body.code).toBe(expectedCode);
  });

  test.each(['removeTune', 'replaceTune'])(
    'refuses the opener’s %s of another player’s entry',
    async (type) => {
      const { opener, visitor, addTune, mutateNight } = await createOpenNightFixture();
      const entryId = randomUUID();
      await addTune(visitor, { entryId });

      const { body } = await mutateNight(opener, { type, entryId, tuneId: null, typedName: null });

      expect(body.code).toBe('FORBIDDEN');
    },
  );
});

describe('sets', () => {
  test('refuses to remove a set that holds another player’s entry', async () => {
    const { opener, visitor, addTune, mutateNight } = await createOpenNightFixture();
    await mutateNight(opener, { type: 'addSet' });
    await addTune(visitor);

    expect((await mutateNight(opener, { type: 'removeSet' })).body.code).toBe('SET_NOT_EMPTY');
  });

  test('omits a removed set from the snapshot', async () => {
    const { opener, mutateNight, getNight } = await createOpenNightFixture();
    await mutateNight(opener, { type: 'addSet' });

    await mutateNight(opener, { type: 'removeSet' });

    expect((await getNight()).sets).toEqual([]);
  });

  test('restores a removed set for another player’s late addTune', async () => {
    const { opener, visitor, addTune, mutateNight, listEntries } = await createOpenNightFixture();
    await mutateNight(opener, { type: 'addSet' });
    await mutateNight(opener, { type: 'removeSet' });

    await addTune(visitor);

    expect(await listEntries()).toHaveLength(1);
  });

  test('refuses a set of another night', async () => {
    const otherNight = await createOpenNightFixture();
    await otherNight.addTune(otherNight.opener);
    const { visitor, addTune } = await createOpenNightFixture();

    expect((await addTune(visitor, { setId: otherNight.setId })).body.code).toBe('SET_NOT_FOUND');
  });
});

test.each([
  ['entries', [Array(MAX_ENTRIES_PER_NIGHT).fill(null)]],
  ['sets', Array(MAX_SETS_PER_NIGHT).fill([])],
])('refuses a tune in a new set once a night has the most %s', async (_limitName, sets) => {
  const { sessionId, opener, addTune } = await createOpenNightFixture();
  const night = await createNight(database, {
    sessionId,
    openedBy: opener.id,
    date: '2027-01-06',
    sets,
  });

  expect((await addTune(opener, { nightId: night.id })).body.code).toBe('NIGHT_FULL');
});
