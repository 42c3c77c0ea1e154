import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createSqlite } from './create-sqlite.ts';
import type { SqliteConnection } from './sqlite.ts';

function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    async runBatch(sql, parameterRows) {
      const statement = await database.prepareAsync(sql);
      try {
        for (const parameters of parameterRows) await statement.executeAsync([...parameters]);
      } finally {
        await statement.finalizeAsync();
      }
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}

export const nativeSqlite = createSqlite((fileName) =>
  openDatabaseAsync(fileName).then(createConnection),
);
