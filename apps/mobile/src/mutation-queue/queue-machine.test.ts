import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import * as fastCheck from 'fast-check';
import { z } from 'zod';
import { MemoryStorage } from '../../../../dev/harness/memory-storage.ts';
import { UnreachableError } from '../api/api-client.ts';
import { createQueueActor } from './queue-machine.ts';

const STORAGE_KEY = 'test-queue:owner';
const LONGER_THAN_ANY_BACKOFF_MS = 60_000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const runQueue = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** `handleRequest` gets the clientIds of each request. `requests` records them. */
function startQueue({
  storage = new MemoryStorage(),
  batchSize = 1,
  handleRequest = () => undefined,
  userId = 'owner',
} = {}) {
  const requests = [];
  const definition = {
    name: 'test-queue',
    mutationSchema: z.object({ clientId: z.string(), createdAt: z.string() }),
    resultSchema: z.literal('accepted'),
    batchSize,
    async sendMutations(_apiClient, mutations) {
      requests.push(mutations.map(({ clientId }) => clientId));
      await handleRequest(requests.at(-1));
      return 'accepted';
    },
  };
  const onUnexpectedError = jest.fn();
  const actor = createQueueActor({
    definition,
    userId: 'owner',
    storage,
    onUnexpectedError,
  });
  actor.start();
  actor.send({ type: 'AUTHENTICATED', apiClient: { userId } });
  return {
    actor,
    storage,
    requests,
    onUnexpectedError,
    enqueueIds: (...clientIds) =>
      actor.send({
        type: 'ENQUEUE',
        mutations: clientIds.map((clientId) => ({ clientId, createdAt: new Date().toISOString() })),
      }),
    listMutations: () => actor.getSnapshot().context.items.map(({ mutation }) => mutation),
    listStatuses: () => actor.getSnapshot().context.items.map(({ status }) => status),
  };
}

/** Returns a storage that holds the pending mutation "stored". */
async function createFilledStorage() {
  const { actor, storage, enqueueIds } = startQueue({ userId: null });
  enqueueIds('stored');
  await runQueue();
  actor.stop();
  return storage;
}

describe('createdAt', () => {
  /** Enqueues a mutation, sets the clock back, and returns by how much the next createdAt follows. */
  function measureCreatedAtStepMs({ clockCorrectionMs, hasFirstLeftQueue }) {
    const { actor, enqueueIds, listMutations } = startQueue({ userId: null });
    const startMs = Date.now();
    enqueueIds('first');
    if (hasFirstLeftQueue) actor.send({ type: 'REMOVE', clientIds: ['first'] });
    jest.setSystemTime(startMs - clockCorrectionMs);
    enqueueIds('second');
    return Date.parse(listMutations().at(-1).createdAt) - startMs;
  }

  test('follows a pending mutation when the clock is set back', () => {
    expect(measureCreatedAtStepMs({ clockCorrectionMs: HOUR_MS, hasFirstLeftQueue: false })).toBe(
      1,
    );
  });

  test('follows a mutation that has left the queue after a small clock correction', () => {
    expect(measureCreatedAtStepMs({ clockCorrectionMs: 5000, hasFirstLeftQueue: true })).toBe(1);
  });

  test('returns to the present once the mutations from a wrong clock have left the queue', () => {
    expect(measureCreatedAtStepMs({ clockCorrectionMs: HOUR_MS, hasFirstLeftQueue: true })).toBe(
      -HOUR_MS,
    );
  });

  test('gives a removed mutation its old index on INSERT', () => {
    const { actor, enqueueIds, listMutations } = startQueue({ userId: null });
    enqueueIds('first', 'second', 'third');
    const mutations = listMutations();
    actor.send({ type: 'REMOVE', clientIds: ['second'] });

    actor.send({ type: 'INSERT', mutations: [mutations[1]] });

    expect(listMutations()).toEqual(mutations);
  });
});

