import { beforeEach, describe, expect, test } from '@jest/globals';
import { downloadLibraryTunesEndpoint } from '@tune-tracker/core/api/tune-library.ts';
import { matchTune } from '@tune-tracker/core/recognition/matcher.ts';
import { runSteps } from '@tune-tracker/core/recognition/steps.ts';
import { createApiClient } from '@tune-tracker/mobile/api/api-client.ts';
import { MATCHER_SETTING_COUNT } from '@tune-tracker/mobile/features/tune-library/library-reader.ts';
import { LIBRARY_FILE_NAME } from '@tune-tracker/mobile/features/tune-library/library-schema.ts';
import { TuneLibrary } from '@tune-tracker/mobile/features/tune-library/tune-library.ts';
import { POPULAR_TUNE_COUNT } from '@tune-tracker/server/features/tune-library/manifests.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { FakeSqlite } from '../app/fakes/fake-sqlite.ts';
import { createTune } from '../support/factories/tunes.ts';
import { addGeneratedUserTunes, addUserTune } from '../support/factories/user-tunes.ts';
import { createUser } from '../support/factories/users.ts';
import { extractFeatures, synthesizeTuneAudio } from '../support/synthesize-audio.ts';
import { setUpTestServer } from '../support/test-server.ts';

const { server, database, sendRequest } = await setUpTestServer({ seed: 'catalog' });
const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });

// Generated tunes fill the popular part, so that a tune with popularity 0 is outside it.
await addGeneratedUserTunes(database, {
  userId: (await createUser(database)).id,
  tuneCount: POPULAR_TUNE_COUNT,
});
await database.updateTable('tunes').set({ popularity: 1 }).where('popularity', '=', 0).execute();
const { body: popularTune } = await sendRequest('GET', `/tunes/${getDemoTuneId('The Kesh')}`);

let sqlite, library, user, rareTune;
beforeEach(async () => {
  sqlite = new FakeSqlite();
  library = new TuneLibrary(sqlite);
  user = await createUser(database);
  rareTune = await createTune(database, { name: 'The Rare Reel' });
});

/** Returns the ids of the downloaded tunes. The connection is lost after `maxRequestCount`. */
async function refreshLibrary(
  account,
  { maxRequestCount = Infinity, signal = new AbortController().signal } = {},
) {
  const client = createApiClient({
    apiUrl,
    userId: account?.id ?? null,
    authToken: account?.authToken ?? null,
  });
  const downloadedIds = [];
  let requestCount = 0;

  async function sendCountedRequest(endpoint, input) {
    if (++requestCount > maxRequestCount) throw new Error('Connection lost');
    const response = await client.sendRequest(endpoint, input);
    if (endpoint === downloadLibraryTunesEndpoint) {
      downloadedIds.push(...response.tunes.map(({ id }) => id));
    }
    return response;
  }

  const apiClient = { ...client, sendRequest: sendCountedRequest };
  await library.refreshTunes({ apiClient, now: new Date(), signal });
  return downloadedIds;
}

function addToList(tune) {
  return addUserTune(database, { userId: user.id, tuneId: tune.id });
}

