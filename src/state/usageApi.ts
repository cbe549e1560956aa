import { getHost } from '../http';
import { listProviders } from '../providers';
import type { Services } from '../services';
import { listToolServers } from '../tools';
import {
  clearRequestLog,
  getUsageReport,
  listContactedHosts,
  listRequests,
  type ConfiguredHost,
  type Period,
  type RequestFilter,
} from '../usage';
import { api, createQueryFn } from './api';

const usageApi = api.injectEndpoints({
  endpoints: build => ({
    getUsageReport: build.query({
      queryFn: createQueryFn(({ database }, period: Period) => getUsageReport(database, period)),
      providesTags: ['Usage', 'Model'],
    }),
    listContactedHosts: build.query({
      queryFn: createQueryFn(async (services, period: Period) =>
        listContactedHosts(services.database, period, await listConfiguredHosts(services))
      ),
      providesTags: ['RequestLog', 'Provider', 'ToolServer'],
    }),
    listRequests: build.query({
      queryFn: createQueryFn(({ database }, filter: RequestFilter) =>
        listRequests(database, filter)
      ),
      providesTags: ['RequestLog'],
    }),
    clearRequestLog: build.mutation({
      queryFn: createQueryFn(({ database }, _: void) => clearRequestLog(database)),
      invalidatesTags: ['RequestLog'],
    }),
    revokeImageOrigin: build.mutation({
      queryFn: createQueryFn(({ settings }, revokedOrigin: string) => {
        const { approvedImageOrigins } = settings.getSettings();
        return settings.updateSettings({
          approvedImageOrigins: approvedImageOrigins.filter(origin => origin !== revokedOrigin),
        });
      }),
      invalidatesTags: ['RequestLog'],
    }),
  }),
});

async function listConfiguredHosts({ database, settings }: Services): Promise<ConfiguredHost[]> {
  const providers = await listProviders(database);
  const toolServers = await listToolServers(database);
  const { approvedImageOrigins } = settings.getSettings();
  return [
    ...providers.map(({ name, baseUrl }) => ({
      kind: 'provider' as const,
      host: getHost(baseUrl),
      name,
    })),
    ...toolServers.map(({ name, host }) => ({ kind: 'tool_server' as const, host, name })),
    ...approvedImageOrigins.map(origin => ({ kind: 'image_host' as const, host: getHost(origin) })),
  ];
}

export const {
  useClearRequestLogMutation,
  useGetUsageReportQuery,
  useListContactedHostsQuery,
  useListRequestsQuery,
  useRevokeImageOriginMutation,
} = usageApi;
