import { InvalidAbcError } from '@tune-tracker/core/tunes/abc-source.ts';
import { computePitchSignature } from '@tune-tracker/core/tunes/pitch-signature.ts';
import type { Database } from '../../database/connection.ts';
import {
  listMergedTuneIds,
  listStoredSettings,
  upsertSettings,
  upsertTunes,
  type SettingRow,
  type TuneSetting,
} from './catalog-repository.ts';
import { runCatalogTransaction } from './catalog-transaction.ts';
import type { CatalogTune } from './catalog-tune.ts';

const COMPARED_FIELDS = ['tuneId', 'key', 'meter', 'abc', 'submittedBy'] as const;

type ReportInvalidAbc = (setting: TuneSetting, error: InvalidAbcError) => void;

async function selectChangedSettings(
  database: Database,
  tunes: CatalogTune[],
): Promise<TuneSetting[]> {
  const settings = tunes.flatMap((tune) =>
    tune.settings.map((setting) => ({ ...setting, tuneId: tune.id })),
  );
  const settingIds = settings.map(({ id }) => id);
  const storedSettings = await listStoredSettings(database, settingIds);
  const storedSettingById = new Map(storedSettings.map((setting) => [setting.id, setting]));
  return settings.filter((setting) => {
    const storedSetting = storedSettingById.get(setting.id);
    return COMPARED_FIELDS.some((field) => storedSetting?.[field] !== setting[field]);
  });
}

function buildSettingRow(setting: TuneSetting, reportInvalidAbc?: ReportInvalidAbc): SettingRow {
  try {
    return { ...setting, ...computePitchSignature(setting) };
  } catch (error) {
    if (!(error instanceof InvalidAbcError)) throw error;
    reportInvalidAbc?.(setting, error);
    return { ...setting, pitchSignature: [], firstPitch: null };
  }
}

/**
 * Adds or updates `tunes` in one transaction, and returns the number of settings written. It deletes
 * nothing, and ignores a tune that was merged into another. A setting whose ABC does not parse is
 * stored without a signature. The caller sends `catalog_changed`.
 */
export async function saveTunes(
  database: Database,
  tunes: CatalogTune[],
  reportInvalidAbc?: ReportInvalidAbc,
): Promise<number> {
  // Signatures are most of an import's time, so they are computed before the lock is taken.
  const changedSettings = await selectChangedSettings(database, tunes);
  const settingRows = changedSettings.map((setting) => buildSettingRow(setting, reportInvalidAbc));
  const tuneIds = tunes.map(({ id }) => id);

  return runCatalogTransaction(database, async (transaction) => {
    const mergedTuneIds = await listMergedTuneIds(transaction, tuneIds);
    const currentTunes = tunes.filter(({ id }) => !mergedTuneIds.includes(id));
    const currentRows = settingRows.filter(({ tuneId }) => !mergedTuneIds.includes(tuneId));
    await upsertTunes(transaction, currentTunes);
    await upsertSettings(transaction, currentRows);
    return currentRows.length;
  });
}
