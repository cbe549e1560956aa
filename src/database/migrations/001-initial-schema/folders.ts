export const folderSchema = [
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    parentId TEXT REFERENCES folders (id),
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    isExpanded INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX foldersByParent ON folders (parentId, sortOrder)',
];
