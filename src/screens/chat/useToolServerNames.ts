import { useListToolServersQuery } from '../../state/toolsApi';

/** Returns the names of the servers that have a tool to offer. */
export function useToolServerNames(): string[] {
  const { data: servers = [] } = useListToolServersQuery();
  return servers
    .filter(server => server.enabled && server.enabledToolCount > 0)
    .map(server => server.name);
}
