import type { SqlExecutor } from '../database';

/** How an import merges one table. The columns are read from the schema. */
export interface TableRule {
  name: string;
  /**
   * - `newer_wins`: a row replaces the local one with the same key if its `updatedAt` is greater.
   * - `add_missing`: the rows are never edited, so only those with a new key are added.
   * - `with_document`: the rows come from the same side as their document.
   */
  strategy: 'newer_wins' | 'add_missing' | 'with_document';
  /** The column that identifies a row, or its document for `with_document`. Defaults to `id`. */
  keyColumn?: string;
  /** A foreign key that deleting its target sets to NULL, and that restoring it sets again. */
  clearableReference?: string;
  /** SQL expressions that a replaced row takes in place of `excluded.<column>`, by column. */
  updateExpressions?: Record<string, string>;
}

/** In the order of merging: each table follows those that its foreign keys refer to. */
export const tableRules: readonly TableRule[] = [
  { name: 'providers', strategy: 'newer_wins' },
  { name: 'models', strategy: 'newer_wins' },
  { name: 'toolServers', strategy: 'newer_wins' },
  { name: 'tools', strategy: 'newer_wins' },
  { name: 'characters', strategy: 'newer_wins' },
  { name: 'folders', strategy: 'newer_wins' },
  {
    name: 'chats',
    strategy: 'newer_wins',
    clearableReference: 'characterId',
    updateExpressions: {
      draftText: `iif(chats.draftText = '', excluded.draftText, chats.draftText)`,
      // `revealMergedMessages` sets the later of both values, whichever row is newer.
      lastMessageAt: 'chats.lastMessageAt',
    },
  },
  { name: 'messages', strategy: 'newer_wins' },
  { name: 'generatedImages', strategy: 'add_missing' },
  { name: 'usageRecords', strategy: 'add_missing' },
  {
    name: 'knowledgeBases',
    strategy: 'newer_wins',
    keyColumn: 'folderId',
    clearableReference: 'embedModelId',
  },
  { name: 'documents', strategy: 'with_document' },
  { name: 'documentSections', strategy: 'with_document', keyColumn: 'documentId' },
  { name: 'chunks', strategy: 'with_document', keyColumn: 'documentId' },
];

/** Tables that describe one install. An export empties them, and an import ignores them. */
export const localTableNames = ['orphanedFiles', 'requestLogEntries'] as const;

export interface Column {
  name: string;
  type: 'TEXT' | 'INTEGER' | 'REAL' | 'BLOB';
}

/** Omits `rowNumber`, which each install assigns itself. */
export function listColumns(executor: SqlExecutor, tableName: string): Promise<Column[]> {
  return executor.selectAll(
    `SELECT name, type FROM pragma_table_info(?, 'main') WHERE name != 'rowNumber'`,
    [tableName]
  );
}
