import type { OwnEntry } from '@tune-tracker/core/api/export.ts';
import type { UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import Papa from 'papaparse';
import { getLocalDate } from '../../i18n/date-formatters.ts';
import type { Localization } from '../../i18n/localization.ts';

export const CSV_MIME_TYPE = 'text/csv';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

const TUNE_COLUMNS = ['tune', 'type', 'key', 'status', 'added', 'archiveId'] as const;
const ENTRY_COLUMNS = [
  'date',
  'session',
  'venue',
  'set',
  'tune',
  'type',
  'archiveId',
  'loggedAt',
] as const;

function formatCsv(rows: (string | number | null)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START });
}

export function formatTunesCsv(
  userTunes: UserTune[],
  { formatMessage, formatKey }: Localization,
): string {
  return formatCsv([
    TUNE_COLUMNS.map((column) => formatMessage(`account.export.column.${column}`)),
    ...userTunes.map((tune) => [
      tune.name,
      formatMessage(`music.tuneType.${tune.type}`),
      tune.key && formatKey(tune.key),
      formatMessage(`music.status.${tune.status}`),
      getLocalDate(new Date(tune.addedAt)),
      tune.archiveTuneId,
    ]),
  ]);
}

export function formatEntriesCsv(entries: OwnEntry[], { formatMessage }: Localization): string {
  return formatCsv([
    ENTRY_COLUMNS.map((column) => formatMessage(`account.export.column.${column}`)),
    ...entries.map((entry) => [
      entry.date,
      entry.sessionName,
      entry.venueName,
      entry.setNumber,
      entry.tuneName ?? formatMessage('music.unknownTune'),
      entry.tuneType && formatMessage(`music.tuneType.${entry.tuneType}`),
      entry.archiveTuneId,
      entry.loggedAt,
    ]),
  ]);
}
