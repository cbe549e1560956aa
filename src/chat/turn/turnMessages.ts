import { TEMPORARY_DIRECTORY, toErrorInfo, type DataChange, type Message } from '../../core';
import { runFileTransaction, type NewFile, type SqlExecutor } from '../../database';
import { getChatDirectory } from '../chatTable';
import { appendMessage, updateMessage } from '../messageTable';
import type { TurnContext } from './turnContext';

/** What to read again after a chat has gained, lost or switched messages. */
export function listChatChanges(chatId: string): DataChange[] {
  return ['ChatList', { type: 'Chat', id: chatId }, { type: 'Branch', id: chatId }];
}

/** Adds a message to the end of the active branch. `writeRelatedRows` shares its transaction. */
export async function addMessage(
  turn: TurnContext,
  newMessage: Message,
  writeRelatedRows?: (transaction: SqlExecutor) => Promise<void>
): Promise<Message> {
  const { message, newFiles } = assignImagePaths(newMessage);
  await runFileTransaction(turn, newFiles, async transaction => {
    await appendMessage(transaction, message);
    await writeRelatedRows?.(transaction);
  });
  publishAddedMessages(turn, [message]);
  return message;
}

/** Adds all of `messages`, which have no files, or none of them. */
export async function addMessages(turn: TurnContext, messages: readonly Message[]): Promise<void> {
  await turn.database.runTransaction(async transaction => {
    for (const message of messages) await appendMessage(transaction, message);
  });
  publishAddedMessages(turn, messages);
}

function publishAddedMessages(turn: TurnContext, messages: readonly Message[]): void {
  for (const message of messages) {
    turn.emit({ type: 'message_changed', chatId: turn.chatId, message });
  }
  turn.notifyDataChanged(listChatChanges(turn.chatId));
}

export async function saveMessage(turn: TurnContext, changedMessage: Message): Promise<Message> {
  const { message, newFiles } = assignImagePaths({ ...changedMessage, updatedAt: Date.now() });
  await runFileTransaction(turn, newFiles, transaction => updateMessage(transaction, message));
  turn.emit({ type: 'message_changed', chatId: turn.chatId, message });
  return message;
}

/** When the write fails, the reply stays on screen with that error, so its text can be copied. */
export async function saveFinishedReply(turn: TurnContext, reply: Message): Promise<void> {
  try {
    await saveMessage(turn, reply);
    turn.notifyDataChanged(['ChatList']);
  } catch (error) {
    const message: Message = { ...reply, state: 'error', error: toErrorInfo(error) };
    turn.emit({ type: 'message_changed', chatId: turn.chatId, message });
    throw error;
  }
}

/** Gives each temporary image of `message` its path in the chat's directory. */
function assignImagePaths(message: Message): { message: Message; newFiles: NewFile[] } {
  const files = message.images.map(temporaryPath => ({
    temporaryPath,
    path: temporaryPath.replace(`${TEMPORARY_DIRECTORY}/`, `${getChatDirectory(message.chatId)}/`),
  }));
  return {
    message: { ...message, images: files.map(file => file.path) },
    newFiles: files.filter(file => file.path !== file.temporaryPath),
  };
}
