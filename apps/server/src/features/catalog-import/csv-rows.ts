import { Readable } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import type { z } from 'zod';
import { readTextChunks } from './source-text.ts';

const HEADER_SEARCH_LENGTH = 4096;
const MAX_RECORD_LENGTH = 1024 * 1024;
const GIT_LFS_POINTER_PREFIX = 'version https://git-lfs';
const LINE_ENDS = ['\r\n', '\n', '\r'];
const DELIMITER = /[,;\t|]/;

type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

interface CsvRecord {
  record: Record<string, string>;
  info: Info;
}

function normalizeColumnName(name: string): string {
  return name.replaceAll('"', '').trim().toLowerCase().replaceAll(' ', '_');
}

/** The header is the first line that names a required column; a title may precede it. */
function findHeader(text: string, schema: RowSchema): { offset: number; delimiter: string } {
  if (text.startsWith(GIT_LFS_POINTER_PREFIX)) {
    throw new Error('File is a Git LFS pointer; download it from media.githubusercontent.com');
  }
  if (text.trim() === '') throw new Error('File is empty');
  const requiredColumns = Object.entries(schema.shape)
    .filter(([, columnSchema]) => !columnSchema.safeParse(undefined).success)
    .map(([column]) => column);

  for (const { 0: line, index: offset } of text.matchAll(/[^\r\n]+/g)) {
    const delimiter = DELIMITER.exec(line)?.[0] ?? ',';
    const columns = line.split(delimiter).map(normalizeColumnName);
    const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
    if (missingColumns.length === 0) return { offset, delimiter };
    if (missingColumns.length < requiredColumns.length) {
      throw new Error(`Header lacks required columns: missingColumns=${missingColumns.join()}`);
    }
  }
  throw new Error(`File has no CSV header: missingColumns=${requiredColumns.join()}`);
}

/** Reads the start of `chunks`, and leaves the rest to be read. */
async function readPrefix(chunks: AsyncIterator<string, void>): Promise<string> {
  let prefix = '';
  while (prefix.length < HEADER_SEARCH_LENGTH) {
    const { done, value } = await chunks.next();
    if (done) break;
    prefix += value;
  }
  return prefix;
}

async function* readRecords(source: string, schema: RowSchema): AsyncGenerator<CsvRecord> {
  const chunks = readTextChunks(source);
  try {
    const prefix = await readPrefix(chunks);
    const { offset, delimiter } = findHeader(prefix, schema);
    const parser = parse({
      delimiter,
      record_delimiter: LINE_ENDS,
      columns: (header: string[]) => header.map(normalizeColumnName),
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
      max_record_size: MAX_RECORD_LENGTH,
      info: true,
    });
    // A title's line ends are kept, so that line numbers match the file.
    parser.write(prefix.slice(0, offset).replace(/[^\r\n]/g, '') + prefix.slice(offset));
    yield* Readable.from(chunks).compose(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error('CSV is malformed or truncated', { cause: error });
  } finally {
    await chunks.return();
  }
}

function parseRecord<Schema extends RowSchema>(
  { record, info }: CsvRecord,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return `${column}=${JSON.stringify(record[column])} (${message})`;
  });
  throw new Error(`Invalid row: line=${info.lines}, ${problems.join(', ')}`);
}

/**
 * Streams the rows of the CSV file at `source`, a path or URL. The keys of `schema` are lower-case
 * column names; other columns are ignored. Throws at the first row that `schema` rejects, and for a
 * file without rows.
 */
export async function* readCsvRows<Schema extends RowSchema>(
  source: string,
  schema: Schema,
): AsyncGenerator<z.output<Schema>> {
  try {
    let hasRows = false;
    for await (const record of readRecords(source, schema)) {
      hasRows = true;
      yield parseRecord(record, schema);
    }
    if (!hasRows) throw new Error('File has a header and no rows');
  } catch (error) {
    throw new Error(`Cannot read ${source}`, { cause: error });
  }
}
