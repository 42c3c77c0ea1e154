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
}
