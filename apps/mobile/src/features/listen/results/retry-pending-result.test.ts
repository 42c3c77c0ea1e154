import { expect, test } from '@jest/globals';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { retryPendingResult } from './retry-pending-result.ts';

function retryWithError(errorCode, features = { intervals: [2] }) {
  const apiClient = { sendRequest: () => Promise.reject(new ApiError(errorCode, 'Refused')) };
  return retryPendingResult(apiClient, { readFeatures: async () => features }, 'result-id');
}

test.each(['OVERLOADED', 'RATE_LIMITED'])(
  'rejects on %s, so that it is tried again',
  async (code) => {
    await expect(retryWithError(code)).rejects.toMatchObject({ code });
  },
);

test('gives No match when the server refuses the features', async () => {
  expect(await retryWithError('INVALID_REQUEST')).toEqual([]);
});

test('gives No match when the features were lost', async () => {
  expect(await retryWithError('OVERLOADED', null)).toEqual([]);
});
