interface SortKey {
  instant: Date;
  id: string;
}

/** `cursor` has passed cursorQuerySchema. */
export function parseCursor(cursor: string): SortKey {
  const [instantMs, id = ''] = cursor.split('_');
  return { instant: new Date(Number(instantMs)), id };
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
