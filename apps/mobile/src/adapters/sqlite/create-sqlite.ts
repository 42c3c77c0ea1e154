import type { Sqlite, SqliteConnection, SqliteDatabase } from './sqlite.ts';

/**
 * Adds transactions to `connection` and runs its operations one at a time. Without the queue, a
 * read issued during a transaction would run inside it and see half-written data.
 */
function createQueuedDatabase(connection: SqliteConnection): SqliteDatabase {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function runTransaction<Result>(
    callback: (transaction: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    await connection.executeScript('BEGIN');
    try {
      const result = await callback(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    executeScript: (sql) => enqueueOperation(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      enqueueOperation(() => connection.runStatement(sql, parameters)),
    runBatch: (sql, parameterRows) =>
      enqueueOperation(() => connection.runBatch(sql, parameterRows)),
    selectRows: (sql, parameters) => enqueueOperation(() => connection.selectRows(sql, parameters)),
    runTransaction: (callback) => enqueueOperation(() => runTransaction(callback)),
  };
}

/**
 * Calls `openConnection` once for each file. The app mounts again after a crash or a new Android
 * activity, and a second queue on expo-sqlite's shared connection would interleave transactions.
 */
export function createSqlite(
  openConnection: (fileName: string) => Promise<SqliteConnection>,
): Sqlite {
  const databaseByFileName = new Map<string, Promise<SqliteDatabase>>();
  return {
    openDatabase(fileName) {
      const database =
        databaseByFileName.get(fileName) ?? openConnection(fileName).then(createQueuedDatabase);
      databaseByFileName.set(fileName, database);
      database.catch(() => databaseByFileName.delete(fileName));
      return database;
    },
  };
}
