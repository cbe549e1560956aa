export type FolderErrorCode = never;

export interface Folder {
  id: string;
  parentId: string | null;
  name: string;
  sortOrder: number;
  isExpanded: boolean;
  updatedAt: number;
}
