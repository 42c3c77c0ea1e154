import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAdapters } from '../adapters/adapters-context.tsx';
import { useApiClient, useIsOnline } from '../api/api-context.tsx';
import { useIsAppActive } from '../hooks/use-is-app-active.ts';
import type { QueueDefinition, QueuedMutation, QueueItem } from './queue-definition.ts';
import { createQueueActor, type QueueActor, type QueueSnapshot } from './queue-machine.ts';

/** These functions keep their identity until the user changes. */
interface QueueActions<Mutation, Result> {
  /** Throws for a guest. */
  enqueueMutations: (mutations: Mutation[]) => void;
  /** Adds earlier mutations as pending, each at the index that its unchanged createdAt gives it. */
  insertMutations: (mutations: Mutation[]) => void;
  /** Makes failed items pending again, and ends any backoff. */
  retryMutations: (clientIds: string[]) => void;
  removeMutations: (clientIds: string[]) => void;
  /** For event handlers: includes the changes since the last render. */
  getItems: () => QueueItem<Mutation, Result>[];
}

export interface MutationQueue<Mutation, Result> extends QueueActions<Mutation, Result> {
  /** Oldest first. Empty for a guest. */
  items: QueueItem<Mutation, Result>[];
  isLoaded: boolean;
  /** The last request got no answer, a 429 or a 5xx. */
  isRetrying: boolean;
  /** `items` are in memory only, until storage works again. */
  hasStorageFailed: boolean;
}

function createQueueActions<Mutation, Result>(
  actor: QueueActor<Mutation, Result> | null,
): QueueActions<Mutation, Result> {
  return {
    enqueueMutations(mutations) {
      if (actor === null) throw new Error('Cannot enqueue mutations: userId=null');
      actor.send({ type: 'ENQUEUE', mutations });
    },
    insertMutations: (mutations) => actor?.send({ type: 'INSERT', mutations }),
    retryMutations: (clientIds) => actor?.send({ type: 'RETRY', clientIds }),
    removeMutations: (clientIds) => actor?.send({ type: 'REMOVE', clientIds }),
    getItems: () => actor?.getSnapshot().context.items ?? [],
  };
}

function useQueueValue<Mutation, Result, Value>(
  actor: QueueActor<Mutation, Result> | null,
  selectValue: (snapshot: QueueSnapshot<Mutation, Result>) => Value,
): Value | null {
  const subscribeToActor = useCallback(
    (onChange: () => void) => {
      const subscription = actor?.subscribe(onChange);
      return () => subscription?.unsubscribe();
    },
    [actor],
  );
  return useSyncExternalStore(subscribeToActor, () => actor && selectValue(actor.getSnapshot()));
}

/** Runs the signed-in user's queue. Call it once per `definition`, which must be a constant. */
export function useMutationQueue<Mutation extends QueuedMutation, Result>(
  definition: QueueDefinition<Mutation, Result>,
): MutationQueue<Mutation, Result> {
  const { captureError: onUnexpectedError } = useAdapters().monitoring;
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { userId } = apiClient;

  const actor = useMemo(() => {
    if (userId === null) return null;
    return createQueueActor({ definition, userId, storage: AsyncStorage, onUnexpectedError });
  }, [definition, userId, onUnexpectedError]);

  useEffect(() => {
    actor?.start();
    return () => {
      actor?.stop();
    };
  }, [actor]);
  useEffect(() => actor?.send({ type: 'AUTHENTICATED', apiClient }), [actor, apiClient]);
  useEffect(() => {
    if (isOnline && isAppActive) actor?.send({ type: 'RECONNECTED' });
  }, [actor, isOnline, isAppActive]);

  const actions = useMemo(() => createQueueActions(actor), [actor]);
  const items = useQueueValue(actor, ({ context }) => context.items);
  const isLoaded = useQueueValue(actor, (snapshot) => snapshot.hasTag('loaded')) ?? true;
  const isRetrying = useQueueValue(actor, ({ context }) => context.failureCount > 0) ?? false;
  const hasStorageFailed = useQueueValue(actor, ({ context }) => context.hasStorageFailed) ?? false;
  return useMemo(
    () => ({ ...actions, items: items ?? [], isLoaded, isRetrying, hasStorageFailed }),
    [actions, items, isLoaded, isRetrying, hasStorageFailed],
  );
}
