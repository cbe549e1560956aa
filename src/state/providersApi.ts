import type { Model } from '../core';
import type { SqlExecutor } from '../database';
import {
  addModel,
  deleteModel,
  deleteProvider,
  findModel,
  getModel,
  getProvider,
  listModels,
  listProviders,
  updateModel,
  type ModelChanges,
} from '../providers';
import { api, createQueryFn } from './api';

// `saveProvider` takes secrets and `testProvider` uses the network, so neither is an endpoint.
const providersApi = api.injectEndpoints({
  endpoints: build => ({
    listProviders: build.query({
      queryFn: createQueryFn(({ database }, _: void) => listProviders(database)),
      providesTags: ['Provider'],
    }),
    listModels: build.query({
      queryFn: createQueryFn(({ database }, _: void) => listModels(database)),
      providesTags: ['Model'],
    }),
    getModel: build.query({
      queryFn: createQueryFn(async ({ database }, modelId: string) =>
        joinProvider(database, await getModel(database, modelId))
      ),
      providesTags: ['Model', 'Provider'],
    }),
    /** Gives `null` for a deleted model, where `getModel` fails. */
    findModel: build.query({
      queryFn: createQueryFn(async ({ database }, modelId: string) => {
        const model = await findModel(database, modelId);
        return model ? joinProvider(database, model) : null;
      }),
      providesTags: ['Model', 'Provider'],
    }),
    addModel: build.mutation<Model, Pick<Model, 'providerId' | 'remoteId'>>({
      queryFn: createQueryFn(({ database }, { providerId, remoteId }) =>
        addModel(database, providerId, remoteId)
      ),
      invalidatesTags: ['Model', 'Provider'],
    }),
    updateModel: build.mutation({
      queryFn: createQueryFn(
        ({ database }, { modelId, changes }: { modelId: string; changes: ModelChanges }) =>
          updateModel(database, modelId, changes)
      ),
      invalidatesTags: ['Model'],
    }),
    deleteModel: build.mutation({
      queryFn: createQueryFn(({ database }, modelId: string) => deleteModel(database, modelId)),
      invalidatesTags: ['Model', 'Provider', 'KnowledgeBase'],
    }),
    deleteProvider: build.mutation({ queryFn: createQueryFn(deleteProvider) }),
  }),
});

async function joinProvider(executor: SqlExecutor, model: Model) {
  return { model, provider: await getProvider(executor, model.providerId) };
}

export const {
  useAddModelMutation,
  useDeleteModelMutation,
  useDeleteProviderMutation,
  useFindModelQuery,
  useGetModelQuery,
  useListModelsQuery,
  useListProvidersQuery,
  useUpdateModelMutation,
} = providersApi;
