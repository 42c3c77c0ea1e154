import { and, assign, createActor, fromPromise, not, setup, stateIn } from 'xstate';
import type { ApiClient } from '../api/api-client.ts';
import type { QueuedMutation } from './queue-definition.ts';
import {
  acknowledgeBatch,
  appendMutations,
  createQueueState,
  insertMutations,
  isAuthTokenRejection,
  isBatchRemoved,
  isPermanentRejection,
  isUnexpectedError,
  rejectBatch,
  removeItems,
  restoreItems,
  retryItems,
  selectBatch,
  sendBatch,
  type QueueState,
} from './queue-state.ts';
import { loadQueueItems, saveQueueItems, type QueueOptions } from './queue-storage.ts';
import { getRetryDelayMs } from './retry-delay.ts';

const STORAGE_RETRY_DELAY_MS = 5000;

type QueueEvent<Mutation> =
  | { type: 'ENQUEUE'; mutations: Mutation[] }
  | { type: 'INSERT'; mutations: Mutation[] }
  | { type: 'RETRY'; clientIds: string[] }
  | { type: 'REMOVE'; clientIds: string[] }
  | { type: 'AUTHENTICATED'; apiClient: ApiClient }
  | { type: 'RECONNECTED' };

export interface QueueSnapshot<Mutation, Result> {
  context: QueueState<Mutation, Result>;
  hasTag: (tag: 'loaded') => boolean;
}

export interface QueueActor<Mutation, Result> {
  start(): void;
  stop(): void;
  send(event: QueueEvent<Mutation>): void;
  getSnapshot(): QueueSnapshot<Mutation, Result>;
  subscribe(onChange: () => void): { unsubscribe: () => void };
}

function createQueueMachine<Mutation extends QueuedMutation, Result>(
  options: QueueOptions<Mutation, Result>,
) {
  type State = QueueState<Mutation, Result>;

  /** Reports the first failure of a series only. */
  function reportStorageError({ hasStorageFailed }: State, error: unknown): void {
    if (!hasStorageFailed) options.onUnexpectedError(error);
  }

  return setup({
    types: { context: {} as State, events: {} as QueueEvent<Mutation> },
    actors: {
      loadItems: fromPromise(() => loadQueueItems(options)),
      saveItems: fromPromise(({ input }: { input: State }) => saveQueueItems(options, input.items)),
      sendBatch: fromPromise(({ input }: { input: State }) => sendBatch(input)),
    },
    guards: {
      hasPendingItem: ({ context }) => context.items.some(({ status }) => status === 'pending'),
      hasUnsavedItems: ({ context }) => context.items !== context.storedItems,
    },
    delays: {
      retryDelay: ({ context }) => getRetryDelayMs(context.failureCount),
      storageRetryDelay: STORAGE_RETRY_DELAY_MS,
    },
  }).createMachine({
    type: 'parallel',
    context: createQueueState(options),
    states: {
      storage: {
        initial: 'loading',
        on: {
          ENQUEUE: {
            actions: assign(({ context, event }) => appendMutations(context, event.mutations)),
          },
          INSERT: {
            actions: assign(({ context, event }) => insertMutations(context, event.mutations)),
          },
          RETRY: {
            actions: assign(({ context, event }) => retryItems(context, new Set(event.clientIds))),
          },
          REMOVE: {
            actions: assign(({ context, event }) => removeItems(context, new Set(event.clientIds))),
          },
        },
        states: {
          loading: {
            invoke: {
              src: 'loadItems',
              onDone: {
                target: 'loaded',
                actions: assign(({ context, event }) => restoreItems(context, event.output)),
              },
              onError: {
                target: 'loadFailed',
                actions: ({ context, event }) => reportStorageError(context, event.error),
              },
            },
          },
          // Nothing is written before a load succeeds, so an unread queue is never overwritten.
          loadFailed: {
            entry: assign({ hasStorageFailed: true }),
            after: { storageRetryDelay: 'loading' },
          },
          loaded: {
            tags: 'loaded',
            initial: 'saved',
            always: { guard: 'hasUnsavedItems', target: '.saving' },
            states: {
              saved: {},
              saving: {
                entry: assign({ storedItems: ({ context }) => context.items }),
                invoke: {
                  src: 'saveItems',
                  input: ({ context }) => context,
                  onDone: { target: 'saved', actions: assign({ hasStorageFailed: false }) },
                  onError: {
                    target: 'saveFailed',
                    actions: ({ context, event }) => reportStorageError(context, event.error),
                  },
                },
              },
              saveFailed: {
                entry: assign({ hasStorageFailed: true }),
                after: { storageRetryDelay: 'saving' },
              },
            },
          },
        },
      },
      delivery: {
        initial: 'unauthenticated',
        on: {
          AUTHENTICATED: {
            guard: ({ event }) => event.apiClient.userId === options.userId,
            target: '.idle',
            actions: assign({ apiClient: ({ event }) => event.apiClient }),
          },
        },
        states: {
          unauthenticated: {},
          idle: {
            always: {
              guard: and(['hasPendingItem', not(stateIn({ storage: 'loading' }))]),
              target: 'sending',
            },
          },
          sending: {
            entry: assign(({ context }) => selectBatch(context)),
            invoke: {
              src: 'sendBatch',
              input: ({ context }) => context,
              onDone: {
                target: 'idle',
                actions: assign(({ context, event }) => acknowledgeBatch(context, event.output)),
              },
              onError: [
                {
                  guard: ({ event }) => isAuthTokenRejection(event.error),
                  target: 'unauthenticated',
                },
                {
                  guard: ({ event }) => isPermanentRejection(event.error),
                  target: 'idle',
                  actions: assign(({ context, event }) => rejectBatch(context, event.error)),
                },
                {
                  guard: ({ context, event }) =>
                    isUnexpectedError(event.error) && !context.hasReportedSendError,
                  target: 'backoff',
                  actions: [
                    ({ event }) => options.onUnexpectedError(event.error),
                    assign({ hasReportedSendError: true }),
                  ],
                },
                { target: 'backoff' },
              ],
            },
          },
          backoff: {
            entry: assign({ failureCount: ({ context }) => context.failureCount + 1 }),
            always: {
              guard: ({ context }) => isBatchRemoved(context),
              target: 'idle',
              actions: assign({ failureCount: 0 }),
            },
            after: { retryDelay: 'idle' },
            on: { RECONNECTED: 'idle', RETRY: 'idle' },
          },
        },
      },
    },
  });
}

/**
 * A persistent queue that sends its oldest mutations first, one request at a time. Once started,
 * it waits for an AUTHENTICATED event with its owner's client.
 */
export function createQueueActor<Mutation extends QueuedMutation, Result>(
  options: QueueOptions<Mutation, Result>,
): QueueActor<Mutation, Result> {
  return createActor(createQueueMachine(options));
}
