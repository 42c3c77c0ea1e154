const FIELD = /^([A-Za-z])\s*:(?![|:])(.*)$/;
const COMMENT = /(?<!\\)%.*/;

/** ABC writes "é" as \'e or &eacute;. */
const ACCENTS = [
  { symbol: '`', entity: 'grave', mark: '\u0300' },
  { symbol: "'", entity: 'acute', mark: '\u0301' },
  { symbol: '^', entity: 'circ', mark: '\u0302' },
  { symbol: '~', entity: 'tilde', mark: '\u0303' },
  { symbol: '.', entity: 'dot', mark: '\u0307' },
  { symbol: '"', entity: 'uml', mark: '\u0308' },
];

/** The values of each header field by its letter, in the order written. */
type Fields = Partial<Record<string, string[]>>;

export interface AbcFileTune {
  /** The line of the X: field. */
  lineNumber: number;
  /** Includes the defaults from the file's header. */
  fields: Fields;
  bodyLines: string[];
}

/** Decodes the accent escapes of a text field such as T:. */
export function decodeAbcText(text: string): string {
  return text
    .replace(/\\(.)([A-Za-z])/g, (escape, symbol: string, letter: string) => {
      const accent = ACCENTS.find((candidate) => candidate.symbol === symbol);
      return accent ? letter + accent.mark : escape;
    })
    .replace(/&([A-Za-z])([a-z]+);/g, (escape, letter: string, entity: string) => {
      const accent = ACCENTS.find((candidate) => candidate.entity === entity);
      return accent ? letter + accent.mark : escape;
    })
    .replace(/\\u([\da-f]{4})/gi, (_escape, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    )
    .replace(/\\([%&])/g, '$1')
    .replaceAll('&amp;', '&');
}

function addField(fields: Fields, line: string): void {
  const [, letter, value = ''] = FIELD.exec(line.replace(COMMENT, '')) ?? [];
  if (letter !== undefined) (fields[letter] ??= []).push(value.trim());
}

/**
 * Splits an ABC file into tunes. A tune starts at X: and its header ends at K:. After a blank line,
 * only lines with a bar line continue it: the others are the text between tunes.
 */
export function parseAbcFile(text: string): AbcFileTune[] {
  const fileFields: Fields = {};
  const tunes: AbcFileTune[] = [];
  let isAfterBlankLine = false;

  for (const [lineIndex, paddedLine] of text.split(/\r\n|\r|\n/).entries()) {
    const line = paddedLine.trim();
    const tune = tunes.at(-1);
    if (FIELD.exec(line)?.[1] === 'X') {
      tunes.push({ lineNumber: lineIndex + 1, fields: {}, bodyLines: [] });
      isAfterBlankLine = false;
    } else if (tune?.fields.K === undefined) {
      addField(tune?.fields ?? fileFields, line);
    } else if (line === '') {
      isAfterBlankLine = true;
    } else if (!isAfterBlankLine || /^[KLM]:|\|/.test(line)) {
      tune.bodyLines.push(line);
    }
  }
  const { L, M, R } = fileFields;
  return tunes.map((tune) => ({ ...tune, fields: { L, M, R, ...tune.fields } }));
}
