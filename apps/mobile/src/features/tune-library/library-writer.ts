import {
  SETTINGS_PER_POPULAR_TUNE,
  type LibraryTune,
  type Manifest,
  type ManifestEntry,
} from '@tune-tracker/core/api/tune-library.ts';
import type { SqliteConnection, SqliteValue } from '../../adapters/sqlite/sqlite.ts';
import type { LibraryPart } from './library-schema.ts';

export interface DownloadedTune {
  entry: ManifestEntry;
  tune: LibraryTune;
}

/** The keys of the first row name the columns. */
async function insertRows(
  transaction: SqliteConnection,
  table: 'tunes' | 'settings',
  rows: Record<string, SqliteValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  await transaction.runBatch(
    `insert into ${table} (${columns.join()}) values (${columns.map(() => '?').join()})`,
    rows.map((row) => columns.map((column) => row[column] ?? null)),
  );
}

function convertToTuneRow({ entry, tune }: DownloadedTune): Record<string, SqliteValue> {
  const { tuneId, ...entryColumns } = entry;
  const { aliases, settings, ...tuneColumns } = tune;
  return { isStaged: 1, ...entryColumns, ...tuneColumns, aliasesJson: JSON.stringify(aliases) };
}

function convertToSettingRows({ tune }: DownloadedTune): Record<string, SqliteValue>[] {
  return tune.settings.map(({ index, ...setting }) => ({
    isStaged: 1,
    tuneId: tune.id,
    settingIndex: index,
    ...setting,
  }));
}

export async function stageTunes(
  transaction: SqliteConnection,
  downloads: DownloadedTune[],
): Promise<void> {
  await transaction.runStatement(
    'delete from tunes where isStaged = 1 and id in (select value from json_each(?))',
    [JSON.stringify(downloads.map(({ tune }) => tune.id))],
  );
  await insertRows(transaction, 'tunes', downloads.map(convertToTuneRow));
  await insertRows(transaction, 'settings', downloads.flatMap(convertToSettingRows));
}

export async function writeManifest(
  transaction: SqliteConnection,
  part: LibraryPart,
  { version, entries }: Manifest,
): Promise<void> {
  await transaction.runStatement('replace into manifests values (?, ?, ?)', [
    part,
    version,
    JSON.stringify(entries),
  ]);
}

export async function writeRefreshedAt(transaction: SqliteConnection, now: Date): Promise<void> {
  await transaction.runStatement('update metadata set refreshedAt = ?', [now.toISOString()]);
}

const DELETE_UNLISTED_TUNES_SQL = `
  delete from tunes
  where id not in (select value ->> 'tuneId' from manifests, json_each(entriesJson));
`;

/** Makes the staged tunes visible, and deletes the tunes that no manifest lists. */
export async function commitStagedTunes(transaction: SqliteConnection): Promise<void> {
  await transaction.executeScript(`
    delete from tunes where isStaged = 0 and id in (select id from tunes where isStaged = 1);
    update tunes set isStaged = 0 where isStaged = 1;
    ${DELETE_UNLISTED_TUNES_SQL}
  `);
}

/** Leaves exactly what a guest would have downloaded. */
async function deletePersonalPart(transaction: SqliteConnection): Promise<void> {
  await transaction.executeScript(`
    delete from manifests where part = 'personal';
    delete from tunes where isStaged = 1;
    ${DELETE_UNLISTED_TUNES_SQL}
    delete from settings where settingIndex >= ${SETTINGS_PER_POPULAR_TUNE};
    update tunes set settingLimit = ${SETTINGS_PER_POPULAR_TUNE}, preferredSettingId = null;
  `);
}

/** Stores `userId` as the owner. Returns true when that deleted another user's personal part. */
export async function setLibraryOwner(
  transaction: SqliteConnection,
  userId: string | null,
): Promise<boolean> {
  const [metadata] = await transaction.selectRows<{ userId: string | null }>(
    'select userId from metadata',
  );
  const previousUserId = metadata?.userId ?? null;
  if (previousUserId === userId) return false;
  await transaction.runStatement('update metadata set userId = ?', [userId]);
  if (previousUserId === null) return false;
  await deletePersonalPart(transaction);
  return true;
}
