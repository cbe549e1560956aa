export type FolderErrorCode = 'folder_name_invalid' | 'folder_cycle';

export interface Folder {
  id: string;
  parentId: string | null;
  name: string;
  sortOrder: number;
  isExpanded: boolean;
  updatedAt: number;
}
