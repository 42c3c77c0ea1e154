import type { MutationResult } from '@tune-tracker/core/api/live-log-mutations.ts';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import type { LocalMutation, MutationDraft } from '@tune-tracker/core/live-log/local-mutation.ts';
import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/use-required-context.ts';
import type { MutationQueue } from '../../mutation-queue/use-mutation-queue.ts';
import type { NightConnection } from './connection/use-night-connection.ts';
import { listUnsyncedItems } from './queue/live-log-queue.ts';
import type { JoinedNight } from './use-joined-night.ts';

interface LiveLog {
  queue: MutationQueue<LocalMutation, MutationResult>;
  /** Gives `draft` its clientId and createdAt, and queues it. */
  submitMutation: (draft: MutationDraft) => void;
  joinedNight: JoinedNight;
  /** The joined night while it is open, with the queued mutations applied. */
  openNight: Night | null;
  /** The subscription to `openNight`'s channel. */
  connection: NightConnection;
}

export const LiveLogContext = createContext<LiveLog | null>(null);

export function useLiveLog(): LiveLog {
  return useRequiredContext(LiveLogContext, 'LiveLogProvider');
}

/** The number of the user's mutations that the server does not have. */
export function usePendingMutationCount(): number {
  return listUnsyncedItems(useLiveLog().queue.items).length;
}
