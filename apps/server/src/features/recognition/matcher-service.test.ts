import { afterEach, expect, jest, test } from '@jest/globals';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { waitForBlockedQueries } from '../../../../../test/support/blocked-queries.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import {
  buildExactFeatures,
  UNCATALOGUED_SOURCE,
} from '../../../../../test/support/listen-audio.ts';
import { setUpTestDatabase } from '../../../../../test/support/test-database.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';
import { MatcherService, MAX_PENDING_MATCH_COUNT } from './matcher-service.ts';
import { registerRecognitionRoutes } from './recognition-routes.ts';

const FEATURES = { intervals: [2, 2, 1] };

const { database, databaseUrl } = await setUpTestDatabase();
let matcher;

afterEach(() => matcher.close());

const renameTable = (name, newName) => database.schema.alterTable(name).renameTo(newName).execute();

test('refuses a match past the pending limit before any accepted one finishes', async () => {
  matcher = new MatcherService(databaseUrl);

  const matches = Array.from({ length: MAX_PENDING_MATCH_COUNT + 1 }, () =>
    matcher.matchFeatures(FEATURES),
  );

  await expect(Promise.race(matches)).rejects.toMatchObject({
    code: 'OVERLOADED',
    statusCode: 503,
  });
  await expect(Promise.all(matches.slice(0, -1))).resolves.toHaveLength(MAX_PENDING_MATCH_COUNT);
});

test('answers 503 while the catalogue cannot be read, and recovers afterwards', async () => {
  await renameTable('settings', 'renamed_settings');
  matcher = new MatcherService(databaseUrl);
  await expect(matcher.matchFeatures(FEATURES)).rejects.toMatchObject({ statusCode: 503 });

  await renameTable('renamed_settings', 'settings');

  expect(await waitUntil(() => matcher.matchFeatures(FEATURES).catch(() => null))).toEqual([]);
});

test("matches a tune that was added between its first build and the server's start", async () => {
  matcher = new MatcherService(databaseUrl);
  await matcher.matchFeatures(FEATURES);
  const { abc, key } = UNCATALOGUED_SOURCE;
  const tune = await createTune(database, { settings: [{ abc, key }] });

  const notifications = { onNotification: jest.fn(), onReconnect: jest.fn() };
  registerRecognitionRoutes(Fastify(), { matcher, notifications });

  const features = buildExactFeatures(UNCATALOGUED_SOURCE);
  const candidate = await waitUntil(async () => (await matcher.matchFeatures(features))[0]);
  expect(candidate.tuneId).toBe(tune.id);
});

test('closing lets a worker that is still starting run its first build', async () => {
  await database.transaction().execute(async (transaction) => {
    await sql`lock table settings`.execute(transaction);
    matcher = new MatcherService(databaseUrl);

    void matcher.close();

    await expect(waitForBlockedQueries(database, 1)).resolves.toBeUndefined();
  });
});
