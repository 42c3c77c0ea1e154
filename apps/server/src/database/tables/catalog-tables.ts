import type { ErrorCode } from '@tune-tracker/core/api/errors.ts';
import type { ImportStatus, TunebookSync } from '@tune-tracker/core/api/tunebook-sync.ts';
import type { TuneType } from '@tune-tracker/core/tunes/tune-types.ts';
import type { Generated } from 'kysely';

export interface CatalogTables {
  tunes: {
    id: Generated<string>;
    archiveTuneId: number | null;
    name: string;
    aliases: Generated<string[]>;
    type: TuneType;
    meter: string;
    key: string | null;
    popularity: Generated<number>;
    isNotationPending: Generated<boolean>;
    updatedAt: Generated<Date>;
    revision: Generated<number>;
  };
  settings: {
    id: Generated<string>;
    tuneId: string;
    archiveSettingId: number | null;
    position: number;
    key: string;
    meter: string;
    abc: string;
    submittedBy: string | null;
    pitchSignature: number[];
    firstPitch: number | null;
  };
  tuneMerges: { mergedTuneId: string; tuneId: string };
  tunebookSyncs: {
    userId: string;
    id: Generated<string>;
    memberId: number;
    status: ImportStatus;
    phase: Generated<TunebookSync['phase']>;
    errorCode: ErrorCode | null;
    failureCount: Generated<number>;
    nextPage: Generated<number>;
    readTuneIds: Generated<string[]>;
    tuneCount: Generated<number>;
    addedCount: Generated<number>;
    existingCount: Generated<number>;
    remainingCount: Generated<number>;
    notationCount: Generated<number>;
  };
  archiveRateLimit: { nextRequestAt: Date };
}
