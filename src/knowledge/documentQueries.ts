import type { KnowledgeDocument } from '../core';
import type { FileStorage, SqlExecutor } from '../database';
import { listEncodingSamples, type EncodingSample } from './extraction/encodingSamples';
import { openSourceFile } from './extraction/sourceFile';
import { documentTable } from './tables';

/** Returns the folder's documents in the order in which they were added and are indexed. */
export function listDocuments(executor: SqlExecutor, folderId: string) {
  return documentTable.select(executor, 'WHERE folderId = ? ORDER BY addedAt, rowid', [folderId]);
}

export function findDocument(
  executor: SqlExecutor,
  documentId: string
): Promise<KnowledgeDocument | null> {
  return documentTable.find(executor, documentId);
}

export async function listDocumentEncodings(
  { database, fileSystem }: FileStorage,
  documentId: string
): Promise<EncodingSample[]> {
  const document = await documentTable.get(database, documentId);
  return listEncodingSamples(openSourceFile(fileSystem, document));
}

/** Returns the names of the folder's ancestors and its own, outermost first. */
export async function listFolderNames(executor: SqlExecutor, folderId: string): Promise<string[]> {
  const rows = await executor.selectAll<{ name: string }>(
    `WITH RECURSIVE ancestors (parentId, name, depth) AS (
       SELECT parentId, name, 0 FROM folders WHERE id = ?
       UNION ALL
       SELECT folders.parentId, folders.name, depth + 1
       FROM folders JOIN ancestors ON folders.id = ancestors.parentId
     )
     SELECT name FROM ancestors ORDER BY depth DESC`,
    [folderId]
  );
  return rows.map(row => row.name);
}
