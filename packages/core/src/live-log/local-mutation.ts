import { z } from 'zod';
import { mutationSchema } from '../api/live-log-mutations.ts';
import { tuneSummarySchema } from '../api/tunes.ts';

/** A mutation as the phone queues it: with the tune to display until a snapshot has the entry. */
export const localMutationSchema = mutationSchema.and(
  z.object({ tune: tuneSummarySchema.nullish() }),
);
export type LocalMutation = z.infer<typeof localMutationSchema>;

type OmitFromEach<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;

export type MutationDraft = OmitFromEach<LocalMutation, 'clientId' | 'createdAt'>;
