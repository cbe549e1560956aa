import {
  createChat,
  createMessage,
  messageTable,
  sendMessage,
  updateChat,
  chatTable,
  listBranchMessages,
  type NewChat,
} from '../../src/chat';
import type { Chat, Message } from '../../src/core';
import type { Services } from '../../src/services';

export type ChatSeed = NewChat &
  Partial<Chat> & {
    /** One branch, oldest first. Roles alternate, starting with the user, unless they are given. */
    messages?: (string | Partial<Message>)[];
  };

/** Creates a chat that Home lists, by default as "Test chat". */
export async function seedChat(
  { database }: Pick<Services, 'database'>,
  { messages: seeds = [], ...fields }: ChatSeed
) {
  const chatId = await createChat(database, fields);
  let { activeLeafId } = await chatTable.get(database, chatId);
  const messages = seeds.map((seed, index) => {
    const message = createMessage({
      chatId,
      parentId: activeLeafId,
      ...(index % 2 === 0
        ? { role: 'user' }
        : { role: 'assistant', modelId: fields.modelId, modelName: 'Demo Chat' }),
      ...(typeof seed === 'string' ? { content: seed } : seed),
    });
    activeLeafId = message.id;
    return message;
  });
  await database.runTransaction(async transaction => {
    await messageTable.insertAll(transaction, messages);
    await updateChat(transaction, chatId, {
      title: 'Test chat',
      lastMessageAt: Date.now(),
      activeLeafId,
      ...fields,
    });
  });
  return { chatId, messages };
}

/** Resolves when the turn has finished. */
export function sendText(
  { chatTurns }: Pick<Services, 'chatTurns'>,
  chatId: string,
  text: string
): Promise<void> {
  return chatTurns.runTurn(chatId, turn => sendMessage(turn, { text, imagePaths: [] }));
}

export async function readActiveBranch(
  { database }: Pick<Services, 'database'>,
  chatId: string
): Promise<Message[]> {
  const { activeLeafId } = await chatTable.get(database, chatId);
  return listBranchMessages(database, activeLeafId);
}
