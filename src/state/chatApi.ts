import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import {
  activateBranch,
  createChat,
  deleteMessages,
  getBranchPage,
  getChatDetails,
  listChatChanges,
  listMessages,
  messageTable,
  previewContext,
  updateChat,
  type BranchPage,
  type BranchPageRequest,
  type ChatDetails,
  type ContextPreview,
  type ContextPreviewRequest,
  type NewChat,
} from '../chat';
import type { Chat, Message } from '../core';
import type { Services } from '../services';
import { api, createQueryFn } from './api';

export const MESSAGE_PAGE_SIZE = 30;

const messageApi = api.injectEndpoints({
  endpoints: build => ({
    getMessage: build.query<Message | null, string>({
      queryFn: createQueryFn(({ database }, messageId) => messageTable.find(database, messageId)),
      providesTags: ['Message'],
    }),
  }),
});

export function cacheMessages(messages: readonly Message[]) {
  return messageApi.util.upsertQueryEntries(
    messages.map(message => ({
      endpointName: 'getMessage' as const,
      arg: message.id,
      value: message,
    }))
  );
}

type CacheState = { [api.reducerPath]: ReturnType<typeof api.reducer> };

export function selectCachedMessages(state: CacheState, messageIds: readonly string[]): Message[] {
  return messageIds.flatMap(id => messageApi.endpoints.getMessage.select(id)(state).data ?? []);
}

/** Also reads the bodies of the rows that the page adds, so that they first render complete. */
async function loadBranchPage(
  { database }: Services,
  request: BranchPageRequest,
  store: BaseQueryApi
) {
  const isMissing = (id: string) =>
    selectCachedMessages(store.getState() as CacheState, [id]).length === 0;
  const page = await getBranchPage(database, request);
  const addedIds = page.groups
    .slice(-MESSAGE_PAGE_SIZE)
    .flatMap(group => group.map(({ id }) => id));
  const messages = await listMessages(database, addedIds.filter(isMissing));
  // A running turn can have cached a newer version of a message during the read.
  store.dispatch(cacheMessages(messages.filter(({ id }) => isMissing(id))));
  return page;
}

const chatApi = messageApi.injectEndpoints({
  endpoints: build => ({
    getChat: build.query<ChatDetails, string>({
      queryFn: createQueryFn(({ database }, chatId) => getChatDetails(database, chatId)),
      providesTags: (_chat, _error, id) => [{ type: 'Chat', id }, 'Model', 'Provider', 'Folder'],
    }),
    getBranchPage: build.query<BranchPage, BranchPageRequest>({
      queryFn: createQueryFn(loadBranchPage),
      providesTags: (_page, _error, { chatId }) => [{ type: 'Branch', id: chatId }],
    }),
    previewContext: build.query<ContextPreview, ContextPreviewRequest>({
      queryFn: createQueryFn(previewContext),
      keepUnusedDataFor: 0,
    }),
    createChat: build.mutation<string, NewChat>({
      queryFn: createQueryFn(({ database }, newChat) => createChat(database, newChat)),
    }),
    updateChat: build.mutation<void, { chatId: string; changes: Partial<Chat> }>({
      queryFn: createQueryFn(({ database }, { chatId, changes }) =>
        updateChat(database, chatId, changes)
      ),
      invalidatesTags: (_result, _error, { chatId }) => ['ChatList', { type: 'Chat', id: chatId }],
    }),
    activateBranch: build.mutation<void, { chatId: string; messageId: string }>({
      queryFn: createQueryFn(({ database }, { chatId, messageId }) =>
        activateBranch(database, chatId, messageId)
      ),
      invalidatesTags: (_result, _error, { chatId }) => listChatChanges(chatId),
    }),
    deleteMessages: build.mutation<void, { chatId: string; messageIds: string[] }>({
      queryFn: createQueryFn((services, { chatId, messageIds }) =>
        deleteMessages(services, chatId, messageIds)
      ),
      invalidatesTags: (_result, _error, { chatId }) => [
        ...listChatChanges(chatId),
        'GeneratedImage',
      ],
    }),
  }),
});

export const {
  useActivateBranchMutation,
  useCreateChatMutation,
  useDeleteMessagesMutation,
  useGetBranchPageQuery,
  useGetChatQuery,
  useGetMessageQuery,
  usePreviewContextQuery,
  useUpdateChatMutation,
} = chatApi;
