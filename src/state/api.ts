import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { dataTypes, toErrorInfo, type ErrorInfo } from '../core';
import type { Services } from '../services';

/** The cache of SQLite reads. Each feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorInfo>(),
  tagTypes: dataTypes,
  endpoints: () => ({}),
});

/**
 * Turns a feature function into an endpoint's `queryFn`. Arguments and results appear in Redux
 * actions, so a function that takes or returns a secret is called through `useServices` instead.
 */
export function createQueryFn<Argument, Result>(
  run: (services: Services, argument: Argument, store: BaseQueryApi) => Promise<Result>
) {
  return async (argument: Argument, store: BaseQueryApi) => {
    try {
      // RTK Query rejects `undefined` data, which a function without a result would give.
      return { data: ((await run(store.extra as Services, argument, store)) ?? null) as Result };
    } catch (error) {
      return { error: toErrorInfo(error) };
    }
  };
}
