import type { Folder } from '../core';
import type { SqlExecutor } from '../database';
import { listFolders } from './folderTable';

export interface FolderNode extends Folder {
  /** Outermost first. */
  ancestorIds: string[];
  /** "Work / API redesign" */
  path: string;
  siblingIndex: number;
  isLastSibling: boolean;
}

/** Returns all folders in display order: each is followed by the folders inside it. */
export async function listFolderNodes(executor: SqlExecutor): Promise<FolderNode[]> {
  const childrenByParentId = new Map<string | null, Folder[]>();
  for (const folder of await listFolders(executor)) {
    const siblings = childrenByParentId.get(folder.parentId) ?? [];
    siblings.push(folder);
    childrenByParentId.set(folder.parentId, siblings);
  }

  function listDescendants(parent: FolderNode | null): FolderNode[] {
    const children = childrenByParentId.get(parent?.id ?? null) ?? [];
    return children.flatMap((folder, siblingIndex) => {
      const node: FolderNode = {
        ...folder,
        ancestorIds: parent ? [...parent.ancestorIds, parent.id] : [],
        path: parent ? `${parent.path} / ${folder.name}` : folder.name,
        siblingIndex,
        isLastSibling: siblingIndex === children.length - 1,
      };
      return [node, ...listDescendants(node)];
    });
  }

  return listDescendants(null);
}

export function isInSubtree(folder: FolderNode, rootId: string): boolean {
  return folder.id === rootId || folder.ancestorIds.includes(rootId);
}
