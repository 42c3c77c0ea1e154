import { sql, type RawBuilder } from 'kysely';

interface SortKey {
  instant: Date;
  id: string;
}

/**
 * Selects the rows past `cursor`, which has passed cursorQuerySchema, or all rows without one.
 * `sortColumns` is a row of a timestamp and an id; `operator` is "<" for descending order.
 */
export function buildCursorCondition(
  sortColumns: RawBuilder<unknown>,
  operator: '>' | '<',
  cursor: string | undefined,
): RawBuilder<boolean> {
  if (cursor === undefined) return sql`true`;
  const [instantMs, id] = cursor.split('_');
  return sql`${sortColumns} ${sql.raw(operator)} (${new Date(Number(instantMs))}, ${id})`;
}

/** `rows` come from a query with the limit `pageSize + 1`; the extra row shows that a next page exists. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKey: (row: Row) => SortKey,
): { pageRows: Row[]; nextCursor: string | null } {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = pageRows.at(-1);
  if (lastRow === undefined || rows.length <= pageSize) return { pageRows, nextCursor: null };
  const { instant, id } = getSortKey(lastRow);
  return { pageRows, nextCursor: `${instant.getTime()}_${id}` };
}
