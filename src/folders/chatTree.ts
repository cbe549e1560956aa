import { countChatsByFolder, listFolderChats, type ChatSummary } from '../chat';
import type { SqlExecutor } from '../database';
import { listFolderNodes, type FolderNode } from './folderTree';

const COLLAPSED_CHAT_COUNT = 6;
const CHAT_PAGE_SIZE = 50;

/** The key of the unfiled chats in `PageCounts`. */
export const UNFILED_LIST_ID = 'unfiled';

/** How many pages of chats each list shows, by folder id. A list without an entry is collapsed. */
export type PageCounts = Record<string, number | undefined>;

export type ChatTreeRow = { key: string; depth: number } & (
  | { type: 'folder'; folder: FolderNode; chatCount: number }
  | { type: 'chat'; chat: ChatSummary }
  | { type: 'empty_folder'; folderId: string }
  | { type: 'show_all'; listId: string; chatCount: number }
  | { type: 'next_page'; listId: string; pageCount: number }
);

export interface ChatTree {
  unfiledRows: ChatTreeRow[];
  folderRows: ChatTreeRow[];
}

/** Returns the rows of Home. It reads only the chats that those rows show. */
export async function loadChatTree(
  executor: SqlExecutor,
  pageCounts: PageCounts
): Promise<ChatTree> {
  const [folders, chatCounts] = await Promise.all([
    listFolderNodes(executor),
    countChatsByFolder(executor),
  ]);
  const subtreeChatCounts = sumOverSubtrees(folders, chatCounts);
  // Lists collapse to keep the folders below them reachable, which is pointless without folders.
  const defaultPageCount = folders.length > 0 ? 0 : 1;

  async function loadChatRows(folderId: string | null, depth: number): Promise<ChatTreeRow[]> {
    const chatCount = chatCounts.get(folderId);
    if (!chatCount) return [];
    const listId = folderId ?? UNFILED_LIST_ID;
    const pageCount = pageCounts[listId] ?? defaultPageCount;
    const limit = pageCount === 0 ? COLLAPSED_CHAT_COUNT : pageCount * CHAT_PAGE_SIZE;
    const chats = await listFolderChats(executor, folderId, limit);
    const rows = chats.map((chat): ChatTreeRow => ({ type: 'chat', key: chat.id, depth, chat }));
    if (chatCount <= limit) return rows;
    const lastRow = { key: `${listId}:${pageCount}`, depth, listId };
    return pageCount === 0
      ? [...rows, { ...lastRow, type: 'show_all', chatCount }]
      : [...rows, { ...lastRow, type: 'next_page', pageCount: pageCount + 1 }];
  }

  async function loadFolderRows(folder: FolderNode): Promise<ChatTreeRow[]> {
    const { id } = folder;
    const depth = folder.ancestorIds.length;
    const chatCount = subtreeChatCounts.get(id) ?? 0;
    const folderRow: ChatTreeRow = { type: 'folder', key: id, depth, folder, chatCount };
    if (!folder.isExpanded) return [folderRow];
    const contentRows = [...(await loadSubfolderRows(id)), ...(await loadChatRows(id, depth + 1))];
    if (contentRows.length > 0) return [folderRow, ...contentRows];
    return [
      folderRow,
      { type: 'empty_folder', key: `${id}:empty`, depth: depth + 1, folderId: id },
    ];
  }

  async function loadSubfolderRows(parentId: string | null): Promise<ChatTreeRow[]> {
    const subfolders = folders.filter(folder => folder.parentId === parentId);
    return (await Promise.all(subfolders.map(loadFolderRows))).flat();
  }

  const [unfiledRows, folderRows] = await Promise.all([
    loadChatRows(null, 0),
    loadSubfolderRows(null),
  ]);
  return { unfiledRows, folderRows };
}

function sumOverSubtrees(folders: readonly FolderNode[], counts: Map<string | null, number>) {
  const sums = new Map<string, number>();
  for (const folder of folders) {
    for (const id of [...folder.ancestorIds, folder.id]) {
      sums.set(id, (sums.get(id) ?? 0) + (counts.get(folder.id) ?? 0));
    }
  }
  return sums;
}
