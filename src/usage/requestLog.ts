import { DAY_MS, type RequestLogEntry } from '../core';
import type { SqlExecutor } from '../database';

const RETENTION_MS = 30 * DAY_MS;

// A key check sends an invalid body on purpose, and a tool connection probes for the server's
// protocol, so for those purposes 400, 405 and 422 are expected responses.
export const IS_FAILED_SQL = `(status IS NULL OR (status >= 400
  AND NOT (purpose IN ('key_check', 'tool_connection') AND status IN (400, 405, 422))))`;

export interface LoggedRequest extends RequestLogEntry {
  rowNumber: number;
  isFailed: boolean;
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
export async function listRequests(
  executor: SqlExecutor,
  { origin, limit }: RequestFilter
): Promise<LoggedRequest[]> {
  const rows = await executor.selectAll<Omit<LoggedRequest, 'isFailed'> & { isFailed: number }>(
    `SELECT *, ${IS_FAILED_SQL} AS isFailed
     FROM requestLogEntries ${origin ? 'WHERE origin = ?' : ''}
     ORDER BY createdAt DESC, rowNumber DESC LIMIT ?`,
    origin ? [origin, limit] : [limit]
  );
  return rows.map(row => ({ ...row, isFailed: row.isFailed === 1 }));
}

export async function clearRequestLog(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM requestLogEntries');
}

export async function deleteExpiredRequests(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM requestLogEntries WHERE createdAt < ?', [
    Date.now() - RETENTION_MS,
  ]);
}
