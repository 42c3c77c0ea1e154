import { DatabaseSync } from 'node:sqlite';
import { createSqlite } from '@tune-tracker/mobile/adapters/sqlite/create-sqlite.ts';
import type {
  Sqlite,
  SqliteConnection,
  SqliteValue,
} from '@tune-tracker/mobile/adapters/sqlite/sqlite.ts';

/** node:sqlite creates its values outside Jest's sandbox, where `instanceof` would reject them. */
function copyRow(row: object) {
  const entries = Object.entries(row).map(([column, value]) => [
    column,
    ArrayBuffer.isView(value) ? Uint8Array.from(value as Uint8Array) : value,
  ]);
  return Object.fromEntries(entries);
}

async function openMemoryConnection(): Promise<SqliteConnection> {
  const database = new DatabaseSync(':memory:');
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => void database.prepare(sql).run(...parameters),
    async runBatch(sql, parameterRows) {
      const statement = database.prepare(sql);
      parameterRows.forEach((parameters) => statement.run(...parameters));
    },
    selectRows: async (sql: string, parameters: readonly SqliteValue[] = []) =>
      Array.from(database.prepare(sql).all(...parameters), copyRow),
  };
}

/** Real SQLite, in memory. A database keeps its contents when the app restarts. */
export class FakeSqlite implements Sqlite {
  openDatabase = createSqlite(openMemoryConnection).openDatabase;
}
