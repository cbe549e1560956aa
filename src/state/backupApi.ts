import { getExportSummary, type ExportSummary } from '../backup';
import { api, createQueryFn } from './api';

export const { useGetExportSummaryQuery } = api.injectEndpoints({
  endpoints: build => ({
    getExportSummary: build.query<ExportSummary, void>({
      queryFn: createQueryFn(getExportSummary),
    }),
  }),
});
