import { startPurge } from '../database';
import { listDocuments } from './documentQueries';
import type { KnowledgeDependencies } from './knowledgeDependencies';
import { runInterruptingTransaction } from './runInterruptingTransaction';
import { documentTable, knowledgeBaseTable, updateKnowledgeBaseRow } from './tables';

export async function deleteDocument(
  dependencies: KnowledgeDependencies,
  documentId: string
): Promise<void> {
  const { database, vectorIndexCache } = dependencies;
  const document = await documentTable.find(database, documentId);
  if (!document) return;
  const { folderId, path } = document;
  await runInterruptingTransaction(dependencies, folderId, async transaction => {
    await documentTable.delete(transaction, documentId);
    await transaction.deleteAfterCommit([path]);
    const remainingDocuments = await listDocuments(transaction, folderId);
    // Without indexed text there is nothing to rebuild, and any dimension is acceptable again.
    if (remainingDocuments.every(({ sectionCount }) => sectionCount === null)) {
      await updateKnowledgeBaseRow(transaction, folderId, { dim: null, indexFingerprint: null });
    }
    if (document.sectionCount !== null) await startPurge(database, transaction, 'chunkSearch');
  });
  vectorIndexCache.clear();
}

/** Removes the folders' knowledge bases with their documents, files, cached index and running work. */
export async function deleteKnowledgeBases(
  dependencies: KnowledgeDependencies,
  folderIds: readonly string[]
): Promise<void> {
  const { database, vectorIndexCache } = dependencies;
  for (const folderId of folderIds) {
    await runInterruptingTransaction(dependencies, folderId, async transaction => {
      const documents = await listDocuments(transaction, folderId);
      await knowledgeBaseTable.delete(transaction, folderId);
      await transaction.deleteAfterCommit(documents.map(document => document.path));
      if (documents.length > 0) await startPurge(database, transaction, 'chunkSearch');
    });
  }
  vectorIndexCache.clear();
}
