import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { UnreachableError, type ApiClient } from '../api/api-client.ts';
import { getNextCreatedAt } from './created-at.ts';
import type { QueuedMutation, QueueItem } from './queue-definition.ts';
import type { QueueOptions } from './queue-storage.ts';

export interface QueueState<Mutation, Result> extends QueueOptions<Mutation, Result> {
  /** Oldest first. */
  items: QueueItem<Mutation, Result>[];
  /** The value of `items` that was last read from storage or passed to it. */
  storedItems: QueueItem<Mutation, Result>[];
  lastEnqueued: Mutation | undefined;
  hasStorageFailed: boolean;
  apiClient: ApiClient | null;
  /** The mutations of the last request. */
  batch: Mutation[];
  /** Below `definition.batchSize` while a rejected batch is being split. */
  batchSize: number;
  /** Consecutive requests that got no answer, a 429 or a 5xx. */
  failureCount: number;
  /** Limits the reports to one for each series of failed requests. */
  hasReportedSendError: boolean;
}

export function createQueueState<Mutation, Result>(
  options: QueueOptions<Mutation, Result>,
): QueueState<Mutation, Result> {
  return {
    ...options,
    items: [],
    storedItems: [],
    lastEnqueued: undefined,
    hasStorageFailed: false,
    apiClient: null,
    batch: [],
    batchSize: options.definition.batchSize,
    failureCount: 0,
    hasReportedSendError: false,
  };
}

export function isAuthTokenRejection(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 401;
}

export function isPermanentRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.statusCode < 500 && error.statusCode !== 429;
}

export function isUnexpectedError(error: unknown): boolean {
  return !(error instanceof ApiError || error instanceof UnreachableError);
}

function setItems<Mutation, Result>(
  state: QueueState<Mutation, Result>,
  items: QueueItem<Mutation, Result>[],
): QueueState<Mutation, Result> {
  return { ...state, items: state.definition.rewriteItems?.(items) ?? items };
}

/** `storedItems` are older than the mutations that were enqueued while they loaded. */
export function restoreItems<Mutation, Result>(
  state: QueueState<Mutation, Result>,
  storedItems: QueueItem<Mutation, Result>[],
): QueueState<Mutation, Result> {
  const restored = { ...state, items: storedItems, storedItems, hasStorageFailed: false };
  return state.items.length === 0 ? restored : setItems(restored, [...storedItems, ...state.items]);
}

export function appendMutations<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  mutations: Mutation[],
): QueueState<Mutation, Result> {
  const items = [...state.items];
  let { lastEnqueued } = state;
  for (const mutation of mutations) {
    const lastPending = items.findLast(({ status }) => status === 'pending')?.mutation;
    const createdAt = getNextCreatedAt(mutation.createdAt, { lastPending, lastEnqueued });
    lastEnqueued = { ...mutation, createdAt };
    items.push({ mutation: lastEnqueued, status: 'pending' });
  }
  return setItems({ ...state, lastEnqueued }, items);
}

export function insertMutations<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  mutations: Mutation[],
): QueueState<Mutation, Result> {
  const items = [...state.items];
  for (const mutation of mutations) {
    const previousIndex = items.findLastIndex(
      (item) => item.mutation.createdAt <= mutation.createdAt,
    );
    items.splice(previousIndex + 1, 0, { mutation, status: 'pending' });
  }
  return setItems(state, items);
}

export function retryItems<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  clientIds: Set<string>,
): QueueState<Mutation, Result> {
  const items = state.items.map((item) =>
    item.status === 'failed' && clientIds.has(item.mutation.clientId)
      ? { mutation: item.mutation, status: 'pending' as const }
      : item,
  );
  return { ...state, items };
}

export function removeItems<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  clientIds: Set<string>,
): QueueState<Mutation, Result> {
  const items = state.items.filter(({ mutation }) => !clientIds.has(mutation.clientId));
  return items.length === state.items.length ? state : { ...state, items };
}

export function selectBatch<Mutation, Result>(
  state: QueueState<Mutation, Result>,
): QueueState<Mutation, Result> {
  const pendingItems = state.items.filter(({ status }) => status === 'pending');
  return { ...state, batch: pendingItems.slice(0, state.batchSize).map((item) => item.mutation) };
}

export async function sendBatch<Mutation, Result>({
  definition,
  apiClient,
  batch: [firstMutation, ...otherMutations],
}: QueueState<Mutation, Result>): Promise<Result> {
  if (apiClient === null || firstMutation === undefined) {
    throw new Error(`Cannot send without an apiClient and a batch: queue=${definition.name}`);
  }
  return definition.sendMutations(apiClient, [firstMutation, ...otherMutations]);
}

/** True when every mutation of the last request has been removed from the queue. */
export function isBatchRemoved<Mutation extends QueuedMutation, Result>({
  items,
  batch,
}: QueueState<Mutation, Result>): boolean {
  const clientIds = new Set(batch.map(({ clientId }) => clientId));
  return !items.some(({ mutation }) => clientIds.has(mutation.clientId));
}

function settleBatch<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  buildItem: (mutation: Mutation) => QueueItem<Mutation, Result>,
): QueueState<Mutation, Result> {
  const clientIds = new Set(state.batch.map(({ clientId }) => clientId));
  const batchSize = Math.min(state.batchSize * 2, state.definition.batchSize);
  return setItems(
    { ...state, batchSize, failureCount: 0, hasReportedSendError: false },
    state.items.map((item) =>
      clientIds.has(item.mutation.clientId) ? buildItem(item.mutation) : item,
    ),
  );
}

export function acknowledgeBatch<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  result: Result,
): QueueState<Mutation, Result> {
  return settleBatch(state, (mutation) => ({ mutation, status: 'acknowledged', result }));
}

/** Halves a rejected batch until the mutation at fault is alone, so that only that one fails. */
export function rejectBatch<Mutation extends QueuedMutation, Result>(
  state: QueueState<Mutation, Result>,
  error: unknown,
): QueueState<Mutation, Result> {
  if (!isPermanentRejection(error)) return state;
  if (state.batch.length > 1) return { ...state, batchSize: Math.floor(state.batch.length / 2) };
  return settleBatch(state, (mutation) => ({ mutation, status: 'failed', errorCode: error.code }));
}