describe('delivery', () => {
  test('sends one request at a time', async () => {
    const { enqueueIds, requests } = startQueue({
      handleRequest: () => new Promise(() => undefined),
    });

    enqueueIds('first', 'second');
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    expect(requests).toEqual([['first']]);
  });

  test('sends the oldest mutations first, in batches', async () => {
    const { enqueueIds, requests } = startQueue({ batchSize: 2 });

    enqueueIds('first', 'second', 'third');
    await runQueue();

    expect(requests).toEqual([['first', 'second'], ['third']]);
  });

  test.each([
    new UnreachableError('timeout'),
    new ApiError('RATE_LIMITED', '429'),
    new ApiError('INTERNAL_ERROR', '500'),
  ])('still retries after an hour of %p', async (error) => {
    const handleRequest = jest.fn().mockRejectedValue(error);
    const { enqueueIds, listStatuses } = startQueue({ handleRequest });
    enqueueIds('first');
    await runQueue(HOUR_MS);

    handleRequest.mockResolvedValue(undefined);
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    expect(listStatuses()).toEqual(['acknowledged']);
  });

  test.each([
    [new TypeError('unexpected'), 1],
    [new UnreachableError('timeout'), 0],
    [new ApiError('INTERNAL_ERROR', '500'), 0],
  ])('reports a series of %p to monitoring %i times', async (error, expectedCount) => {
    const { enqueueIds, onUnexpectedError } = startQueue({
      handleRequest: jest.fn().mockRejectedValue(error),
    });

    enqueueIds('first');
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    expect(onUnexpectedError).toHaveBeenCalledTimes(expectedCount);
  });

  test('ends a backoff on RECONNECTED', async () => {
    const { actor, enqueueIds, listStatuses } = startQueue({
      handleRequest: jest.fn().mockRejectedValueOnce(new UnreachableError()),
    });
    enqueueIds('first');
    await runQueue();

    actor.send({ type: 'RECONNECTED' });
    await runQueue();

    expect(listStatuses()).toEqual(['acknowledged']);
  });

  test('fails only the mutation at fault in a rejected batch', async () => {
    const { enqueueIds, listStatuses } = startQueue({
      batchSize: 4,
      handleRequest(clientIds) {
        if (clientIds.includes('invalid')) throw new ApiError('TUNE_NOT_FOUND', '404');
      },
    });

    enqueueIds('first', 'invalid', 'third', 'fourth');
    await runQueue();

    expect(listStatuses()).toEqual(['acknowledged', 'failed', 'acknowledged', 'acknowledged']);
  });

  test('sends a failed mutation again on RETRY', async () => {
    const { actor, enqueueIds, listStatuses } = startQueue({
      handleRequest: jest.fn().mockRejectedValueOnce(new ApiError('NIGHT_FULL', '409')),
    });
    enqueueIds('first');
    await runQueue();

    actor.send({ type: 'RETRY', clientIds: ['first'] });
    await runQueue();

    expect(listStatuses()).toEqual(['acknowledged']);
  });

  test('ends a backoff when the stuck mutation is discarded', async () => {
    const { actor, enqueueIds, requests } = startQueue({
      handleRequest: jest.fn().mockRejectedValueOnce(new UnreachableError()),
    });
    enqueueIds('stuck', 'second');
    await runQueue();

    actor.send({ type: 'REMOVE', clientIds: ['stuck'] });
    await runQueue();

    expect(requests).toEqual([['stuck'], ['second']]);
  });

  test('resets failureCount when the stuck mutation is discarded', async () => {
    const { actor, enqueueIds } = startQueue({
      handleRequest: jest.fn().mockRejectedValue(new ApiError('INTERNAL_ERROR', '500')),
    });
    enqueueIds('stuck');
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    actor.send({ type: 'REMOVE', clientIds: ['stuck'] });

    expect(actor.getSnapshot().context.failureCount).toBe(0);
  });

  test.each([
    ['owner', 'acknowledged'],
    ['anotherUser', 'pending'],
  ])('after a 401 and a sign-in as %s, the mutation is %s', async (userId, expectedStatus) => {
    const { actor, enqueueIds, listStatuses } = startQueue({
      handleRequest: jest.fn().mockRejectedValueOnce(new ApiError('UNAUTHENTICATED', '401')),
    });
    enqueueIds('first');
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    actor.send({ type: 'AUTHENTICATED', apiClient: { userId } });
    await runQueue();

    expect(listStatuses()).toEqual([expectedStatus]);
  });
});

describe('storage', () => {
  test('sends stored mutations before those enqueued during the load', async () => {
    const { enqueueIds, requests } = startQueue({ storage: await createFilledStorage() });

    enqueueIds('new');
    await runQueue();

    expect(requests).toEqual([['stored'], ['new']]);
  });

  test('does not overwrite a queue that it failed to read', async () => {
    const storage = await createFilledStorage();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    const { enqueueIds, requests } = startQueue({ storage });

    enqueueIds('new');
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    expect(requests).toEqual([['new'], ['stored']]);
  });

  test('keeps a copy of a queue that does not parse', async () => {
    const { storage, enqueueIds } = startQueue({
      storage: new MemoryStorage([[STORAGE_KEY, '{"vers']]),
    });

    enqueueIds('new');
    await runQueue();

    expect([...storage.items.values()]).toContain('{"vers');
  });

  test('repeats a failed write', async () => {
    const { storage, enqueueIds } = startQueue({ userId: null });
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    enqueueIds('first');
    await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

    expect(storage.items.get(STORAGE_KEY)).toContain('first');
  });
});

test('delivers every mutation in order through any series of outages and restarts', async () => {
  const stepsArbitrary = fastCheck.array(
    fastCheck.constantFrom('enqueue', 'toggleNetwork', 'restart'),
    { minLength: 10 },
  );

  await fastCheck.assert(
    fastCheck.property(
      stepsArbitrary,
      fastCheck.integer({ min: 1, max: 3 }),
      async (steps, batchSize) => {
        const enqueuedIds = [];
        const deliveredIds = new Set();
        let isOnline = true;
        function handleRequest(clientIds) {
          if (!isOnline) throw new UnreachableError();
          for (const clientId of clientIds) deliveredIds.add(clientId);
        }
        const options = { storage: new MemoryStorage(), batchSize, handleRequest };
        let queue = startQueue(options);

        for (const [index, step] of steps.entries()) {
          if (step === 'enqueue') {
            enqueuedIds.push(`mutation${index}`);
            queue.enqueueIds(`mutation${index}`);
          } else if (step === 'restart') {
            queue.actor.stop();
            queue = startQueue(options);
          } else {
            isOnline = !isOnline;
          }
          await runQueue();
        }
        isOnline = true;
        await runQueue(LONGER_THAN_ANY_BACKOFF_MS);

        expect([...deliveredIds]).toEqual(enqueuedIds);
      },
    ),
    { seed: 6 },
  );
});
