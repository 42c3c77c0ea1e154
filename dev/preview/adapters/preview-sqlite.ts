import { createSqlite } from '@tune-tracker/mobile/adapters/sqlite/create-sqlite.ts';
import type { SqliteConnection, SqliteValue } from '@tune-tracker/mobile/adapters/sqlite/sqlite.ts';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

function createConnection(database: Database): SqliteConnection {
  function runForEachRow(
    sql: string,
    parameterRows: readonly (readonly SqliteValue[])[],
  ): unknown[] {
    const statement = database.prepare(sql);
    try {
      const resultRows = [];
      for (const parameters of parameterRows) {
        statement.bind([...parameters]);
        while (statement.step()) resultRows.push(statement.getAsObject());
      }
      return resultRows;
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: (sql) => Promise.try(() => void database.exec(sql)),
    runStatement: (sql, parameters = []) =>
      Promise.try(() => void runForEachRow(sql, [parameters])),
    runBatch: (sql, parameterRows) => Promise.try(() => void runForEachRow(sql, parameterRows)),
    selectRows: <Row>(sql: string, parameters: readonly SqliteValue[] = []) =>
      Promise.try(() => runForEachRow(sql, [parameters]) as Row[]),
  };
}

/** SQLite in memory: a database is empty again after the page reloads. */
export const previewSqlite = createSqlite(async () => {
  const { Database } = await initSqlJs();
  return createConnection(new Database());
});
