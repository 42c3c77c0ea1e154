import type { TuneSource, TuneStatus } from '@tune-tracker/core/api/user-tunes.ts';
import type { Generated } from 'kysely';

export interface UserTuneTables {
  userTunes: {
    userId: string;
    tuneId: string;
    status: TuneStatus;
    source: TuneSource;
    preferredSettingId: string | null;
    addedAt: Generated<Date>;
    updatedAt: Generated<Date>;
    settingPreferredAt: Date | null;
  };
  userTuneRemovals: { userId: string; tuneId: string; removedAt: Date };
}
