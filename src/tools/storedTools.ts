import { deriveId, type Tool } from '../core';
import type { SqlExecutor } from '../database';
import type { RemoteTool } from './mcp/types';
import { toolsTable } from './tables';

export type ToolSummary = Pick<Tool, 'id' | 'name' | 'description' | 'enabled' | 'autoApprove'>;

type ToolSummaryRow = Pick<Tool, 'id' | 'name' | 'description'> & {
  enabled: number;
  autoApprove: number;
};

/** Omits the schemas, which are most of a server's data. */
export async function listServerTools(
  executor: SqlExecutor,
  serverId: string
): Promise<ToolSummary[]> {
  const rows = await executor.selectAll<ToolSummaryRow>(
    `SELECT id, name, description, enabled, autoApprove FROM tools
     WHERE serverId = ? ORDER BY name COLLATE NOCASE`,
    [serverId]
  );
  return rows.map(row => ({
    ...row,
    enabled: row.enabled === 1,
    autoApprove: row.autoApprove === 1,
  }));
}

export function setToolAutoApprove(
  executor: SqlExecutor,
  toolId: string,
  autoApprove: boolean
): Promise<void> {
  return toolsTable.update(executor, toolId, { autoApprove, updatedAt: Date.now() });
}

export async function clearAutoApprove(executor: SqlExecutor, serverId: string): Promise<void> {
  await executor.execute('UPDATE tools SET autoApprove = 0 WHERE serverId = ?', [serverId]);
}

export async function setToolsEnabled(
  executor: SqlExecutor,
  toolIds: readonly string[],
  enabled: boolean
): Promise<void> {
  await executor.execute(
    'UPDATE tools SET enabled = ?, updatedAt = ? WHERE id IN (SELECT value FROM json_each(?))',
    [enabled, Date.now(), JSON.stringify(toolIds)]
  );
}

/** Keeps the user's switches, but clears auto-approve where the description or schema has changed. */
export async function replaceServerTools(
  transaction: SqlExecutor,
  serverId: string,
  remoteTools: readonly RemoteTool[]
): Promise<void> {
  await transaction.execute(
    'DELETE FROM tools WHERE serverId = ? AND name NOT IN (SELECT value FROM json_each(?))',
    [serverId, JSON.stringify(remoteTools.map(tool => tool.name))]
  );
  const storedTools = await toolsTable.select(transaction, 'WHERE serverId = ?', [serverId]);
  const storedToolsByName = new Map(storedTools.map(tool => [tool.name, tool]));
  const newTools: Tool[] = [];

  for (const remoteTool of remoteTools) {
    const storedTool = storedToolsByName.get(remoteTool.name);
    const definition = { ...remoteTool, autoApprove: false, updatedAt: Date.now() };
    if (!storedTool) {
      newTools.push({
        ...definition,
        id: deriveId(serverId, remoteTool.name),
        serverId,
        enabled: true,
      });
    } else if (!hasSameDefinition(storedTool, remoteTool)) {
      await toolsTable.update(transaction, storedTool.id, definition);
    }
  }
  await toolsTable.insertAll(transaction, newTools);
}

function hasSameDefinition(first: RemoteTool, second: RemoteTool): boolean {
  return (
    first.description === second.description &&
    JSON.stringify(first.inputSchema) === JSON.stringify(second.inputSchema)
  );
}
