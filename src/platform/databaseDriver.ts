/** Booleans are stored and read back as 0 and 1. Typed arrays and `undefined` are rejected. */
export type SqlValue = null | boolean | number | string | ArrayBuffer;

export type SqlRow = Record<string, SqlValue>;

export interface SqlResult {
  rows: SqlRow[];
  /** Meaningful only after INSERT, UPDATE or DELETE. */
  rowsAffected: number;
}

/** Runs exactly one SQL statement. */
export type ExecuteSql = (sql: string, parameters: readonly SqlValue[]) => Promise<SqlResult>;

/**
 * A connection runs its operations one at a time. Inside `transaction`, use only the callback's
 * `execute`: the connection's own `execute` would wait for the transaction forever.
 */
export interface DatabaseConnection {
  execute: ExecuteSql;
  /** Commits when `callback` resolves. When it rejects, rolls back and rejects with a new error. */
  transaction: <Result>(callback: (execute: ExecuteSql) => Promise<Result>) => Promise<Result>;
  /** Closes the connection after its queued operations have finished. */
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  /** Opens `fileName` in the data directory, and creates the file if it does not exist. */
  open: (fileName: string) => Promise<DatabaseConnection>;
}
