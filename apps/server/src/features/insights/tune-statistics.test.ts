import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from '@jest/globals';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createPlayedSession, createTuneIds } from '../../../../../test/support/factories/plays.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { mergeTunes } from '../tunes/merge-tunes.ts';
import { MOST_PLAYED_COUNT_PER_SESSION } from './tune-statistics-repository.ts';

const { database, clock, sendRequest } = await setUpTestServer();
let user, kesh, morrison, cooley;

beforeEach(async () => {
  clock.setNow(new Date('2027-01-07T21:47:00Z'));
  user = await createUser(database, { createdAt: clock.getNow() });
  [kesh, morrison, cooley] = await createTuneIds(database, 3);
});

async function getStatistics(tuneId, caller = user) {
  return (await sendRequest('GET', `/tunes/${tuneId}/statistics`, { user: caller })).body;
}

test('sums the plays at the sessions where the caller is a regular, archived ones included', async () => {
  await createPlayedSession(database, { regular: user, sets: [[kesh], [kesh, cooley]] });
  await createPlayedSession(database, { regular: user, sets: [[kesh]], archived: true });
  await createPlayedSession(database, { sets: [[kesh]] });

  expect(await getStatistics(kesh)).toMatchObject({ playCount: 3 });
});

test('counts the plays of an open night', async () => {
  const sessionId = await createPlayedSession(database, { regular: user, sets: [] });
  await createNight(database, { sessionId, status: 'open', date: '2027-01-07', sets: [[kesh]] });

  expect(await getStatistics(kesh)).toMatchObject({ playCount: 1, last90DaysPlayCount: 1 });
});

test('counts a night 89 days ago in the last 90 days, and not one 90 days ago', async () => {
  const sessionId = await createPlayedSession(database, {
    regular: user,
    date: '2026-10-10',
    sets: [[kesh]],
  });
  await createNight(database, { sessionId, date: '2026-10-09', sets: [[kesh], [kesh]] });

  expect(await getStatistics(kesh)).toMatchObject({ playCount: 3, last90DaysPlayCount: 1 });
});

test('groups plays into the last 12 calendar months, whichever night was logged first', async () => {
  const sessionId = await createPlayedSession(database, {
    regular: user,
    date: '2027-01-01',
    sets: [[kesh], [kesh]],
  });
  for (const date of ['2025-02-01', '2026-02-01', '2026-01-31', '2024-01-01']) {
    await createNight(database, { sessionId, date, sets: [[kesh]] });
  }

  const { months } = await getStatistics(kesh);

  expect(months.map(({ playCount }) => playCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  expect([months[0].month, months[11].month]).toEqual(['2026-02', '2027-01']);
});

test('lists the caller’s sessions first, then the active others, with the last date at each', async () => {
  const ownId = await createPlayedSession(database, {
    regular: user,
    date: '2026-11-05',
    sets: [[kesh]],
  });
  const otherId = await createPlayedSession(database, {
    date: '2026-12-03',
    sets: [[kesh], [kesh]],
  });
  await createPlayedSession(database, { sets: [[kesh]], archived: true });

  expect((await getStatistics(kesh)).sessions).toMatchObject([
    { id: ownId, isRegular: true, playCount: 1, lastPlayedDate: '2026-11-05' },
    { id: otherId, isRegular: false, playCount: 2, lastPlayedDate: '2026-12-03' },
  ]);
});

test('lists the tunes that came directly before or after at least twice', async () => {
  const usualSet = [cooley, kesh, morrison];
  await createPlayedSession(database, {
    regular: user,
    sets: [usualSet, usualSet, usualSet.toReversed()],
  });

  expect(await getStatistics(kesh)).toMatchObject({
    previousTunes: [{ id: cooley, playCount: 2 }],
    nextTunes: [{ id: morrison, playCount: 2 }],
  });
});

test('gives a guest the adjacent tunes at the sessions that play the tune most', async () => {
  await createPlayedSession(database, { regular: user, sets: Array(2).fill([kesh, morrison]) });

  expect(await getStatistics(kesh, null)).toMatchObject({
    playCount: 0,
    nextTunes: [{ id: morrison }],
  });
});

test('adds a merged tune’s plays to the surviving tune, under either id', async () => {
  await createPlayedSession(database, { regular: user, sets: [[kesh], [morrison], [morrison]] });

  await mergeTunes(database, { mergedTuneId: morrison, tuneId: kesh });

  expect(await getStatistics(kesh)).toMatchObject({ playCount: 3 });
  expect(await getStatistics(morrison)).toMatchObject({ playCount: 3 });
});

test('answers TUNE_NOT_FOUND for an unknown tuneId', async () => {
  expect(await getStatistics(randomUUID())).toMatchObject({ code: 'TUNE_NOT_FOUND' });
});

test('GET /me/play-counts sums each tune over the caller’s sessions only', async () => {
  await createPlayedSession(database, { regular: user, sets: [[kesh, morrison, null]] });
  await createPlayedSession(database, { regular: user, sets: [[kesh]] });
  await createPlayedSession(database, { sets: [[kesh, cooley]] });

  const { body } = await sendRequest('GET', '/me/play-counts', { user });

  expect(body.playCountByTuneId).toEqual({ [kesh]: 2, [morrison]: 1 });
});

test('GET /me/play-counts keeps a listed tune that is not among a session’s most played', async () => {
  const popularIds = await createTuneIds(database, MOST_PLAYED_COUNT_PER_SESSION + 1);
  await createPlayedSession(database, { regular: user, sets: [popularIds, popularIds, [kesh]] });
  await addUserTune(database, { userId: user.id, tuneId: kesh });

  const { body } = await sendRequest('GET', '/me/play-counts', { user });

  expect(body.playCountByTuneId[kesh]).toBe(1);
  expect(Object.keys(body.playCountByTuneId)).toHaveLength(MOST_PLAYED_COUNT_PER_SESSION + 1);
});
