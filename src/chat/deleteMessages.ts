import type { Message } from '../core';
import { runFileTransaction, startPurge, type FileStorage, type SqlExecutor } from '../database';
import { deleteImageFiles } from '../images';
import { findNewestLeafId } from './branch';
import { chatTable, updateChat } from './chatTable';
import { messageTable } from './messageTable';
import type { ChatTurns } from './turn/chatTurns';

/**
 * Deletes the messages and gives their children to their parents. The results of a deleted
 * message's tool calls are deleted with it.
 */
export async function deleteMessages(
  dependencies: FileStorage & { chatTurns: ChatTurns },
  chatId: string,
  messageIds: readonly string[]
): Promise<void> {
  await dependencies.chatTurns.stopTurn(chatId);
  await runFileTransaction(dependencies, [], async transaction => {
    for (const message of await listWithToolResults(transaction, messageIds)) {
      await removeFromTree(transaction, message.id);
      await deleteImageFiles(transaction, await listUnsharedFiles(transaction, message));
    }
    await startPurge(dependencies.database, transaction, 'messageSearch');
  });
}

/** Deletes one row. When it ended the active branch, the chat shows its parent's newest branch. */
async function removeFromTree(transaction: SqlExecutor, messageId: string): Promise<void> {
  const { chatId, parentId } = await messageTable.get(transaction, messageId);
  await transaction.execute('UPDATE messages SET parentId = ?, updatedAt = ? WHERE parentId = ?', [
    parentId,
    Date.now(),
    messageId,
  ]);
  await messageTable.delete(transaction, messageId);
  const chat = await chatTable.get(transaction, chatId);
  if (chat.activeLeafId !== messageId) return;
  await updateChat(transaction, chatId, {
    activeLeafId: await findNewestLeafId(transaction, chatId, parentId),
  });
}

function listWithToolResults(executor: SqlExecutor, messageIds: readonly string[]) {
  return messageTable.select(
    executor,
    `WHERE id IN (
       WITH RECURSIVE selection (id) AS (
         SELECT value FROM json_each(?)
         UNION
         SELECT child.id FROM selection
         JOIN messages AS child ON child.parentId = selection.id AND child.role = 'tool'
       )
       SELECT id FROM selection
     )`,
    [JSON.stringify(messageIds)]
  );
}

/** An edited message shares its photos with the original, so a file can have other users. */
async function listUnsharedFiles(executor: SqlExecutor, deletedMessage: Message) {
  const paths = deletedMessage.images;
  if (paths.length === 0) return [];
  const usedFiles = await executor.selectAll<{ path: string }>(
    'SELECT image.value AS path FROM messages, json_each(images) AS image WHERE chatId = ?',
    [deletedMessage.chatId]
  );
  return paths.filter(path => !usedFiles.some(file => file.path === path));
}
