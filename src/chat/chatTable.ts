import type { Chat } from '../core';
import { defineTable, type SqlExecutor } from '../database';
import { createSearchText } from '../text';

export const chatTable = defineTable<Chat>({
  name: 'chats',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    folderId: 'plain',
    title: 'plain',
    modelId: 'plain',
    characterId: 'plain',
    overrides: 'json',
    searchOn: 'boolean',
    ragOn: 'boolean',
    toolsOn: 'boolean',
    activeLeafId: 'plain',
    oldestSentMessageId: 'plain',
    draftText: 'plain',
    isPinned: 'boolean',
    lastMessageAt: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  derivedColumns: { searchText: ({ title }) => title && createSearchText(title) },
});

export async function updateChat(
  executor: SqlExecutor,
  chatId: string,
  changes: Partial<Chat>
): Promise<void> {
  await chatTable.update(executor, chatId, { ...changes, updatedAt: Date.now() });
}

/** Holds every file of the chat: attached photos, generated images and tool results. */
export function getChatDirectory(chatId: string): string {
  return `chats/${chatId}`;
}
