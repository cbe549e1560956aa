import type { RequestLogEntry } from '../core';
import type { SqlExecutor } from '../database';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export interface LoggedRequest extends RequestLogEntry {
  rowNumber: number;
}

export interface RequestFilter {
  /** Without it, requests to all origins match. */
  origin?: string;
  limit: number;
}

export async function logRequest(executor: SqlExecutor, entry: RequestLogEntry): Promise<void> {
  await executor.execute(
    `INSERT INTO requestLogEntries (origin, purpose, status, byteCount, durationMs, createdAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [entry.origin, entry.purpose, entry.status, entry.byteCount, entry.durationMs, entry.createdAt]
  );
}

/** Returns the newest request first. */
export function listRequests(
  executor: SqlExecutor,
  { origin, limit }: RequestFilter
): Promise<LoggedRequest[]> {
  return executor.selectAll<LoggedRequest>(
    `SELECT * FROM requestLogEntries ${origin ? 'WHERE origin = ?' : ''}
     ORDER BY createdAt DESC, rowNumber DESC LIMIT ?`,
    origin ? [origin, limit] : [limit]
  );
}

export async function clearRequestLog(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM requestLogEntries');
}

export async function deleteExpiredRequests(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM requestLogEntries WHERE createdAt < ?', [
    Date.now() - RETENTION_MS,
  ]);
}
