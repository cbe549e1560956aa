import { AppError, createId } from '../core';
import type { Database, SqlExecutor } from '../database';
import { folderTable, listChildFolders, listSubtreeIds } from './folderTable';

const MAX_NAME_LENGTH = 80;

/** Adds a folder after its siblings and returns its id. */
export function createFolder(
  database: Database,
  name: string,
  parentId: string | null = null
): Promise<string> {
  return database.runTransaction(async transaction => {
    const id = createId();
    await folderTable.insert(transaction, {
      id,
      parentId,
      name: parseFolderName(name),
      sortOrder: await getNextSortOrder(transaction, parentId),
      isExpanded: true,
      updatedAt: Date.now(),
    });
    if (parentId) await setFolderExpanded(transaction, parentId, true);
    return id;
  });
}

export async function renameFolder(
  executor: SqlExecutor,
  folderId: string,
  name: string
): Promise<void> {
  await folderTable.update(executor, folderId, {
    name: parseFolderName(name),
    updatedAt: Date.now(),
  });
}

/** Keeps `updatedAt`, so that opening a folder does not override a rename when backups merge. */
export function setFolderExpanded(
  executor: SqlExecutor,
  folderId: string,
  isExpanded: boolean
): Promise<void> {
  return folderTable.update(executor, folderId, { isExpanded });
}

/** Makes the folder the last child of `parentId`. Rejects with `folder_cycle`. */
export function moveFolder(
  database: Database,
  folderId: string,
  parentId: string | null
): Promise<void> {
  return database.runTransaction(async transaction => {
    if (parentId && (await listSubtreeIds(transaction, folderId)).includes(parentId)) {
      throw new AppError('folder_cycle', `parentId ${parentId} is in the subtree of ${folderId}`);
    }
    const sortOrder = await getNextSortOrder(transaction, parentId);
    await folderTable.update(transaction, folderId, { parentId, sortOrder, updatedAt: Date.now() });
    if (parentId) await setFolderExpanded(transaction, parentId, true);
  });
}

/** Moves the folder to `siblingIndex` among the children of its parent. */
export function reorderFolder(
  database: Database,
  folderId: string,
  siblingIndex: number
): Promise<void> {
  return database.runTransaction(async transaction => {
    const folder = await folderTable.get(transaction, folderId);
    const siblings = await listChildFolders(transaction, folder.parentId);
    const orderedFolders = siblings.filter(({ id }) => id !== folderId);
    orderedFolders.splice(siblingIndex, 0, folder);
    for (const [sortOrder, sibling] of orderedFolders.entries()) {
      if (sibling.sortOrder === sortOrder) continue;
      await folderTable.update(transaction, sibling.id, { sortOrder, updatedAt: Date.now() });
    }
  });
}

function getNextSortOrder(executor: SqlExecutor, parentId: string | null): Promise<number> {
  return executor.selectValue(
    'SELECT coalesce(max(sortOrder) + 1, 0) FROM folders WHERE parentId IS ?',
    [parentId]
  );
}

function parseFolderName(text: string): string {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const characterCount = [...name].length;
  if (characterCount === 0 || characterCount > MAX_NAME_LENGTH) {
    throw new AppError(
      'folder_name_invalid',
      `name has ${characterCount} characters, expected 1 to ${MAX_NAME_LENGTH}`,
      { maxLength: MAX_NAME_LENGTH }
    );
  }
  return name;
}
