import {
  downloadLibraryTunesEndpoint,
  getPersonalManifestEndpoint,
  getPopularManifestEndpoint,
  type Manifest,
  type ManifestEntry,
} from '@tune-tracker/core/api/tune-library.ts';
import type { SqliteConnection, SqliteDatabase } from '../../adapters/sqlite/sqlite.ts';
import type { ApiClient } from '../../api/api-client.ts';
import { listMissingEntries, mergeManifestEntries, splitIntoBatches } from './download-plan.ts';
import {
  listDownloadedEntries,
  readManifestEntries,
  readManifestVersion,
} from './library-reader.ts';
import type { LibraryPart } from './library-schema.ts';
import {
  commitStagedTunes,
  setLibraryOwner,
  stageTunes,
  writeManifest,
  writeRefreshedAt,
} from './library-writer.ts';

/** Longer than the default, because a timeout marks the whole app as offline. */
const REFRESH_REQUEST_TIMEOUT_MS = 30_000;

export interface RefreshOptions {
  apiClient: Pick<ApiClient, 'userId' | 'sendRequest'>;
  now: Date;
  /** Must be aborted before another refresh starts. */
  signal: AbortSignal;
}

interface Refresh extends RefreshOptions {
  database: SqliteDatabase;
  /** Called after each change to what readers see. */
  onContentChange: () => void;
}

/** An aborted refresh writes nothing more, because the next one may belong to another user. */
function runWrite<Result>(
  { database, signal }: Refresh,
  write: (transaction: SqliteConnection) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) throw new Error('Library refresh was cancelled: signal.aborted=true');
  return database.runTransaction(write);
}

/** Returns null when the saved manifest is current. */
async function fetchChangedManifest(
  { database, apiClient, signal }: Refresh,
  part: LibraryPart,
): Promise<Manifest | null> {
  const endpoint = part === 'popular' ? getPopularManifestEndpoint : getPersonalManifestEndpoint;
  const { manifest } = await apiClient.sendRequest(endpoint, {
    query: { knownVersion: await readManifestVersion(database, part) },
    signal,
    timeoutMs: REFRESH_REQUEST_TIMEOUT_MS,
  });
  return manifest;
}

async function downloadBatch(refresh: Refresh, entries: ManifestEntry[]): Promise<void> {
  const { tunes } = await refresh.apiClient.sendRequest(downloadLibraryTunesEndpoint, {
    body: { selections: entries.map(({ revision, ...selection }) => selection) },
    signal: refresh.signal,
    timeoutMs: REFRESH_REQUEST_TIMEOUT_MS,
  });
  const tuneById = new Map(tunes.map((tune) => [tune.id, tune]));
  const downloads = entries.flatMap((entry) => {
    const tune = tuneById.get(entry.tuneId);
    return tune ? [{ entry, tune }] : [];
  });
  await runWrite(refresh, (transaction) => stageTunes(transaction, downloads));
}

/**
 * Downloads the tunes that differ from the server's manifests, and makes them visible in one
 * transaction. After a failure the library is as it was, and the next refresh resumes the download.
 */
export async function refreshLibrary(refresh: Refresh): Promise<void> {
  const { database, apiClient, now, onContentChange } = refresh;
  // This precedes the first request, so that signing out clears the personal part offline too.
  if (await runWrite(refresh, (transaction) => setLibraryOwner(transaction, apiClient.userId))) {
    onContentChange();
  }

  const popular = await fetchChangedManifest(refresh, 'popular');
  const personal =
    apiClient.userId === null ? null : await fetchChangedManifest(refresh, 'personal');
  if (popular === null && personal === null) {
    await runWrite(refresh, (transaction) => writeRefreshedAt(transaction, now));
    return;
  }

  const requiredEntries = mergeManifestEntries(
    popular?.entries ?? (await readManifestEntries(database, 'popular')),
    personal?.entries ?? (await readManifestEntries(database, 'personal')),
  );
  const missingEntries = listMissingEntries(requiredEntries, await listDownloadedEntries(database));
  for (const batch of splitIntoBatches(missingEntries)) await downloadBatch(refresh, batch);

  await runWrite(refresh, async (transaction) => {
    if (popular) await writeManifest(transaction, 'popular', popular);
    if (personal) await writeManifest(transaction, 'personal', personal);
    await commitStagedTunes(transaction);
    await writeRefreshedAt(transaction, now);
  });
  onContentChange();
}
