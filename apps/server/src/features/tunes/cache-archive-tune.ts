import type { ArchiveRequestOptions } from '../../adapters/tune-archive/tune-archive.ts';
import { sendNotification } from '../../database/notifications.ts';
import type { ServerContext } from '../../server-context.ts';
import { deriveTuneId } from './catalog-ids.ts';
import { clearNotationPending } from './catalog-repository.ts';
import { findImpliedMerges } from './find-merges.ts';
import { mergeTunes } from './merge-tunes.ts';
import { saveTunes } from './save-tunes.ts';

/**
 * Copies a tune from the archive into the catalogue, and applies any merge that the answer reveals.
 * A stored tune that the archive has deleted or withholds stays as it is.
 */
export async function cacheArchiveTune(
  { database, tuneArchive }: ServerContext,
  archiveTuneId: number,
  options: ArchiveRequestOptions,
): Promise<void> {
  const requestedTuneId = deriveTuneId(archiveTuneId);
  const tune = await tuneArchive.fetchTune(archiveTuneId, options);
  if (tune) {
    const impliedMerges = await findImpliedMerges(database, [tune]);
    await saveTunes(database, [tune]);
    for (const merge of impliedMerges) await mergeTunes(database, merge);
    if (tune.id !== requestedTuneId) {
      await mergeTunes(database, { mergedTuneId: requestedTuneId, tuneId: tune.id });
    }
    await sendNotification(database, 'catalog_changed');
  }
  await clearNotationPending(database, archiveTuneId);
}
