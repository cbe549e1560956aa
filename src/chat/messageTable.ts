import { createId, type Message, type Model } from '../core';
import { createPlaceholders, defineTable, type SqlExecutor } from '../database';
import { createSearchText } from '../text';
import { updateChat } from './chatTable';

export const messageTable = defineTable<Message>({
  name: 'messages',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    chatId: 'plain',
    parentId: 'plain',
    role: 'plain',
    content: 'plain',
    reasoning: 'plain',
    images: 'json',
    imageRequest: 'json',
    toolCalls: 'json',
    toolCallId: 'plain',
    toolRun: 'json',
    citations: 'json',
    searchedDocumentCount: 'plain',
    searchSuggestions: 'json',
    rejectedParameters: 'json',
    providerMetadata: 'json',
    state: 'plain',
    error: 'json',
    finishReason: 'plain',
    modelId: 'plain',
    modelName: 'plain',
    tokensIn: 'plain',
    tokensOut: 'plain',
    isUsageEstimated: 'boolean',
    costUsd: 'plain',
    durationMs: 'plain',
    reasoningDurationMs: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  derivedColumns: { searchText: deriveSearchText },
});

/** Tool results are not searchable, and a reply is indexed once, not at every checkpoint. */
function deriveSearchText({ role, state, content }: Partial<Message>): string | undefined {
  if (role === 'tool' || state === 'streaming') return '';
  return content && createSearchText(content);
}

export type NewMessage = Pick<Message, 'chatId' | 'parentId' | 'role'> & Partial<Message>;

export function createMessage(fields: NewMessage): Message {
  const now = Date.now();
  return {
    id: createId(),
    content: '',
    reasoning: '',
    images: [],
    imageRequest: null,
    toolCalls: [],
    toolCallId: null,
    toolRun: null,
    citations: [],
    searchedDocumentCount: null,
    searchSuggestions: [],
    rejectedParameters: [],
    providerMetadata: null,
    state: 'done',
    error: null,
    finishReason: null,
    modelId: null,
    modelName: null,
    tokensIn: null,
    tokensOut: null,
    isUsageEstimated: false,
    costUsd: null,
    durationMs: null,
    reasoningDurationMs: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

export function createPendingReply(chatId: string, model: Model, parentId: string | null): Message {
  return createMessage({
    chatId,
    parentId,
    role: 'assistant',
    state: 'pending',
    modelId: model.id,
    modelName: model.displayName,
  });
}

/** Inserts `message` and makes it the end of its chat's active branch. */
export async function appendMessage(transaction: SqlExecutor, message: Message): Promise<void> {
  await messageTable.insert(transaction, message);
  await updateChat(transaction, message.chatId, {
    activeLeafId: message.id,
    lastMessageAt: message.createdAt,
  });
}

export function isUnfinished({ state }: Pick<Message, 'state'>): boolean {
  return state === 'pending' || state === 'streaming';
}

/** Writes everything but the message's position in the tree. */
export async function updateMessage(executor: SqlExecutor, message: Message): Promise<void> {
  const { id, chatId, parentId, ...changes } = message;
  await messageTable.update(executor, id, changes);
}

export function listUnfinishedMessages(executor: SqlExecutor): Promise<Message[]> {
  return messageTable.select(executor, `WHERE state IN ('pending', 'streaming')`);
}

export function listMessages(
  executor: SqlExecutor,
  messageIds: readonly string[]
): Promise<Message[]> {
  return messageTable.select(
    executor,
    `WHERE id IN (${createPlaceholders(messageIds)})`,
    messageIds
  );
}
