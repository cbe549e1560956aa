import type { ToolServer } from '../core';
import type { SqlExecutor } from '../database';
import { getHost } from '../http';
import type { SqlRow } from '../platform';
import { toolServersTable } from './tables';

export interface ToolServerSummary extends Pick<
  ToolServer,
  'id' | 'name' | 'enabled' | 'status' | 'lastError'
> {
  host: string;
  toolCount: number;
  enabledToolCount: number;
}

export async function listToolServers(executor: SqlExecutor): Promise<ToolServerSummary[]> {
  const rows = await executor.selectAll<SqlRow & { toolCount: number; enabledToolCount: number }>(
    `SELECT ${toolServersTable.columnList},
       count(tools.id) AS toolCount, count(nullif(tools.enabled, 0)) AS enabledToolCount
     FROM toolServers LEFT JOIN tools ON tools.serverId = toolServers.id
     GROUP BY toolServers.id ORDER BY toolServers.name COLLATE NOCASE`
  );
  return rows.map(row => {
    const { id, name, url, enabled, status, lastError } = toolServersTable.decodeRow(row);
    const { toolCount, enabledToolCount } = row;
    return {
      id,
      name,
      host: getHost(url),
      enabled,
      status,
      lastError,
      toolCount,
      enabledToolCount,
    };
  });
}
