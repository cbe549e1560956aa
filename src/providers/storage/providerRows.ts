import type { ErrorInfo, Provider } from '../../core';
import { defineTable, type SqlExecutor } from '../../database';
import type { SqlRow } from '../../platform';

export interface ProviderSummary extends Provider {
  modelCount: number;
}

export const providerTable = defineTable<Provider>({
  name: 'providers',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    kind: 'plain',
    runnerType: 'plain',
    name: 'plain',
    baseUrl: 'plain',
    urlRef: 'plain',
    keyRef: 'plain',
    headers: 'json',
    status: 'plain',
    lastError: 'json',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
});

export const findProvider = providerTable.find;
export const getProvider = providerTable.get;

export async function listProviders(executor: SqlExecutor): Promise<ProviderSummary[]> {
  const rows = await executor.selectAll<SqlRow & { modelCount: number }>(
    `SELECT ${providerTable.columnList},
       (SELECT count(*) FROM models WHERE providerId = providers.id) AS modelCount
     FROM providers ORDER BY createdAt, rowid`
  );
  return rows.map(row => ({ ...providerTable.decodeRow(row), modelCount: row.modelCount }));
}

/**
 * Stores `error`, or the status `ok` for `null`, and returns whether that changed anything. It
 * ignores the result of a call that started before the provider was last edited.
 */
export async function saveProviderStatus(
  executor: SqlExecutor,
  { id, updatedAt }: Provider,
  error: ErrorInfo | null
): Promise<boolean> {
  const status = error ? 'error' : 'ok';
  const lastError = error && JSON.stringify(error);
  const rowCount = await executor.execute(
    `UPDATE providers SET status = ?, lastError = ?
     WHERE id = ? AND updatedAt = ? AND (status != ? OR lastError IS NOT ?)`,
    [status, lastError, id, updatedAt, status, lastError]
  );
  return rowCount > 0;
}
