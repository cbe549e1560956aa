import type { Tool, ToolRun, ToolServer } from '../core';
import type { SqlExecutor } from '../database';
import { getHost } from '../http';
import { setToolAutoApprove } from './storedTools';
import { toolServersTable, toolsTable } from './tables';

export type ToolApprovalDecision = 'allow' | 'deny' | 'always_allow';

/** Returns `null` once the tool is deleted or turned off, or has left the host that `run` shows. */
export async function findRunTarget(
  executor: SqlExecutor,
  { target }: ToolRun
): Promise<{ tool: Tool; server: ToolServer } | null> {
  if (!target) return null;
  const tool = await toolsTable.find(executor, target.toolId);
  if (!tool?.enabled) return null;
  const server = await toolServersTable.find(executor, tool.serverId);
  return server?.enabled && getHost(server.url) === target.host ? { tool, server } : null;
}

export async function isAutoApproved(executor: SqlExecutor, run: ToolRun): Promise<boolean> {
  return (await findRunTarget(executor, run))?.tool.autoApprove ?? false;
}

/** Applies "Always allow", unless the tool is no longer the one that the card shows. */
export async function rememberApproval(executor: SqlExecutor, run: ToolRun): Promise<void> {
  const target = await findRunTarget(executor, run);
  if (target) await setToolAutoApprove(executor, target.tool.id, true);
}
