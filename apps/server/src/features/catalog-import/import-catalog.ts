import type { Database } from '../../database/connection.ts';
import { sendNotification } from '../../database/notifications.ts';
import { insertPendingTunes } from '../tunes/catalog-repository.ts';
import { runCatalogTransaction } from '../tunes/catalog-transaction.ts';
import type { CatalogTune, TuneMerge } from '../tunes/catalog-tune.ts';
import { findImpliedMerges } from '../tunes/find-merges.ts';
import { mergeTunes } from '../tunes/merge-tunes.ts';
import { saveTunes } from '../tunes/save-tunes.ts';

/** Other catalogue writers wait for at most one batch. */
const BATCH_TUNE_COUNT = 500;

interface ImportReporter {
  reportProgress: (savedTuneCount: number) => void;
  reportWarning: (message: string) => void;
}

interface ImportSummary {
  changedSettingCount: number;
  mergeCount: number;
}

/** Archive ids ascend, so a tune above the file's highest id is newer than the file, not merged. */
async function findMerges(database: Database, tunes: CatalogTune[]): Promise<TuneMerge[]> {
  const maxArchiveTuneId = tunes.reduce((max, tune) => Math.max(max, tune.archiveTuneId ?? 0), 0);
  const merges = await findImpliedMerges(database, tunes);
  return merges.filter(({ mergedArchiveTuneId }) => (mergedArchiveTuneId ?? 0) <= maxArchiveTuneId);
}

/** Runs before the settings are saved, since saving them erases the evidence of a merge. */
async function applyMerges(database: Database, tunes: CatalogTune[]): Promise<number> {
  const merges = await findMerges(database, tunes);
  const targetTuneIds = new Set(merges.map(({ tuneId }) => tuneId));
  const targetTunes = tunes.filter(({ id }) => targetTuneIds.has(id));
  await runCatalogTransaction(database, (transaction) =>
    insertPendingTunes(transaction, targetTunes),
  );
  for (const merge of merges) await mergeTunes(database, merge);
  return merges.length;
}

function saveBatch(
  database: Database,
  tunes: CatalogTune[],
  { reportWarning }: ImportReporter,
): Promise<number> {
  return saveTunes(database, tunes, ({ tuneId, archiveSettingId }, error) => {
    const name = JSON.stringify(tunes.find(({ id }) => id === tuneId)?.name);
    reportWarning(
      `ABC does not parse, so Listen will not match it: setting_id=${archiveSettingId ?? 'none'}, name=${name}, cause=${error.message}`,
    );
  });
}

/** Saves the result of readCatalog. If it is interrupted, running it again completes it. */
export async function importCatalog(
  database: Database,
  tunes: CatalogTune[],
  reporter: ImportReporter,
): Promise<ImportSummary> {
  const mergeCount = await applyMerges(database, tunes);
  let changedSettingCount = 0;
  for (let startIndex = 0; startIndex < tunes.length; startIndex += BATCH_TUNE_COUNT) {
    const batch = tunes.slice(startIndex, startIndex + BATCH_TUNE_COUNT);
    changedSettingCount += await saveBatch(database, batch, reporter);
    reporter.reportProgress(startIndex + batch.length);
  }
  await sendNotification(database, 'catalog_changed');
  return { changedSettingCount, mergeCount };
}
