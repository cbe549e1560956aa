import type { Chat, Message } from '../core';
import type { SqlExecutor } from '../database';
import { buildMatchExpression } from './matchExpression';

/**
 * The index is in storage order, which a duplicate or an import makes differ from date order. Sorting
 * reads the row of each match, so a search sorts only this many more than it returns.
 */
const EXTRA_MATCH_COUNT = 500;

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

/** Returns the newest match first. */
export function searchMessages(
  executor: SqlExecutor,
  query: string,
  limit: number
): Promise<MessageMatch[]> {
  return executor.selectAll(
    `SELECT messages.id, chatId, role, modelName, content, messages.createdAt,
       title, folderId, characterId
     FROM (
       SELECT rowid AS rowNumber FROM messageSearch
       WHERE messageSearch MATCH ? ORDER BY rowid DESC LIMIT ?
     )
     CROSS JOIN messages USING (rowNumber)
     CROSS JOIN chats ON chats.id = messages.chatId
     WHERE lastMessageAt IS NOT NULL
     ORDER BY messages.createdAt DESC, messages.rowNumber DESC LIMIT ?`,
    [buildMatchExpression(query), limit + EXTRA_MATCH_COUNT, limit]
  );
}
