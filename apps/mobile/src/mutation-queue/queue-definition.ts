import type { ErrorCode } from '@tune-tracker/core/api/errors.ts';
import type { z } from 'zod';
import type { ApiClient } from '../api/api-client.ts';

export interface QueuedMutation {
  clientId: string;
  /** The queue increases it if necessary, so that it follows the previous mutation's. */
  createdAt: string;
}

/** An acknowledged item stays until its feature removes it, once the cached server data shows it. */
export type QueueItem<Mutation, Result> =
  | { mutation: Mutation; status: 'pending' }
  | { mutation: Mutation; status: 'acknowledged'; result: Result }
  | { mutation: Mutation; status: 'failed'; errorCode: ErrorCode };

export interface QueueDefinition<Mutation, Result> {
  /** The storage key is `${name}:${userId}`. */
  name: string;
  mutationSchema: z.ZodType<Mutation>;
  resultSchema: z.ZodType<Result>;
  /** The maximum number of mutations in one request. */
  batchSize: number;
  /** Must be idempotent: a batch whose response is lost is sent again. */
  sendMutations: (apiClient: ApiClient, mutations: [Mutation, ...Mutation[]]) => Promise<Result>;
  /** Runs whenever items are added or acknowledged, for mutations that depend on a result. */
  rewriteItems?: (items: QueueItem<Mutation, Result>[]) => QueueItem<Mutation, Result>[];
}
