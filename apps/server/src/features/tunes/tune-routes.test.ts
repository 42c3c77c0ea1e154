import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from '@jest/globals';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { addRegular, createSession } from '../../../../../test/support/factories/sessions.ts';
import {
  addArchiveTune,
  createArchiveId,
  createTune,
} from '../../../../../test/support/factories/tunes.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { mergeTunes } from './merge-tunes.ts';

const { archive, database, sendRequest } = await setUpTestServer({ seed: 'catalog' });

afterEach(() => archive.clearFault());

async function searchTunes(query, user) {
  const { body } = await sendRequest('GET', `/tunes?${new URLSearchParams({ query })}`, { user });
  return body;
}

describe('GET /tunes', () => {
  test.each([
    ['Cooley’s', "Cooley's"],
    ['si bheag', 'Sí Bheag, Sí Mhór'],
    ['kesh jig', 'The Kesh'],
  ])('%j finds %j', async (query, name) => {
    expect(await searchTunes(query)).toMatchObject({ tunes: [{ name }], hasGoodMatch: true });
  });

  test.each(['%', '_', ''])('%j is not a wildcard', async (query) => {
    expect((await searchTunes(query)).tunes).toEqual([]);
  });

  test('does not count a mistyped name as a good match', async () => {
    expect(await searchTunes("colley's")).toMatchObject({
      tunes: [{ name: "Cooley's" }],
      hasGoodMatch: false,
    });
  });

  test('names the alias that matched', async () => {
    const { tunes } = await searchTunes('kincora');

    expect(tunes).toMatchObject([{ name: 'The Kesh', matchedAlias: 'The Kincora' }]);
  });

  test.each(['a\0b', 'a'.repeat(101)])('refuses the query %j', async (query) => {
    expect((await searchTunes(query)).code).toBe('INVALID_REQUEST');
  });

  test('never calls the archive', async () => {
    const requestCount = archive.requests.length;

    await searchTunes('lighthouse');

    expect(archive.requests).toHaveLength(requestCount);
  });

  test("ranks the user's own tune first", async () => {
    const user = await createUser(database);
    const exactTune = await createTune(database, { name: 'Otter' });
    const ownTune = await createTune(database, { name: 'Otter in the Weir' });
    await addUserTune(database, { userId: user.id, tuneId: ownTune.id });

    const { tunes } = await searchTunes('otter', user);

    expect(tunes).toMatchObject([{ id: ownTune.id }, { id: exactTune.id }]);
  });

  test("finds the user's own tune among more matches than are returned", async () => {
    const user = await createUser(database);
    const ownTune = await createTune(database, { name: 'The Least Popular Tune of All' });
    await addUserTune(database, { userId: user.id, tuneId: ownTune.id });

    const { tunes } = await searchTunes('t', user);

    expect(tunes[0].id).toBe(ownTune.id);
  });

  test("ranks a tune played at the user's session above a more popular one", async () => {
    const user = await createUser(database);
    const popularTune = await createTune(database, { name: 'Curlew Hill', popularity: 500 });
    const playedTune = await createTune(database, { name: 'Curlew Strand' });
    const session = await createSession(database);
    await addRegular(database, { sessionId: session.id, userId: user.id });
    await createNight(database, { sessionId: session.id, sets: [[playedTune.id]] });

    const { tunes } = await searchTunes('curlew', user);

    expect(tunes).toMatchObject([{ id: playedTune.id }, { id: popularTune.id }]);
  });

  test('stops finding a tune once it is merged', async () => {
    const mergedTune = await createTune(database, { name: 'Duplicate Entry' });
    const tune = await createTune(database);
    await searchTunes('duplicate');

    await mergeTunes(database, { mergedTuneId: mergedTune.id, tuneId: tune.id });

    expect((await searchTunes('duplicate')).tunes).toEqual([]);
  });
});

describe('GET /tunes/:tuneId', () => {
  test("returns the settings in order, and the first one's key", async () => {
    const settings = [{ key: 'Edorian' }, { key: 'Adorian' }];
    const tune = await createTune(database, { settings });

    const { body } = await sendRequest('GET', `/tunes/${tune.id}`);

    expect(body).toMatchObject({ key: 'Edorian', settings });
  });

  test('answers a merged id with the tune that replaced it', async () => {
    const mergedTune = await createTune(database);
    const tune = await createTune(database);
    await mergeTunes(database, { mergedTuneId: mergedTune.id, tuneId: tune.id });

    const { body } = await sendRequest('GET', `/tunes/${mergedTune.id}`);

    expect(body.id).toBe(tune.id);
  });

  test('answers an unknown id with TUNE_NOT_FOUND', async () => {
    const { body } = await sendRequest('GET', `/tunes/${randomUUID()}`);

    expect(body.code).toBe('TUNE_NOT_FOUND');
  });
});

describe('archive fallback', () => {
  test('finds an archive tune whose name was typed with a curly apostrophe', async () => {
    const { body } = await sendRequest('GET', encodeURI('/archive-tunes?query=keeper’s cat'));

    expect(body.tunes).toMatchObject([{ name: "The Lighthouse Keeper's Cat", type: 'jig' }]);
  });

  test('answers ARCHIVE_UNAVAILABLE while the archive is down', async () => {
    archive.setFault('connectionReset');

    const response = await sendRequest('GET', '/archive-tunes?query=keeper');

    expect(response).toMatchObject({ statusCode: 503, body: { code: 'ARCHIVE_UNAVAILABLE' } });
  });

  test('adds an opened tune to the catalogue', async () => {
    const { archiveTuneId } = addArchiveTune(archive, { name: 'The Newcomer' });

    const { body } = await sendRequest('PUT', `/archive-tunes/${archiveTuneId}`);

    expect((await searchTunes('newcomer')).tunes).toMatchObject([{ id: body.id, key: 'Dmajor' }]);
  });

  test('opens a cached tune while the archive is down', async () => {
    const tune = await createTune(database);
    archive.setFault({ statusCode: 503 });

    const { body } = await sendRequest('PUT', `/archive-tunes/${tune.archiveTuneId}`);

    expect(body).toEqual(tune);
  });

  test('answers TUNE_NOT_FOUND for a tune that the archive lacks', async () => {
    const { body } = await sendRequest('PUT', `/archive-tunes/${createArchiveId()}`);

    expect(body.code).toBe('TUNE_NOT_FOUND');
  });

  test('merges a stored tune whose settings all appear in the opened one', async () => {
    const storedTune = await createTune(database);
    const { archiveTuneId } = addArchiveTune(archive, { settings: [{}, ...storedTune.settings] });

    await sendRequest('PUT', `/archive-tunes/${archiveTuneId}`);

    const { body } = await sendRequest('GET', `/tunes/${storedTune.id}`);
    expect(body.archiveTuneId).toBe(archiveTuneId);
  });

  test('keeps a stored tune that lost only one of its settings to the opened one', async () => {
    const storedTune = await createTune(database, { settings: [{}, { key: 'Gmajor' }] });
    const { archiveTuneId } = addArchiveTune(archive, { settings: [storedTune.settings[0]] });

    await sendRequest('PUT', `/archive-tunes/${archiveTuneId}`);

    const { body } = await sendRequest('GET', `/tunes/${storedTune.id}`);
    expect(body).toMatchObject({ id: storedTune.id, key: 'Gmajor' });
  });
});
