import type { Folder } from '../core';
import { defineTable, type SqlExecutor } from '../database';

export const folderTable = defineTable<Folder>({
  name: 'folders',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    parentId: 'plain',
    name: 'plain',
    sortOrder: 'plain',
    isExpanded: 'boolean',
    updatedAt: 'plain',
  },
});

// A merged backup can give two siblings the same sortOrder.
const SIBLING_ORDER = 'ORDER BY sortOrder, name, id';

export function listFolders(executor: SqlExecutor): Promise<Folder[]> {
  return folderTable.select(executor, SIBLING_ORDER);
}

export function listChildFolders(
  executor: SqlExecutor,
  parentId: string | null
): Promise<Folder[]> {
  return folderTable.select(executor, `WHERE parentId IS ? ${SIBLING_ORDER}`, [parentId]);
}

/** Returns the ids of the folder and of all folders inside it. */
export async function listSubtreeIds(executor: SqlExecutor, folderId: string): Promise<string[]> {
  const rows = await executor.selectAll<{ id: string }>(
    `WITH RECURSIVE subtree (id) AS (
       SELECT ?
       UNION
       SELECT folders.id FROM subtree JOIN folders ON folders.parentId = subtree.id
     )
     SELECT id FROM subtree`,
    [folderId]
  );
  return rows.map(row => row.id);
}
