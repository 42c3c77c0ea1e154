import { sql, type RawBuilder } from 'kysely';

/** Returns `column` as the API's ISO text. PostgreSQL's own JSON form has an offset instead of "Z". */
export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
