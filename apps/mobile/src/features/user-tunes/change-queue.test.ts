import { afterEach, expect, test } from '@jest/globals';
import { QueryClient } from '@tanstack/react-query';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import { buildQueryOptions } from '../../api/queries.ts';
import { createChangeQueueDefinition } from './change-queue.ts';

const TUNE = { id: '00000000-0000-4000-8000-000000000001', status: 'known' };
const CHANGE = {
  type: 'setStatus',
  clientId: '00000000-0000-4000-8000-000000000002',
  createdAt: '2027-01-07T21:00:00.000Z',
  tuneId: TUNE.id,
  status: 'known',
  source: 'manual',
};

const queryClient = new QueryClient();
const { sendMutations } = createChangeQueueDefinition(queryClient);
afterEach(() => queryClient.clear());

/** Answers each list request with the next of `listResponses`. */
function createClient(listResponses, unlistedTuneIds = []) {
  const outcome = { tunes: [TUNE], unlistedTuneIds, rejections: [] };
  const apiClient = {
    userId: 'user',
    sendRequest: async (endpoint) =>
      endpoint === listUserTunesEndpoint ? listResponses.shift() : outcome,
  };
  return { apiClient, listQuery: buildQueryOptions(apiClient, listUserTunesEndpoint, {}) };
}

test("replaces a merged tune in the cached list with the server's outcome", async () => {
  const { apiClient, listQuery } = createClient([{ tunes: [{ id: 'merged' }] }], ['merged']);
  await queryClient.prefetchQuery(listQuery);

  await sendMutations(apiClient, [CHANGE]);

  expect(queryClient.getQueryData(listQuery.queryKey)).toEqual({ tunes: [TUNE] });
});

test('ignores a list response that was read before the change', async () => {
  const staleResponse = Promise.withResolvers();
  const { apiClient, listQuery } = createClient([
    { tunes: [] },
    staleResponse.promise,
    { tunes: [TUNE] },
  ]);
  await queryClient.prefetchQuery(listQuery);
  const staleFetch = queryClient.prefetchQuery(listQuery);

  await sendMutations(apiClient, [CHANGE]);
  staleResponse.resolve({ tunes: [] });
  await staleFetch;

  expect(queryClient.getQueryData(listQuery.queryKey)).toEqual({ tunes: [TUNE] });
});

test('caches nothing for a user who has signed out', async () => {
  const { apiClient, listQuery } = createClient([{ tunes: [TUNE] }]);

  await sendMutations(apiClient, [CHANGE]);

  expect(queryClient.getQueryData(listQuery.queryKey)).toBeUndefined();
});
