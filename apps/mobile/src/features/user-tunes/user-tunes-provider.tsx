import { useQueryClient } from '@tanstack/react-query';
import type { UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useApiClient } from '../../api/api-context.tsx';
import { useRequiredContext } from '../../hooks/use-required-context.ts';
import { useMutationQueue } from '../../mutation-queue/use-mutation-queue.ts';
import { createChangeQueueDefinition } from './change-queue.ts';
import { applyQueuedChanges, type QueuedChange } from './queued-changes.ts';
import { useSettledChanges } from './use-settled-changes.ts';
import { useTuneListQuery } from './use-tune-list-query.ts';

interface UserTunes {
  /** With the pending changes applied. Empty for a guest. */
  userTuneById: ReadonlyMap<string, UserTune>;
  /** The server's list, without the pending changes. It keeps its identity until it changes. */
  confirmedTunes: UserTune[] | undefined;
  /** False while a signed-in user's list is neither stored nor fetched. */
  isLoaded: boolean;
  pendingChangeCount: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Screens call this through useTuneListActions. */
  enqueueChanges: (changes: QueuedChange[]) => void;
}

const UserTunesContext = createContext<UserTunes | null>(null);

export function UserTunesProvider({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();
  const [queueDefinition] = useState(() => createChangeQueueDefinition(queryClient));
  const queue = useMutationQueue(queueDefinition);
  const isGuest = useApiClient().userId === null;
  // In this order, the list is stored before the changes that it contains leave the queue.
  const { tunes, error, refetch } = useTuneListQuery();
  useSettledChanges(queue);

  const { items, enqueueMutations } = queue;
  const pendingChanges = useMemo(
    () => items.filter(({ status }) => status === 'pending').map(({ mutation }) => mutation),
    [items],
  );
  const userTuneById = useMemo(
    () => applyQueuedChanges(tunes ?? [], pendingChanges),
    [tunes, pendingChanges],
  );
  const userTunes = useMemo(
    () => ({
      userTuneById,
      confirmedTunes: tunes,
      isLoaded: isGuest || tunes !== undefined,
      pendingChangeCount: pendingChanges.length,
      error,
      refetch,
      enqueueChanges: enqueueMutations,
    }),
    [userTuneById, tunes, isGuest, pendingChanges, error, refetch, enqueueMutations],
  );
  return <UserTunesContext value={userTunes}>{children}</UserTunesContext>;
}

export function useUserTunes(): UserTunes {
  return useRequiredContext(UserTunesContext, 'UserTunesProvider');
}
