import type { Setting, Tune } from '@tune-tracker/core/api/tunes.ts';

/** What a tunebook listing says about a tune. */
export type TuneListing = Pick<Tune, 'id' | 'archiveTuneId' | 'name' | 'type' | 'meter'>;

/** A tune as a file or the archive describes it. An absent field keeps its stored value. */
export interface CatalogTune extends TuneListing {
  aliases?: string[];
  popularity?: number;
  settings: Setting[];
}

export interface TuneMerge {
  /** The tune that ceases to exist. */
  mergedTuneId: string;
  /** The tune that replaces it. */
  tuneId: string;
}
