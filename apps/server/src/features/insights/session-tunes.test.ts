import { expect, test } from '@jest/globals';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createPlayedSession, createTuneIds } from '../../../../../test/support/factories/plays.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import {
  REPERTOIRE_MOST_PLAYED_COUNT,
  REPERTOIRE_MOST_RECENT_COUNT,
  SESSION_TUNES_PAGE_SIZE,
} from './session-tunes-repository.ts';

const { database, sendRequest } = await setUpTestServer();
const [kesh, morrison, cooley] = await createTuneIds(database, 3);

async function getPage(sessionId, offset = 0) {
  return (await sendRequest('GET', `/sessions/${sessionId}/tunes?offset=${offset}`)).body;
}

async function getRepertoire(sessionId) {
  return (await sendRequest('GET', `/sessions/${sessionId}/repertoire`)).body.tunes;
}

test('lists a session’s tunes by play count', async () => {
  const sessionId = await createPlayedSession(database, {
    sets: [
      [kesh, cooley],
      [cooley, null],
    ],
  });

  expect(await getPage(sessionId)).toMatchObject({
    tunes: [
      { id: cooley, playCount: 2 },
      { id: kesh, playCount: 1 },
    ],
    nextOffset: null,
  });
});

test('returns each tune once across pages of equal play counts', async () => {
  const tuneIds = await createTuneIds(database, 2 * SESSION_TUNES_PAGE_SIZE);
  const sessionId = await createPlayedSession(database, { sets: [tuneIds] });

  const firstPage = await getPage(sessionId);
  const secondPage = await getPage(sessionId, firstPage.nextOffset);

  expect([...firstPage.tunes, ...secondPage.tunes].map(({ id }) => id).sort()).toEqual(
    tuneIds.sort(),
  );
  expect(secondPage.nextOffset).toBeNull();
});

test.each([-1, 1.5, 2 ** 31])('refuses offset=%d', async (offset) => {
  const sessionId = await createPlayedSession(database, { sets: [] });

  expect(await getPage(sessionId, offset)).toMatchObject({ code: 'INVALID_REQUEST' });
});

test('orders the repertoire by the date last played', async () => {
  const sessionId = await createPlayedSession(database, {
    date: '2026-12-03',
    sets: [[kesh], [kesh]],
  });
  await createNight(database, { sessionId, date: '2026-12-10', sets: [[cooley]] });

  expect(await getRepertoire(sessionId)).toMatchObject([
    { id: cooley, playCount: 1, lastPlayedDate: '2026-12-10' },
    { id: kesh, playCount: 2, lastPlayedDate: '2026-12-03' },
  ]);
});

test('gives each repertoire tune its usual successors, most frequent first', async () => {
  const sets = [...Array(2).fill([kesh, cooley]), ...Array(3).fill([kesh, morrison])];
  const repertoire = await getRepertoire(await createPlayedSession(database, { sets }));

  const { next } = repertoire.find(({ id }) => id === kesh);

  expect(next.map(({ index, playCount }) => [repertoire[index].id, playCount])).toEqual([
    [morrison, 3],
    [cooley, 2],
  ]);
});

test('limits the repertoire to the most played and the most recent tunes', async () => {
  const mostPlayedIds = await createTuneIds(database, REPERTOIRE_MOST_PLAYED_COUNT);
  const mostRecentIds = await createTuneIds(database, REPERTOIRE_MOST_RECENT_COUNT);
  const sessionId = await createPlayedSession(database, {
    date: '2026-12-03',
    sets: [mostPlayedIds, mostPlayedIds, [kesh]],
  });
  await createNight(database, { sessionId, date: '2026-12-10', sets: [mostRecentIds] });

  const repertoire = await getRepertoire(sessionId);

  expect(repertoire.map(({ id }) => id).sort()).toEqual(
    [...mostPlayedIds, ...mostRecentIds].sort(),
  );
});
