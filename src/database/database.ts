import { AppError, getErrorMessage } from '../core';
import type { DatabaseConnection, ExecuteSql, SqlValue } from '../platform';

/** Runs single SQL statements. Failures reject with `storage_full` or `storage_failed`. */
export interface SqlExecutor {
  /** Resolves with the number of rows that an INSERT, UPDATE or DELETE changed. */
  execute: (sql: string, parameters?: readonly SqlValue[]) => Promise<number>;
  selectAll: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  selectFirst: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row | null>;
  /** For a query with exactly one row and one column, such as `SELECT count(*)`. */
  selectValue: <Value extends SqlValue>(
    sql: string,
    parameters?: readonly SqlValue[]
  ) => Promise<Value>;
}

export interface Database extends SqlExecutor {
  /**
   * All other statements wait until `callback` settles. Use only its `transaction` argument inside
   * it, and never await the network there.
   */
  runTransaction: <Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>
  ) => Promise<Result>;
  close: () => Promise<void>;
}

export function createDatabase(connection: DatabaseConnection): Database {
  return {
    ...createExecutor(connection.execute),
    close: connection.close,
    async runTransaction(callback) {
      // The driver replaces the callback's error with its own, which loses the error code.
      let callbackError: unknown;
      try {
        return await connection.transaction(async execute => {
          try {
            return await callback(createExecutor(execute));
          } catch (error) {
            callbackError = error;
            throw error;
          }
        });
      } catch (driverError) {
        throw callbackError instanceof Error ? callbackError : toStorageError(driverError);
      }
    },
  };
}

function createExecutor(executeSql: ExecuteSql): SqlExecutor {
  async function runStatement(sql: string, parameters: readonly SqlValue[] = []) {
    try {
      return await executeSql(sql, parameters.map(removeNullCharacters));
    } catch (error) {
      throw toStorageError(error);
    }
  }

  async function selectAll<Row>(sql: string, parameters?: readonly SqlValue[]) {
    const { rows } = await runStatement(sql, parameters);
    return rows as Row[];
  }

  async function selectFirst<Row>(sql: string, parameters?: readonly SqlValue[]) {
    const [row] = await selectAll<Row>(sql, parameters);
    return row ?? null;
  }

  async function selectValue<Value>(sql: string, parameters?: readonly SqlValue[]) {
    const row = await selectFirst<Record<string, Value>>(sql, parameters);
    if (!row) throw new AppError('not_found', `query returned no row: ${sql}`);
    return Object.values(row)[0] as Value;
  }

  return {
    execute: async (sql, parameters) => (await runStatement(sql, parameters)).rowsAffected,
    selectAll,
    selectFirst,
    selectValue,
  };
}

/** The phone's driver reads text only up to the first U+0000, which would lose the rest. */
function removeNullCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

function toStorageError(error: unknown): AppError {
  const detail = getErrorMessage(error);
  return new AppError(detail.includes('disk is full') ? 'storage_full' : 'storage_failed', detail);
}
