import { listChatSummaries, type CountedChatSummary } from '../chat';
import { searchMessages, searchTitles, type MessageMatch } from '../search';
import type { Services } from '../services';
import { api, createQueryFn } from './api';

interface SearchRequest {
  query: string;
  limit: number;
}

export interface ResultPage<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface SearchResults extends SearchRequest {
  titles: ResultPage<CountedChatSummary>;
  messages: ResultPage<MessageMatch>;
}

async function searchChats(
  { database }: Services,
  { query, limit }: SearchRequest
): Promise<SearchResults> {
  // One extra row tells whether there are more, without counting every match.
  const [chatIds, messages] = await Promise.all([
    searchTitles(database, query, limit + 1),
    searchMessages(database, query, limit + 1),
  ]);
  const chats = await listChatSummaries(database, chatIds);
  return { query, limit, titles: createPage(chats, limit), messages: createPage(messages, limit) };
}

function createPage<Item>(items: Item[], limit: number): ResultPage<Item> {
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}

const searchApi = api.injectEndpoints({
  endpoints: build => ({
    searchChats: build.query({
      queryFn: createQueryFn(searchChats),
      providesTags: ['ChatList'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSearchChatsQuery } = searchApi;