describe('refreshing', () => {
  test('gives a guest the popular tunes', async () => {
    await refreshLibrary(null);

    expect(await library.readStatus()).toMatchObject({ tuneCount: POPULAR_TUNE_COUNT });
  });

  test('saves a listed tune with all of its settings', async () => {
    await addToList(popularTune);

    await refreshLibrary(user);

    expect(await library.findTune(popularTune.id)).toEqual(popularTune);
  });

  test('downloads nothing when nothing changed', async () => {
    await refreshLibrary(user);

    expect(await refreshLibrary(user)).toEqual([]);
  });

  test('downloads only the tune that was added to the list', async () => {
    await refreshLibrary(user);
    await addToList(rareTune);

    expect(await refreshLibrary(user)).toEqual([rareTune.id]);
  });

  test('replaces a tune that changed in the catalogue', async () => {
    await addToList(rareTune);
    await refreshLibrary(user);
    const { archiveTuneId, settings } = rareTune;
    await createTune(database, { archiveTuneId, settings, name: 'The Renamed Reel' });

    await refreshLibrary(user);

    expect(await library.findTune(rareTune.id)).toEqual({ ...rareTune, name: 'The Renamed Reel' });
  });

  test('deletes a tune that left the list', async () => {
    await addToList(rareTune);
    await refreshLibrary(user);
    await database.deleteFrom('userTunes').where('userId', '=', user.id).execute();

    await refreshLibrary(user);

    expect(await library.findSetting(rareTune.id, null)).toBeNull();
  });

  test('shows nothing of an interrupted download', async () => {
    await expect(refreshLibrary(null, { maxRequestCount: 3 })).rejects.toThrow('Connection lost');

    expect(await library.listPopularTunes(1)).toEqual([]);
  });

  test('resumes an interrupted download', async () => {
    await expect(refreshLibrary(null, { maxRequestCount: 3 })).rejects.toThrow('Connection lost');

    const downloadedIds = await refreshLibrary(null);

    expect(downloadedIds.length).toBeLessThan(POPULAR_TUNE_COUNT);
    expect(await library.readStatus()).toMatchObject({ tuneCount: POPULAR_TUNE_COUNT });
  });

  test('writes nothing once aborted', async () => {
    await expect(refreshLibrary(user, { signal: AbortSignal.abort() })).rejects.toThrow(
      'cancelled',
    );

    expect(await library.readStatus()).toBeNull();
  });

  test('refills a file that has another format version', async () => {
    await refreshLibrary(null);
    await (await sqlite.openDatabase(LIBRARY_FILE_NAME)).executeScript('pragma user_version = 99');
    library = new TuneLibrary(sqlite);

    expect(await refreshLibrary(null)).toHaveLength(POPULAR_TUNE_COUNT);
  });
});

describe('signing out while offline', () => {
  beforeEach(async () => {
    await addToList(rareTune);
    await addToList(popularTune);
    await refreshLibrary(user);
    await refreshLibrary(null, { maxRequestCount: 0 }).catch(() => undefined);
  });

  test("deletes the user's tunes", async () => {
    expect(await library.findTune(rareTune.id)).toBeNull();
  });

  test('keeps only the first two settings of a popular tune', async () => {
    const { settings } = await library.findTune(popularTune.id);

    expect(settings).toEqual(popularTune.settings.slice(0, 2));
  });

  test('is undone by signing in again', async () => {
    expect(new Set(await refreshLibrary(user))).toEqual(new Set([rareTune.id, popularTune.id]));
  });
});

describe('reading', () => {
  test('finds the requested setting of a tune', async () => {
    await addToList(popularTune);
    await refreshLibrary(user);
    const setting = popularTune.settings[3];

    expect(await library.findSetting(popularTune.id, setting.id)).toEqual(setting);
  });

  test('searches a tune that was saved after the index was built', async () => {
    await refreshLibrary(user);
    await library.loadSearchIndex();
    await addToList(rareTune);
    await refreshLibrary(user);

    const matches = (await library.loadSearchIndex()).searchTunes('rare reel');

    expect(matches[0].tune.id).toBe(rareTune.id);
  });

  test('identifies a saved tune from audio', async () => {
    await refreshLibrary(null);
    const features = extractFeatures(synthesizeTuneAudio(popularTune.settings[0]));

    const matches = runSteps(matchTune(await library.loadTuneIndex(), features));

    const [candidate] = await library.listTuneCandidates(matches);
    expect(candidate.tune.name).toBe('The Kesh');
  });
});

describe('with more saved settings than the matcher takes', () => {
  beforeEach(async () => {
    await addGeneratedUserTunes(database, { userId: user.id, tuneCount: 500, settingCount: 10 });
    await refreshLibrary(user);
  });

  test('indexes MATCHER_SETTING_COUNT settings', async () => {
    expect((await library.loadTuneIndex()).melodies).toHaveLength(MATCHER_SETTING_COUNT);
  });

  test('indexes every listed tune', async () => {
    const { body } = await sendRequest('GET', '/me/tunes', { user });

    const { melodies } = await library.loadTuneIndex();

    const indexedIds = new Set(melodies.map(({ tuneId }) => tuneId));
    expect(body.tunes.filter(({ id }) => !indexedIds.has(id))).toEqual([]);
  });
});
