import { errorResponseSchema } from '@tune-tracker/core/api/errors.ts';
import { z } from 'zod';
import {
  parseStoredValue,
  writeStoredValue,
  type KeyValueStorage,
  type StoredFormat,
} from '../storage/stored-value.ts';
import type { QueueDefinition, QueueItem } from './queue-definition.ts';

export interface QueueOptions<Mutation, Result> {
  definition: QueueDefinition<Mutation, Result>;
  /** The owner. The queue is never sent under another account. */
  userId: string;
  /** Must apply writes in the order of the calls, as AsyncStorage does. */
  storage: KeyValueStorage;
  /** Gets storage errors, and send errors other than ApiError and UnreachableError. */
  onUnexpectedError: (error: unknown) => void;
}

export function getQueueFormat<Mutation, Result>(
  { name, mutationSchema: mutation, resultSchema: result }: QueueDefinition<Mutation, Result>,
  userId: string,
): StoredFormat<QueueItem<Mutation, Result>[]> {
  const itemSchema = z.discriminatedUnion('status', [
    z.object({ mutation, status: z.literal('pending') }),
    z.object({ mutation, status: z.literal('acknowledged'), result }),
    z.object({ mutation, status: z.literal('failed'), errorCode: errorResponseSchema.shape.code }),
  ]);
  return { key: `${name}:${userId}`, version: 1, schema: z.array(itemSchema) };
}

/** Rejects when `storage` fails. A value that does not parse is first copied to another key. */
export async function loadQueueItems<Mutation, Result>(
  options: QueueOptions<Mutation, Result>,
): Promise<QueueItem<Mutation, Result>[]> {
  const { definition, userId, storage, onUnexpectedError } = options;
  const format = getQueueFormat(definition, userId);
  const json = await storage.getItem(format.key);
  if (json === null) return [];
  try {
    return parseStoredValue(json, format);
  } catch (error) {
    onUnexpectedError(error);
    await storage.setItem(`unreadable-${Date.now()}-${format.key}`, json);
    await storage.removeItem(format.key);
    return [];
  }
}

export function saveQueueItems<Mutation, Result>(
  { definition, userId, storage }: QueueOptions<Mutation, Result>,
  items: QueueItem<Mutation, Result>[],
): Promise<void> {
  return writeStoredValue(storage, getQueueFormat(definition, userId), items);
}
