import { chatTable } from '../chat';
import type { Chat } from '../core';
import { api, createQueryFn } from './api';

const homeApi = api.injectEndpoints({
  endpoints: build => ({
    listChats: build.query<Chat[], void>({
      queryFn: createQueryFn(({ database }) =>
        chatTable.select(database, 'WHERE lastMessageAt IS NOT NULL ORDER BY lastMessageAt DESC')
      ),
      providesTags: ['ChatList'],
    }),
  }),
});

export const { useListChatsQuery } = homeApi;
