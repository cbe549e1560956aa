import { useSyncExternalStore } from 'react';

import {
  deleteToolServer,
  listServerTools,
  listToolServers,
  setToolAutoApprove,
  setToolsEnabled,
  type ToolServerSummary,
  type ToolSummary,
} from '../tools';
import { api, createQueryFn } from './api';
import { useServices } from './hooks';

const queriesApi = api.injectEndpoints({
  endpoints: build => ({
    listToolServers: build.query<ToolServerSummary[], void>({
      queryFn: createQueryFn(({ database }) => listToolServers(database)),
      providesTags: ['ToolServer'],
    }),
    listServerTools: build.query<ToolSummary[], string>({
      queryFn: createQueryFn(({ database }, serverId) => listServerTools(database, serverId)),
      providesTags: ['ToolServer'],
    }),
  }),
});

const toolsApi = queriesApi.injectEndpoints({
  endpoints: build => ({
    deleteToolServer: build.mutation<void, string>({
      queryFn: createQueryFn(deleteToolServer),
    }),
    setToolsEnabled: build.mutation<
      void,
      { serverId: string; toolIds: string[]; enabled: boolean }
    >({
      queryFn: createQueryFn(({ database }, { toolIds, enabled }) =>
        setToolsEnabled(database, toolIds, enabled)
      ),
      onQueryStarted: ({ serverId, toolIds, enabled }, { dispatch }) => {
        dispatch(updateCachedTools(serverId, toolIds, { enabled }));
      },
      invalidatesTags: ['ToolServer'],
    }),
    setToolAutoApprove: build.mutation<
      void,
      { serverId: string; toolId: string; autoApprove: boolean }
    >({
      queryFn: createQueryFn(({ database }, { toolId, autoApprove }) =>
        setToolAutoApprove(database, toolId, autoApprove)
      ),
      onQueryStarted: ({ serverId, toolId, autoApprove }, { dispatch }) => {
        dispatch(updateCachedTools(serverId, [toolId], { autoApprove }));
      },
      invalidatesTags: ['ToolServer'],
    }),
  }),
});

/** A native switch springs back unless its value changes at once, before the row is written. */
function updateCachedTools(serverId: string, toolIds: string[], changes: Partial<ToolSummary>) {
  const changedIds = new Set(toolIds);
  return queriesApi.util.updateQueryData('listServerTools', serverId, tools => {
    for (const tool of tools) if (changedIds.has(tool.id)) Object.assign(tool, changes);
  });
}

export const {
  useDeleteToolServerMutation,
  useListServerToolsQuery,
  useListToolServersQuery,
  useSetToolAutoApproveMutation,
  useSetToolsEnabledMutation,
} = toolsApi;

export function useIsConnecting(serverId: string | undefined): boolean {
  const { subscribe, isConnecting } = useServices().toolConnections;
  return useSyncExternalStore(subscribe, () => serverId !== undefined && isConnecting(serverId));
}

export function useToolProgress(runId: string) {
  const { subscribe, getProgress } = useServices().toolConnections;
  return useSyncExternalStore(subscribe, () => getProgress(runId));
}
