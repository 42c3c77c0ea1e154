import { expect, test } from '@jest/globals';
import { QUERY_CACHE_MAX_LENGTH, serializeQueryCache } from './query-cache-format.ts';

const LARGE_DATA = 'x'.repeat(QUERY_CACHE_MAX_LENGTH * 0.6);

function buildQuery(name, state, meta) {
  return {
    queryKey: [name],
    queryHash: name,
    state: { status: 'success', data: LARGE_DATA, ...state },
    meta,
  };
}

function listStoredQueries(queries) {
  const json = serializeQueryCache({
    buster: '1',
    timestamp: 0,
    clientState: { mutations: [], queries },
  });
  return JSON.parse(json).clientState.queries;
}

test('a full cache keeps the more recent query', () => {
  const stored = listStoredQueries([
    buildQuery('old', { dataUpdatedAt: 1 }),
    buildQuery('new', { dataUpdatedAt: 2 }),
  ]);

  expect(stored.map(({ queryHash }) => queryHash)).toEqual(['new']);
});

test('a full cache keeps an essential query before a more recent one', () => {
  const stored = listStoredQueries([
    buildQuery('new', { dataUpdatedAt: 2 }),
    buildQuery('essential', { dataUpdatedAt: 1 }, { persistence: 'essential' }),
  ]);

  expect(stored.map(({ queryHash }) => queryHash)).toEqual(['essential']);
});

test('a query whose refetch failed is stored with its data and no error', () => {
  const [stored] = listStoredQueries([
    buildQuery('failed', { status: 'error', error: new Error('Offline'), data: 'cached' }),
  ]);

  expect(stored.state).toMatchObject({ status: 'success', error: null, data: 'cached' });
});
