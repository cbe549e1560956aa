import type { JsonObject, ToolRun } from '../core';
import type { SqlExecutor } from '../database';
import { getHost } from '../http';
import type { ToolDefinition } from '../providers';

/** The function names that every provider accepts. */
const VALID_ALIAS = /^[A-Za-z_][\w-]{0,63}$/;
const ID_SUFFIX_LENGTH = 8;
const MAX_STEM_LENGTH = 63 - ID_SUFFIX_LENGTH;

export interface OfferedTool {
  /** What the model sees. Its `name` is the alias. */
  definition: ToolDefinition;
  toolName: string;
  target: NonNullable<ToolRun['target']>;
}

interface OfferedToolRow {
  id: string;
  name: string;
  description: string;
  inputSchema: string;
  serverName: string;
  url: string;
  nameCount: number;
}

/** Returns the enabled tools of the enabled servers in a stable order, without any request. */
export async function listOfferedTools(executor: SqlExecutor): Promise<OfferedTool[]> {
  // nameCount includes disabled tools, so that a switch never changes the alias of another tool.
  const rows = await executor.selectAll<OfferedToolRow>(
    `SELECT tools.id, tools.name, description, inputSchema, toolServers.name AS serverName, url, nameCount
     FROM tools
     JOIN (SELECT name, count(*) AS nameCount FROM tools GROUP BY name) USING (name)
     JOIN toolServers ON toolServers.id = tools.serverId
     WHERE tools.enabled AND toolServers.enabled
     ORDER BY tools.serverId, tools.name`
  );
  return rows.map(row => ({
    definition: {
      name: createAlias(row),
      description: row.nameCount > 1 ? `[${row.serverName}] ${row.description}` : row.description,
      inputSchema: JSON.parse(row.inputSchema) as JsonObject,
    },
    toolName: row.name,
    target: { toolId: row.id, serverName: row.serverName, host: getHost(row.url) },
  }));
}

/** A tool keeps its own name where possible, because descriptions refer to other tools by name. */
function createAlias({ id, name, nameCount }: OfferedToolRow): string {
  if (nameCount === 1 && VALID_ALIAS.test(name)) return name;
  const stem = name.replace(/[^\w-]+/g, '_').replace(/^[^A-Za-z]+/, '') || 'tool';
  return `${stem.slice(0, MAX_STEM_LENGTH)}_${id.slice(0, ID_SUFFIX_LENGTH)}`;
}
