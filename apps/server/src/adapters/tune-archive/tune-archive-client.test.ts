import { afterEach, describe, expect, test } from '@jest/globals';
import { sql } from 'kysely';
import {
  COLLECTOR_MEMBER_ID,
  DELETED_MEMBER_ID,
  EMPTY_MEMBER_ID,
} from '../../../../../dev/server/fakes/archive/archive-content.ts';
import { addArchiveTune, createArchiveId } from '../../../../../test/support/factories/tunes.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { createTuneArchiveClient } from './tune-archive-client.ts';

const INTERACTIVE = { priority: 'interactive' };

const { archive, database } = await setUpTestServer();

function createClient(intervalMs) {
  const config = {
    ARCHIVE_URL: archive.url,
    ARCHIVE_REQUEST_INTERVAL_MS: intervalMs,
    OPERATOR_CONTACT: 'operator@example.com',
  };
  return createTuneArchiveClient(config, database);
}
const client = createClient(0);

afterEach(async () => {
  archive.clearFault();
  archive.requests.length = 0;
  await sql`update archive_rate_limit set next_request_at = now()`.execute(database);
});

function fetchNewTune(overrides) {
  return client.fetchTune(addArchiveTune(archive, overrides).archiveTuneId, INTERACTIVE);
}

describe('tunes', () => {
  test('restores line breaks without damaging decorations or quoted text', async () => {
    const abc = '!trill! f2 "Hup!"ed|\n!fermata!D4|\nK:Gmajor\nGABc|';

    const tune = await fetchNewTune({ settings: [{ abc }] });

    expect(tune.settings[0].abc).toBe(abc);
  });

  test.each([
    ['slip jig', 'slip jig', '9/8'],
    ['three-two', 'other', '3/2'],
  ])('reads the type %j as %j in %s', async (archiveType, type, meter) => {
    expect(await fetchNewTune({ type: archiveType })).toMatchObject({ type, meter });
  });

  test('omits a setting with an unknown key', async () => {
    const tune = await fetchNewTune({ settings: [{ key: 'Hmajor' }, { key: 'Gmajor' }] });

    expect(tune.settings).toMatchObject([{ key: 'Gmajor' }]);
  });

  test('follows the redirect of a merged tune', async () => {
    const { archiveTuneId } = addArchiveTune(archive);
    const mergedId = createArchiveId();
    archive.redirects.set(mergedId, archiveTuneId);

    expect(await client.fetchTune(mergedId, INTERACTIVE)).toMatchObject({ archiveTuneId });
  });

  test('stops following a redirect loop', async () => {
    const archiveTuneId = createArchiveId();
    archive.redirects.set(archiveTuneId, archiveTuneId);

    await expect(client.fetchTune(archiveTuneId, INTERACTIVE)).rejects.toThrow(
      'Too many redirects',
    );
  });

  test.each([404, 410, 451])('returns null for status %i', async (statusCode) => {
    archive.setFault({ statusCode });

    expect(await fetchNewTune()).toBeNull();
  });

  test('lists a tune once when several of its aliases match a search', async () => {
    addArchiveTune(archive, { aliases: ['First Puffin', 'Second Puffin'] });

    const results = await client.searchTunes('puffin', INTERACTIVE);

    expect(results).toMatchObject([{ matchedAlias: 'First Puffin' }]);
  });
});

describe('tunebooks', () => {
  test('reads pages of 50, with counts that arrive as strings', async () => {
    const page = await client.fetchTunebookPage(COLLECTOR_MEMBER_ID, 2, INTERACTIVE);

    expect(page).toMatchObject({ pageCount: 43, tuneCount: 2140 });
  });

  test('reads an empty tunebook that has no tunes field', async () => {
    const page = await client.fetchTunebookPage(EMPTY_MEMBER_ID, 1, INTERACTIVE);

    expect(page).toMatchObject({ tuneCount: 0, tunes: [] });
  });

  test.each([1, DELETED_MEMBER_ID])('throws TUNEBOOK_NOT_FOUND for member %i', async (memberId) => {
    await expect(client.fetchTunebookPage(memberId, 1, INTERACTIVE)).rejects.toMatchObject({
      code: 'TUNEBOOK_NOT_FOUND',
    });
  });
});

describe('requests', () => {
  test.each([
    ['HTML in place of JSON', { statusCode: 200 }, /expected JSON/],
    ['status 403', { statusCode: 403 }, /status=403/],
    ['status 429', { statusCode: 429 }, /status=429/],
    ['status 502', { statusCode: 502 }, /status=502/],
    ['a dropped connection', 'connectionReset', /errorCode=(ECONNRESET|UND_ERR_SOCKET)/],
    ['a timeout', 'timeout', /errorCode=TimeoutError/],
  ])('reports %s as ARCHIVE_UNAVAILABLE', async (_description, fault, expectedMessage) => {
    archive.setFault(fault);

    await expect(fetchNewTune()).rejects.toMatchObject({
      code: 'ARCHIVE_UNAVAILABLE',
      message: expect.stringMatching(expectedMessage),
    });
  });

  test("names the app and the operator's contact", async () => {
    await fetchNewTune();

    expect(archive.requests[0].userAgent).toBe('IrishTuneTracker (operator@example.com)');
  });

  test('sends nothing from any client during the pause that a 429 asks for', async () => {
    archive.setFault({ statusCode: 429, retryAfterSeconds: 120 });

    await Promise.allSettled([client.fetchTune(1, INTERACTIVE)]);
    await Promise.allSettled([createClient(0).fetchTune(2, INTERACTIVE)]);

    expect(archive.requests).toHaveLength(1);
  });

  test('shares one request rate between clients', async () => {
    const clients = [createClient(60_000), createClient(60_000), createClient(60_000)];

    await Promise.allSettled(clients.map((slowClient) => slowClient.fetchTune(1, INTERACTIVE)));

    expect(archive.requests).toHaveLength(1);
  });

  test('sends an interactive request before waiting background requests', async () => {
    const slowClient = createClient(500);
    const backgroundRequests = [1, 2, 3, 4, 5].map((id) =>
      slowClient.fetchTune(id, { priority: 'background' }),
    );
    await Promise.race(backgroundRequests);

    await slowClient.fetchTune(6, INTERACTIVE);
    const sentCount = archive.requests.length;
    await Promise.all(backgroundRequests);

    expect(sentCount).toBeLessThan(backgroundRequests.length);
  });
});
