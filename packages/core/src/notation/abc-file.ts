import type { Setting, TuneSummary } from '../api/tunes.ts';
import { getArchiveTuneUrl } from '../tunes/archive-url.ts';

export const ABC_MIME_TYPE = 'text/vnd.abc';

const ARCHIVE_CREDIT =
  'Tune data from The Session (thesession.org), available under the Open Database License';

export interface AbcFileEntry {
  tune: Pick<TuneSummary, 'archiveTuneId' | 'name' | 'type'>;
  setting: Omit<Setting, 'id'>;
}

/** A line break in `value` would start another field, and "%" a comment. */
function formatField(letter: string, value: string): string {
  return `${letter}:${value.replace(/\s+/g, ' ').replace(/[\\%]/g, '\\$&').trim()}`;
}

function listCreditFields({ tune, setting }: AbcFileEntry): string[] {
  const submitterFields = setting.submittedBy ? [formatField('Z', setting.submittedBy)] : [];
  if (tune.archiveTuneId === null) return submitterFields;
  return [
    ...submitterFields,
    formatField('S', getArchiveTuneUrl(tune.archiveTuneId, setting.archiveSettingId)),
    formatField('N', ARCHIVE_CREDIT),
  ];
}

function formatEntry(entry: AbcFileEntry, entryIndex: number): string {
  const { tune, setting } = entry;
  // A blank line or an X: field inside the body would end the tune.
  const bodyLines = setting.abc.split(/[\r\n]+/).filter((line) => !/^\s*(X:|$)/.test(line));
  const lines = [
    formatField('X', String(entryIndex + 1)),
    formatField('T', tune.name),
    ...listCreditFields(entry),
    ...(tune.type === 'other' ? [] : [formatField('R', tune.type)]),
    formatField('M', setting.meter),
    formatField('L', '1/8'),
    formatField('K', setting.key),
    ...bodyLines,
  ];
  return `${lines.join('\n')}\n`;
}

/** Returns an ABC file with one numbered tune for each entry, crediting its submitter and source. */
export function formatAbcFile(entries: AbcFileEntry[]): string {
  return entries.map(formatEntry).join('\n');
}
