interface StringTable {
  [key: string]: string | StringTable;
}

/** Flattens a string table to [dotted key, text] pairs. */
export function listStrings(table: StringTable, keyPrefix = ''): [string, string][] {
  return Object.entries(table).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listStrings(value, `${keyPrefix}${key}.`),
  );
}
