import { deleteGeneratedImage } from '../chat';
import type { GeneratedImage } from '../core';
import {
  findImageByPath,
  findImageModel,
  FIRST_HISTORY_CURSOR,
  getHistoryPage,
  getImageOverview,
  type HistoryCursor,
  type HistoryPage,
} from '../images';
import { api, createQueryFn } from './api';
import { cacheMessages } from './chatApi';

const imagesApi = api.injectEndpoints({
  endpoints: build => ({
    findImageModel: build.query({
      queryFn: createQueryFn(({ database }, preferredModelId: string | null) =>
        findImageModel(database, preferredModelId)
      ),
      providesTags: ['Model'],
    }),
    getImageOverview: build.query({
      queryFn: createQueryFn(({ database }, activeBatchId: string | null) =>
        getImageOverview(database, activeBatchId)
      ),
      providesTags: ['GeneratedImage'],
    }),
    getImageHistory: build.infiniteQuery<HistoryPage, void, HistoryCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_HISTORY_CURSOR,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: createQueryFn(({ database }, { pageParam }) => getHistoryPage(database, pageParam)),
      providesTags: ['GeneratedImage'],
      // A change reads every cached page again, so the pages are dropped when the history closes.
      keepUnusedDataFor: 0,
    }),
    findImageByPath: build.query({
      queryFn: createQueryFn(({ database }, path: string) => findImageByPath(database, path)),
      providesTags: ['GeneratedImage'],
    }),
    deleteGeneratedImage: build.mutation<void, GeneratedImage>({
      queryFn: createQueryFn(async (services, image, store) => {
        store.dispatch(cacheMessages(await deleteGeneratedImage(services, image)));
      }),
      invalidatesTags: ['GeneratedImage', 'ChatList'],
    }),
  }),
});

export const {
  useDeleteGeneratedImageMutation,
  useFindImageByPathQuery,
  useFindImageModelQuery,
  useGetImageHistoryInfiniteQuery,
  useGetImageOverviewQuery,
} = imagesApi;
