import type { MutationResult } from '@tune-tracker/core/api/live-log-mutations.ts';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface LiveLogTables {
  authors: { id: string };
  nights: {
    id: string;
    sessionId: string;
    date: string;
    status: 'open' | 'closed';
    openedBy: string | null;
    openedAt: Date;
    closedAt: Date | null;
    version: Generated<number>;
    setCount: GeneratedAlways<number>;
    tuneCount: GeneratedAlways<number>;
    maxEntryPosition: GeneratedAlways<number>;
  };
  sets: {
    id: string;
    nightId: string;
    position: number;
    createdBy: string | null;
    createdAt: Date;
    removedAt: Date | null;
  };
  setTunes: {
    id: string;
    setId: string;
    tuneId: string | null;
    typedName: string | null;
    position: number;
    loggedBy: string | null;
    loggedAt: Date;
    clientId: string;
  };
  processedMutations: {
    userId: string;
    clientId: string;
    result: JSONColumnType<MutationResult>;
    processedAt: Date;
  };
  nightPresences: { socketId: string; nightId: string; userId: string; expiresAt: Date };
}
