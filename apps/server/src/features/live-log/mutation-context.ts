import type { DatabaseTransaction } from '../../database/connection.ts';

export interface MutationContext {
  /** Runs as `userId`. */
  transaction: DatabaseTransaction;
  userId: string;
  /** When the player made the mutation, capped at `now`. */
  createdAt: Date;
  now: Date;
}
