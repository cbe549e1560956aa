import type { Tool, ToolServer } from '../core';
import { defineTable } from '../database';

export const toolServersTable = defineTable<ToolServer>({
  name: 'toolServers',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    name: 'plain',
    url: 'plain',
    urlRef: 'plain',
    authHeaderName: 'plain',
    authRef: 'plain',
    enabled: 'boolean',
    status: 'plain',
    lastError: 'json',
    protocolVersion: 'plain',
    sessionId: 'plain',
    updatedAt: 'plain',
  },
});

export const toolsTable = defineTable<Tool>({
  name: 'tools',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    serverId: 'plain',
    name: 'plain',
    description: 'plain',
    inputSchema: 'json',
    enabled: 'boolean',
    autoApprove: 'boolean',
    updatedAt: 'plain',
  },
});
