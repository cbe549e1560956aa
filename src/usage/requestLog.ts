import type { RequestLogEntry } from '../core';
import type { SqlExecutor } from '../database';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export async function logRequest(executor: SqlExecutor, entry: RequestLogEntry): Promise<void> {
  await executor.execute(
    `INSERT INTO requestLogEntries (origin, purpose, status, byteCount, durationMs, createdAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [entry.origin, entry.purpose, entry.status, entry.byteCount, entry.durationMs, entry.createdAt]
  );
}

export async function deleteExpiredRequests(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM requestLogEntries WHERE createdAt < ?', [
    Date.now() - RETENTION_MS,
  ]);
}
