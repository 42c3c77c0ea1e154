import type { TuneType } from '@tune-tracker/core/tunes/tune-types.ts';

interface DemoSetting {
  archiveSettingId: number;
  key: string;
  abc: string;
}

export interface DemoTune {
  archiveTuneId: number;
  name: string;
  aliases: string[];
  type: TuneType;
  meter: string;
  /** The number of tunebooks that hold the tune. */
  popularity: number;
  settings: DemoSetting[];
}
