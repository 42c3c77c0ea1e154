import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { Tune } from '@tune-tracker/core/api/tunes.ts';
import { ArchiveUnavailableError } from '../../adapters/tune-archive/tune-archive.ts';
import type { ServerContext } from '../../server-context.ts';
import { cacheArchiveTune } from './cache-archive-tune.ts';
import { deriveTuneId } from './catalog-ids.ts';
import { createTuneNotFoundError, findTune, type StoredTune } from './tune-repository.ts';

function findPublicTune(context: ServerContext, tuneId: string): Promise<StoredTune | undefined> {
  return context.reader.readAsGuest((connection) => findTune(connection, tuneId));
}

async function fetchArchiveTune(context: ServerContext, archiveTuneId: number): Promise<Tune> {
  await cacheArchiveTune(context, archiveTuneId, { priority: 'interactive' });
  const tune = await findPublicTune(context, deriveTuneId(archiveTuneId));
  if (!tune) throw new ApiError('TUNE_NOT_FOUND', `No such tune: archiveTuneId=${archiveTuneId}`);
  return tune;
}

/** Opening a synced tune fetches its notation ahead of the sync job, if the archive answers. */
async function completeNotation(context: ServerContext, tune: StoredTune): Promise<Tune> {
  if (!tune.isNotationPending || tune.archiveTuneId === null) return tune;
  try {
    return await fetchArchiveTune(context, tune.archiveTuneId);
  } catch (error) {
    if (error instanceof ArchiveUnavailableError) return tune;
    throw error;
  }
}

export async function getTune(context: ServerContext, tuneId: string): Promise<Tune> {
  const tune = await findPublicTune(context, tuneId);
  if (!tune) throw createTuneNotFoundError(tuneId);
  return completeNotation(context, tune);
}

/** Asks the archive only for a tune that the catalogue lacks. */
export async function getArchiveTune(context: ServerContext, archiveTuneId: number): Promise<Tune> {
  const tune = await findPublicTune(context, deriveTuneId(archiveTuneId));
  return tune ? completeNotation(context, tune) : fetchArchiveTune(context, archiveTuneId);
}
