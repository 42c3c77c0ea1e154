import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from '@jest/globals';
import { MAX_COVERAGE_SESSION_COUNT } from '@tune-tracker/core/api/insights.ts';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import {
  createPlayedSession,
  createTuneIds,
  repeatTune,
} from '../../../../../test/support/factories/plays.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';

const { database, clock, sendRequest } = await setUpTestServer();
let user, sessionId, knownId, learningId, unlistedId;

// 5 known + 3 learning + 2 unlisted = 10 plays. The unknown tune is not a play.
beforeEach(async () => {
  clock.setNow(new Date('2027-01-07T21:47:00Z'));
  user = await createUser(database, { createdAt: clock.getNow() });
  [knownId, learningId, unlistedId] = await createTuneIds(database, 3);
  await addUserTune(database, { userId: user.id, tuneId: knownId, status: 'known' });
  await addUserTune(database, { userId: user.id, tuneId: learningId, status: 'learning' });
  const sets = [
    ...repeatTune(knownId, 5),
    ...repeatTune(learningId, 3),
    ...repeatTune(unlistedId, 2),
    [null],
  ];
  sessionId = await createPlayedSession(database, { regular: user, sets });
});

async function listCoverage(sessionIds, caller = user) {
  return (await sendRequest('GET', `/coverage?sessionIds=${sessionIds.join()}`, { user: caller }))
    .body.sessions;
}

async function getLearnNext(query = '') {
  return (await sendRequest('GET', `/me/learn-next${query}`, { user })).body;
}

test('counts the plays of Known tunes among all plays', async () => {
  expect(await listCoverage([sessionId])).toEqual([
    { sessionId, tuneCount: 3, playCount: 10, knownPlayCount: 5 },
  ]);
});

test('counts a night one day inside the last 12 months, and not one exactly 12 months ago', async () => {
  await createNight(database, { sessionId, date: '2026-01-08', sets: [[knownId]] });
  await createNight(database, { sessionId, date: '2026-01-07', sets: repeatTune(knownId, 2) });

  expect(await listCoverage([sessionId])).toMatchObject([{ playCount: 11, knownPlayCount: 6 }]);
});

test('does not count another user’s Known list', async () => {
  const otherUser = await createUser(database, { createdAt: clock.getNow() });

  expect(await listCoverage([sessionId], otherUser)).toMatchObject([{ knownPlayCount: 0 }]);
});

test('gives a guest the totals with nothing known', async () => {
  expect(await listCoverage([sessionId], null)).toMatchObject([
    { playCount: 10, knownPlayCount: 0 },
  ]);
});

test('gives zeros for a session without plays, and omits an unknown sessionId', async () => {
  const emptyId = await createPlayedSession(database, { sets: [] });

  expect(await listCoverage([emptyId, randomUUID()])).toEqual([
    { sessionId: emptyId, tuneCount: 0, playCount: 0, knownPlayCount: 0 },
  ]);
});

test.each([
  ['a malformed id', 'session-1'],
  [
    'too many ids',
    Array.from({ length: MAX_COVERAGE_SESSION_COUNT + 1 }, () => randomUUID()).join(),
  ],
])('refuses %s in sessionIds', async (_description, sessionIds) => {
  const { body } = await sendRequest('GET', `/coverage?sessionIds=${sessionIds}`);

  expect(body.code).toBe('INVALID_REQUEST');
});

test('suggests one session’s tunes that are not Known, most played first', async () => {
  await createPlayedSession(database, { regular: user, sets: repeatTune(unlistedId, 4) });

  expect(await getLearnNext(`?sessionId=${sessionId}`)).toMatchObject({
    playCount: 10,
    knownPlayCount: 5,
    tunes: [
      { id: learningId, playCount: 3 },
      { id: unlistedId, playCount: 2 },
    ],
  });
});

test('sums suggestions over the caller’s sessions that are not archived', async () => {
  await createPlayedSession(database, { regular: user, sets: repeatTune(unlistedId, 4) });
  await createPlayedSession(database, { regular: user, sets: [[learningId]], archived: true });
  await createPlayedSession(database, { sets: [[learningId]] });

  expect(await getLearnNext()).toMatchObject({
    playCount: 14,
    knownPlayCount: 5,
    tunes: [
      { id: unlistedId, playCount: 6 },
      { id: learningId, playCount: 3 },
    ],
  });
});

test('does not suggest a tune last played more than 12 months ago', async () => {
  const dormantId = await createPlayedSession(database, {
    date: '2025-06-05',
    sets: [[unlistedId]],
  });

  expect(await getLearnNext(`?sessionId=${dormantId}`)).toEqual({
    playCount: 0,
    knownPlayCount: 0,
    tunes: [],
  });
});
