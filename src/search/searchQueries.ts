import type { Chat, Message } from '../core';
import type { SqlExecutor } from '../database';
import { buildMatchExpression } from './matchExpression';

export type MessageMatch = Pick<
  Message,
  'id' | 'chatId' | 'role' | 'modelName' | 'content' | 'createdAt'
> &
  Pick<Chat, 'title' | 'folderId' | 'characterId'>;

/** Returns the ids of the chats whose title matches, most recently active first. */
export async function searchTitles(
  executor: SqlExecutor,
  query: string,
  limit: number
): Promise<string[]> {
  const rows = await executor.selectAll<{ id: string }>(
    `SELECT id FROM chatSearch JOIN chats ON chats.rowNumber = chatSearch.rowid
     WHERE chatSearch MATCH ? ORDER BY lastMessageAt DESC LIMIT ?`,
    [buildMatchExpression(query), limit]
  );
  return rows.map(row => row.id);
}

/** Returns the most recently stored matches. The index has that order, so it stops at `limit`. */
export function searchMessages(
  executor: SqlExecutor,
  query: string,
  limit: number
): Promise<MessageMatch[]> {
  return executor.selectAll(
    `SELECT messages.id, chatId, role, modelName, content, messages.createdAt,
       title, folderId, characterId
     FROM messageSearch
     JOIN messages ON messages.rowNumber = messageSearch.rowid
     JOIN chats ON chats.id = messages.chatId
     WHERE messageSearch MATCH ? AND lastMessageAt IS NOT NULL
     ORDER BY messageSearch.rowid DESC LIMIT ?`,
    [buildMatchExpression(query), limit]
  );
}
