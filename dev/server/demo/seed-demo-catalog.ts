import type { Database } from '@tune-tracker/server/database/connection.ts';
import { deriveSettingId, deriveTuneId } from '@tune-tracker/server/features/tunes/catalog-ids.ts';
import type { CatalogTune } from '@tune-tracker/server/features/tunes/catalog-tune.ts';
import { saveTunes } from '@tune-tracker/server/features/tunes/save-tunes.ts';
import type { DemoTune } from './tunes/demo-tune.ts';
import { DEMO_TUNES } from './tunes/demo-tunes.ts';

export function convertToCatalogTune(tune: DemoTune): CatalogTune {
  return {
    ...tune,
    id: deriveTuneId(tune.archiveTuneId),
    settings: tune.settings.map((setting) => ({
      id: deriveSettingId(setting.archiveSettingId),
      meter: tune.meter,
      submittedBy: null,
      ...setting,
    })),
  };
}

/** A demo tune has the same id in every database. */
export function getDemoTuneId(name: string): string {
  const tune = DEMO_TUNES.find((demoTune) => demoTune.name === name);
  if (!tune) throw new Error(`Unknown demo tune: name=${name}`);
  return deriveTuneId(tune.archiveTuneId);
}

/** Idempotent. Call it before the server starts, since it sends no notification. */
export async function seedDemoCatalog(database: Database): Promise<void> {
  await saveTunes(database, DEMO_TUNES.map(convertToCatalogTune));
}
