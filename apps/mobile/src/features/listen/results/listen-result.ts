import { timestampSchema } from '@tune-tracker/core/api/common.ts';
import type { Entry, Night } from '@tune-tracker/core/api/nights.ts';
import { tuneCandidateSchema } from '@tune-tracker/core/api/recognition.ts';
import { listEntries } from '@tune-tracker/core/live-log/ordering.ts';
import { z } from 'zod';

export const listenResultSchema = z.object({
  id: z.uuid(),
  startedAt: timestampSchema,
  /** Best first. Empty for No match. */
  candidates: z.array(tuneCandidateSchema),
  /** What was searched: the server's catalogue, the tunes saved on the phone, or nothing yet. */
  searchScope: z.enum(['catalog', 'library', 'none']),
  /** The entry that was logged from this result. */
  loggedEntry: z.object({ nightId: z.uuid(), entryId: z.uuid() }).nullable(),
  /** True from logging it as an unknown tune until the player has been offered its name. */
  shouldOfferName: z.boolean(),
});
export type ListenResult = z.infer<typeof listenResultSchema>;

/** A pending result has no match, and is still to be tried against the whole catalogue. */
export function isPendingResult({ candidates, searchScope }: ListenResult): boolean {
  return candidates.length === 0 && searchScope !== 'catalog';
}

/** Returns the entry of `night` that `userId` logged from a result. */
export function findOwnEntry(
  night: Night,
  { loggedEntry }: ListenResult,
  userId: string,
): Entry | undefined {
  return listEntries(night).find(
    ({ id, loggedBy }) => id === loggedEntry?.entryId && loggedBy?.id === userId,
  );
}
