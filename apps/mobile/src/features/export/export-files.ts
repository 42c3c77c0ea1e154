import { listOwnEntriesEndpoint, listOwnSettingsEndpoint } from '@tune-tracker/core/api/export.ts';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import { ABC_MIME_TYPE, formatAbcFile } from '@tune-tracker/core/notation/abc-file.ts';
import type { SharedFile } from '../../adapters/file-sharing/file-sharing.ts';
import type { ApiClient } from '../../api/api-client.ts';
import type { Localization } from '../../i18n/localization.ts';
import { CSV_MIME_TYPE, formatEntriesCsv, formatTunesCsv } from './csv-files.ts';

/** Resolves to null when there is nothing to export. */
export type BuildExportFile = (
  apiClient: ApiClient,
  localization: Localization,
) => Promise<SharedFile | null>;

async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

export const buildTunesCsvFile: BuildExportFile = async (apiClient, localization) => {
  const { tunes } = await apiClient.sendRequest(listUserTunesEndpoint, {});
  if (tunes.length === 0) return null;
  return {
    fileName: `${localization.formatMessage('account.export.tunesFileName')}.csv`,
    mimeType: CSV_MIME_TYPE,
    content: formatTunesCsv(tunes, localization),
  };
};

export const buildTunesAbcFile: BuildExportFile = async (apiClient, localization) => {
  const settings = await fetchAllPages((cursor) =>
    apiClient.sendRequest(listOwnSettingsEndpoint, { query: { cursor } }),
  );
  if (settings.length === 0) return null;
  return {
    fileName: `${localization.formatMessage('account.export.tunesFileName')}.abc`,
    mimeType: ABC_MIME_TYPE,
    content: formatAbcFile(settings),
  };
};

export const buildEntriesCsvFile: BuildExportFile = async (apiClient, localization) => {
  const entries = await fetchAllPages((cursor) =>
    apiClient.sendRequest(listOwnEntriesEndpoint, { query: { cursor } }),
  );
  if (entries.length === 0) return null;
  return {
    fileName: `${localization.formatMessage('account.export.entriesFileName')}.csv`,
    mimeType: CSV_MIME_TYPE,
    content: formatEntriesCsv(entries, localization),
  };
};
