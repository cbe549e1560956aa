import { createId, createTemporaryPath } from '../../core';
import { runFileTransaction, type FileStorage, type SqlExecutor } from '../../database';
import type { FileSystem } from '../../platform';
import { getChatDirectory, updateChat } from '../chatTable';
import { messageTable, updateMessage } from '../messageTable';
import { markInterrupted } from '../turn/recoverTurns';
import { copyChatRows } from './copyChatRows';

/** Copies a chat with all its branches and its own copy of every file. Returns the copy's id. */
export async function duplicateChat(
  storage: FileStorage,
  chatId: string,
  title: string
): Promise<string> {
  const { fileSystem } = storage;
  const copyId = createId();
  const sourceDirectory = getChatDirectory(chatId);
  const directory = { temporaryPath: createTemporaryPath(), path: getChatDirectory(copyId) };
  try {
    await copyMissingFiles(fileSystem, sourceDirectory, directory.temporaryPath);
    await runFileTransaction(storage, [directory], async transaction => {
      // A running turn can have added a file since the first pass.
      await copyMissingFiles(fileSystem, sourceDirectory, directory.path);
      await copyChatRows(transaction, chatId, copyId);
      await interruptUnfinishedMessages(transaction, copyId);
      const now = Date.now();
      await updateChat(transaction, copyId, {
        title,
        isPinned: false,
        createdAt: now,
        lastMessageAt: now,
      });
    });
  } finally {
    await fileSystem.deletePath(directory.temporaryPath);
  }
  return copyId;
}

async function copyMissingFiles(
  fileSystem: FileSystem,
  sourceDirectory: string,
  destinationDirectory: string
): Promise<void> {
  await fileSystem.createDirectory(destinationDirectory);
  const copiedFiles = await fileSystem.listDirectory(destinationDirectory);
  const copiedNames = new Set(copiedFiles.map(file => file.name));
  for (const { name } of await fileSystem.listDirectory(sourceDirectory)) {
    if (copiedNames.has(name)) continue;
    await fileSystem.copyFile(`${sourceDirectory}/${name}`, `${destinationDirectory}/${name}`);
  }
}

/** Otherwise the next launch would offer to run a copied tool call a second time. */
async function interruptUnfinishedMessages(transaction: SqlExecutor, chatId: string) {
  const messages = await messageTable.select(
    transaction,
    `WHERE chatId = ? AND state IN ('pending', 'streaming')`,
    [chatId]
  );
  for (const message of messages) await updateMessage(transaction, markInterrupted(message));
}
