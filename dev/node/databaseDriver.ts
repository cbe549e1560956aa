import { Buffer } from 'node:buffer';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { inspect } from 'node:util';
import { isArrayBuffer } from 'node:util/types';

import Sqlite from 'better-sqlite3';

import { getErrorMessage } from '../../src/core';
import type { DatabaseDriver, SqlResult, SqlRow, SqlValue } from '../../src/platform';
import { createQueuedConnection, type DatabaseHandle } from '../createQueuedConnection';
import { resolveDataPath } from './resolveDataPath';
import { runNativeCall } from './runNativeCall';
import { assertSupportedOnPhone } from './sqlRestrictions';

type StoredValue = null | number | string | Buffer;

export function createNodeDatabaseDriver(
  dataDirectory: string,
  killSignal: AbortSignal
): DatabaseDriver {
  return {
    open: fileName =>
      runNativeCall(killSignal, () =>
        createQueuedConnection(openHandle(resolveDataPath(dataDirectory, fileName), killSignal))
      ),
  };
}

function openHandle(filePath: string, killSignal: AbortSignal): DatabaseHandle {
  mkdirSync(dirname(filePath), { recursive: true });
  // The phone's defaults: no wait for a lock, and foreign keys off.
  const sqlite = new Sqlite(filePath, { timeout: 0 });
  sqlite.pragma('foreign_keys = OFF');

  // Closing rolls back an open transaction.
  function closeDatabase() {
    killSignal.removeEventListener('abort', closeDatabase);
    sqlite.close();
  }
  killSignal.addEventListener('abort', closeDatabase);

  return {
    execute: (sql, parameters) =>
      runNativeCall(killSignal, () => runStatement(sqlite, sql, parameters)),
    close: () => runNativeCall(killSignal, closeDatabase),
  };
}

function runStatement(
  sqlite: Sqlite.Database,
  sql: string,
  parameters: readonly SqlValue[]
): SqlResult {
  assertSupportedOnPhone(sql);
  const values = toBindings(sql, parameters);
  try {
    // `prepare` rejects a string with more than one statement.
    const statement = sqlite.prepare<unknown[], Record<string, StoredValue>>(sql);
    if (!statement.reader) return { rows: [], rowsAffected: statement.run(values).changes };
    const rows = statement.all(values).map(toSqlRow);
    return { rows, rowsAffected: statement.readonly ? 0 : rows.length };
  } catch (error) {
    // Under Jest, the addon's errors belong to another realm and fail `instanceof Error`.
    throw new Error(getErrorMessage(error), { cause: error });
  }
}

/** better-sqlite3 treats a numbered parameter such as `?1` as a named one. */
function toBindings(sql: string, parameters: readonly SqlValue[]) {
  const values = Array.from(parameters, toBoundValue);
  if (!/\?\d/.test(sql)) return values;
  return Object.fromEntries(values.map((value, index) => [index + 1, value]));
}

function toBoundValue(value: SqlValue, index: number): StoredValue | bigint {
  if (value === null || typeof value === 'string') return value;
  if (typeof value === 'boolean') return BigInt(value);
  // better-sqlite3 binds every number as REAL, whereas the phone binds whole numbers as INTEGER.
  if (typeof value === 'number') return Number.isSafeInteger(value) ? BigInt(value) : value;
  if (isArrayBuffer(value)) return Buffer.from(value);
  throw new TypeError(
    `parameters[${index}] is ${inspect(value, { maxArrayLength: 0 })}, ` +
      'expected null, a boolean, a number, a string or an ArrayBuffer'
  );
}

function toSqlRow(storedRow: Record<string, StoredValue>): SqlRow {
  return Object.fromEntries(
    Object.entries(storedRow).map(([column, value]) => [column, toSqlValue(value)])
  );
}

function toSqlValue(value: StoredValue): SqlValue {
  if (Buffer.isBuffer(value)) return new Uint8Array(value).buffer;
  // The phone's driver reads text only up to the first U+0000.
  if (typeof value === 'string' && value.includes('\0')) return value.slice(0, value.indexOf('\0'));
  return value;
}
