import { startPurge } from '../database';
import { listDocuments } from './documentQueries';
import type { KnowledgeDependencies } from './knowledgeDependencies';
import { runInterruptingTransaction } from './runInterruptingTransaction';
import { documentTable, knowledgeBaseTable, updateKnowledgeBaseRow } from './tables';

export async function deleteDocument(
  dependencies: KnowledgeDependencies,
  documentId: string
): Promise<void> {
  const document = await documentTable.find(dependencies.database, documentId);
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
  });
  if (document.sectionCount !== null) await purgeDeletedChunks(dependencies);
}

/** Removes the folders' knowledge bases with their documents, files, cached index and running work. */
export async function deleteKnowledgeBases(
  dependencies: KnowledgeDependencies,
  folderIds: readonly string[]
): Promise<void> {
  for (const folderId of folderIds) {
    await runInterruptingTransaction(dependencies, folderId, async transaction => {
      const documents = await listDocuments(transaction, folderId);
      await knowledgeBaseTable.delete(transaction, folderId);
      await transaction.deleteAfterCommit(documents.map(document => document.path));
    });
  }
  await purgeDeletedChunks(dependencies);
}

async function purgeDeletedChunks({ database, vectorIndexCache }: KnowledgeDependencies) {
  vectorIndexCache.clear();
  await startPurge(database, 'chunkSearch');
}
