export type SqliteValue = string | number | Uint8Array | null;

/** Statements take positional `?` parameters. A BLOB column is read as a Uint8Array. */
export interface SqliteConnection {
  /** Runs any number of statements, without parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: readonly SqliteValue[]) => Promise<void>;
  /** Prepares `sql` once and runs it for each element of `parameterRows`. */
  runBatch: (sql: string, parameterRows: readonly (readonly SqliteValue[])[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: readonly SqliteValue[]) => Promise<Row[]>;
}

export interface SqliteDatabase extends SqliteConnection {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. Other calls on the database
   * wait until then, so `callback` must use only `transaction`.
   */
  runTransaction: <Result>(
    callback: (transaction: SqliteConnection) => Promise<Result>,
  ) => Promise<Result>;
}

export interface Sqlite {
  /** Opens or creates the file. It stays open, and later calls return the same database. */
  openDatabase: (fileName: string) => Promise<SqliteDatabase>;
}
