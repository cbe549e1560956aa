import type { ToolServer } from '../core';
import type { CreateHttpClient } from '../http';
import type { Keystore } from '../platform';
import { createMcpClient, type McpClient } from './mcp/mcpClient';
import { loadServerEndpoint } from './serverSecrets';

export interface ClientPoolDependencies {
  keystore: Keystore;
  createHttpClient: CreateHttpClient;
}

/** Holds one client per server, so that its calls share a session. */
export function createClientPool({ keystore, createHttpClient }: ClientPoolDependencies) {
  const entries = new Map<string, { endpointJson: string; client: McpClient }>();

  function closeClient(serverId: string): void {
    entries.get(serverId)?.client.close();
    entries.delete(serverId);
  }

  /** Replaces the server's client when its URL or auth header has changed. */
  async function getClient(server: ToolServer): Promise<McpClient> {
    const { url, ...endpoint } = await loadServerEndpoint(keystore, server);
    const endpointJson = JSON.stringify([url, endpoint]);
    const entry = entries.get(server.id);
    if (entry?.endpointJson === endpointJson) return entry.client;

    closeClient(server.id);
    const client = createMcpClient(createHttpClient(endpoint), url, server);
    entries.set(server.id, { endpointJson, client });
    return client;
  }

  return { getClient, closeClient, listServerIds: () => [...entries.keys()] };
}
