/**
 * Each file in version-1/ is a value as a released app stored it. Never edit one: when a format
 * changes, convert the old version on reading, and add a directory for the new one.
 */
import { readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { QueryClient } from '@tanstack/react-query';
import {
  QUERY_CACHE_KEY,
  QUERY_CACHE_VERSION,
} from '@tune-tracker/mobile/api/query-cache-format.ts';
import { CLOCK_OFFSET_FORMAT } from '@tune-tracker/mobile/api/server-clock.ts';
import { CREDENTIALS_FORMAT } from '@tune-tracker/mobile/features/account/account-state.ts';
import { ListenResultStore } from '@tune-tracker/mobile/features/listen/results/result-store.ts';
import { getJoinedNightFormat } from '@tune-tracker/mobile/features/live-log/joined-night-format.ts';
import { LIVE_LOG_QUEUE } from '@tune-tracker/mobile/features/live-log/queue/live-log-queue.ts';
import { SEARCH_SETTINGS_FORMAT } from '@tune-tracker/mobile/features/sessions/places/use-search-area.ts';
import { createChangeQueueDefinition } from '@tune-tracker/mobile/features/user-tunes/change-queue.ts';
import { TUNE_LIST_FORMAT } from '@tune-tracker/mobile/features/user-tunes/tune-list-format.ts';
import { getQueueFormat } from '@tune-tracker/mobile/mutation-queue/queue-storage.ts';
import { PREFERENCES_FORMAT } from '@tune-tracker/mobile/preferences/preferences.ts';
import { parseStoredValue } from '@tune-tracker/mobile/storage/stored-value.ts';
import { MemoryStorage } from '../../dev/harness/memory-storage.ts';
import { waitForCachedText } from '../app/live-log-phone.ts';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';
import { createSession } from '../support/factories/sessions.ts';

const USER_ID = '6f1c2a9e-3b7d-4c58-9a10-2e4f6b8d0c11';
const PENDING_RESULT_ID = '22222222-0000-4000-8000-000000000002';

/** A fixture is named after its storage key, without the id that follows a colon. */
function readFixture(storageKey: string) {
  const [name] = storageKey.split(':');
  const json = readFileSync(require.resolve(`./version-1/${name}.json`), 'utf8');
  return { json, value: JSON.parse(json).value };
}

test.each([
  ['credentials', CREDENTIALS_FORMAT],
  ['preferences', PREFERENCES_FORMAT],
  ['server-clock-offset', CLOCK_OFFSET_FORMAT],
  ['session-search', SEARCH_SETTINGS_FORMAT],
  ['tune-list', TUNE_LIST_FORMAT],
  [
    `tune-list-queue:${USER_ID}`,
    getQueueFormat(createChangeQueueDefinition(new QueryClient()), USER_ID),
  ],
  [`live-log-queue:${USER_ID}`, getQueueFormat(LIVE_LOG_QUEUE, USER_ID)],
  [`joined-night:${USER_ID}`, getJoinedNightFormat(USER_ID)],
])('version 1 of %s opens whole', (storageKey, format) => {
  const { json, value } = readFixture(storageKey);

  expect(format.key).toBe(storageKey);
  expect(parseStoredValue(json, format)).toEqual(value);
});

test('version 1 of the Listen results and their features opens whole', async () => {
  const results = readFixture('listen-results');
  const features = readFixture('listen-features');
  const storage = new MemoryStorage([
    ['listen-results', results.json],
    [`listen-features:${PENDING_RESULT_ID}`, features.json],
  ]);

  const store = new ListenResultStore(storage, jest.fn());

  expect(await store.readFeatures(PENDING_RESULT_ID)).toEqual(features.value);
  expect(store.getResults()).toEqual(results.value);
});

test('credentials of an unknown version are left in storage', async () => {
  const json = JSON.stringify({ version: 999, value: {} });

  const phone = await renderApp(await startServer({ seed: 'none' }), {
    configureAdapters: ({ secureStorage }) => secureStorage.items.set('credentials', json),
  });

  await phone.findByRole('button', { name: 'Sign in' });
  expect(phone.adapters.secureStorage.items.get('credentials')).toBe(json);
});

test.each([
  ['the current version is restored', QUERY_CACHE_VERSION, 'Cached Session'],
  ['another version is discarded', '0', 'You’re offline'],
])('a query cache of %s', async (_outcome, buster, expectedText) => {
  const server = await startServer({ seed: 'none' });
  const { id } = await createSession(server.database, { name: 'Cached Session' });
  const phone = await renderApp(server, { path: `/sessions/${id}` });
  await waitForCachedText(phone, 'Cached Session');
  await phone.setNetworkState('offline');
  const storedItems = phone.getStoredItems();
  const cache = JSON.parse(storedItems.get(QUERY_CACHE_KEY));
  storedItems.set(QUERY_CACHE_KEY, JSON.stringify({ ...cache, buster }));

  await phone.restartApp(`/sessions/${id}`);

  expect(await phone.findByText(expectedText)).toBeOnTheScreen();
  expect(phone.adapters.monitoring.capturedErrors).toEqual([]);
});
