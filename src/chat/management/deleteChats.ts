import { runFileTransaction, startPurge, type FileStorage } from '../../database';
import { getChatDirectory } from '../chatTable';
import type { ChatTurns } from '../turn/chatTurns';

/** Stops the chats' running turns, then removes their rows, index entries and files. */
export async function deleteChats(
  dependencies: FileStorage & { chatTurns: ChatTurns },
  chatIds: readonly string[]
): Promise<void> {
  if (chatIds.length === 0) return;
  const { database, chatTurns } = dependencies;
  const parameters = [JSON.stringify(chatIds)];
  await Promise.all(chatIds.map(chatTurns.stopTurn));
  await runFileTransaction(dependencies, [], async transaction => {
    // Unlike the cascade, one statement deletes in row order, which lets FTS5 batch its writes.
    await transaction.execute(
      'DELETE FROM messages WHERE chatId IN (SELECT value FROM json_each(?))',
      parameters
    );
    await transaction.execute(
      'DELETE FROM chats WHERE id IN (SELECT value FROM json_each(?))',
      parameters
    );
    await transaction.deleteAfterCommit(chatIds.map(getChatDirectory));
    await startPurge(database, transaction, 'chatSearch');
    await startPurge(database, transaction, 'messageSearch');
  });
}
