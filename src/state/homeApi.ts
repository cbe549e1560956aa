import { deleteChats, duplicateChat, findLastUsedModelId, getChatSummary } from '../chat';
import type { Chat, Folder } from '../core';
import {
  countFolderContents,
  createFolder,
  deleteFolder,
  listFolderNodes,
  loadChatTree,
  moveFolder,
  renameFolder,
  reorderFolder,
  setFolderExpanded,
  type ChatDisposition,
  type PageCounts,
} from '../folders';
import { api, createQueryFn } from './api';

const homeApi = api.injectEndpoints({
  endpoints: build => ({
    getChatTree: build.query({
      queryFn: createQueryFn(({ database }, pageCounts: PageCounts) =>
        loadChatTree(database, pageCounts)
      ),
      providesTags: ['ChatList', 'Folder', 'Model', 'Character'],
      keepUnusedDataFor: 0,
    }),
    getChatSummary: build.query({
      queryFn: createQueryFn(({ database }, chatId: string) => getChatSummary(database, chatId)),
      providesTags: ['ChatList', 'Model', 'Character'],
    }),
    findLastUsedModelId: build.query({
      queryFn: createQueryFn(({ database }, _: void) => findLastUsedModelId(database)),
      providesTags: ['ChatList'],
    }),
    duplicateChat: build.mutation<string, Pick<Chat, 'id' | 'title'>>({
      queryFn: createQueryFn((services, { id, title }) => duplicateChat(services, id, title)),
      invalidatesTags: ['ChatList', 'GeneratedImage'],
    }),
    deleteChat: build.mutation<void, string>({
      queryFn: createQueryFn((services, chatId) => deleteChats(services, [chatId])),
      invalidatesTags: ['ChatList', 'GeneratedImage'],
    }),

    listFolders: build.query({
      queryFn: createQueryFn(({ database }, _: void) => listFolderNodes(database)),
      providesTags: ['Folder'],
    }),
    countFolderContents: build.query({
      queryFn: createQueryFn(({ database }, id: string) => countFolderContents(database, id)),
      keepUnusedDataFor: 0,
    }),
    createFolder: build.mutation<string, Pick<Folder, 'name' | 'parentId'>>({
      queryFn: createQueryFn(({ database }, { name, parentId }) =>
        createFolder(database, name, parentId)
      ),
      invalidatesTags: ['Folder'],
    }),
    renameFolder: build.mutation<void, Pick<Folder, 'id' | 'name'>>({
      queryFn: createQueryFn(({ database }, { id, name }) => renameFolder(database, id, name)),
      invalidatesTags: ['Folder'],
    }),
    setFolderExpanded: build.mutation<void, Pick<Folder, 'id' | 'isExpanded'>>({
      queryFn: createQueryFn(({ database }, { id, isExpanded }) =>
        setFolderExpanded(database, id, isExpanded)
      ),
      invalidatesTags: ['Folder'],
    }),
    moveFolder: build.mutation<void, Pick<Folder, 'id' | 'parentId'>>({
      queryFn: createQueryFn(({ database }, { id, parentId }) =>
        moveFolder(database, id, parentId)
      ),
      invalidatesTags: ['Folder'],
    }),
    reorderFolder: build.mutation<void, { id: string; siblingIndex: number }>({
      queryFn: createQueryFn(({ database }, { id, siblingIndex }) =>
        reorderFolder(database, id, siblingIndex)
      ),
      invalidatesTags: ['Folder'],
    }),
    deleteFolder: build.mutation<void, { id: string; chatDisposition: ChatDisposition }>({
      queryFn: createQueryFn((services, { id, chatDisposition }) =>
        deleteFolder(services, id, chatDisposition)
      ),
      invalidatesTags: ['Folder', 'ChatList', 'GeneratedImage'],
    }),
  }),
});

export const {
  useCountFolderContentsQuery,
  useCreateFolderMutation,
  useDeleteChatMutation,
  useDeleteFolderMutation,
  useDuplicateChatMutation,
  useFindLastUsedModelIdQuery,
  useGetChatSummaryQuery,
  useGetChatTreeQuery,
  useListFoldersQuery,
  useMoveFolderMutation,
  useRenameFolderMutation,
  useReorderFolderMutation,
  useSetFolderExpandedMutation,
} = homeApi;
