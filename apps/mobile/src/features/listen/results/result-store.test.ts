import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { MemoryStorage } from '../../../../../../dev/harness/memory-storage.ts';
import { ListenResultStore, MAX_RESULT_COUNT } from './result-store.ts';

const FEATURES = { intervals: [2, 2, -4] };

function buildResult(searchScope) {
  return {
    id: randomUUID(),
    startedAt: '2027-01-07T21:47:00.000Z',
    candidates: [],
    searchScope,
    loggedEntry: null,
    shouldOfferName: false,
  };
}

function openStore(storage = new MemoryStorage()) {
  const onStorageError = jest.fn();
  return { store: new ListenResultStore(storage, onStorageError), storage, onStorageError };
}

function createVersion1Storage(result) {
  return new MemoryStorage([
    ['listen-results', JSON.stringify({ version: 1, value: [result] })],
    [`listen-features:${result.id}`, JSON.stringify({ version: 1, value: FEATURES })],
  ]);
}

test('reads a pending result and its features in format version 1', async () => {
  const result = buildResult('library');

  const { store } = openStore(createVersion1Storage(result));

  expect(await store.readFeatures(result.id)).toEqual(FEATURES);
  expect(store.getResults()).toEqual([result]);
});

test('keeps the stored results when one is added before they have loaded', async () => {
  const [storedResult, newResult] = [buildResult('library'), buildResult('catalog')];
  const { store, storage } = openStore(createVersion1Storage(storedResult));

  store.addResult(newResult, FEATURES);

  await waitFor(() =>
    expect(JSON.parse(storage.items.get('listen-results')).value).toEqual([
      newResult,
      storedResult,
    ]),
  );
});

test('does not store the features of a result from the whole catalogue', async () => {
  const { store } = openStore();
  const result = buildResult('catalog');

  store.addResult(result, FEATURES);

  expect(await store.readFeatures(result.id)).toBeNull();
});

test('removes the features once a result is no longer pending', async () => {
  const { store } = openStore();
  const result = buildResult('library');
  store.addResult(result, FEATURES);
  expect(await store.readFeatures(result.id)).toEqual(FEATURES);

  store.updateResult(result.id, { searchScope: 'catalog' });

  expect(await store.readFeatures(result.id)).toBeNull();
});

test('evicts the oldest finished result at the limit, and not an older pending one', () => {
  const { store } = openStore();
  const pendingResult = buildResult('library');
  const finishedResults = Array.from({ length: MAX_RESULT_COUNT + 1 }, () =>
    buildResult('catalog'),
  );

  for (const result of [pendingResult, ...finishedResults]) store.addResult(result, FEATURES);

  expect(store.getResults()).toEqual([...finishedResults.slice(1).reverse(), pendingResult]);
});

test('reports a failed write and still returns the result', async () => {
  const { store, storage, onStorageError } = openStore();
  const error = new Error('Storage is full');
  storage.setItem = () => Promise.reject(error);

  store.addResult(buildResult('catalog'), FEATURES);

  await waitFor(() => expect(onStorageError).toHaveBeenCalledWith(error));
  expect(store.getResults()).toHaveLength(1);
});
