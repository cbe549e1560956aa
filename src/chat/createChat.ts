import { getCharacter, listGreetings } from '../characters';
import { createId, type Chat } from '../core';
import type { Database, SqlExecutor } from '../database';
import { chatTable } from './chatTable';
import { createMessage, messageTable } from './messageTable';

export interface NewChat {
  modelId: string;
  folderId?: string | null;
  characterId?: string | null;
}

/** Returns the chat's id. A character's greetings are the branches with which the chat opens. */
export function createChat(
  database: Database,
  { modelId, folderId = null, characterId = null }: NewChat
): Promise<string> {
  return database.runTransaction(async transaction => {
    const chatId = createId();
    const greetings = characterId
      ? listGreetings(await getCharacter(transaction, characterId))
      : [];
    const messages = greetings.map(content =>
      createMessage({ chatId, parentId: null, role: 'assistant', content })
    );
    const now = Date.now();
    const chat: Chat = {
      id: chatId,
      folderId,
      title: '',
      modelId,
      characterId,
      overrides: {},
      searchOn: false,
      ragOn: true,
      toolsOn: false,
      activeLeafId: messages[0]?.id ?? null,
      oldestSentMessageId: null,
      draftText: '',
      isPinned: false,
      lastMessageAt: null,
      createdAt: now,
      updatedAt: now,
    };
    await chatTable.insert(transaction, chat);
    await messageTable.insertAll(transaction, messages);
    return chatId;
  });
}

/** Deletes the chats that were opened and then left without a message or a draft. */
export async function deleteUnusedChats(executor: SqlExecutor): Promise<void> {
  await executor.execute(`DELETE FROM chats WHERE lastMessageAt IS NULL AND draftText = ''`);
}
