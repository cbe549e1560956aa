import type { GeneratedImage, Message } from '../core';
import { runFileTransaction, type FileStorage } from '../database';
import { deleteImageFiles } from '../images';
import { messageTable, updateMessage } from './messageTable';

/** Deletes an image of the Images tab or of a chat, and returns the messages that lost it. */
export function deleteGeneratedImage(
  storage: FileStorage,
  { chatId, path }: Pick<GeneratedImage, 'chatId' | 'path'>
): Promise<Message[]> {
  return runFileTransaction(storage, [], async transaction => {
    await deleteImageFiles(transaction, [path]);
    const messages = await messageTable.select(
      transaction,
      'WHERE chatId = ? AND ? IN (SELECT value FROM json_each(images))',
      [chatId, path]
    );
    const changedMessages = messages.map(message => ({
      ...message,
      images: message.images.filter(imagePath => imagePath !== path),
      updatedAt: Date.now(),
    }));
    for (const message of changedMessages) await updateMessage(transaction, message);
    return changedMessages;
  });
}
