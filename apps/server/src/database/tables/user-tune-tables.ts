import type { Generated } from 'kysely';

export interface UserTuneTables {
  userTunes: {
    userId: string;
    tuneId: string;
    status: 'want' | 'learning' | 'known';
    source: 'manual' | 'sync' | 'listen';
    preferredSettingId: string | null;
    addedAt: Generated<Date>;
    updatedAt: Generated<Date>;
  };
}
