import { AppError, type Chat, type MessageState } from '../../core';
import type { SqlExecutor } from '../../database';
import type { SqlValue } from '../../platform';

/** What a list row shows of a chat. `draftText` and `lastText` are only the start of their text. */
export interface ChatSummary extends Pick<
  Chat,
  'id' | 'folderId' | 'characterId' | 'activeLeafId' | 'title' | 'isPinned' | 'draftText'
> {
  activeAt: number;
  /** `null` when the model has been deleted. */
  modelName: string | null;
  lastText: string;
  lastState: MessageState | null;
  lastImageCount: number;
}

export interface CountedChatSummary extends ChatSummary {
  /** Of all branches. */
  messageCount: number;
}

// SQLite uses the index `listedChats` only for these exact expressions.
const IS_LISTED = `(lastMessageAt IS NOT NULL OR draftText != '')`;
const ACTIVE_AT = 'coalesce(lastMessageAt, chats.createdAt)';

const PREVIEW_LENGTH = 400;
const SUMMARY_COLUMNS = `
  chats.id, folderId, characterId, activeLeafId, title, isPinned, ${ACTIVE_AT} AS activeAt,
  substr(draftText, 1, ${PREVIEW_LENGTH}) AS draftText,
  models.displayName AS modelName,
  iif(leaf.role != 'tool', substr(leaf.content, 1, ${PREVIEW_LENGTH}), '') AS lastText,
  leaf.state AS lastState,
  coalesce(json_array_length(leaf.images), 0) AS lastImageCount`;
const SUMMARY_JOINS = `
  LEFT JOIN models ON models.id = chats.modelId
  LEFT JOIN messages AS leaf ON leaf.id = chats.activeLeafId`;

/** Returns a folder's chats, or the unfiled ones for `null`: pinned first, then by last activity. */
export function listFolderChats(
  executor: SqlExecutor,
  folderId: string | null,
  limit: number
): Promise<ChatSummary[]> {
  return selectSummaries(
    executor,
    `SELECT ${SUMMARY_COLUMNS} FROM chats ${SUMMARY_JOINS}
     WHERE folderId IS ? AND ${IS_LISTED}
     ORDER BY isPinned DESC, ${ACTIVE_AT} DESC LIMIT ?`,
    [folderId, limit]
  );
}

/** Returns the number of listed chats by folder id. The key `null` counts the unfiled ones. */
export async function countChatsByFolder(
  executor: SqlExecutor
): Promise<Map<string | null, number>> {
  const rows = await executor.selectAll<{ folderId: string | null; chatCount: number }>(
    `SELECT folderId, count(*) AS chatCount FROM chats WHERE ${IS_LISTED} GROUP BY folderId`
  );
  return new Map(rows.map(row => [row.folderId, row.chatCount]));
}

/** Keeps the order of `chatIds`. */
export function listChatSummaries(
  executor: SqlExecutor,
  chatIds: readonly string[]
): Promise<CountedChatSummary[]> {
  return selectSummaries(
    executor,
    `SELECT ${SUMMARY_COLUMNS},
       (SELECT count(*) FROM messages WHERE chatId = chats.id) AS messageCount
     FROM json_each(?) AS selection JOIN chats ON chats.id = selection.value ${SUMMARY_JOINS}
     ORDER BY selection.key`,
    [JSON.stringify(chatIds)]
  );
}

/** `costUsd` covers the replies on all branches. */
export async function getChatSummary(
  executor: SqlExecutor,
  chatId: string
): Promise<CountedChatSummary & { costUsd: number }> {
  const [summary] = await listChatSummaries(executor, [chatId]);
  if (!summary) throw new AppError('not_found', `chats has no row with id ${chatId}`);
  const costUsd = await executor.selectValue<number>(
    'SELECT total(costUsd) FROM messages WHERE chatId = ?',
    [chatId]
  );
  return { ...summary, costUsd };
}

/** Returns the model of the chat that has the newest message. It can have been deleted. */
export async function findLastUsedModelId(executor: SqlExecutor): Promise<string | null> {
  const chat = await executor.selectFirst<Pick<Chat, 'modelId'>>(
    'SELECT modelId FROM chats WHERE lastMessageAt IS NOT NULL ORDER BY lastMessageAt DESC LIMIT 1'
  );
  return chat?.modelId ?? null;
}

async function selectSummaries<Summary extends ChatSummary>(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[]
): Promise<Summary[]> {
  const rows = await executor.selectAll<Summary>(sql, parameters);
  return rows.map(row => ({ ...row, isPinned: Boolean(row.isPinned) }));
}
