import type { NotifyDataChanged } from '../core';

/** The `KnowledgeBase` and `Document` tags both take a folder id. */
export function notifyFolderChanged(
  { notifyDataChanged }: { notifyDataChanged: NotifyDataChanged },
  folderId: string
): void {
  notifyDataChanged([
    { type: 'KnowledgeBase', id: folderId },
    { type: 'Document', id: folderId },
  ]);
}
