export { loadChatTree, UNFILED_LIST_ID, type ChatTreeRow, type PageCounts } from './chatTree';
export {
  countFolderContents,
  deleteFolder,
  type ChatDisposition,
  type FolderContents,
} from './deleteFolder';
export {
  createFolder,
  moveFolder,
  renameFolder,
  reorderFolder,
  setFolderExpanded,
} from './editFolders';
export { isInSubtree, listFolderNodes, type FolderNode } from './folderTree';
