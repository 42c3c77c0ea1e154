import type { ManifestEntry } from '@tune-tracker/core/api/tune-library.ts';
import type { Setting, Tune, TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import type { IndexedSetting } from '@tune-tracker/core/recognition/tune-index.ts';
import { decodePitchSignature } from '@tune-tracker/core/tune-library/signature-encoding.ts';
import type { SearchableTune } from '@tune-tracker/core/tunes/tune-search-index.ts';
import type { SqliteConnection } from '../../adapters/sqlite/sqlite.ts';
import type { LibraryPart } from './library-schema.ts';

/** The size at which offline Listen meets its time and memory budgets. */
export const MATCHER_SETTING_COUNT = 4_500;

/** Rows become JavaScript objects on the JavaScript thread, so a long result is read in pages. */
const PAGE_ROW_COUNT = 250;

const SUMMARY_COLUMNS = 'id, archiveTuneId, name, type, key';
const TUNE_COLUMNS = `${SUMMARY_COLUMNS}, aliasesJson`;
const SETTING_COLUMNS = 'id, archiveSettingId, key, meter, abc, submittedBy';

export interface LibraryStatus {
  tuneCount: number;
  sizeBytes: number;
  /** When the library was last found to match the server, or made to. */
  refreshedAt: string;
}

export type SearchableLibraryTune = TuneSummary & SearchableTune;

type TuneRow = TuneSummary & { aliasesJson: string };

function parseAliases<Row extends TuneRow>({ aliasesJson, ...tune }: Row) {
  return { ...tune, aliases: JSON.parse(aliasesJson) as string[] };
}

/** `sql` must end with an `order by` clause that gives a total order. */
async function selectInPages<Item>(
  sql: string,
  selectPage: (pageSql: string) => Promise<Item[]>,
  maxRowCount = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let page: Item[];
  do {
    const limit = Math.min(PAGE_ROW_COUNT, maxRowCount - items.length);
    page = await selectPage(`${sql} limit ${limit} offset ${items.length}`);
    items.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return items;
}

/** Null until the first refresh completes. */
export async function readLibraryStatus(database: SqliteConnection): Promise<LibraryStatus | null> {
  const [status] = await database.selectRows<LibraryStatus>(`
    select refreshedAt,
           (select count(*) from tunes where isStaged = 0) as tuneCount,
           (page_count - freelist_count) * page_size as sizeBytes
    from metadata, pragma_page_count, pragma_freelist_count, pragma_page_size
    where refreshedAt is not null
  `);
  return status ?? null;
}

export async function findSavedTune(
  database: SqliteConnection,
  tuneId: string,
): Promise<Tune | null> {
  const [[row], settings] = await Promise.all([
    database.selectRows<TuneRow & { meter: string }>(
      `select ${TUNE_COLUMNS}, meter from tunes where isStaged = 0 and id = ?`,
      [tuneId],
    ),
    database.selectRows<Setting>(
      `select ${SETTING_COLUMNS} from settings where isStaged = 0 and tuneId = ? order by settingIndex`,
      [tuneId],
    ),
  ]);
  return row ? { ...parseAliases(row), settings } : null;
}

/** Returns the setting with `settingId` if it is saved, or else the tune's first. */
export async function findSavedSetting(
  database: SqliteConnection,
  tuneId: string,
  settingId: string | null,
): Promise<Setting | null> {
  const [setting] = await database.selectRows<Setting>(
    `select ${SETTING_COLUMNS} from settings where isStaged = 0 and tuneId = ?
     order by id is ? desc, settingIndex limit 1`,
    [tuneId, settingId],
  );
  return setting ?? null;
}

export function listPopularTunes(
  database: SqliteConnection,
  tuneCount: number,
): Promise<TuneSummary[]> {
  return database.selectRows(
    `select ${SUMMARY_COLUMNS} from tunes where isStaged = 0 order by popularity desc, name limit ?`,
    [tuneCount],
  );
}

export function listSearchableTunes(database: SqliteConnection): Promise<SearchableLibraryTune[]> {
  const sql = `select ${TUNE_COLUMNS}, popularity from tunes where isStaged = 0 order by id`;
  return selectInPages(sql, async (pageSql) => {
    const rows = await database.selectRows<TuneRow & { popularity: number }>(pageSql);
    return rows.map(parseAliases);
  });
}

/** Returns every tune's first setting, then second settings and so on, to MATCHER_SETTING_COUNT. */
export async function listIndexedSettings(database: SqliteConnection): Promise<IndexedSetting[]> {
  type Row = Omit<IndexedSetting, 'pitchSignature'> & { pitchSignature: string };
  const sql = `
    select settings.id as settingId, tuneId, pitchSignature, firstPitch
    from settings join tunes on (tunes.isStaged, tunes.id) = (settings.isStaged, tuneId)
    where settings.isStaged = 0 and firstPitch is not null
    order by settingIndex, popularity desc, tuneId
  `;

  async function selectPage(pageSql: string): Promise<IndexedSetting[]> {
    const rows = await database.selectRows<Row>(pageSql);
    return rows.map((row) => ({
      ...row,
      pitchSignature: decodePitchSignature(row.pitchSignature),
    }));
  }

  const tuneCount = (await readLibraryStatus(database))?.tuneCount ?? 0;
  return selectInPages(sql, selectPage, Math.max(MATCHER_SETTING_COUNT, tuneCount));
}

/** Returns what has been downloaded of each tune. A staged entry follows the one it will replace. */
export function listDownloadedEntries(database: SqliteConnection): Promise<ManifestEntry[]> {
  return selectInPages(
    'select id as tuneId, revision, settingLimit, preferredSettingId from tunes order by isStaged, id',
    (pageSql) => database.selectRows<ManifestEntry>(pageSql),
  );
}

export async function readManifestVersion(
  database: SqliteConnection,
  part: LibraryPart,
): Promise<string | undefined> {
  const [row] = await database.selectRows<{ version: string }>(
    'select version from manifests where part = ?',
    [part],
  );
  return row?.version;
}

export async function readManifestEntries(
  database: SqliteConnection,
  part: LibraryPart,
): Promise<ManifestEntry[]> {
  const [row] = await database.selectRows<{ entriesJson: string }>(
    'select entriesJson from manifests where part = ?',
    [part],
  );
  return row ? (JSON.parse(row.entriesJson) as ManifestEntry[]) : [];
}
