import { countChatsByFolder, deleteChats, type ChatTurns } from '../chat';
import { sumBy } from '../core';
import type { SqlExecutor } from '../database';
import { deleteKnowledgeBases, type KnowledgeDependencies } from '../knowledge';
import { listSubtreeIds } from './folderTable';

/** What happens to the chats of a deleted folder. */
export type ChatDisposition = 'unfile' | 'delete';

/** Counts over a folder's whole subtree. */
export interface FolderContents {
  subfolderCount: number;
  chatCount: number;
  documentCount: number;
}

const FOLDER_IDS = '(SELECT value FROM json_each(?))';

export async function countFolderContents(
  executor: SqlExecutor,
  folderId: string
): Promise<FolderContents> {
  const folderIds = await listSubtreeIds(executor, folderId);
  const chatCounts = await countChatsByFolder(executor);
  return {
    subfolderCount: folderIds.length - 1,
    chatCount: sumBy(folderIds, id => chatCounts.get(id) ?? 0),
    documentCount: await executor.selectValue(
      `SELECT count(*) FROM documents WHERE folderId IN ${FOLDER_IDS}`,
      [JSON.stringify(folderIds)]
    ),
  };
}

/**
 * Deletes the folder, the folders inside it and their knowledge bases. The folder rows go last, so
 * an interrupted deletion leaves a folder that can be deleted again.
 */
export async function deleteFolder(
  dependencies: KnowledgeDependencies & { chatTurns: ChatTurns },
  folderId: string,
  chatDisposition: ChatDisposition
): Promise<void> {
  const { database } = dependencies;
  const folderIds = await listSubtreeIds(database, folderId);
  const folderIdsJson = JSON.stringify(folderIds);
  if (chatDisposition === 'delete') {
    const chats = await database.selectAll<{ id: string }>(
      `SELECT id FROM chats WHERE folderId IN ${FOLDER_IDS}`,
      [folderIdsJson]
    );
    await deleteChats(
      dependencies,
      chats.map(chat => chat.id)
    );
  }
  await deleteKnowledgeBases(dependencies, folderIds);
  await database.runTransaction(async transaction => {
    await transaction.execute(
      `UPDATE chats SET folderId = NULL, updatedAt = ? WHERE folderId IN ${FOLDER_IDS}`,
      [Date.now(), folderIdsJson]
    );
    await transaction.execute(`DELETE FROM folders WHERE id IN ${FOLDER_IDS}`, [folderIdsJson]);
  });
}
