import type { Locale } from '@tune-tracker/core/api/accounts.ts';
import type { Generated } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  displayName: string;
  locale: Generated<Locale>;
  archiveMemberId: number | null;
  lastSyncAt: Date | null;
  createdAt: Generated<Date>;
}

export interface AccountTables {
  users: UsersTable;
  ownUser: UsersTable;
  emailAddresses: { userId: string; email: string };
  signInCodes: { emailHash: string; codeHash: string; failedAttemptCount: number; expiresAt: Date };
  signInCounters: { key: string; eventCount: number; expiresAt: Date };
  /** `userId` is null after the user's deletion. */
  authTokens: { tokenHash: string; userId: string | null; lastUsedAt: Date };
}
